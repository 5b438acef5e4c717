/** How a record in a backup relates to the one on this device. */

import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import type {Database} from '@/services/database/database';
import {mergeVersions} from '@/services/merge/mergeVersions';
import {getStamp} from '@/services/records/header';
import {isActiveRecord, type ArchiveRecord} from '@/services/records/records';
import {
  diffRegisters,
  getKeyField,
  type RegisterChange,
} from '@/services/records/registers';
import {getRecordsById} from '@/services/sync/recordQueries';

export type Comparison = {
  backup: ArchiveRecord;
  stored: ArchiveRecord | undefined;
  /** What this device holds afterwards, unless the user chooses the backup's. */
  merged: ArchiveRecord;
  isDeletedSince: boolean;
  /** From `merged` back to `backup`, for each edit made since the backup. */
  reversals: RegisterChange[];
};

/** 2 in Browse, 1 in Recently deleted, 0 deleted for good. */
function getPresence(record: ArchiveRecord): number {
  return Number(!record.deleted) + Number(isActiveRecord(record));
}

function listReversals(merged: ArchiveRecord, backup: ArchiveRecord) {
  const isVisible = (key: string) =>
    merged.record === 'settings' || getKeyField(merged.record, key)?.label;
  // Background work, such as naming a place, keeps the time of the stamp.
  return diffRegisters(merged, backup).filter(
    ({key}) =>
      isVisible(key) && getStamp(merged, key).at !== getStamp(backup, key).at,
  );
}

function compareVersions(
  backup: ArchiveRecord,
  stored: ArchiveRecord | undefined,
): Comparison {
  const result = {backup, stored, isDeletedSince: false, reversals: []};
  if (!stored) return {...result, merged: backup};
  if (isEqual(stored, backup)) return {...result, merged: stored};
  const merged = mergeVersions(stored, backup);
  if (getPresence(merged) < getPresence(backup))
    return {...result, merged: stored, isDeletedSince: true};
  // A restore never deletes, not even into Recently deleted.
  if (getPresence(merged) < getPresence(stored))
    return {...result, merged: stored};
  const reversals = isActiveRecord(merged) ? listReversals(merged, backup) : [];
  return {...result, merged, reversals};
}

/** Leaves out the backup's tombstones. */
export async function compareRecords(
  db: Database,
  records: ArchiveRecord[],
): Promise<Comparison[]> {
  const liveRecords = uniqBy(
    records.filter(({deleted}) => !deleted),
    'id',
  );
  const storedById = await getRecordsById(
    db,
    liveRecords.map(({id}) => id),
  );
  return liveRecords.map(record =>
    compareVersions(record, storedById.get(record.id)),
  );
}
