/** Merges records from the sync store or from an exported archive. */

import {eq} from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy';

import {insertRows} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {getRecords, RECORD_TYPES} from '@/services/database/recordRows';
import {lostCoordinates, revivedItems} from '@/services/database/schema/sync';
import {
  removeScheduledMedia,
  scheduleMediaRemoval,
} from '@/services/media/mediaCleanup';
import {
  getMediaPath,
  listMediaFiles,
  type MediaFile,
} from '@/services/media/mediaFiles';
import {
  filterChanges,
  type ArchiveRecord,
  type Item,
  type RecordChange,
  type RecordType,
} from '@/services/records/records';
import {compareVersions} from '@/services/records/recordText';

import type {Archive} from './archive';
import {commitChanges} from './commitChanges';
import {keepOverwrittenEdits, listConflictFiles} from './localEdits';
import {mergeSameNamedProjects} from './projectMerge';
import {updateRecords} from './recordEdits';

async function selectWinners(
  tx: Database,
  type: RecordType,
  records: readonly ArchiveRecord[],
): Promise<RecordChange[]> {
  const candidates = records.filter(({record}) => record === type);
  if (candidates.length === 0) return [];
  const storedRecords = await getRecords(
    tx,
    type,
    candidates.map(({id}) => id),
  );
  const storedById = new Map(storedRecords.map(record => [record.id, record]));

  const changesById = new Map<string, RecordChange>();
  for (const next of candidates) {
    const previous = storedById.get(next.id) ?? null;
    const latest = changesById.get(next.id)?.next ?? previous;
    if (latest === null || compareVersions(next, latest) > 0) {
      changesById.set(next.id, {previous, next});
    }
  }
  return [...changesById.values()];
}

function listReplacedFiles(
  changes: RecordChange<Item>[],
  conflictFiles: MediaFile[],
) {
  return differenceBy(
    changes.flatMap(({previous}) => (previous ? listMediaFiles(previous) : [])),
    changes.flatMap(({next}) => listMediaFiles(next)),
    conflictFiles,
    getMediaPath,
  );
}

/** A late GPS fix is background work and can lose, but it cannot be redone. */
function keepLostCoordinates(tx: Database, changes: RecordChange<Item>[]) {
  const rows = changes.flatMap(({previous, next}) =>
    previous?.lat == null || next.lat !== null || next.deleted
      ? []
      : {itemId: next.id, lat: previous.lat, lng: previous.lng},
  );
  return insertRows(tx, lostCoordinates, rows);
}

async function restoreLostCoordinates(archive: Archive) {
  const {db} = archive;
  for (const {itemId, lat, lng} of await db.select().from(lostCoordinates)) {
    await updateRecords(
      archive,
      'item',
      [itemId],
      item => (item.lat === null ? {lat, lng} : {}),
      'background',
    );
    await db.delete(lostCoordinates).where(eq(lostCoordinates.itemId, itemId));
  }
}

function trackRevivedItems(tx: Database, changes: RecordChange<Item>[]) {
  const rows = changes
    .filter(({previous, next}) => previous?.deleted && !next.deleted)
    .map(({next}) => ({itemId: next.id}));
  return insertRows(tx, revivedItems, rows);
}

/**
 * Stores those of `records` that beat the stored version, and returns them.
 * Removes the local files that only the replaced versions named. Idempotent.
 */
export async function mergeRecords(
  archive: Archive,
  records: readonly ArchiveRecord[],
  origin: 'sync' | 'restore',
): Promise<RecordChange[]> {
  const committed = await commitChanges(archive, origin, async tx => {
    let changes: RecordChange[] = [];
    for (const type of RECORD_TYPES) {
      changes = changes.concat(await selectWinners(tx, type, records));
    }
    const itemChanges = filterChanges(changes, 'item');
    const conflicts = await keepOverwrittenEdits(tx, changes);
    await keepLostCoordinates(tx, itemChanges);
    await trackRevivedItems(tx, itemChanges);
    await scheduleMediaRemoval(
      tx,
      listReplacedFiles(itemChanges, conflicts.flatMap(listConflictFiles)),
    );
    return changes;
  });
  await restoreLostCoordinates(archive);
  await removeScheduledMedia(archive);
  await mergeSameNamedProjects(archive);
  return committed;
}
