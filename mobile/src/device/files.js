import { Directory, File, Paths } from 'expo-file-system';

// An iOS update moves the app's folder, so every path is relative and is resolved at each use.
const home = () => new Directory(Paths.document, 'kept');
const fileAt = (path) => new File(home(), path);
const contents = () => (home().exists ? home().list() : []);

export const files = {
  uriOf: (path) => fileAt(path).uri,

  readText: async (path) => fileAt(path).text(),

  async write(path, bytes) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // On a disk that fills up, Android can write a part and report nothing.
    if (file.size !== bytes.length) throw new Error('Only part of the file was written');
  },

  /** The names of the files and folders at the top. */
  list: async () => contents().map(({ name }) => name),

  /** Removes one of those, with all that is in it. */
  remove: async (name) =>
    contents()
      .find((entry) => entry.name === name)
      ?.delete(),

  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
};
