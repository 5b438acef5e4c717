/** A plain directory on the dev server's disk, reached over loopback. */

import {readBlob, writeBlob} from '@/dev/standIns/storage/blobs';
import type {StoreEntry, SyncStore} from '@/services/capabilities/sync';

const NO_CONTENT_STATUS = 204;

/** Null when the server has nothing at `path`. */
export async function callSyncHandler(
  operation: 'create' | 'status' | 'list' | 'read' | 'write' | 'remove',
  directory: string,
  path = '',
  body?: Blob | string,
): Promise<Response | null> {
  const query = new URLSearchParams({directory, path});
  const response = await fetch(`/__dev/sync/${operation}?${query}`, {
    method: 'POST',
    body,
  });
  if (!response.ok) throw new Error(await response.text());
  return response.status === NO_CONTENT_STATUS ? null : response;
}

export function openLoopbackStore(directory: string): SyncStore {
  return {
    async getStatus() {
      const response = await callSyncHandler('status', directory);
      return {pauseReason: response ? null : 'directoryGone', pendingPaths: []};
    },
    async listDirectory(path) {
      const response = await callSyncHandler('list', directory, path);
      return (await response?.json()) as StoreEntry[];
    },
    async getRecord(path) {
      const response = await callSyncHandler('read', directory, path);
      return response && response.text();
    },
    async getFile(path, destinationUri) {
      const response = await callSyncHandler('read', directory, path);
      if (response) await writeBlob(destinationUri, await response.blob());
      return response !== null;
    },
    async putRecord(path, text) {
      await callSyncHandler('write', directory, path, text);
    },
    async putFile(path, sourceUri) {
      await callSyncHandler(
        'write',
        directory,
        path,
        await readBlob(sourceUri),
      );
    },
    async removeFile(path) {
      await callSyncHandler('remove', directory, path);
    },
  };
}
