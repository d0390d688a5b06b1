// One AsyncStorage entry, `{ version, data }`, for each of:
//   solferd/<slice>
//   solferd/<account>/<part of its pocket>
//   solferd/<account>/messagePages/<page>
import { z } from 'zod';

import { EMPTY_POCKET } from './pockets';

const VERSION = 1;
const ROOT = 'solferd/';
const SLICES = ['settings', 'accounts', 'draft', 'purchase', 'shortlist', 'notifications'];
const PAGED = 'messagePages';

// The entries that the app reads before it can draw anything.
const SHAPES = {
  settings: z.object({ language: z.enum(['nb', 'en']).nullable() }),
  accounts: z
    .object({
      activeId: z.string().nullable(),
      all: z.array(
        z.object({ id: z.string(), role: z.enum(['traveller', 'guide']), tokenKey: z.string() }),
      ),
    })
    .refine(({ activeId, all }) => activeId === null || all.some(({ id }) => id === activeId)),
  trip: z.object({
    data: z.object({ booking: z.object({}), destination: z.object({}) }).nullable(),
  }),
  threads: z.record(
    z.string(),
    z.object({ thread: z.object({ last_number: z.int() }).nullable(), draft: z.string() }),
  ),
  queue: z.array(z.object({ client_id: z.string(), kind: z.string(), data: z.object({}) })),
};

const PAGE = z.array(z.object({ number: z.int(), text: z.string(), sent_at: z.iso.datetime() }));

export const isOurKey = (key) => key.startsWith(ROOT);

export const serialise = (data) => JSON.stringify({ version: VERSION, data });

export function entriesOf(state) {
  const entries = new Map(SLICES.map((name) => [ROOT + name, state[name]]));
  for (const { id, role } of state.accounts.all) {
    const pocket = state.pockets[id];
    // Travellers' messages are not left on a guide's phone.
    const { messagePages = {}, ...parts } = role === 'guide' ? { queue: pocket.queue } : pocket;
    for (const [page, value] of Object.entries(messagePages))
      entries.set(`${ROOT}${id}/${PAGED}/${page}`, value);
    for (const [name, value] of Object.entries(parts)) entries.set(`${ROOT}${id}/${name}`, value);
  }
  return entries;
}

const kindOf = (value) => Object.prototype.toString.call(value);

/** A damaged entry counts as missing, and costs only itself. */
function read(text, fallback, shape) {
  try {
    const { version, data } = JSON.parse(text);
    shape?.parse(data);
    if (version !== VERSION || kindOf(data) !== kindOf(fallback)) return fallback;
    return Array.isArray(data) ? data : { ...fallback, ...data };
  } catch {
    return fallback;
  }
}

export function stateFrom(pairs, initial) {
  const texts = new Map(pairs);
  const readAll = (prefix, names, fallbacks) =>
    Object.fromEntries(
      names.map((name) => [name, read(texts.get(prefix + name), fallbacks[name], SHAPES[name])]),
    );

  function readPocket(id) {
    const prefix = `${ROOT}${id}/${PAGED}/`;
    const pages = pairs
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, text]) => [key.slice(prefix.length), read(text, [], PAGE)]);
    return {
      ...readAll(`${ROOT}${id}/`, Object.keys(EMPTY_POCKET), EMPTY_POCKET),
      [PAGED]: Object.fromEntries(pages),
    };
  }

  const state = readAll(ROOT, SLICES, initial);
  return {
    ...state,
    pockets: Object.fromEntries(state.accounts.all.map(({ id }) => [id, readPocket(id)])),
  };
}
