import {and, sql, type SQL} from 'drizzle-orm';

import {RECORD_TYPES, type ArchiveRecord} from '@/services/records/records';

import {insertRows, isOneOf} from './bulkSql';
import type {Database} from './database';
import {items, RECORD_TABLES} from './schema/records';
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

/** Without `ids`, queues every record. A version that the store holds is not written again. */
export async function requeueRecords(
  tx: Database,
  ids?: string[],
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const table = RECORD_TABLES[type];
    await tx.run(sql`
      INSERT OR REPLACE INTO ${changeQueue} (recordType, recordId)
      SELECT ${type}, id FROM ${table}
      WHERE ${ids ? isOneOf(table.id, ids) : sql`TRUE`}`);
  }
}

/** A subquery for the `recordId` of each queued item that is no tombstone. */
export function selectQueuedItemIds(): SQL {
  return sql`
    SELECT recordId FROM ${changeQueue} CROSS JOIN ${items} ON items.id = recordId
    WHERE recordType = 'item' AND NOT deleted`;
}
