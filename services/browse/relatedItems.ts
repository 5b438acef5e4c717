/** Ranks other items by how much they share with one item. */

import {desc, eq, ne, or, sql, type SQL} from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy';

import type {Archive} from '@/services/archive/archive';
import {getItem, getItems} from '@/services/archive/items';
import {isOneOf} from '@/services/database/bulkSql';
import {findRecords} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import {itemIndex, itemTags} from '@/services/database/schema/search';
import {listEnabledFields} from '@/services/database/settingsRecord';
import {isActiveRecord, type Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';
import {buildItemCondition, type ItemQuery} from '@/services/search/itemQuery';
import {NEWEST_FIRST} from '@/services/search/timeline';

const MAX_RELATED_COUNT = 12;

// The rarer a feature usually is, the more it says about two items.
const WEIGHTS = {author: 4, keyword: 3, place: 2, term: 1};

type Feature = {weight: number; condition: SQL | undefined};

function buildKeywordCondition({tags}: Item): SQL | undefined {
  const keywords = tags
    .filter(tag => tag.facet === 'keyword')
    .map(tag => tag.value);
  if (keywords.length === 0) return undefined;
  return sql`${itemIndex.itemId} IN (
    SELECT ${itemTags.itemId} FROM ${itemTags}
    WHERE ${itemTags.facet} = 'keyword' AND ${isOneOf(itemTags.value, keywords)})`;
}

function listFeatures(item: Item): Feature[] {
  const {author, placeName, category, value, room} = item;
  const termQueries: ItemQuery[] = [
    {category: category ?? undefined},
    {value: value ?? undefined},
    {room: room ?? undefined},
    ...item.tags
      .filter(tag => tag.facet !== 'keyword')
      .map(tag => ({[tag.facet]: tag.value})),
  ];
  const createFeature = (weight: number, query: ItemQuery) => ({
    weight,
    condition: buildItemCondition(query),
  });
  return [
    createFeature(WEIGHTS.author, author ? {authors: [author]} : {}),
    createFeature(WEIGHTS.place, placeName ? {placeName} : {}),
    {weight: WEIGHTS.keyword, condition: buildKeywordCondition(item)},
    ...termQueries.map(query => createFeature(WEIGHTS.term, query)),
  ].filter(feature => feature.condition);
}

async function listSimilarItems(archive: Archive, item: Item) {
  const addends = listFeatures(item).map(
    ({weight, condition}) => sql`iif(${condition}, ${weight}, 0)`,
  );
  if (addends.length === 0) return [];
  const score = sql
    .join(addends, sql` + `)
    .mapWith(Number)
    .as('score');
  const rows = await archive.db
    .select({id: itemIndex.itemId, score})
    .from(itemIndex)
    .where(ne(itemIndex.itemId, item.id))
    .orderBy(desc(score), ...NEWEST_FIRST)
    .limit(MAX_RELATED_COUNT);
  // Filtered here: in WHERE, SQLite would compute every score twice.
  const ids = rows.filter(row => row.score > 0).map(row => row.id);
  return getItems(archive, ids);
}

/** The labels photographed for `item`, and the item that it is a label for. */
async function listLinkedItems({db}: Archive, {id, labelForId}: Item) {
  const linkedItems = await findRecords(
    db,
    'item',
    or(
      eq(items.labelForId, id),
      labelForId ? eq(items.id, labelForId) : undefined,
    ),
  );
  return linkedItems.filter(isActiveRecord);
}

/** Closest first. Disabled fields neither count nor appear in the result. */
export async function listRelatedItems(
  archive: Archive,
  itemId: string,
): Promise<Item[]> {
  const storedItem = await getItem(archive, itemId);
  if (!storedItem) return [];
  const enabledFields = await listEnabledFields(archive.db);
  const item = hideDisabledFields(storedItem, enabledFields);
  const linkedItems = await listLinkedItems(archive, item);
  const similarItems = await listSimilarItems(archive, item);
  return uniqBy([...linkedItems, ...similarItems], 'id')
    .slice(0, MAX_RELATED_COUNT)
    .map(related => hideDisabledFields(related, enabledFields));
}
