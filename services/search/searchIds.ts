/**
 * An item's FTS5 row id has its month of capture in the high bits, so a search
 * counts its matches by month without reading another table.
 */

import {sql, type SQL} from 'drizzle-orm';

import type {Database} from '@/services/database/database';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';

import type {IndexRow} from './indexColumns';

const SEQUENCE_KEY = 'searchSequence';
const SEQUENCE_BITS = 32;

export type StoredRow = IndexRow & {searchId: number};

function toMonthNumber(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;
}

export async function assignSearchIds(
  tx: Database,
  rows: IndexRow[],
): Promise<StoredRow[]> {
  if (rows.length === 0) return [];
  const sequence = Number(await getLocalValue(tx, SEQUENCE_KEY));
  await setLocalValue(tx, SEQUENCE_KEY, String(sequence + rows.length));
  return rows.map((row, index) => ({
    ...row,
    searchId:
      toMonthNumber(String(row.month)) * 2 ** SEQUENCE_BITS + sequence + index,
  }));
}

/** Selects each month, as "2026-05", and how many of `searchIds` are in it. */
export function selectMonthCounts(searchIds: SQL): SQL {
  return sql`
    SELECT format('%04d-%02d', monthNumber / 12, monthNumber % 12 + 1), count(*)
    FROM (
      SELECT searchId >> ${sql.raw(String(SEQUENCE_BITS))} AS monthNumber
      FROM (${searchIds}))
    GROUP BY monthNumber`;
}
