import type {Size} from '@/services/capabilities/media';
import type {FileStore} from '@/services/capabilities/storage';
import {openByteReader} from '@/services/metadata/containers/byteReader';
import {readMetadata} from '@/services/metadata/readMetadata';

/** The upright size of a still, from its headers. */
export async function readImageSize(
  files: FileStore,
  uri: string,
): Promise<Size> {
  const {width, height} = await readMetadata(await openByteReader(files, uri));
  return {width, height};
}
