/** Moves the rows that release 1.0.0 stored into the tables of format 2. */

import {sql, type SQL} from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import sum from 'lodash/sum';

import type {SqlValue} from '@/services/capabilities/storage';
import {upgradeRecord} from '@/services/records/upgradeRecord';
import type {JobOptions} from '@/utils/cancellation';

import {isOneOf} from '../bulkSql';
import {enqueueRecords} from '../changeQueue';
import type {Database, QueuedDatabase} from '../database';
import {storeChanges} from '../recordRows';
import {
  addFormat1Edits,
  type Format1Conflict,
  type Format1Edit,
} from './format1Edits';

const ROWS_PER_TRANSACTION = 1000;

const TYPES_BY_TABLE = {
  format1Settings: 'settings',
  format1Projects: 'project',
  format1Boards: 'board',
  format1Items: 'item',
};
const EDIT_TABLES = ['localEdits', 'editConflicts', 'lostCoordinates'];

const JSON_COLUMN =
  /^(unknownFields|importedPlaces|edits|tags|itemIds|enabledFields|fields|lostVersion)$/;
const FLAG_COLUMN = /^(deleted|favourite|landscape|cropToFill|show\w+)$/;

type Row = {id: string; unknownFields: object | null; lat?: number | null};

function decodeValue(column: string, value: SqlValue = null): unknown {
  if (FLAG_COLUMN.test(column)) return value === 1;
  return JSON_COLUMN.test(column) ? JSON.parse(String(value)) : value;
}

async function selectRows<Value>(tx: Database, table: string, clause: SQL) {
  const names = await tx.values<[string]>(
    sql`SELECT name FROM pragma_table_info(${table})`,
  );
  const rows = await tx.values<SqlValue[]>(
    sql`SELECT * FROM ${sql.identifier(table)} ${clause}`,
  );
  return rows.map(
    row =>
      Object.fromEntries(
        names.map(([name], index) => [name, decodeValue(name, row[index])]),
      ) as Value,
  );
}

async function selectByRecord<Value>(
  tx: Database,
  table: string,
  column: string,
  ids: string[],
) {
  const rows = await selectRows<Value>(
    tx,
    table,
    sql`WHERE ${isOneOf(sql.identifier(column), ids)}`,
  );
  return new Map(Object.entries(groupBy(rows, column)));
}

/** Returns how many rows it moved. */
async function moveRows(
  tx: Database,
  table: string,
  type: string,
  editor: string,
) {
  const rows = await selectRows<Row>(
    tx,
    table,
    sql`LIMIT ${ROWS_PER_TRANSACTION}`,
  );
  const ids = rows.map(row => row.id);
  if (ids.length === 0) return 0;
  const edits = await selectByRecord<Format1Edit>(
    tx,
    'localEdits',
    'recordId',
    ids,
  );
  const conflicts = await selectByRecord<Format1Conflict>(
    tx,
    'editConflicts',
    'recordId',
    ids,
  );
  const positions = await selectByRecord<{lat: number; lng: number}>(
    tx,
    'lostCoordinates',
    'itemId',
    ids,
  );

  const files = await selectByRecord<{name: string}>(
    tx,
    'syncFiles',
    'recordId',
    ids,
  );

  const upgrades = rows.map(({unknownFields, ...columns}) => {
    const [position] = positions.get(columns.id) ?? [];
    const upgraded = upgradeRecord({
      ...unknownFields,
      ...columns,
      ...(position && {lat: position.lat, lng: position.lng}),
      record: type,
    });
    const record = addFormat1Edits(upgraded, editor, {
      edits: edits.get(columns.id),
      conflicts: conflicts.get(columns.id),
      fileNames: files.get(columns.id)?.map(file => file.name),
    });
    return {record, isChanged: record !== upgraded || position !== undefined};
  });
  await storeChanges(
    tx,
    upgrades.map(({record}) => ({previous: null, next: record})),
  );
  await enqueueRecords(
    tx,
    upgrades.flatMap(({record, isChanged}) => (isChanged ? record : [])),
  );
  await tx.run(
    sql`DELETE FROM ${sql.identifier(table)} WHERE ${isOneOf(sql`id`, ids)}`,
  );
  return ids.length;
}

/** Each transaction moves whole rows, so it resumes after a kill at any point. */
export async function upgradeStoredRecords(
  database: QueuedDatabase,
  editor: string,
  {onProgress}: JobOptions,
): Promise<void> {
  const {db} = database;
  const tables = Object.keys(TYPES_BY_TABLE);
  if ((await db.$count(sql`sqlite_schema`, isOneOf(sql`name`, tables))) === 0)
    return;

  const total = sum(
    await Promise.all(tables.map(table => db.$count(sql.raw(table)))),
  );
  let completed = 0;
  for (const [table, type] of Object.entries(TYPES_BY_TABLE)) {
    while (completed < total) {
      onProgress?.({completed, total});
      const count = await database.runTransaction(tx =>
        moveRows(tx, table, type, editor),
      );
      if (count === 0) break;
      completed += count;
    }
  }
  await database.runTransaction(async tx => {
    for (const table of [...tables, ...EDIT_TABLES]) {
      await tx.run(sql`DROP TABLE ${sql.identifier(table)}`);
    }
  });
}
