/** Resamples a plate from its full file. A thumbnail is never a source. */

import type {Archive} from '@/services/archive/archive';
import type {ImageFile} from '@/services/capabilities/media';
import {assertFreeSpace} from '@/services/media/freeSpace';
import {getDisplayFile, getMediaUri} from '@/services/media/mediaFiles';
import {toPixelRect} from '@/services/pictures/crop';
import {enqueueDecode} from '@/services/pictures/decodeQueue';
import {formatCaption} from '@/services/records/caption';
import type {Services} from '@/services/services';
import {isDiskFullError, UserFacingError} from '@/utils/errors';

import {formatPlateNumbers} from '../boardNotices';
import type {PlacedPicture, Plate} from '../layout/page';

export type RenderServices = Services<'images' | 'videos'>;

/** `scale` is in pixels for each unit of the page. */
export type Sampling = {scale: number; quality: number};

/** "Plate 3 (Opera House)", or only the numbers for several plates. */
function namePlates(plates: Plate[]): string {
  const item = plates.length === 1 ? plates[0]?.item : undefined;
  const name = item && (item.title || formatCaption(item) || item.importedName);
  return formatPlateNumbers(plates) + (name ? ` (${name})` : '');
}

/** Refuses, before any decoding, an empty Board and plates without a full file. */
export async function assertExportable(
  {files}: Archive,
  pictures: PlacedPicture[],
): Promise<void> {
  if (pictures.length === 0) {
    throw new UserFacingError('Add a photo to the Board first.');
  }
  await assertFreeSpace(files);
  const plates = pictures.map(({plate}) => plate);
  const fileInfos = await Promise.all(
    plates.map(({item}) =>
      files.getInfo(getMediaUri(files, getDisplayFile(item))),
    ),
  );
  const missingPlates = plates.filter(
    ({item}, index) => item.thumbName === null || !fileInfos[index],
  );
  if (missingPlates.length === 0) return;
  const [verb, pronoun] =
    missingPlates.length === 1 ? ['has', 'it'] : ['have', 'them'];
  throw new UserFacingError(
    `${namePlates(missingPlates)} ${verb} no full-size file on this device yet. ` +
      `Try again later, or remove ${pronoun} from the Board.`,
  );
}

async function renderCrop(
  {archive: {files}, device}: RenderServices,
  {plate: {item}, frame, crop}: PlacedPicture,
  {scale, quality}: Sampling,
): Promise<ImageFile> {
  const uri = getMediaUri(files, getDisplayFile(item));
  const still =
    item.kind === 'video' ? await device.videos.extractFrame(uri) : null;
  try {
    return await device.images.renderJpeg(still?.uri ?? uri, {
      crop: toPixelRect(crop, still ?? item),
      maxEdge: Math.ceil(Math.max(frame.width, frame.height) * scale),
      quality,
    });
  } finally {
    if (still) await files.remove(still.uri);
  }
}

/** An upright, cropped JPEG without metadata. The caller removes it. */
export async function renderPlate(
  services: RenderServices,
  picture: PlacedPicture,
  sampling: Sampling,
): Promise<ImageFile> {
  try {
    return await enqueueDecode(() => renderCrop(services, picture, sampling));
  } catch (error) {
    if (isDiskFullError(error)) throw error;
    throw new UserFacingError(
      `${namePlates([picture.plate])} could not be read. Remove it from the Board, then try again.`,
      {cause: error},
    );
  }
}
