/**
 * A restore brings back versions that a sync folder may hold tombstones for.
 * Such a record goes to Recently deleted, and is not erased.
 */

import {isNull} from 'drizzle-orm';

import {insertRows, isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {restoredRecords} from '@/services/database/schema/records';
import {stampRecord} from '@/services/merge/stampRecord';
import {isActiveRecord, type RecordChange} from '@/services/records/records';

import {getTimestamp, notifyDerivedChange, type Archive} from './archive';
import {addToCounts, type RecordCounts} from './recordCounts';

const NOTICE_KEY = 'restoredIntoTrash';

export function markRestored(
  tx: Database,
  changes: RecordChange[],
): Promise<void> {
  const rows = changes
    .filter(({previous}) => previous === null)
    .map(({next}) => ({recordId: next.id}));
  return insertRows(tx, restoredRecords, rows);
}

/** Call once a sync has read every record file in the store. */
export async function markRestoredAsJoined(archive: Archive): Promise<void> {
  await archive.db
    .update(restoredRecords)
    .set({joinedAt: getTimestamp(archive)})
    .where(isNull(restoredRecords.joinedAt));
}

/** What went to Recently deleted since the user was last told. */
export async function getRetrashedCounts(db: Database): Promise<RecordCounts> {
  return JSON.parse(
    (await getLocalValue(db, NOTICE_KEY)) ?? '{}',
  ) as RecordCounts;
}

export async function clearRetrashedCounts(archive: Archive): Promise<void> {
  await setLocalValue(archive.db, NOTICE_KEY, '{}');
  notifyDerivedChange(archive);
}

function isDeletion({previous, next}: RecordChange): boolean {
  if (previous === null || previous.deleted) return false;
  return next.deleted || (isActiveRecord(previous) && !isActiveRecord(next));
}

/** A cloud can deliver an older deletion long after the first sync. */
function predatesJoin({previous, next}: RecordChange, joinedAt: string | null) {
  if (joinedAt === null) return true;
  const deletedAt = 'deletedAt' in next && next.deletedAt;
  return (
    previous && isActiveRecord(previous) && deletedAt && deletedAt < joinedAt
  );
}

/** Creates the record again over its tombstone, so that every device keeps it. */
function replacePurge(archive: Archive, change: RecordChange): RecordChange {
  const {previous, next: tombstone} = change;
  if (previous === null || !tombstone.deleted) return change;
  const trashed = {...previous, deletedAt: getTimestamp(archive)};
  const next = stampRecord(
    {previous: tombstone, next: trashed},
    {origin: 'user', editor: archive.editorId, nowMs: archive.getTime()},
  );
  return next ? {previous, next} : change;
}

/** Runs in the transaction that stores `changes` from the sync store. */
export async function keepRestoredRecords(
  archive: Archive,
  tx: Database,
  changes: RecordChange[],
): Promise<RecordChange[]> {
  const deletions = new Map(
    changes.filter(isDeletion).map(change => [change.next.id, change]),
  );
  if (deletions.size === 0) return changes;
  const rows = await tx
    .select()
    .from(restoredRecords)
    .where(isOneOf(restoredRecords.recordId, [...deletions.keys()]));
  const olderDeletions = new Set(
    rows.flatMap(({recordId, joinedAt}) => {
      const change = deletions.get(recordId);
      return change && predatesJoin(change, joinedAt) ? change : [];
    }),
  );
  if (olderDeletions.size === 0) return changes;

  const counts = await getRetrashedCounts(tx);
  for (const {previous} of olderDeletions) {
    if (previous && isActiveRecord(previous)) addToCounts(counts, previous);
  }
  await setLocalValue(tx, NOTICE_KEY, JSON.stringify(counts));
  return changes.map(change =>
    olderDeletions.has(change) ? replacePurge(archive, change) : change,
  );
}
