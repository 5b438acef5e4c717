/** The location rule. Every exported file is described and named here. */

import uniq from 'lodash/uniq';

import {formatKeywordPaths} from '@/services/metadata/keywordPaths';
import type {ItemMetadata} from '@/services/metadata/write/outputMetadata';
import {formatCaption} from '@/services/records/caption';
import {getTagLabel, listFilingLabels} from '@/services/records/filing';
import type {Item, Tag} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';
import {slugifyFileName} from '@/utils/fileNames';

import type {KnownPlaces} from './location/knownPlaces';
import {createPlaceFilter} from './location/placeFilter';

type ExportPolicy = {
  shareLocation: boolean;
  enabledFields: readonly string[];
};

export function keepsLocation(policy: ExportPolicy): boolean {
  return policy.shareLocation && policy.enabledFields.includes('place');
}

/** "2026-05-14-siza-serralves". Without a title, the filing and place name it. */
function formatFileStem(item: Item, filterText = (text: string) => text) {
  const subject = item.title
    ? [item.title]
    : [listFilingLabels(item).at(-1), item.placeName];
  const slug = slugifyFileName(filterText([item.author, ...subject].join(' ')));
  return `${item.capturedAt.slice(0, 10)}-${slug || item.kind}`;
}

function toMetadata(item: Item, placeTags: Tag[] = []): ItemMetadata {
  const {title, rating, capturedAt, author, year, lat, lng, placeName} = item;
  return {
    title,
    caption: formatCaption(item) || null,
    keywords: uniq([...listFilingLabels(item), ...item.tags.map(getTagLabel)]),
    keywordPaths: formatKeywordPaths(item, placeTags),
    rating,
    capturedAt,
    author,
    year,
    position: lat === null || lng === null ? null : {lat, lng},
    placeName,
  };
}

export function describeForExport(
  storedItem: Item,
  policy: ExportPolicy,
  knownPlaces: KnownPlaces,
): {metadata: ItemMetadata; fileStem: string} {
  const filter = createPlaceFilter(storedItem, knownPlaces);
  const item = hideDisabledFields(storedItem, policy.enabledFields);
  const placeTags = item.tags.filter(
    ({facet, value}) => facet === 'keyword' && filter.isPlaceKeyword(value),
  );
  if (keepsLocation(policy)) {
    return {
      metadata: toMetadata(item, placeTags),
      fileStem: formatFileStem(item),
    };
  }

  const redactedItem = {
    ...item,
    title: item.title && filter.isPlaceTitle(item.title) ? null : item.title,
    tags: item.tags.filter(tag => !placeTags.includes(tag)),
    lat: null,
    lng: null,
    placeName: null,
  };
  return {
    metadata: toMetadata(redactedItem),
    fileStem: formatFileStem(redactedItem, filter.removePlaceNames),
  };
}
