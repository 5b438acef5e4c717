import {getItem} from '@/services/archive/items';
import {getDisplayFile, getMediaUri} from '@/services/media/mediaFiles';
import {enqueueDecode} from '@/services/pictures/decodeQueue';
import type {Services} from '@/services/services';
import {UserFacingError} from '@/utils/errors';

import {storeRecognisedText} from './labels';
import {suggestFields, type Suggestions} from './suggestions';

// Keeps the body text of a whole page above ML Kit's 16 px per character.
const RECOGNITION_OPTIONS = {maxEdge: 2560, quality: 0.92};

type OcrServices = Services<'images' | 'recognizeText'>;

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
  const uri = getMediaUri(archive.files, getDisplayFile(item));
  if ((await archive.files.getInfo(uri)) === null) {
    throw new UserFacingError(
      'The full picture is not on this device yet. Try again once it has synced.',
    );
  }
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
