import {and} from 'drizzle-orm';

import {RECORD_TYPES, type ArchiveRecord} from '@/services/records/records';

import {insertRows, isOneOf} from './bulkSql';
import type {Database} from './database';
import {changeQueue} from './schema/sync';

export function enqueueRecords(
  tx: Database,
  records: ArchiveRecord[],
): Promise<void> {
  const rows = records.map(({record, id}) => ({
    recordType: record,
    recordId: id,
  }));
  return insertRows(tx, changeQueue, rows);
}

export async function dequeueRecords(
  tx: Database,
  records: ArchiveRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const ids = records.map(record => record.id);
  await tx
    .delete(changeQueue)
    .where(
      and(
        isOneOf(changeQueue.recordType, RECORD_TYPES),
        isOneOf(changeQueue.recordId, ids),
      ),
    );
}
