/** What a selection has in common, aggregated in SQLite. */

import {FIELD_BY_TAG_FACET, TAG_FACETS} from '@/constants/fields';
import type {Archive} from '@/services/archive/archive';
import {getItem} from '@/services/archive/items';
import {getTagKey} from '@/services/records/filing';
import {SINGLE_LINE_FIELDS} from '@/services/records/lineFields';
import type {Tag} from '@/services/records/records';
import type {GroupCount} from '@/services/search/groupCounts';
import {
  countFilings,
  countSelectedGroups,
  toSelectionIds,
  type SelectionIds,
  listUniformColumns,
  type FilingCount,
} from '@/services/search/selectionGroups';

import {getInputValue, type InputValues} from './textInput';

/** True for all items of the selection, "mixed" for some, false for none. */
export type Coverage = boolean | 'mixed';

export type SelectionSummary = {
  itemCount: number;
  filings: FilingCount[];
  /** By `getTagKey`. */
  tagCounts: Record<string, {tag: Tag; itemCount: number}>;
  /** By project id. */
  projectCounts: Record<string, number>;
  /** Undefined for a field that differs between items. */
  sharedValues: InputValues;
};

export function getCoverage<Value>(values: Value[], expected: Value): Coverage {
  if (!values.includes(expected)) return false;
  return values.every(value => value === expected) ? true : 'mixed';
}

/** Spellings of a keyword that differ in case or accents count as one tag. */
function sumTagCounts(groups: GroupCount[]) {
  const tagCounts: SelectionSummary['tagCounts'] = {};
  for (const {grouping, key, itemCount} of groups) {
    const facet = TAG_FACETS.find(
      name => FIELD_BY_TAG_FACET[name] === grouping,
    );
    if (!facet) continue;
    const tag = {facet, value: key};
    const entry = (tagCounts[getTagKey(tag)] ??= {tag, itemCount: 0});
    entry.itemCount += itemCount;
  }
  return tagCounts;
}

async function findSharedValues(
  archive: Archive,
  selection: SelectionIds,
  firstId = '',
): Promise<InputValues> {
  const firstItem = await getItem(archive, firstId);
  if (!firstItem) return {};
  const fields = await listUniformColumns(archive.db, selection, [
    ...SINGLE_LINE_FIELDS,
    'yearEnd',
  ]);
  const sharedFields = SINGLE_LINE_FIELDS.filter(
    field =>
      fields.includes(field) &&
      (field !== 'year' || fields.includes('yearEnd')),
  );
  return Object.fromEntries(
    sharedFields.map(field => [field, getInputValue(firstItem, field)]),
  );
}

export async function summarizeSelection(
  archive: Archive,
  itemIds: readonly string[],
): Promise<SelectionSummary> {
  const {db} = archive;
  const selection = await toSelectionIds(archive, itemIds);
  const groups = await countSelectedGroups(db, selection, [
    'materials',
    'concepts',
    'keywords',
    'projectIds',
  ]);
  const projectGroups = groups.filter(group => group.grouping === 'projectIds');
  return {
    itemCount: itemIds.length,
    filings: await countFilings(db, selection),
    tagCounts: sumTagCounts(groups),
    projectCounts: Object.fromEntries(
      projectGroups.map(group => [group.key, group.itemCount]),
    ),
    sharedValues: await findSharedValues(archive, selection, itemIds[0]),
  };
}
