import {getItem} from '@/services/archive/items';
import {getDisplayFile, getMediaUri} from '@/services/media/mediaFiles';
import {enqueueDecode} from '@/services/pictures/decodeQueue';
import type {Services} from '@/services/services';
import {requireOriginals} from '@/services/sync/fetchOriginals';
import {UserFacingError} from '@/utils/errors';

import {storeRecognisedText} from './labels';
import {suggestFields, type Suggestions} from './suggestions';

// Keeps the body text of a whole page above ML Kit's 16 px per character.
const RECOGNITION_OPTIONS = {maxEdge: 2560, quality: 0.92};

type OcrServices = Services<
  'images' | 'recognizeText' | 'syncProviders' | 'network'
>;

/** Recognisers get an upright JPEG, whatever the format of the file. */
async function recognizeImage({archive, device}: OcrServices, uri: string) {
  const image = await enqueueDecode(() =>
    device.images.renderJpeg(uri, RECOGNITION_OPTIONS),
  );
  try {
    return await device.recognizeText(image.uri);
  } finally {
    await archive.files.remove(image.uri);
  }
}

/** Reads a photo and stores its text for search. Fills no other field. */
export async function readItemText(
  services: OcrServices,
  itemId: string,
): Promise<Suggestions> {
  const {archive} = services;
  const item = await getItem(archive, itemId);
  if (!item) throw new UserFacingError('This photo has been deleted.');
  await requireOriginals(services, [itemId]);
  const uri = getMediaUri(archive.files, getDisplayFile(item));
  const suggestions = suggestFields(
    await recognizeImage(services, uri),
    new Date(archive.getTime()).getFullYear(),
  );
  // An empty result must not erase text read on another device or from a label.
  if (suggestions.lines.length > 0) {
    await storeRecognisedText(archive, itemId, suggestions.lines);
  }
  return suggestions;
}
