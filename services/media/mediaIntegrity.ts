import type {FileStore} from '@/services/capabilities/storage';
import type {Item} from '@/services/records/records';
import {NAME_HASH_LENGTH} from '@/services/records/recordText';

import type {MediaFile} from './mediaFiles';

const NAME_HASH = new RegExp(`\\.([0-9a-f]{${NAME_HASH_LENGTH}})\\.\\w+$`);

/**
 * Whether the file at `uri` has the content that `item` expects of `file`. An
 * original's hash is `contentHash`, and a derived file's is in its name. The
 * original of an undeveloped item has no hash yet, and passes.
 */
export async function verifyMediaFile(
  files: FileStore,
  uri: string,
  file: MediaFile,
  {contentHash}: Pick<Item, 'contentHash'>,
): Promise<boolean> {
  const expectedHash =
    file.directory === 'originals'
      ? contentHash
      : NAME_HASH.exec(file.name)?.[1];
  return (await files.computeHash(uri)).startsWith(expectedHash ?? '');
}
