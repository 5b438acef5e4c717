/** Every exported file is described and named here. */

import uniq from 'lodash/uniq';

import {
  formatKeywordPaths,
  listClassificationLabels,
} from '@/services/metadata/keywordPaths';
import type {ItemMetadata} from '@/services/metadata/write/outputMetadata';
import {mapXmpFields} from '@/services/metadata/xmpFields';
import {formatCaption} from '@/services/records/caption';
import {listFilingLabels} from '@/services/records/filing';
import {getStamp} from '@/services/records/header';
import {ITEM_FIELDS} from '@/services/records/itemFields';
import type {Item} from '@/services/records/records';
import {slugifyFileName} from '@/utils/fileNames';
import {foldText} from '@/utils/foldText';

import type {ExportPolicy} from './exportPolicy';
import {toSharedItem} from './location/sharedItem';
import {createItemClassifiers} from './location/textRules';

/** `item` is as it is shared, without what the policy withholds. */
export type ExportDescription = {
  item: Item;
  metadata: ItemMetadata;
  fileStem: string;
};

/** "2026-05-14-siza-serralves". Without a title, the filing and place name it. */
function formatFileStem(item: Item) {
  const subject = item.title
    ? [item.title]
    : [listFilingLabels(item).at(-1), item.placeName];
  const slug = slugifyFileName([item.author, ...subject].join(' '));
  return `${item.capturedAt.slice(0, 10)}-${slug || item.kind}`;
}

/** The imported city, state and country, unless the item is now elsewhere. */
function getArea(item: Item): ItemMetadata['area'] {
  const {importedPlaces, placeName} = item;
  const area = importedPlaces?.area ?? {};
  const name = foldText(area.city ?? area.state ?? area.country ?? '');
  const isInArea =
    placeName === null
      ? getStamp(item, ITEM_FIELDS.lat.mergeGroup).rank !== 'user'
      : foldText(placeName).includes(name);
  return isInArea ? area : {};
}

function toMetadata(item: Item, policy: ExportPolicy): ItemMetadata {
  const {title, rating, capturedAt, author, year, yearEnd, lat, lng} = item;
  const {isPlaceName} = createItemClassifiers(item, policy.getPlaceName);
  const placeTags = item.tags.filter(
    ({facet, value}) => facet === 'keyword' && isPlaceName(value),
  );
  return {
    ...mapXmpFields(({name}) => item[name]),
    title,
    caption: formatCaption(item) || null,
    note: item.note,
    keywords: uniq(listClassificationLabels(item)),
    keywordPaths: formatKeywordPaths(item, placeTags),
    rating,
    capturedAt,
    author,
    year,
    yearEnd,
    position: lat === null || lng === null ? null : {lat, lng},
    placeName: item.placeName,
    area: getArea(item),
  };
}

export function describeForExport(
  storedItem: Item,
  policy: ExportPolicy,
): ExportDescription {
  const item = toSharedItem(storedItem, policy);
  return {
    item,
    metadata: toMetadata(item, policy),
    fileStem: formatFileStem(item),
  };
}
