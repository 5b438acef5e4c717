/** Keeps `trashEntries` in step with the records in Recently deleted. */

import {insertRows, isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {trashEntries} from '@/services/database/schema/records';
import type {ArchiveRecord, RecordChange} from '@/services/records/records';

function getTrashTime(record: ArchiveRecord | null): string | null {
  return record && !record.deleted && 'deletedAt' in record
    ? record.deletedAt
    : null;
}

/** Runs in the write transaction. */
export async function updateTrashEntries(
  tx: Database,
  changes: RecordChange[],
  seenAt: string,
): Promise<void> {
  const movedRecords = changes
    .filter(({previous, next}) => getTrashTime(previous) !== getTrashTime(next))
    .map(({next}) => next);
  if (movedRecords.length === 0) return;
  const ids = movedRecords.map(({id}) => id);
  await tx.delete(trashEntries).where(isOneOf(trashEntries.recordId, ids));
  const entries = movedRecords
    .filter(getTrashTime)
    .map(({id, record}) => ({recordId: id, recordType: record, seenAt}));
  await insertRows(tx, trashEntries, entries);
}
