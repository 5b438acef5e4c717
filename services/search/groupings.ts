/** What items can be counted by: each index column, and two computed values. */

import {sql, type SQL} from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import {boardIndex, itemIndex} from '@/services/database/schema/search';
import {toNameKey} from '@/utils/foldText';

import {INDEX_COLUMNS} from './indexColumns';

const selectColumn = (name: string): SQL =>
  sql`${itemIndex}.${sql.identifier(name)}`;

export const GROUPINGS = {
  ...mapValues(INDEX_COLUMNS, ({type}, name) => ({
    expression: selectColumn(name),
    isList: type === 'LIST',
  })),
  colours: {expression: selectColumn('colours'), isList: true},
  isOnBoard: {
    expression: sql`(${itemIndex.itemId} IN (
      SELECT plate.value FROM ${boardIndex}, json_each(itemIds) AS plate))`,
    isList: false,
  },
};

export type Grouping = keyof typeof GROUPINGS;
export type KeyCount = {key: string; itemCount: number};

export function sortByCount<Group extends KeyCount>(groups: Group[]): Group[] {
  return orderBy(groups, ['itemCount', 'key'], ['desc', 'asc']);
}

/** Spellings that differ only in case or accents share the commonest one. */
export function mergeSpellings(groups: KeyCount[]): KeyCount[] {
  const groupsByName = groupBy(sortByCount(groups), ({key}) => toNameKey(key));
  return Object.entries(groupsByName).map(([name, spellings]) => ({
    key: spellings[0]?.key ?? name,
    itemCount: sumBy(spellings, 'itemCount'),
  }));
}
