/** Reads and stores records of any type as table rows. */

import {getTableColumns, gt, sql, type SQL} from 'drizzle-orm';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import uniq from 'lodash/uniq';

import {getEditSwitch, listReplacedEdits} from '@/services/merge/replacedEdits';
import {
  createBlankRecord,
  isActiveRecord,
  RECORD_TYPES,
  type ArchiveRecord,
  type RecordOf,
  type RecordType,
} from '@/services/records/records';

import {insertRows, isOneOf} from './bulkSql';
import type {Database} from './database';
import {items, RECORD_TABLES} from './schema/records';

type RecordTable = (typeof RECORD_TABLES)[RecordType];
type RecordRow = RecordTable['$inferSelect'];
type Page = {orderBy?: SQL[]; limit?: number};

/** A field that is newer than the row takes its default. */
function toRecord<Type extends RecordType>(
  type: Type,
  {otherFields, replacedSwitches, deletedAt, ...columns}: RecordRow,
): RecordOf<Type> {
  return Object.assign(
    createBlankRecord(type, columns.id),
    otherFields,
    columns,
  );
}

function toRow(record: ArchiveRecord): RecordRow {
  const columns = getTableColumns(RECORD_TABLES[record.record]);
  // `deletedAt` is in both, because not every type of record has it.
  const otherEntries = Object.entries(record).filter(
    ([name]) => name === 'deletedAt' || !Object.hasOwn(columns, name),
  );
  const edits = isActiveRecord(record) ? listReplacedEdits(record) : [];
  const switchIds = uniq(edits.map(edit => getEditSwitch(record, edit) ?? ''));
  return {
    deletedAt: null,
    ...record,
    otherFields: Object.fromEntries(otherEntries),
    replacedSwitches: edits.length > 0 ? switchIds : null,
  };
}

/** An item's field as JSON text, whether or not it has a column. */
export function selectFieldJson(name: string): SQL<string> {
  const columns: Record<string, SQLiteColumn> = getTableColumns(items);
  const column = columns[name];
  if (!column) return sql`${items.otherFields} -> ${name}`;
  return column.dataType === 'boolean'
    ? sql`iif(${column}, 'true', 'false')`
    : sql`json_quote(${column})`;
}

export async function findRecords<Type extends RecordType>(
  db: Database,
  type: Type,
  condition?: SQL,
  {orderBy = [], limit = -1}: Page = {},
): Promise<RecordOf<Type>[]> {
  const table: RecordTable = RECORD_TABLES[type];
  const rows = await db
    .select()
    .from(table)
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(row => toRecord(type, row));
}

/** In the order of `ids`, with tombstones. Unknown ids are left out. */
export async function getRecords<Type extends RecordType>(
  db: Database,
  type: Type,
  ids: readonly string[],
): Promise<RecordOf<Type>[]> {
  if (ids.length === 0) return [];
  const condition = isOneOf(RECORD_TABLES[type].id, ids);
  const records = await findRecords(db, type, condition);
  const recordsById = new Map(records.map(record => [record.id, record]));
  return ids.flatMap(id => recordsById.get(id) ?? []);
}

/** Visits every record of `type`, tombstones included, in the order of their ids. */
export async function forEachPage<Type extends RecordType>(
  db: Database,
  type: Type,
  visitPage: (records: RecordOf<Type>[]) => Promise<void>,
  limit = 250,
): Promise<void> {
  const {id} = RECORD_TABLES[type];
  for (let lastId: string | undefined = ''; lastId !== undefined;) {
    const page = {orderBy: [id.getSQL()], limit};
    const records: RecordOf<Type>[] = await findRecords(
      db,
      type,
      gt(id, lastId),
      page,
    );
    await visitPage(records);
    lastId = records[limit - 1]?.id;
  }
}

export async function countRecords(
  db: Database,
  type: RecordType,
): Promise<number> {
  return db.$count(RECORD_TABLES[type]);
}

/** Only the write path and the format upgrade call this. */
export async function storeRecords(
  tx: Database,
  records: ArchiveRecord[],
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const rows = records.filter(({record}) => record === type).map(toRow);
    await insertRows(tx, RECORD_TABLES[type], rows);
  }
}
