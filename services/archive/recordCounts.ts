/** How many records there are of each type, and the words for that. */

import {isNull} from 'drizzle-orm';
import sumBy from 'lodash/sumBy';

import type {Database} from '@/services/database/database';
import {RECORD_TABLES} from '@/services/database/schema/records';
import type {RecordType} from '@/services/records/records';
import {formatCount} from '@/utils/format';

export type RecordCounts = Partial<Record<RecordType, number>>;

const NOUNS: [RecordType, string][] = [
  ['item', 'reference'],
  ['project', 'project'],
  ['board', 'Board'],
  ['savedSearch', 'saved search'],
];

export function addToCounts(
  counts: RecordCounts,
  {record}: {record: RecordType},
): void {
  counts[record] = (counts[record] ?? 0) + 1;
}

/** Leaves out Recently deleted, as Browse does. */
export async function countActiveRecords(db: Database): Promise<RecordCounts> {
  const counts: RecordCounts = {};
  for (const [type] of NOUNS) {
    const table = RECORD_TABLES[type];
    counts[type] = await db.$count(table, isNull(table.deletedAt));
  }
  return counts;
}

/** Counts only the types that users see. */
export function sumCounts(counts: RecordCounts): number {
  return sumBy(NOUNS, ([type]) => counts[type] ?? 0);
}

/** "5 references, 1 project and 2 Boards" */
export function describeCounts(counts: RecordCounts): string {
  return NOUNS.filter(([type]) => counts[type])
    .map(([type, noun]) => formatCount(counts[type] ?? 0, noun))
    .join(', ')
    .replace(/, (?!.*, )/, ' and ');
}
