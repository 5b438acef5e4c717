/** Completes authors and keywords from those already in the archive. */

import {and, count, desc, eq, isNotNull, ne} from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy';

import type {Archive} from '@/services/archive/archive';
import {itemIndex, itemTags} from '@/services/database/schema/search';
import {toWordSearchText} from '@/services/search/termSearch';

const MAX_COMPLETION_COUNT = 5;

const SOURCES = {
  author: {
    table: itemIndex,
    column: itemIndex.author,
    condition: isNotNull(itemIndex.author),
  },
  keyword: {
    table: itemTags,
    column: itemTags.value,
    condition: eq(itemTags.facet, 'keyword'),
  },
};

export type CompletionField = keyof typeof SOURCES;

type Candidate = {value: string; searchText: string};

/** Most used first. `excludedItemId` is the item that is being typed into. */
export async function listCandidates(
  {db}: Archive,
  field: CompletionField,
  excludedItemId = '',
): Promise<Candidate[]> {
  const {table, column, condition} = SOURCES[field];
  const rows = await db
    .select({value: column})
    .from(table)
    .where(and(condition, ne(table.itemId, excludedItemId)))
    .groupBy(column)
    .orderBy(desc(count()), column);
  const candidates = rows.flatMap(({value}) =>
    value ? {value, searchText: toWordSearchText(value)} : [],
  );
  return uniqBy(candidates, 'searchText');
}

export function findCompletions(
  candidates: Candidate[],
  text: string,
): string[] {
  const query = toWordSearchText(text);
  if (query === '') return [];
  return candidates
    .filter(
      ({value, searchText}) => searchText.includes(query) && value !== text,
    )
    .slice(0, MAX_COMPLETION_COUNT)
    .map(({value}) => value);
}
