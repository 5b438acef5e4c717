import union from 'lodash/union';

import {listFilingLabels, type Filing} from '@/services/records/filing';
import type {Item} from '@/services/records/records';

/**
 * The fields that file `item` like `lastItem`. The room is not repeated, and
 * `item` keeps its own title, author, year and projects.
 */
export function getSameAsLastFields(lastItem: Item, item: Item): Partial<Item> {
  const {type, category, value} = lastItem;
  const {year, yearEnd} = item.year === null ? lastItem : item;
  return {
    type,
    category,
    value,
    typology: lastItem.typology ?? item.typology,
    title: item.title ?? lastItem.title,
    author: item.author ?? lastItem.author,
    year,
    yearEnd,
    projectIds: union(item.projectIds, lastItem.projectIds),
  };
}

/** "Element · Circulation · Stair" */
export function formatRepeatedFiling(filing: Omit<Filing, 'room'>): string {
  return listFilingLabels({...filing, room: null}).join(' · ');
}
