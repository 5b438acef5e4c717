/** The JSON sidecar that Google Takeout writes for each photo and video. */

import {z} from 'zod';

import {cleanText, toPosition, type MetadataFields} from './fields';

const MAX_EPOCH_SECONDS = 2 ** 33;

const degreesSchema = z.coerce.number().nullish();
const geoSchema = z
  .object({latitude: degreesSchema, longitude: degreesSchema})
  .nullish();

const timeSchema = z.object({
  timestamp: z.coerce.number().min(-MAX_EPOCH_SECONDS).max(MAX_EPOCH_SECONDS),
});

// `title` is the file's name, and `creationTime` the time of upload.
const sidecarSchema = z.object({
  description: z.string().nullish(),
  photoTakenTime: timeSchema.partial().nullish(),
  geoData: geoSchema,
  geoDataExif: geoSchema,
  favorited: z.boolean().nullish(),
});

/** Throws unless `text` is a JSON object whose known keys have their types. */
export function parseTakeoutSidecar(text: string): MetadataFields {
  const sidecar = sidecarSchema.parse(JSON.parse(text));
  const seconds = sidecar.photoTakenTime?.timestamp;
  return {
    capturedAtMs: seconds ? seconds * 1000 : undefined,
    position: [sidecar.geoData, sidecar.geoDataExif]
      .map(geo => toPosition(geo?.latitude ?? NaN, geo?.longitude ?? NaN))
      .find(Boolean),
    description: cleanText(sidecar.description),
    favourite: sidecar.favorited ?? undefined,
  };
}
