import axios from 'axios';

import type { FileSharingAdapter } from '../../../src/adapters/fileSharing';

const objectUrls: string[] = [];

/** Saves the file as a browser download, in place of the share sheet. */
export const browserFileSharing: FileSharingAdapter = {
  shareJsonFile: async ({ url, headers, fileName }) => {
    const { data } = await axios.get<Blob>(url, { headers, responseType: 'blob' });

    const link = document.createElement('a');
    link.href = URL.createObjectURL(data);
    link.download = fileName;
    link.click();
    objectUrls.push(link.href);
  },

  deleteDownloads: () => {
    objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
  },
};
