import type {Archive} from '@/services/archive/archive';
import type {Camera} from '@/services/capabilities/capture';
import {assertFreeSpace} from '@/services/media/freeSpace';
import type {Item} from '@/services/records/records';
import {throwIfCancelled} from '@/utils/cancellation';
import {toLocalTimestamp} from '@/utils/dates';
import {isDiskFullError, logError} from '@/utils/errors';
import {getExtension} from '@/utils/uri';

import {addItem} from '../addItem';

// Android discards a recording that runs into its own 50 MB threshold.
const RECORDING_RESERVE_BYTES = 50 * 1024 * 1024;
const SPACE_CHECK_INTERVAL_MS = 1000;

type VideoOptions = {
  /** Aborting ends the recording. The clip is kept. */
  stopSignal: AbortSignal;
  onLowSpace: () => void;
  fields?: Partial<Item>;
};

/** Records until stopped or short of space, then saves the file and the row. */
export async function captureVideo(
  archive: Archive,
  camera: Pick<Camera, 'recordVideo' | 'stopRecording'>,
  {stopSignal, onLowSpace, fields}: VideoOptions,
): Promise<Item> {
  const capturedAt = toLocalTimestamp(archive.getTime());
  await assertFreeSpace(archive.files, RECORDING_RESERVE_BYTES);
  throwIfCancelled(stopSignal);

  function handleSpaceError(error: unknown) {
    if (!isDiskFullError(error)) return logError('getFreeBytes failed', error);
    camera.stopRecording();
    onLowSpace();
  }

  const timer = setInterval(() => {
    assertFreeSpace(archive.files, RECORDING_RESERVE_BYTES).catch(
      handleSpaceError,
    );
  }, SPACE_CHECK_INTERVAL_MS);
  stopSignal.addEventListener('abort', () => camera.stopRecording());
  const uri = await camera.recordVideo().finally(() => clearInterval(timer));

  return addItem(
    archive,
    {uri, extension: getExtension(uri)},
    {...fields, kind: 'video', source: 'camera', capturedAt},
  );
}
