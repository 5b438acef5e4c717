/** The choices that each filter offers, with the results that each would give. */

import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type {Database} from '@/services/database/database';

import type {Choice, Clause} from './clauses';
import {FILTERS, type FilterId} from './filters';
import {countGroups, countItems} from './groupCounts';
import {sortByCount} from './groupings';
import {combineQueries, type ItemQuery} from './itemQuery';

const TAG_FILTER_IDS = [
  'material',
  'typology',
  'category',
  'concept',
  'keyword',
  'room',
] as const;

export type CountedChoice = Choice & {itemCount: number};

/** How many results of `query` have each value. Values with none are left out. */
export async function countValues(
  db: Database,
  query: ItemQuery,
  filterIds: readonly FilterId[],
): Promise<CountedChoice[]> {
  const groupings = filterIds.flatMap(id => FILTERS[id].grouping ?? []);
  const groups = groupBy(await countGroups(db, query, groupings), 'grouping');
  return filterIds.flatMap(filter => {
    const {grouping = '', listChoices = sortByCount} = FILTERS[filter];
    return listChoices(groups[grouping] ?? [])
      .filter(({itemCount}) => itemCount > 0)
      .map(({key, itemCount}) => ({
        filter,
        value: key,
        isNegated: false,
        itemCount,
      }));
  });
}

const isChoiceOf = ({filter, isNegated}: Clause, id: FilterId) =>
  filter === id && !isNegated;

/**
 * Where values are alternatives, each is counted without those that `query`
 * has already chosen. `scope` always applies.
 */
export async function countChoices(
  db: Database,
  query: ItemQuery,
  scope: ItemQuery,
  filterIds: readonly FilterId[],
): Promise<CountedChoice[]> {
  const {clauses = []} = query;
  const [widenedIds, otherIds] = partition(
    filterIds,
    id =>
      FILTERS[id].combine !== 'all' &&
      clauses.some(clause => isChoiceOf(clause, id)),
  );
  const countWithout = (id: FilterId) => {
    const otherClauses = clauses.filter(clause => !isChoiceOf(clause, id));
    const widerQuery = {...query, clauses: otherClauses};
    return countValues(db, combineQueries(widerQuery, scope), [id]);
  };
  const choices = await Promise.all([
    countValues(db, combineQueries(query, scope), otherIds),
    ...widenedIds.map(countWithout),
  ]);
  return choices.flat();
}

/** How many results would remain without each value that some of them have. */
export async function countNegatedChoices(
  db: Database,
  query: ItemQuery,
  scope: ItemQuery,
  filterIds: readonly FilterId[],
): Promise<CountedChoice[]> {
  const scopedQuery = combineQueries(query, scope);
  const totalCount = await countItems(db, scopedQuery);
  const choices = await countValues(db, scopedQuery, filterIds);
  return choices
    .filter(choice => choice.itemCount < totalCount)
    .map(choice => ({
      ...choice,
      isNegated: true,
      itemCount: totalCount - choice.itemCount,
    }));
}

/** The tags that most results of `query` have, without those that all have. */
export async function listCommonTags(
  db: Database,
  query: ItemQuery,
): Promise<CountedChoice[]> {
  const totalCount = await countItems(db, query);
  const choices = uniqBy(await countValues(db, query, TAG_FILTER_IDS), 'value');
  // Circulation says nothing beside Stair if they have the same items.
  const hasEqualChild = ({value, itemCount}: CountedChoice) =>
    choices.some(
      other =>
        other.itemCount === itemCount && other.value.startsWith(`${value}.`),
    );
  const tags = choices.filter(
    choice =>
      choice.itemCount < totalCount &&
      !(choice.filter === 'category' && hasEqualChild(choice)),
  );
  return sortBy(tags, tag => -tag.itemCount);
}
