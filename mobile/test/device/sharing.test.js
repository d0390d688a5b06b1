import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../../src/device/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({
    uri: `${folder}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

test('a shared link carries its title, and its address once', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await sharing.shareLink({ title: 'Crete', url: 'solferd://product/1' });

  const [[{ message, url }]] = share.mock.calls;
  expect([message, url].filter(Boolean).join('\n')).toBe('Crete\nsolferd://product/1');
});

test('a shared file is written to the cache, over any older copy', async () => {
  await sharing.shareFile({ name: 'plan.ics', type: 'text/calendar', text: 'BEGIN:VCALENDAR' });

  const file = File.mock.results[0].value;
  expect(file.create).toHaveBeenCalledWith({ overwrite: true });
  expect(file.write).toHaveBeenCalledWith('BEGIN:VCALENDAR');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/plan.ics', { mimeType: 'text/calendar' });
});
