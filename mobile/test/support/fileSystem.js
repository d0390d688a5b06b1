// The part of expo-file-system that the app uses, on a real folder.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

const newFolder = () => fs.mkdtempSync(join(tmpdir(), 'solferd-phone-'));

export const Paths = {};

export const disk = {
  /** A file that is larger is cut short without an error. */
  largestWrite: Infinity,
  install() {
    Object.assign(Paths, { document: newFolder(), availableDiskSpace: 1e9 });
    disk.largestWrite = Infinity;
  },
  /** What an iOS update does to the app's folder. */
  move() {
    const from = Paths.document;
    Paths.document = newFolder();
    fs.renameSync(from, Paths.document);
  },
  uninstall: () => fs.rmSync(Paths.document, { recursive: true }),
};

class Entry {
  constructor(parent, name) {
    this.path = join(parent.path ?? parent, name);
    this.uri = `file://${this.path}`;
    this.name = basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  list() {
    return fs.readdirSync(this.path).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  create({ intermediates, overwrite }) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(bytes) {
    fs.writeFileSync(this.path, bytes.subarray(0, disk.largestWrite));
  }
  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }
}
