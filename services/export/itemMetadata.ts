/** The location rule. Every exported file is described and named here. */

import uniq from 'lodash/uniq';

import {formatCaption} from '@/services/archive/caption';
import {getTagLabel, listFilingLabels} from '@/services/archive/filing';
import type {Item} from '@/services/archive/records';
import {hideDisabledFields} from '@/services/archive/visibleFields';
import {formatKeywordPaths} from '@/services/metadata/keywordPaths';
import type {ItemMetadata} from '@/services/metadata/write/outputMetadata';
import {slugifyFileName, splitWords} from '@/utils/fileNames';

// Thai and CJK, which put no space between a place name and the next word.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;

type ExportPolicy = {
  shareLocation: boolean;
  enabledFields: readonly string[];
};

export function keepsLocation(policy: ExportPolicy): boolean {
  return policy.shareLocation && policy.enabledFields.includes('place');
}

function normalizeWords(text: string | null | undefined) {
  return splitWords(text ?? '').join(' ');
}

/** Removes each part of a name such as "Porto, Portugal" from normalised text. */
function removePlaceName(words: string, placeName: string) {
  const patterns = placeName
    .split(/[,;·、，]/)
    .map(normalizeWords)
    .filter(Boolean)
    // The optional "s" is what normalising leaves of a possessive.
    .map(part =>
      UNSPACED_SCRIPT.test(part) ? part : `(?:^| )${part}s?(?= |$)`,
    );
  return patterns.length === 0
    ? words
    : words.replace(new RegExp(patterns.join('|'), 'g'), ' ');
}

function removeLocation(item: Item, placeName: string): Item {
  const tags = item.tags.filter(({facet, value}) => {
    const words = facet === 'keyword' ? normalizeWords(value) : '';
    return removePlaceName(words, placeName) === words;
  });
  return {...item, tags, lat: null, lng: null, placeName: null};
}

/** "2026-05-14-siza-serralves". Without a title, the filing and place name it. */
function formatFileStem(item: Item, hiddenPlaceName: string) {
  const subject = item.title
    ? [item.title]
    : [listFilingLabels(item).at(-1), item.placeName];
  const words = [item.author, ...subject].map(text =>
    removePlaceName(normalizeWords(text), hiddenPlaceName),
  );
  const slug = slugifyFileName(words.join(' ')) || item.kind;
  return `${item.capturedAt.slice(0, 10)}-${slug}`;
}

export function describeForExport(
  storedItem: Item,
  policy: ExportPolicy,
): {metadata: ItemMetadata; fileStem: string} {
  const hiddenPlaceName = keepsLocation(policy)
    ? ''
    : (storedItem.placeName ?? '');
  const visibleItem = hideDisabledFields(storedItem, policy.enabledFields);
  const item = keepsLocation(policy)
    ? visibleItem
    : removeLocation(visibleItem, hiddenPlaceName);
  const {title, rating, capturedAt, author, year, lat, lng, placeName} = item;
  return {
    fileStem: formatFileStem(item, hiddenPlaceName),
    metadata: {
      title,
      caption: formatCaption(item) || null,
      keywords: uniq([
        ...listFilingLabels(item),
        ...item.tags.map(getTagLabel),
      ]),
      keywordPaths: formatKeywordPaths(item),
      rating,
      capturedAt,
      author,
      year,
      position: lat === null || lng === null ? null : {lat, lng},
      placeName,
    },
  };
}
