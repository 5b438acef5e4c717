/** Classifies a text by where it came from. No other item has a say. */

import compact from 'lodash/compact';

import {isPlaceHeading} from '@/services/metadata/keywordHeadings';
import type {PlaceNameLookup} from '@/services/places/geocodeCache';
import type {Item} from '@/services/records/records';
import {removeExtension, splitWords} from '@/utils/fileNames';

import {mayBeAddress} from './addresses';
import {containsCoordinates, mayBeCoordinates} from './coordinates';

const NAME_SEPARATOR = /[,;·、，|/()]| [-–—] /;
// House numbers and postcodes, before or after a name.
const OUTER_NUMBERS = /^(?:\d+[a-z]?(?: |$))+|(?: \d+[a-z]?)+$/g;
// Thai and CJK, which put no space between a place name and the next word.
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;
const FILE_NAME =
  /^(?!.*https?:).*\.(?:jpe?g|hei[cf]|png|tiff?|webp|psd|dng|cr[23]|nef|arw|raf|mov|mp4)$/i;
const FILE_STEM_SHAPE = /_|-\S+-|\d{3}$/;

/** Only the user knows whether an `uncertain` text is private. */
export type TextClass = 'plain' | 'uncertain' | 'location';
export type TextClassifier = (text: string) => TextClass;

/** For a text that belongs to no item. */
export const classifyText: TextClassifier = text => {
  if (containsCoordinates(text)) return 'location';
  return mayBeAddress(text) || mayBeCoordinates(text) ? 'uncertain' : 'plain';
};

const toKey = (text: string) => splitWords(text).join(' ');
const removeNumbers = (key: string) => key.replace(OUTER_NUMBERS, '');
const splitKeys = (name: string) =>
  compact(name.split(NAME_SEPARATOR).map(toKey));

/** "14 Elm Close, Évora" gives "14 elm close", "elm close" and "evora". */
function toPlaceKeys(names: string[]): string[] {
  return compact(
    names.flatMap(splitKeys).flatMap(key => [key, removeNumbers(key)]),
  );
}

function containsKey(text: string, keys: string[]): boolean {
  const words = ` ${toKey(text)} `;
  return keys.some(key =>
    words.includes(UNSPACED_SCRIPT.test(key) ? key : ` ${key} `),
  );
}

function isSubset(parts: string[], keys: string[]): boolean {
  return parts.length > 0 && parts.every(part => keys.includes(part));
}

/** Jobs are often named after their address, and so are their files. */
function isImportedName(text: string, {importedName, importedFolder}: Item) {
  const stems = [removeExtension(importedName ?? ''), importedFolder];
  const name = importedName?.includes('.') ? importedName : null;
  return (
    FILE_NAME.test(text) ||
    (name !== null && text.startsWith(name)) ||
    (stems.includes(text) && FILE_STEM_SHAPE.test(text))
  );
}

function listOwnKeys(item: Item, getPlaceName?: PlaceNameLookup) {
  const {placeName, lat, lng, importedPlaces} = item;
  const {names = [], sublocations = [], area} = importedPlaces ?? {};
  const fieldNames = compact([
    placeName,
    lat !== null && lng !== null && getPlaceName?.({lat, lng}),
  ]);
  // Release 1.0.0 stored no `area`, and took any keyword under a country for a place.
  const areNamesCertain = area !== undefined || names.some(isPlaceHeading);
  const streets = [...fieldNames, ...names]
    .flatMap(name => name.split(',', 1))
    .filter(part => /\d/.test(part) || mayBeAddress(part));
  return {
    certainKeys: toPlaceKeys([
      ...fieldNames,
      ...(areNamesCertain ? names : sublocations),
    ]),
    allKeys: toPlaceKeys([...fieldNames, ...names]),
    streetKeys: toPlaceKeys([...streets, ...sublocations]),
  };
}

export function createItemClassifiers(
  item: Item,
  getPlaceName?: PlaceNameLookup,
) {
  const {certainKeys, allKeys, streetKeys} = listOwnKeys(item, getPlaceName);
  const isPlaceName = (text: string) => isSubset(splitKeys(text), certainKeys);

  const classifyField: TextClassifier = text => {
    if (isImportedName(text, item)) return 'location';
    const textClass = classifyText(text);
    if (textClass !== 'plain') return textClass;
    // A town can be part of a work's name, as in "Sydney Opera House".
    const isOnlyPlace = isSubset(
      compact(splitKeys(text).map(removeNumbers)),
      allKeys,
    );
    return isOnlyPlace || containsKey(text, streetKeys) ? 'uncertain' : 'plain';
  };
  const classifyKeyword: TextClassifier = keyword =>
    isPlaceName(keyword) ? 'location' : classifyField(keyword);

  return {isPlaceName, classifyField, classifyKeyword};
}
