import clamp from 'lodash/clamp';

import type {Size} from '@/services/capabilities/media';
import type {FileStore} from '@/services/capabilities/storage';
import {openByteReader} from '@/services/metadata/containers/byteReader';
import {readMetadata} from '@/services/metadata/readMetadata';

/** A phone's main camera, in 35 mm terms. */
const DEFAULT_FOCAL_LENGTH = 26;
/** What a record can store. */
const FOCAL_LENGTH_RANGE = [8, 2000] as const;

/** A still's upright size, and its focal length in 35 mm terms. */
export type SourceGeometry = Size & {focalLength: number};

export async function readSourceGeometry(
  files: FileStore,
  uri: string,
): Promise<SourceGeometry> {
  const {width, height, focalLength} = await readMetadata(
    await openByteReader(files, uri),
  );
  // Few sensors are larger than 35 mm film, so the actual length is a lower bound.
  const equivalent =
    focalLength?.equivalent ??
    Math.max(focalLength?.actual ?? 0, DEFAULT_FOCAL_LENGTH);
  return {width, height, focalLength: clamp(equivalent, ...FOCAL_LENGTH_RANGE)};
}

/** The upright size of a still, from its headers. */
export async function readImageSize(
  files: FileStore,
  uri: string,
): Promise<Size> {
  const {width, height} = await readSourceGeometry(files, uri);
  return {width, height};
}
