import { createStore, delMany, entries, get, set } from 'idb-keyval';

const topOf = (path) => path.split('/')[0];

/** The phone's files, in IndexedDB. A phone knows a file's address at once, so all are made first. */
export async function openFiles() {
  const store = createStore('solferd', 'files');
  const stored = await entries(store);
  const uris = new Map(stored.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  return {
    uriOf: (path) => uris.get(path),

    readText: async (path) => (await get(path, store)).text(),

    async write(path, bytes) {
      const blob = new Blob([bytes]);
      await set(path, blob, store);
      uris.set(path, URL.createObjectURL(blob));
    },

    list: async () => [...new Set([...uris.keys()].map(topOf))],

    async remove(name) {
      const paths = [...uris.keys()].filter((path) => topOf(path) === name);
      await delMany(paths, store);
      for (const path of paths) uris.delete(path);
    },

    async freeBytes() {
      const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
      return quota - usage;
    },
  };
}
