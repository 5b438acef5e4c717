import type {Archive} from '@/services/archive/archive';
import {assertFreeSpace} from '@/services/archive/freeSpace';
import type {Item} from '@/services/archive/records';
import type {CameraHandle} from '@/services/capabilities/capture';
import {toLocalTimestamp} from '@/utils/dates';

import {addItem} from './addItem';

/** Saves the file and the row only. The develop task does the rest. */
export async function capturePhoto(
  archive: Archive,
  camera: CameraHandle,
): Promise<Item> {
  const capturedAt = toLocalTimestamp(archive.getTime());
  await assertFreeSpace(archive.files);
  const {uri, width, height} = await camera.takePhoto();
  return addItem(
    archive,
    {uri, extension: 'jpg'},
    {kind: 'photo', source: 'camera', capturedAt, width, height},
  );
}
