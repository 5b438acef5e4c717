/** Whether an item's files are on this device, with the right content. */

import type {FileStore} from '@/services/capabilities/storage';
import type {Item} from '@/services/records/records';
import {NAME_HASH_LENGTH} from '@/services/records/recordText';

import {getMediaUri, listMediaFiles, type MediaFile} from './mediaFiles';

const NAME_HASH = new RegExp(`\\.([0-9a-f]{${NAME_HASH_LENGTH}})\\.\\w+$`);

/** `contentHash` is that of the file's item. */
export type HashedFile = MediaFile & Pick<Item, 'contentHash'>;

/** The original comes first. */
export function listHashedFiles(item: Item): HashedFile[] {
  const {contentHash} = item;
  return listMediaFiles(item).map(file => ({...file, contentHash}));
}

/**
 * Whether the file at `uri` has the content that is expected of `file`. An
 * original's hash is `contentHash`, and a derived file's is in its name. The
 * original of an undeveloped item has no hash yet, and passes.
 */
export async function verifyMediaFile(
  files: FileStore,
  uri: string,
  {directory, name, contentHash}: HashedFile,
): Promise<boolean> {
  const expectedHash =
    directory === 'originals' ? contentHash : NAME_HASH.exec(name)?.[1];
  return (await files.computeHash(uri)).startsWith(expectedHash ?? '');
}

/** An empty file counts as absent. Reads no content. */
export async function hasMediaFile(
  files: FileStore,
  file: MediaFile,
): Promise<boolean> {
  const info = await files.getInfo(getMediaUri(files, file));
  return info !== null && info.size > 0;
}

export async function hasIntactFile(
  files: FileStore,
  file: HashedFile,
): Promise<boolean> {
  return (
    (await hasMediaFile(files, file)) &&
    verifyMediaFile(files, getMediaUri(files, file), file)
  );
}
