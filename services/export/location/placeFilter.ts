/** Decides which of an item's texts would tell where it was taken. */

import compact from 'lodash/compact';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type {Item} from '@/services/records/records';
import {removeExtension, splitWords} from '@/utils/fileNames';

import {containsAddress} from './addresses';
import {toPlaceKeys, toPointKey, type KnownPlaces} from './knownPlaces';

const MAX_NAME_WORD_COUNT = 8;

// Thai and CJK, which put no space between a place name and the next word.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;
const MEDIA_EXTENSION =
  /\.(?:jpe?g|hei[cf]|png|tiff?|webp|psd|dng|cr[23]|nef|arw|raf|mov|mp4)$/i;
const FILE_STEM_SHAPE = /_|-\S+-|\d{3}$/;

export type PlaceFilter = {
  /** The words of `text`, folded, without the names of the item's own place. */
  removePlaceNames: (text: string) => string;
  isPlaceKeyword: (keyword: string) => boolean;
  isPlaceTitle: (title: string) => boolean;
};

/** Matches the longest of `keys` in folded words, and nothing if there are none. */
function createKeyPattern(keys: string[]): RegExp {
  // The optional "s" is what folding leaves of a possessive.
  const sources = sortBy(keys, key => -key.length).map(key =>
    UNSPACED_SCRIPT.test(key) ? key : `(?:^| )${key}s?(?= |$)`,
  );
  return new RegExp(sources.join('|') || '(?!)', 'g');
}

function containsKey(text: string, pattern: RegExp): boolean {
  return splitWords(text).join(' ').search(pattern) >= 0;
}

/** Whatever the item's Place field shows, and whether or not it is switched on. */
function listOwnNames(item: Item, {namesByPoint}: KnownPlaces): string[] {
  const {placeName, lat, lng, importedPlaces} = item;
  return compact([
    placeName,
    lat !== null && lng !== null && namesByPoint.get(toPointKey(lat, lng)),
    ...(importedPlaces?.names ?? []),
  ]);
}

/** One word counts only alone: "Bath" is a known town, and "sunken bath" is not. */
function containsKnownPlace(keyword: string, {keys}: KnownPlaces): boolean {
  const words = splitWords(keyword);
  const phrases = words.flatMap((_, start) => {
    const rest = words.slice(start, start + MAX_NAME_WORD_COUNT);
    return range(1, rest.length).map(end => rest.slice(0, end + 1).join(' '));
  });
  return [...toPlaceKeys(keyword), ...phrases].some(key => keys.has(key));
}

/** Jobs are often named after their address, and so are their files. */
function isFileName(title: string, {importedName}: Item): boolean {
  const isStem = title === removeExtension(importedName ?? '');
  return MEDIA_EXTENSION.test(title) || (isStem && FILE_STEM_SHAPE.test(title));
}

export function createPlaceFilter(
  item: Item,
  knownPlaces: KnownPlaces,
): PlaceFilter {
  const ownNames = listOwnNames(item, knownPlaces);
  const streetLevelNames = ownNames
    .flatMap(name => name.split(',', 1))
    .filter(part => /\d/.test(part) || containsAddress(part))
    .concat(item.importedPlaces?.sublocations ?? []);
  const ownPattern = createKeyPattern(ownNames.flatMap(toPlaceKeys));
  const streetPattern = createKeyPattern(streetLevelNames.flatMap(toPlaceKeys));
  const removePlaceNames = (text: string) =>
    splitWords(text).join(' ').replace(ownPattern, ' ');
  const hasOnlyPlaceNames = (text: string) =>
    containsKey(text, ownPattern) && !/\p{L}/u.test(removePlaceNames(text));

  return {
    removePlaceNames,
    isPlaceKeyword: keyword =>
      containsKey(keyword, ownPattern) ||
      containsKnownPlace(keyword, knownPlaces) ||
      containsAddress(keyword),
    // A town can be part of a work's name, as in "Sydney Opera House".
    isPlaceTitle: title =>
      hasOnlyPlaceNames(title) ||
      containsKey(title, streetPattern) ||
      containsAddress(title) ||
      isFileName(title, item),
  };
}
