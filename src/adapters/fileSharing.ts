import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface RemoteJsonFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

export interface FileSharingAdapter {
  /** Downloads the file to the cache directory, then opens the share sheet for it. */
  shareJsonFile: (file: RemoteJsonFile) => Promise<void>;
  deleteDownloads: () => void;
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function deleteDownloads(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}

async function shareJsonFile({ url, headers, fileName }: RemoteJsonFile): Promise<void> {
  // On Android the receiving app may read the file after the sheet has closed, so a download is
  // deleted before the next one instead of after its own.
  deleteDownloads();
  const directory = getDownloadDirectory();
  directory.create();

  const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers });
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export const nativeFileSharing: FileSharingAdapter = { shareJsonFile, deleteDownloads };
