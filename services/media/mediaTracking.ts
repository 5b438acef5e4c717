/** Keeps `syncMedia` in step with the files that items name. */

import {and, eq, ne, type SQL} from 'drizzle-orm';
import partition from 'lodash/partition';

import {insertRows, isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {syncMedia} from '@/services/database/schema/sync';
import type {Item, RecordChange} from '@/services/records/records';

import {listMediaFiles, type MediaFile} from './mediaFiles';

const SHARD_PREFIX_LENGTH = 2;

/** The id that a media file's name starts with, also in a conflict copy. */
export function getMediaStem(name: string): string {
  return /^[\w-]*/.exec(name)?.[0] ?? '';
}

/** "originals/3f": the store splits media so that listings stay short. */
export function getMediaShard({directory, name}: MediaFile): string {
  const prefix = getMediaStem(name).slice(0, SHARD_PREFIX_LENGTH);
  return `${directory}/${prefix.toLowerCase()}`;
}

function hasNewFileNames({previous, next}: RecordChange<Item>): boolean {
  if (!previous?.thumbName) return next.thumbName !== null;
  return (
    previous.thumbName !== next.thumbName ||
    previous.fileName !== next.fileName ||
    previous.originalName !== next.originalName
  );
}

function createMediaRows(item: Item): (typeof syncMedia.$inferInsert)[] {
  return (item.thumbName ? listMediaFiles(item) : []).map(file => ({
    itemId: item.id,
    directory: file.directory,
    name: file.name,
    shard: getMediaShard(file),
    state: 'unchecked',
    recheckCount: 0,
    missingCount: 0,
  }));
}

function hasItemIdOf(changes: RecordChange[]): SQL {
  return isOneOf(
    syncMedia.itemId,
    changes.map(({next}) => next.id),
  );
}

/** Runs in the write transaction. */
export async function trackMediaChanges(
  tx: Database,
  itemChanges: RecordChange<Item>[],
): Promise<void> {
  const changes = itemChanges.filter(hasNewFileNames);
  const [purges, replacements] = partition(
    changes.filter(({previous}) => previous),
    ({next}) => next.deleted,
  );
  if (purges.length > 0) {
    await tx
      .update(syncMedia)
      .set({state: 'remove', recheckCount: 0})
      .where(hasItemIdOf(purges));
  }
  if (replacements.length > 0)
    await tx.delete(syncMedia).where(hasItemIdOf(replacements));
  await insertRows(
    tx,
    syncMedia,
    changes.flatMap(({next}) => createMediaRows(next)),
  );
}

/** Has the next sync compare the files of `itemIds`, or all, with the store. */
export async function requestMediaCheck(
  db: Database,
  itemIds?: string[],
): Promise<void> {
  const isSelected = itemIds && isOneOf(syncMedia.itemId, itemIds);
  await db
    .update(syncMedia)
    .set({state: 'unchecked'})
    .where(and(ne(syncMedia.state, 'remove'), isSelected));
}

/** The condition for the rows of `syncMedia` that name `file`. */
export function isMediaFile(file: MediaFile): SQL | undefined {
  return and(
    eq(syncMedia.shard, getMediaShard(file)),
    eq(syncMedia.name, file.name),
  );
}

/** An item that is still developing has no row, and its id is in the name. */
export async function findItemIdByFile(
  db: Database,
  file: MediaFile,
): Promise<string> {
  const [row] = await db
    .select({itemId: syncMedia.itemId})
    .from(syncMedia)
    .where(isMediaFile(file))
    .limit(1);
  return row?.itemId ?? getMediaStem(file.name);
}
