import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileSharing } from './fileSharing';

jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Paths: { cache: 'file:///cache' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REMOTE_FILE = { url: 'https://api.sayso.test/file', headers: {}, fileName: 'export.json' };
const LOCAL_URI = 'file:///cache/downloads/export.json';

function mockDownloadDirectory({ exists }) {
  const directory = { exists, create: jest.fn(), delete: jest.fn() };
  jest.mocked(Directory).mockReturnValue(directory);
  return directory;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(File.downloadFileAsync).mockResolvedValue({ uri: LOCAL_URI });
});

it('shares the downloaded file as JSON', async () => {
  mockDownloadDirectory({ exists: false });

  await nativeFileSharing.shareJsonFile(REMOTE_FILE);

  expect(shareAsync).toHaveBeenCalledWith(LOCAL_URI, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

it('deletes the previous download', async () => {
  const directory = mockDownloadDirectory({ exists: true });

  await nativeFileSharing.shareJsonFile(REMOTE_FILE);

  expect(directory.delete).toHaveBeenCalledTimes(1);
});

it('does not delete a directory that does not exist', () => {
  const directory = mockDownloadDirectory({ exists: false });

  nativeFileSharing.deleteDownloads();

  expect(directory.delete).not.toHaveBeenCalled();
});
