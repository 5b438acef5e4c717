/** Reads and stores records of any type as table rows. */

import {getTableColumns, type SQL} from 'drizzle-orm';

import type {
  ArchiveRecord,
  RecordOf,
  RecordType,
} from '@/services/records/records';

import {insertRows, isOneOf} from './bulkSql';
import type {Database} from './database';
import {boards, items, projects, settings} from './schema/records';

export const RECORD_TABLES = {
  settings,
  project: projects,
  item: items,
  board: boards,
};

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

type RecordTable = (typeof RECORD_TABLES)[RecordType];
type RecordRow = RecordTable['$inferSelect'];

export function toRecord<Type extends RecordType>(
  type: Type,
  {unknownFields, ...fields}: RecordRow,
): RecordOf<Type> {
  return {record: type, ...unknownFields, ...fields} as RecordOf<Type>;
}

function toRow(record: ArchiveRecord) {
  const columns = getTableColumns(RECORD_TABLES[record.record]);
  const unknownEntries = Object.entries(record).filter(
    ([key]) => key !== 'record' && !Object.hasOwn(columns, key),
  );
  return unknownEntries.length === 0
    ? record
    : {...record, unknownFields: Object.fromEntries(unknownEntries)};
}

export async function findRecords<Type extends RecordType>(
  db: Database,
  type: Type,
  condition?: SQL,
): Promise<RecordOf<Type>[]> {
  const table: RecordTable = RECORD_TABLES[type];
  const rows = await db.select().from(table).where(condition);
  return rows.map(row => toRecord(type, row));
}

/** In the order of `ids`, with tombstones. Unknown ids are left out. */
export async function getRecords<Type extends RecordType>(
  db: Database,
  type: Type,
  ids: readonly string[],
): Promise<RecordOf<Type>[]> {
  const condition = isOneOf(RECORD_TABLES[type].id, ids);
  const records = await findRecords(db, type, condition);
  const recordsById = new Map(records.map(record => [record.id, record]));
  return ids.flatMap(id => recordsById.get(id) ?? []);
}

/** Only the write path calls this. */
export async function storeRecords(
  tx: Database,
  records: ArchiveRecord[],
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const rows = records.filter(({record}) => record === type).map(toRow);
    await insertRows(tx, RECORD_TABLES[type], rows);
  }
}
