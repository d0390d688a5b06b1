// One AsyncStorage entry for each of:
//   solferd/<slice>
//   solferd/<account>/<slice of its pocket>
//   solferd/<account>/messagePages/<page>
import { selectDraftThreads } from './chat/slice';
import { EMPTY_POCKET } from './pockets';

const KEY_PREFIX = 'solferd/';
const ROOT_SLICES = ['settings', 'accounts', 'draft', 'purchase', 'shortlist', 'notifications'];

const getAccountPrefix = (accountId) => `${KEY_PREFIX}${accountId}/`;
const getPagePrefix = (accountId) => `${getAccountPrefix(accountId)}messagePages/`;

export const isAppKey = (key) => key.startsWith(KEY_PREFIX);

/** The persisted parts of `state`, as a Map from storage key to value. */
export function splitState(state) {
  const entries = new Map(ROOT_SLICES.map((name) => [KEY_PREFIX + name, state[name]]));
  for (const { id, role } of state.accounts.all) {
    const pocket = state.pockets[id];
    // Travellers' messages are not persisted on a guide's phone.
    const { messagePages = {}, ...slices } =
      role === 'guide' ? { queue: pocket.queue, threads: selectDraftThreads(pocket) } : pocket;
    for (const [page, value] of Object.entries(messagePages))
      entries.set(getPagePrefix(id) + page, value);
    for (const [name, value] of Object.entries(slices))
      entries.set(getAccountPrefix(id) + name, value);
  }
  return entries;
}

const readSlices = (entries, prefix, names, defaults) =>
  Object.fromEntries(names.map((name) => [name, entries.get(prefix + name) ?? defaults[name]]));

function readPocket(entries, accountId) {
  const prefix = getPagePrefix(accountId);
  const pages = [...entries]
    .filter(([key, messages]) => key.startsWith(prefix) && messages)
    .map(([key, messages]) => [key.slice(prefix.length), messages]);
  return {
    ...readSlices(entries, getAccountPrefix(accountId), Object.keys(EMPTY_POCKET), EMPTY_POCKET),
    messagePages: Object.fromEntries(pages),
  };
}

/** The inverse of `splitState`. A slice with no value in `entries` gets its initial state. */
export function assembleState(entries, initialState) {
  const state = readSlices(entries, KEY_PREFIX, ROOT_SLICES, initialState);
  const pockets = state.accounts.all.map(({ id }) => [id, readPocket(entries, id)]);
  return { ...state, pockets: Object.fromEntries(pockets) };
}
