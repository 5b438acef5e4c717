/** Completes authors and keywords from those already in the archive. */

import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type {Archive} from '@/services/archive/archive';
import {countGroups} from '@/services/search/groupCounts';
import {toWordSearchText} from '@/services/search/termSearch';

const MAX_COMPLETION_COUNT = 5;

const GROUPINGS = {author: 'author', keyword: 'keywords'} as const;

export type CompletionField = keyof typeof GROUPINGS;

type Candidate = {value: string; searchText: string};

/** Most used first. `excludedItemId` is the item that is being typed into. */
export async function listCandidates(
  {db}: Archive,
  field: CompletionField,
  excludedItemId = '',
): Promise<Candidate[]> {
  const groupings = [GROUPINGS[field]];
  const groups = await countGroups(db, {}, groupings);
  const ownGroups = await countGroups(db, {ids: [excludedItemId]}, groupings);
  const candidates = orderBy(groups, ['itemCount', 'key'], ['desc', 'asc'])
    .filter(
      ({key, itemCount}) =>
        itemCount > 1 || !ownGroups.some(own => own.key === key),
    )
    .map(({key}) => ({value: key, searchText: toWordSearchText(key)}));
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
