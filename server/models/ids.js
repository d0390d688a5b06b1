import { parse, v5 } from 'uuid';

const NAMESPACE = parse('7c1f0a52-3d0e-4b6f-9a57-5e0c2b8d41a3');

/** The same id for the same thing, every time and in every database. */
export const idFor = (table, ...key) => v5([table, ...key].join('/'), NAMESPACE);
