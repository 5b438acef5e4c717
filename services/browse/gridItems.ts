/** What a grid reads: month counts, and pages of the fields that a cell shows. */

import {and, desc, eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import sumBy from 'lodash/sumBy';

import type {Archive} from '@/services/archive/archive';
import {isOneOf} from '@/services/database/bulkSql';
import {items} from '@/services/database/schema/records';
import {disabledFields, itemIndex} from '@/services/database/schema/search';
import type {DescriptionFields} from '@/services/records/itemDescription';
import type {Item} from '@/services/records/records';
import {buildItemCondition, type ItemQuery} from '@/services/search/itemQuery';
import type {SearchableField} from '@/services/search/searchText';
import {
  countItemsByMonth,
  NEWEST_FIRST,
  type MonthCount,
} from '@/services/search/timeline';

/** A multiple of every column count, so that no row spans two pages. */
export const PAGE_SIZE = 72;

/** Disabled fields are null. */
export type GridItem = DescriptionFields &
  Pick<Item, 'id' | 'thumbName' | 'durationSec'>;

export type GridResults = {
  query: ItemQuery;
  itemCount: number;
  months: MonthCount[];
  /** The newest matches, so that the first screen appears in one step. */
  leadingItems: GridItem[];
};

function selectIfEnabled<Value>(field: SearchableField, column: SQLWrapper) {
  return sql<Value | null>`iif(
    ${field} IN (SELECT field FROM ${disabledFields}), NULL, ${column})`.as(
    field,
  );
}

function selectPage(
  {db}: Archive,
  condition: SQL | undefined,
  offset: number,
): Promise<GridItem[]> {
  const page = db
    .select({
      month: itemIndex.month,
      sortKey: itemIndex.sortKey,
      itemId: itemIndex.itemId,
    })
    .from(itemIndex)
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE)
    .offset(offset)
    .as('page');
  return db
    .select({
      id: items.id,
      kind: items.kind,
      thumbName: items.thumbName,
      durationSec: items.durationSec,
      status: items.status,
      category: items.category,
      title: selectIfEnabled<string>('title', items.title),
      author: selectIfEnabled<string>('author', items.author),
      year: selectIfEnabled<number>('year', items.year),
      placeName: selectIfEnabled<string>('place', items.placeName),
    })
    .from(page)
    .innerJoin(items, eq(items.id, page.itemId))
    .orderBy(desc(page.month), desc(page.sortKey), desc(page.itemId));
}

export function listMonthPage(
  archive: Archive,
  query: ItemQuery,
  month: string,
  pageIndex: number,
): Promise<GridItem[]> {
  const condition = buildItemCondition({...query, month});
  return selectPage(archive, condition, pageIndex * PAGE_SIZE);
}

export async function loadGridResults(
  archive: Archive,
  query: ItemQuery,
): Promise<GridResults> {
  const months = await countItemsByMonth(archive, query);
  // Naming the months saves a second full scan when there are few matches.
  const leadingMonths = months.slice(0, PAGE_SIZE).map(({month}) => month);
  const leadingItems = await selectPage(
    archive,
    and(isOneOf(itemIndex.month, leadingMonths), buildItemCondition(query)),
    0,
  );
  return {query, itemCount: sumBy(months, 'itemCount'), months, leadingItems};
}
