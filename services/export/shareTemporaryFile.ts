import remove from 'lodash/remove';

import {createTemporaryUri} from '@/services/media/mediaFiles';
import type {Services} from '@/services/services';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';
import {joinUri} from '@/utils/uri';

const RETENTION_MS = 15 * 60 * 1000;

/** A finished temporary file, and the name that the receiver sees. */
export type OutgoingFile = {uri: string; name: string; mimeType: string};

export type ShareOptions = JobOptions & {
  /** Called when the file is ready and the share sheet opens. */
  onShare?: () => void;
};

const sharedDirectories: {uri: string; expiresAtMs: number}[] = [];

/**
 * Takes over `file` and opens the share sheet. Android's sheet can close before
 * the receiver has read the file, so it is removed by a share after
 * `RETENTION_MS`, or at the next launch.
 */
export async function shareTemporaryFile(
  {archive, device}: Services<'shareFile'>,
  file: OutgoingFile,
  {signal, onShare}: ShareOptions = {},
): Promise<void> {
  throwIfCancelled(signal);
  const {files} = archive;
  const expiredDirectories = remove(
    sharedDirectories,
    ({expiresAtMs}) => expiresAtMs <= archive.getTime(),
  );
  for (const {uri} of expiredDirectories) await files.remove(uri);

  const directoryUri = createTemporaryUri(archive);
  const namedUri = joinUri(directoryUri, file.name);
  await files.createDirectory(directoryUri);
  await files.move(file.uri, namedUri);
  onShare?.();
  try {
    await device.shareFile(namedUri, file.mimeType);
  } finally {
    const expiresAtMs = archive.getTime() + RETENTION_MS;
    sharedDirectories.push({uri: directoryUri, expiresAtMs});
  }
}
