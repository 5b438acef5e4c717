/** Removes from the store what a published tombstone has replaced. */

import {and, eq, sql} from 'drizzle-orm';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import {insertRows, isOneOf} from '@/services/database/bulkSql';
import {requeueRecords} from '@/services/database/changeQueue';
import type {Database} from '@/services/database/database';
import {syncFiles, syncMedia} from '@/services/database/schema/sync';
import {filterUnreferencedMedia} from '@/services/media/mediaCleanup';
import {getMediaShard, getMediaStem} from '@/services/media/mediaTracking';
import {hashRecord} from '@/services/records/recordText';

import {TRANSFER_ORDER} from './mediaRows';
import {deleteFileRows} from './missingFiles';
import {getRecordsById} from './recordQueries';
import type {KnownFile} from './scanBuckets';
import {
  getMarkerName,
  getMediaPath,
  getRecordPath,
  getShardPath,
} from './storePaths';
import {mapConcurrently, runUntilFull, type SyncRun} from './syncRun';

const REMOVAL_BATCH_SIZE = 1000;

function listTombstonesWithRemains(db: Database): Promise<KnownFile[]> {
  return db.select().from(syncFiles).where(sql`isTombstone = 1 AND (
    EXISTS (SELECT 1 FROM ${syncMedia} WHERE itemId = syncFiles.recordId) OR
    EXISTS (SELECT 1 FROM ${syncFiles} AS other
      WHERE other.recordId = syncFiles.recordId AND other.hash <> syncFiles.hash))`);
}

/** Goes by name, to include earlier derived files and conflict copies. */
async function removeMedia(run: SyncRun, itemIds: string[]) {
  const {db} = run.archive;
  const isRemoved = and(
    isOneOf(syncMedia.itemId, itemIds),
    eq(syncMedia.state, 'remove'),
  );
  const rows = await db.select().from(syncMedia).where(isRemoved);
  const stems = new Set([
    ...itemIds,
    ...rows.map(row => getMediaStem(row.name)),
  ]);

  for (const directory of TRANSFER_ORDER) {
    const shards = uniq(
      [...stems].map(name => getMediaShard({directory, name})),
    );
    const listings = await mapConcurrently(run, shards, shard =>
      run.store.listDirectory(getShardPath(shard)),
    );
    const candidates = listings
      .flat()
      .filter(({name}) => stems.has(getMediaStem(name)))
      .map(({name}) => ({directory, name}));
    const files = await filterUnreferencedMedia(db, candidates);
    await mapConcurrently(run, files, file =>
      run.store.removeFile(getMediaPath(file)),
    );
  }
  await db.delete(syncMedia).where(isRemoved);
}

/** A marker takes each file's number, so its bucket can still be read whole. */
async function removeVersions(run: SyncRun, files: KnownFile[]) {
  const {store} = run;
  const buckets = Object.entries(groupBy(files, 'bucketPath'));
  await mapConcurrently(run, buckets, async ([bucketPath, bucketFiles]) => {
    const entries = await store.listDirectory(bucketPath);
    const names = new Set(entries.map(entry => entry.name));
    for (const file of bucketFiles.filter(({name}) => names.has(name))) {
      const markerName = getMarkerName(file);
      if (!names.has(markerName)) {
        await store.putRecord(
          getRecordPath({bucketPath, name: markerName}),
          '',
        );
        names.add(markerName);
      }
      await store.removeFile(getRecordPath(file));
    }
    await deleteFileRows(run.archive.db, bucketFiles);
  });
}

async function applyTombstones(run: SyncRun, tombstones: KnownFile[]) {
  const {db} = run.archive;
  const ids = tombstones.map(file => file.recordId);
  const recordsById = await getRecordsById(db, ids);
  const currentHashes = new Set([...recordsById.values()].map(hashRecord));
  const [winners, losers] = partition(tombstones, ({hash}) =>
    currentHashes.has(hash),
  );
  // A format 1 tombstone is published again in this format before it is applied.
  const outdatedIds = losers
    .map(file => file.recordId)
    .filter(id => recordsById.get(id)?.deleted);
  if (outdatedIds.length > 0) await requeueRecords(db, outdatedIds);
  await insertRows(
    db,
    syncFiles,
    losers.map(file => ({...file, isTombstone: false})),
  );

  // A file that has not been read may hold a restore, which needs the media.
  const files = await db
    .select()
    .from(syncFiles)
    .where(isOneOf(syncFiles.recordId, ids));
  const unsupportedIds = new Set(
    files
      .filter(file => file.state === 'unsupported')
      .map(file => file.recordId),
  );
  const deletedIds = new Set(
    winners
      .map(file => file.recordId)
      .filter(id => !run.unreadRecordIds.has(id) && !unsupportedIds.has(id)),
  );

  await removeMedia(
    run,
    [...deletedIds].filter(id => recordsById.get(id)?.record === 'item'),
  );
  const earlierVersions = files.filter(
    ({recordId, hash}) => deletedIds.has(recordId) && !currentHashes.has(hash),
  );
  await runUntilFull(run, () => removeVersions(run, earlierVersions));
}

export async function removeDeletedFiles(run: SyncRun): Promise<void> {
  const tombstones = await listTombstonesWithRemains(run.archive.db);
  for (const batch of chunk(tombstones, REMOVAL_BATCH_SIZE)) {
    await applyTombstones(run, batch);
  }
}
