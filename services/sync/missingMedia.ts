/** What happens to an item whose file is neither here nor in the store. */

import {eq, sql} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {findRecords} from '@/services/database/recordRows';
import {syncMedia} from '@/services/database/schema/sync';
import {
  removeScheduledMedia,
  scheduleMediaRemoval,
} from '@/services/media/mediaCleanup';
import {getThumbnailFile} from '@/services/media/mediaFiles';

import type {SyncRun} from './syncRun';

/** Until this many syncs in a row bring no media, a file may be on its way. */
export const REDEVELOP_AFTER_SYNC_COUNT = 20;

const IS_REVIVED_WITHOUT_ORIGINAL = sql`deletedAt IS NULL
  AND otherFields->>'purgedVector' IS NOT NULL AND id IN (
  SELECT itemId FROM ${syncMedia}
  WHERE state = 'missing' AND directory = 'originals')`;

const NEEDS_REDEVELOPING = sql`id IN (
  SELECT itemId FROM ${syncMedia} AS derived
  WHERE state = 'missing' AND missingCount >= ${REDEVELOP_AFTER_SYNC_COUNT}
    AND EXISTS (
      SELECT 1 FROM ${syncMedia} INDEXED BY syncMediaByItem
      WHERE itemId = derived.itemId AND directory = 'originals'
        AND state = 'synced'))`;

/** A purge may have taken the original of an item that left the trash elsewhere. */
function deferRevivals(archive: Archive) {
  return commitChanges(archive, 'background', async tx => {
    const items = await findRecords(tx, 'item', IS_REVIVED_WITHOUT_ORIGINAL);
    return items.map(previous => ({
      previous,
      next: {
        ...previous,
        deletedAt: previous.updatedAt,
        isRestorePending: true,
      },
    }));
  });
}

/** An item without a thumbnail is in the develop queue. */
async function queueForDeveloping(archive: Archive) {
  await commitChanges(archive, 'background', async tx => {
    const items = await findRecords(tx, 'item', NEEDS_REDEVELOPING);
    await scheduleMediaRemoval(
      tx,
      items.flatMap(item => getThumbnailFile(item) ?? []),
    );
    return items.map(previous => ({
      previous,
      next: {...previous, thumbName: null},
    }));
  });
  await removeScheduledMedia(archive);
}

export async function handleMissingMedia({
  archive,
  hasMediaArrived,
}: SyncRun): Promise<void> {
  const {db} = archive;
  const isMissing = eq(syncMedia.state, 'missing');
  if ((await db.$count(syncMedia, isMissing)) === 0) return;
  await db
    .update(syncMedia)
    .set({missingCount: hasMediaArrived ? 0 : sql`missingCount + 1`})
    .where(isMissing);
  await deferRevivals(archive);
  await queueForDeveloping(archive);
}
