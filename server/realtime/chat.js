/** Frames that the app may send, by type: `{ body, handle, answer }`. */
export const incoming = {};

/** Loaders, by type, for events that are published as ids. */
export const outgoing = {};
