/** What a selection has in common, aggregated in SQLite. */

import {count, sql} from 'drizzle-orm';

import type {TagFacet} from '@/constants/fields';
import type {Archive} from '@/services/archive/archive';
import {isOneOf} from '@/services/database/bulkSql';
import {selectFieldJson} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import {itemTags} from '@/services/database/schema/search';
import {getTagKey, type Filing} from '@/services/records/filing';
import type {Item, Tag} from '@/services/records/records';

import {
  SINGLE_LINE_FIELDS,
  type InputValue,
  type SingleLineField,
} from './textInput';

export type SummaryField =
  SingleLineField | 'projectIds' | 'rating' | 'favourite';

/** True for all items of the selection, "mixed" for some, false for none. */
export type Coverage = boolean | 'mixed';

export type SelectionSummary = {
  itemCount: number;
  /** The distinct combinations. */
  filings: Filing[];
  /** By `getTagKey`. */
  tagCounts: Record<string, {tag: Tag; itemCount: number}>;
  /** Undefined for a field that differs between items. */
  sharedValues: Partial<Record<SingleLineField, InputValue>>;
};

export function getCoverage<Value>(values: Value[], expected: Value): Coverage {
  if (!values.includes(expected)) return false;
  return values.every(value => value === expected) ? true : 'mixed';
}

/** Without `limit`, every distinct value. Null counts as a value. */
export async function listDistinctValues<Field extends SummaryField>(
  {db}: Archive,
  itemIds: readonly string[],
  field: Field,
  limit = -1,
): Promise<Item[Field][]> {
  const rows = await db
    .selectDistinct({json: selectFieldJson(field)})
    .from(items)
    .where(isOneOf(items.id, itemIds))
    .limit(limit);
  return rows.map(row => JSON.parse(row.json) as Item[Field]);
}

async function countTags({db}: Archive, itemIds: readonly string[]) {
  const {itemId, facet, value} = itemTags;
  const rows = await db
    .select({facet: sql<TagFacet>`${facet}`, value, itemCount: count()})
    .from(itemTags)
    .where(isOneOf(itemId, itemIds))
    .groupBy(facet, value);

  // Spellings of a keyword that differ in case or accents count as one tag.
  const tagCounts: SelectionSummary['tagCounts'] = {};
  for (const {itemCount, ...tag} of rows) {
    const entry = (tagCounts[getTagKey(tag)] ??= {tag, itemCount: 0});
    entry.itemCount += itemCount;
  }
  return tagCounts;
}

export async function summarizeSelection(
  archive: Archive,
  itemIds: readonly string[],
): Promise<SelectionSummary> {
  const {type, category, value, room} = items;
  const filings = await archive.db
    .selectDistinct({type, category, value, room})
    .from(items)
    .where(isOneOf(items.id, itemIds));
  const tagCounts = await countTags(archive, itemIds);

  const sharedValues: SelectionSummary['sharedValues'] = {};
  for (const field of SINGLE_LINE_FIELDS) {
    const values = await listDistinctValues(archive, itemIds, field, 2);
    if (values.length === 1) sharedValues[field] = values[0];
  }
  return {itemCount: itemIds.length, filings, tagCounts, sharedValues};
}
