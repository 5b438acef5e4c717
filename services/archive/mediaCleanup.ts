import {or} from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy';

import type {Archive} from './archive';
import {isOneOf} from './bulkSql';
import type {Database} from './database';
import {getMediaUri, listMediaFiles, type MediaFile} from './mediaFiles';
import {items} from './schema/records';

/** Those of `candidates` that no item names. Scans the table, so batch calls. */
export async function filterUnreferencedMedia(
  db: Database,
  candidates: MediaFile[],
): Promise<MediaFile[]> {
  if (candidates.length === 0) return [];
  const {fileName, originalName, thumbName} = items;
  const names = candidates.map(file => file.name);
  const referencingItems = await db
    .selectDistinct({fileName, originalName, thumbName})
    .from(items)
    .where(
      or(
        isOneOf(fileName, names),
        isOneOf(originalName, names),
        isOneOf(thumbName, names),
      ),
    );
  return differenceBy(
    candidates,
    referencingItems.flatMap(listMediaFiles),
    file => `${file.directory}/${file.name}`,
  );
}

/** Call after the write that dropped the files, so no row lacks its file. */
export async function removeUnreferencedMedia(
  {db, files}: Archive,
  candidates: MediaFile[],
): Promise<void> {
  for (const file of await filterUnreferencedMedia(db, candidates)) {
    await files.remove(getMediaUri(files, file));
  }
}
