/** Queries by record id alone, since a file name does not give the type. */

import {and, eq} from 'drizzle-orm';
import union from 'lodash/union';

import {isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {getRecords} from '@/services/database/recordRows';
import {syncFiles} from '@/services/database/schema/sync';
import {
  RECORD_TYPES,
  type ArchiveRecord,
  type RecordType,
} from '@/services/records/records';

export async function getRecordsById(
  db: Database,
  ids: string[],
): Promise<Map<string, ArchiveRecord>> {
  const recordsById = new Map<string, ArchiveRecord>();
  // Items come first, because they usually leave no id for the other tables.
  for (const type of union<RecordType>(['item'], RECORD_TYPES)) {
    const remainingIds = ids.filter(id => !recordsById.has(id));
    for (const record of await getRecords(db, type, remainingIds)) {
      recordsById.set(record.id, record);
    }
  }
  return recordsById;
}

/** The versions of `ids` that the store holds intact. */
export function listVerifiedFiles(db: Database, ids: string[]) {
  return db
    .select()
    .from(syncFiles)
    .where(
      and(isOneOf(syncFiles.recordId, ids), eq(syncFiles.state, 'verified')),
    );
}
