/** What a second import of a file adds to its item. It overwrites no user's value. */

import differenceBy from 'lodash/differenceBy';
import pick from 'lodash/pick';
import union from 'lodash/union';

import {listClassificationLabels} from '@/services/metadata/keywordPaths';
import {XMP_FIELDS} from '@/services/metadata/xmpFields';
import {getTagKey} from '@/services/records/filing';
import {DEFAULT_STAMP_KEY, getStamp} from '@/services/records/header';
import {ITEM_FIELDS} from '@/services/records/itemFields';
import type {Item} from '@/services/records/records';

import type {ImportedDate} from './inspectFile';

type ItemField = keyof typeof ITEM_FIELDS;

/** Each group is filled together, when its first field is empty. */
const FIELD_GROUPS: [ItemField, ...ItemField[]][] = [
  ['lat', 'lng'],
  ['year', 'yearEnd'],
  ['typology'],
  ['room'],
  ['title'],
  ['author'],
  ['placeName'],
  ['note'],
  ['rating'],
  ['favourite'],
  ['importedName'],
  ['importedFolder'],
  ['originId'],
];

/** Release 1.0.0 read none of these, and stored the file's date as if it were sure. */
const NEWER_DATE_SOURCES = ['iptc', 'png', 'modified', 'name'];

/** Deepens a filing that agrees with the file's, and changes no other. */
function fillFiling(item: Item, fields: Partial<Item>): Partial<Item> {
  const names = ['type', 'category', 'value'] as const;
  const isCompatible = names.every(
    name => item[name] === null || item[name] === fields[name],
  );
  return isCompatible ? pick(fields, names) : {};
}

/** True if the register `key` has an edit that no undone import has revised. */
function isEdited(item: Item, key: string): boolean {
  const {at, revision} = getStamp(item, key);
  return !revision && at !== getStamp(item, DEFAULT_STAMP_KEY).at;
}

function isBetterDate(item: Item, date: ImportedDate): boolean {
  const {capturedAt, dateSource} = date;
  if (dateSource === 'file') return false;
  if (item.isDateEstimated)
    return !date.isDateEstimated || capturedAt < item.capturedAt;
  if (isEdited(item, ITEM_FIELDS.capturedAt.mergeGroup)) return false;
  // Nobody supplied the values of an original that was recovered after a crash.
  if (getStamp(item, DEFAULT_STAMP_KEY).rank === 'none') return true;
  if (dateSource === 'sidecar')
    return Date.parse(capturedAt) !== Date.parse(item.capturedAt);
  // A file's own date has a UTC offset, and is later than the picture.
  const mayBeFileDate =
    !item.contentHash?.startsWith(item.id) &&
    /[+-]\d\d:\d\d$/.test(item.capturedAt);
  return (
    mayBeFileDate &&
    NEWER_DATE_SOURCES.includes(dateSource) &&
    capturedAt < item.capturedAt
  );
}

/** A place is never forgotten, since the sidecar that named it may be absent now. */
function mergePlaces(
  stored: Item['importedPlaces'],
  found: Item['importedPlaces'] = null,
) {
  if (!stored || !found) return found ?? stored;
  const names = union(found.names, stored.names);
  if (names.length === found.names.length) return found;
  return {
    ...stored,
    names,
    sublocations: union(found.sublocations, stored.sublocations),
  };
}

export function fillMissingFields(
  item: Item,
  fields: Partial<Item>,
  date: ImportedDate,
): Partial<Item> {
  const isMoved =
    isEdited(item, ITEM_FIELDS.lat.mergeGroup) && item.lat !== fields.lat;
  const emptyNames = [
    ...FIELD_GROUPS,
    ...XMP_FIELDS.map(({name}) => [name] as const),
  ]
    .filter(([name]) => item[name] === ITEM_FIELDS[name].default)
    // A position or tag that the user removed stays removed.
    .filter(([name]) => !(isMoved && ['lat', 'placeName'].includes(name)))
    .flat();
  const labels = listClassificationLabels(item);
  const newTags = differenceBy(fields.tags, item.tags, getTagKey).filter(
    tag =>
      !labels.includes(tag.value) && !isEdited(item, `tags/${getTagKey(tag)}`),
  );
  return {
    ...pick(fields, emptyNames),
    ...fillFiling(item, fields),
    ...(isBetterDate(item, date) &&
      pick(date, 'capturedAt', 'isDateEstimated')),
    tags: [...item.tags, ...newTags],
    importedPlaces: mergePlaces(item.importedPlaces, fields.importedPlaces),
  };
}
