/** Writes to the index only what each change to an item affects. */

import {sql} from 'drizzle-orm';
import {sqliteTable, text} from 'drizzle-orm/sqlite-core';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import zipObject from 'lodash/zipObject';

import type {SqlValue} from '@/services/capabilities/storage';
import {insertRows, isOneOf, updateRowsById} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {itemIndex} from '@/services/database/schema/search';
import {
  isActiveRecord,
  type Item,
  type RecordChange,
} from '@/services/records/records';

import {
  COLUMN_NAMES,
  listAffectedColumns,
  toIndexRow,
  type ColumnName,
  type IndexRow,
} from './indexColumns';
import {assignSearchIds, type StoredRow} from './searchIds';
import {updateStoredCounts} from './storedCounts';
import {listSearchedValues, TEXT_COLUMNS, toTextRow} from './textColumns';

type RowUpdate = {before: StoredRow; after: StoredRow};

const defineUntypedTable = (name: string, columnNames: string[]) =>
  sqliteTable(
    name,
    Object.fromEntries(columnNames.map(key => [key, text().$type<SqlValue>()])),
  );

const ROW_TABLE = defineUntypedTable('itemIndex', [
  'searchId',
  ...COLUMN_NAMES,
]);
const TEXT_TABLE = defineUntypedTable('itemText', [
  'rowid',
  ...Object.keys(TEXT_COLUMNS),
]);

const hasItemIdOf = (rows: IndexRow[]) =>
  isOneOf(
    itemIndex.itemId,
    rows.map(row => String(row.itemId)),
  );

async function readRows(
  tx: Database,
  itemIds: string[],
  columnNames: ColumnName[],
) {
  const names = ['searchId', ...columnNames];
  const rows = await tx.values<SqlValue[]>(sql`
    SELECT ${sql.raw(names.join())} FROM ${itemIndex}
    WHERE ${isOneOf(itemIndex.itemId, itemIds)}`);
  return rows.map(values => zipObject(names, values) as StoredRow);
}

async function removeRows(tx: Database, rows: StoredRow[]) {
  if (rows.length === 0) return;
  const searchIds = JSON.stringify(rows.map(row => row.searchId));
  await tx.delete(itemIndex).where(hasItemIdOf(rows));
  await tx.run(sql`
    DELETE FROM itemText WHERE rowid IN (SELECT value FROM json_each(${searchIds}))`);
}

async function addRows(tx: Database, rows: StoredRow[]) {
  if (rows.length === 0) return;
  await insertRows(tx, ROW_TABLE, rows);
  await tx.run(sql`
    UPDATE ${itemIndex} SET colours = analysis.colours
    FROM pictureAnalyses AS analysis
    WHERE analysis.itemId = ${itemIndex.itemId} AND ${hasItemIdOf(rows)}`);
}

// Naming only the changed columns leaves the indexes on the others untouched.
async function updateRows(tx: Database, updates: RowUpdate[]) {
  const names = COLUMN_NAMES.filter(name =>
    updates.some(({before, after}) => before[name] !== after[name]),
  );
  if (names.length === 0) return;
  const rows = updates.map(({after}) => after);
  await updateRowsById(tx, ROW_TABLE, rows, names, 'itemId');
}

function hasSameText({previous, next}: RecordChange<Item>): boolean {
  return (
    previous !== null &&
    isEqual(listSearchedValues(previous), listSearchedValues(next))
  );
}

export async function indexItems(
  tx: Database,
  changes: RecordChange<Item>[],
): Promise<void> {
  if (changes.length === 0) return;
  const changesById = new Map<SqlValue, RecordChange<Item>>(
    changes.map(change => [change.next.id, change]),
  );
  const names = listAffectedColumns(changes);
  const newRows = new Map<SqlValue, IndexRow>();
  for (const {next} of changesById.values()) {
    if (isActiveRecord(next)) newRows.set(next.id, toIndexRow(next, names));
  }
  const ids = changes.map(({next}) => next.id);
  const oldRows = await readRows(tx, ids, names);
  await updateStoredCounts(tx, names, oldRows, [...newRows.values()]);

  // A row that changes month needs a new search id, so it is added again.
  const removedRows: StoredRow[] = [];
  const updates: RowUpdate[] = [];
  for (const before of oldRows) {
    const after = newRows.get(before.itemId);
    if (after?.month === before.month) {
      updates.push({before, after: {...after, searchId: before.searchId}});
      newRows.delete(before.itemId);
    } else removedRows.push(before);
  }
  const addedRows = await assignSearchIds(tx, [...newRows.values()]);
  await removeRows(tx, removedRows);
  await addRows(tx, addedRows);
  await updateRows(tx, updates);

  const textRows = [...addedRows, ...updates.map(({after}) => after)].flatMap(
    ({itemId, searchId}) => {
      const change = changesById.get(itemId);
      const isStale = change && (newRows.has(itemId) || !hasSameText(change));
      return isStale ? {rowid: searchId, ...toTextRow(change.next)} : [];
    },
  );
  // FTS5 writes a new segment whenever a row id is lower than the last.
  await insertRows(tx, TEXT_TABLE, sortBy(textRows, 'rowid'));
}
