import type { FileSharingAdapter, RemoteJsonFile } from '../../src/adapters/fileSharing';

export interface FakeFileSharing extends FileSharingAdapter {
  /** The files that were shared and have not been deleted. */
  downloads: RemoteJsonFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const fake: FakeFileSharing = {
    downloads: [],
    shareJsonFile: (file) => {
      fake.downloads.push(file);
      return Promise.resolve();
    },
    deleteDownloads: () => {
      fake.downloads = [];
    },
  };
  return fake;
}
