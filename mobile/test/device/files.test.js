import { files } from '../../src/device/files';
import { disk, Paths } from '../support/fileSystem';

jest.mock('expo-file-system', () => require('../support/fileSystem'));

beforeEach(disk.install);
afterEach(disk.uninstall);

test('files are written into new folders, read, listed by their top, and removed', async () => {
  expect(await files.list()).toEqual([]);
  await files.write('book/pages/one.json', Buffer.from('Blåbær'));
  await files.write('cover.jpg', Buffer.from('picture'));

  expect(await files.readText('book/pages/one.json')).toBe('Blåbær');
  expect(await files.list()).toEqual(['book', 'cover.jpg']);

  await files.remove('book');
  await files.remove('never-there');
  expect(await files.list()).toEqual(['cover.jpg']);
});

test('a write that is cut short is a failure', async () => {
  disk.largestWrite = 3;
  await expect(files.write('cover.jpg', Buffer.from('picture'))).rejects.toThrow('Only part');
});

test("a phone that can't tell its free space is taken to have room", async () => {
  Paths.availableDiskSpace = null;
  expect(await files.freeBytes()).toBe(Infinity);
});
