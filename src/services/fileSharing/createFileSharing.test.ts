import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFileSharing } from './createFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ROUTE_FILE = { baseName: 'walk', format: 'gpx', content: '<gpx/>' } as const;

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it('shares a file that holds the content', async () => {
  await createFileSharing().shareFile(ROUTE_FILE);

  expect(await getSharedFile().text()).toBe('<gpx/>');
});

it('replaces a previous export of the same name', async () => {
  const fileSharing = createFileSharing();
  await fileSharing.shareFile(ROUTE_FILE);

  await fileSharing.shareFile({ ...ROUTE_FILE, content: '<gpx></gpx>' });

  expect(await getSharedFile().text()).toBe('<gpx></gpx>');
});

it('deletes the temporary copy on request', async () => {
  const fileSharing = createFileSharing();
  await fileSharing.shareFile(ROUTE_FILE);

  fileSharing.deleteFiles();

  expect(getSharedFile().exists).toBe(false);
});

it('rejects when the share sheet fails', async () => {
  jest
    .mocked(shareAsync)
    .mockRejectedValueOnce(new Error('Another share request is being processed now.'));

  await expect(createFileSharing().shareFile(ROUTE_FILE)).rejects.toThrow('Another share request');
});
