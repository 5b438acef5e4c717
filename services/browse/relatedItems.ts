/** The items of the same work as one item, then those filed under its exact term. */

import uniqBy from 'lodash/uniqBy';

import type {Archive} from '@/services/archive/archive';
import {getItem, getItems} from '@/services/archive/items';
import {listLinkedItems} from '@/services/archive/linkedItems';
import {listEnabledFields} from '@/services/database/settingsRecord';
import type {Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';
import type {ItemQuery} from '@/services/search/itemQuery';
import {rankItemIds} from '@/services/search/rankItems';

const MAX_RELATED_COUNT = 12;
const MAX_FEATURE_COUNT = 20;

/** These only order the items within a tier. */
function listFeatures(item: Item): ItemQuery[] {
  const features: ItemQuery[] = [
    item.author ? {authors: [item.author]} : {},
    {placeName: item.placeName ?? undefined},
    {typology: item.typology ?? undefined},
    {room: item.room ?? undefined},
    ...item.tags.map(tag => ({[tag.facet]: tag.value})),
  ];
  return features.slice(0, MAX_FEATURE_COUNT);
}

async function listSimilarItems(archive: Archive, item: Item) {
  const tiers = [
    {title: item.title ?? undefined},
    {category: item.value ?? item.category ?? undefined},
  ];
  // One more, because `item` matches too.
  const limit = MAX_RELATED_COUNT + 1;
  const ids = await rankItemIds(archive, tiers, listFeatures(item), limit);
  return getItems(
    archive,
    ids.filter(id => id !== item.id),
  );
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
