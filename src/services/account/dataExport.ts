import type { FileSharingAdapter } from '../../adapters/fileSharing';
import type { DataExport } from '../../types/api';
import { ApiError } from '../api/ApiError';
import { getAuthorizationHeaders, type ApiConnection } from '../api/connection';
import { createExport, getExport } from '../api/generated';

const POLL_INTERVAL_MS = 1_000;

interface ShareExportOptions {
  connection: ApiConnection;
  fileSharing: FileSharingAdapter;
  signal: AbortSignal;
}

/** Has the server export the user's data, and opens the share sheet for the file. */
export async function shareDataExport({
  connection,
  fileSharing,
  signal,
}: ShareExportOptions): Promise<void> {
  const { id, status } = await runExportJob(signal);
  if (status === 'failed') throw new ApiError({ status: null, code: 'export_failed' });

  await fileSharing.shareJsonFile({
    url: `${connection.apiUrl}/exports/${id}/file`,
    headers: getAuthorizationHeaders(connection),
    fileName: 'sayso-export.json',
  });
}

async function runExportJob(signal: AbortSignal): Promise<DataExport> {
  let dataExport = (await createExport({ signal })).data;

  // The server reports a job that exceeds its timeout as failed, which ends this loop.
  while (dataExport.status === 'pending') {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    dataExport = (await getExport({ path: { exportId: dataExport.id }, signal })).data;
  }
  return dataExport;
}
