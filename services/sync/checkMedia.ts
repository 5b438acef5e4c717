/** Compares media files on this device with those in the store. */

import {and, eq, gt, min, ne, sql, type SQL} from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import type {StoreEntry} from '@/services/capabilities/sync';
import type {Database} from '@/services/database/database';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {
  changeQueue,
  syncFiles,
  syncMedia,
  type MediaState,
} from '@/services/database/schema/sync';
import {getMediaUri} from '@/services/media/mediaFiles';
import {verifyMediaFile} from '@/services/media/mediaIntegrity';
import {requestMediaCheck} from '@/services/media/mediaTracking';

import {auditLocalMedia} from './auditLocalMedia';
import {selectMediaRows, type MediaRow} from './mediaRows';
import {getShardPath} from './storePaths';
import {mapConcurrently, type SyncRun} from './syncRun';

const AUDITED_SHARD_KEY = 'lastAuditedShard';
const BEATEN_TOMBSTONE_RECHECK_COUNT = 30;

const IS_RECHECKED = sql`recheckCount > 0`;
const IS_UNRESOLVED = sql`state IN ('unchecked', 'missing')`;
const NEEDS_CHECK = sql`(${IS_UNRESOLVED} OR ${IS_RECHECKED})`;

async function requestRechecks(db: Database) {
  // A record is published only after its files have been seen in the store.
  await db.run(sql`
    UPDATE ${syncMedia} SET recheckCount = max(recheckCount, 1)
    WHERE itemId IN (SELECT recordId FROM ${changeQueue}) AND state <> 'upload'`);
  // The removals that a beaten tombstone caused may arrive long after it.
  await db.run(sql`
    UPDATE ${syncMedia} SET recheckCount = ${BEATEN_TOMBSTONE_RECHECK_COUNT}
    WHERE itemId IN (SELECT recordId FROM ${syncFiles} WHERE isTombstone = 1)
      AND state <> 'remove'`);
}

async function determineState(
  {archive}: SyncRun,
  row: MediaRow,
  entry: StoreEntry | undefined,
): Promise<MediaState> {
  const uri = getMediaUri(archive.files, row);
  const info = await archive.files.getInfo(uri);
  if (!info?.size) return entry ? 'download' : 'missing';
  if (!entry) return 'upload';
  if (entry.size === null || entry.size === info.size) return 'synced';
  // One copy is damaged, and only an intact one may replace the other.
  return (await verifyMediaFile(archive.files, uri, row))
    ? 'upload'
    : 'download';
}

/** Returns whether the store has lost a file that it had. */
async function checkShard(
  run: SyncRun,
  shard: string,
  condition?: SQL,
): Promise<boolean> {
  const {db} = run.archive;
  const rows = await selectMediaRows(
    db,
    and(eq(syncMedia.shard, shard), ne(syncMedia.state, 'remove'), condition),
  );
  const entries = await run.store.listDirectory(getShardPath(shard));
  const entriesByName = new Map(entries.map(entry => [entry.name, entry]));

  const updates = [];
  for (const [name, fileRows] of Object.entries(groupBy(rows, 'name'))) {
    const entry = entriesByName.get(name);
    const state = await determineState(run, fileRows[0] as MediaRow, entry);
    for (const row of fileRows) {
      if (row.state !== state) updates.push([row.id, state, entry?.size]);
    }
  }
  if (updates.length > 0) {
    await db.run(sql`
      UPDATE ${syncMedia} SET state = value->>1, size = value->>2
      FROM json_each(${JSON.stringify(updates)})
      WHERE syncMedia.id = value->>0 AND state <> 'remove'`);
  }
  return rows.some(
    ({state, name}) => state === 'synced' && !entriesByName.has(name),
  );
}

async function checkRequestedFiles(run: SyncRun): Promise<boolean> {
  // With DISTINCT and OR, SQLite would scan the whole index of shards.
  const shards = await run.archive.db.values<[string]>(sql`
    SELECT shard FROM ${syncMedia} WHERE ${IS_UNRESOLVED}
    UNION SELECT shard FROM ${syncMedia} WHERE ${IS_RECHECKED}`);
  const losses = await mapConcurrently(run, shards, ([shard]) =>
    checkShard(run, shard, NEEDS_CHECK),
  );
  return losses.includes(true);
}

/** Checks one whole shard, taking them in turn. */
async function auditNextShard(run: SyncRun): Promise<boolean> {
  const {db} = run.archive;
  async function findShardAfter(previousShard: string) {
    const [row] = await db
      .select({shard: min(syncMedia.shard)})
      .from(syncMedia)
      .where(gt(syncMedia.shard, previousShard));
    return row?.shard;
  }
  const lastShard = (await getLocalValue(db, AUDITED_SHARD_KEY)) ?? '';
  const shard = (await findShardAfter(lastShard)) ?? (await findShardAfter(''));
  if (!shard) return false;
  await setLocalValue(db, AUDITED_SHARD_KEY, shard);
  return checkShard(run, shard);
}

export async function checkMedia(run: SyncRun): Promise<void> {
  const {db} = run.archive;
  await requestRechecks(db);
  await auditLocalMedia(run.archive);
  const losses = [await auditNextShard(run), await checkRequestedFiles(run)];
  await db
    .update(syncMedia)
    .set({recheckCount: sql`recheckCount - 1`})
    .where(IS_RECHECKED);
  if (losses.includes(true)) {
    await requestMediaCheck(db);
    await checkRequestedFiles(run);
  }
}
