/** Reads and stores records of any type as table rows. */

import {getTableColumns, gt, sql, type SQL} from 'drizzle-orm';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

import {getEditSwitch, listReplacedEdits} from '@/services/merge/replacedEdits';
import {
  createBlankRecord,
  filterChanges,
  isActiveRecord,
  type ArchiveRecord,
  type RecordChange,
  type RecordOf,
  type RecordType,
} from '@/services/records/records';

import {insertRows, isOneOf, updateRowsById} from './bulkSql';
import type {Database} from './database';
import {items, RECORD_TABLES} from './schema/records';

type RecordTable = (typeof RECORD_TABLES)[RecordType];
type RecordRow = RecordTable['$inferSelect'];
type Properties = Record<string, unknown>;
type Page = {orderBy?: SQL[]; limit?: number};

/** A field that is newer than the row, or was left out as null, takes its default. */
function parseStoredRecord<Type extends RecordType>(
  type: Type,
  json: string,
): RecordOf<Type> {
  return Object.assign(createBlankRecord(type, ''), JSON.parse(json) as object);
}

function toRow(
  record: ArchiveRecord,
  columnNames: string[],
  defaults: Properties,
): RecordRow {
  const properties: Properties = record;
  const row: Properties = {};
  const otherFields: Properties = {};
  for (const name of columnNames) row[name] = properties[name];
  for (const name of Object.keys(record)) {
    if (properties[name] !== null || defaults[name] !== null)
      otherFields[name] = properties[name];
  }
  const edits = isActiveRecord(record) ? listReplacedEdits(record) : [];
  const switchIds = uniq(edits.map(edit => getEditSwitch(record, edit) ?? ''));
  return Object.assign(row as RecordRow, {
    otherFields,
    replacedSwitches: edits.length > 0 ? switchIds : null,
  });
}

/** An item's field as JSON text, whether or not it has a column. */
export function selectFieldJson(name: string): SQL<string> {
  return sql`ifnull(${items.otherFields} -> ${name}, 'null')`;
}

export async function findRecords<Type extends RecordType>(
  db: Database,
  type: Type,
  condition?: SQL,
  {orderBy = [], limit = -1}: Page = {},
): Promise<RecordOf<Type>[]> {
  const table: RecordTable = RECORD_TABLES[type];
  const rows = await db
    .select({json: sql<string>`${table.otherFields}`})
    .from(table)
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(row => parseStoredRecord(type, row.json));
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

/** A condition that two partial indexes answer, with no scan. */
export function isFileOfUndevelopedItem(name: SQL): SQL {
  return sql`(
    EXISTS (SELECT 1 FROM ${items} INDEXED BY itemsToDevelopByFile
      WHERE fileName = ${name} AND thumbName IS NULL AND deleted = 0)
    OR EXISTS (SELECT 1 FROM ${items} INDEXED BY itemsToDevelopByOriginal
      WHERE originalName = ${name} AND thumbName IS NULL))`;
}

/** Those of the file names `<id>.<extension>` whose id no item or tombstone has. */
export async function filterNamesWithoutItem(
  db: Database,
  names: string[],
): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    SELECT name.value FROM json_each(${JSON.stringify(names)}) AS name
    WHERE NOT EXISTS (
      SELECT 1 FROM ${items}
      WHERE ${items.id} = substr(name.value, 1, instr(name.value, '.') - 1))`);
  return rows.flat();
}

export async function countRecords(
  db: Database,
  type: RecordType,
): Promise<number> {
  return db.$count(RECORD_TABLES[type]);
}

async function storeChangesOfType(
  tx: Database,
  type: RecordType,
  changes: RecordChange[],
) {
  const table = RECORD_TABLES[type];
  const names = Object.keys(getTableColumns(table));
  const defaults = createBlankRecord(type, '');
  const toRows = (subset: RecordChange[], columnNames: string[]) =>
    subset.map(({next}) => toRow(next, columnNames, defaults));
  const [updates, inserts] = partition(
    changes,
    // The settings record has a `previous` even before it is first stored.
    ({previous}) => previous !== null && type !== 'settings',
  );
  const changedNames = names.filter(name =>
    updates.some(
      ({previous, next}) =>
        (previous as Properties)[name] !== (next as Properties)[name],
    ),
  );
  await insertRows(tx, table, toRows(inserts, names));
  await updateRowsById(tx, table, toRows(updates, ['id', ...changedNames]), [
    ...changedNames,
    'otherFields',
    'replacedSwitches',
  ]);
}

/** Only the write path and the format upgrade call this. */
export async function storeChanges(
  tx: Database,
  changes: RecordChange[],
): Promise<void> {
  for (const type of uniq(changes.map(({next}) => next.record))) {
    await storeChangesOfType(tx, type, filterChanges(changes, type));
  }
}
