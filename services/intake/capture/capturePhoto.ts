import {SENSOR_ASPECT, type Aspect} from '@/constants/aspects';
import type {Archive} from '@/services/archive/archive';
import type {Camera} from '@/services/capabilities/capture';
import {assertFreeSpace} from '@/services/media/freeSpace';
import {getMediaUri} from '@/services/media/mediaFiles';
import {createShotEdits} from '@/services/pictures/edits';
import type {Item} from '@/services/records/records';
import {toLocalTimestamp} from '@/utils/dates';
import {isDiskFullError} from '@/utils/errors';

import {addItem} from '../addItem';

type PhotoOptions = {
  aspect?: Aspect;
  shouldStraighten?: boolean;
  /** The look, project, location and filing that the shot starts with. */
  fields?: Partial<Item>;
};

/** Saves the file and the row only. The develop task does the rest. */
export async function capturePhoto(
  archive: Archive,
  camera: Pick<Camera, 'takePhoto'>,
  {aspect = SENSOR_ASPECT, shouldStraighten = false, fields}: PhotoOptions = {},
): Promise<Item> {
  const {files} = archive;
  const id = archive.createId();
  const capturedAt = toLocalTimestamp(archive.getTime());
  await assertFreeSpace(files);
  const {uri, width, height} = await camera.takePhoto();
  const edits = createShotEdits({width, height}, aspect, shouldStraighten);
  try {
    return await addItem(
      archive,
      {uri, extension: 'jpg'},
      {
        ...fields,
        id,
        kind: 'photo',
        source: 'camera',
        capturedAt,
        width,
        height,
        edits,
      },
    );
  } catch (error) {
    await files.remove(uri);
    // After any other failure the original stays, for the next launch to recover.
    if (isDiskFullError(error)) {
      const name = `${id}.jpg`;
      await files.remove(getMediaUri(files, {directory: 'originals', name}));
    }
    throw error;
  }
}
