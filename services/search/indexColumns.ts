/** What `itemIndex` stores for each item. Its table and rows come from here. */

import isEqual from 'lodash/isEqual';
import range from 'lodash/range';

import type {TagFacet} from '@/constants/fields';
import type {SqlValue} from '@/services/capabilities/storage';
import {getTypology} from '@/services/records/filing';
import {
  SINGLE_LINE_FIELDS,
  type SingleLineField,
} from '@/services/records/lineFields';
import {
  isActiveRecord,
  type Item,
  type RecordChange,
} from '@/services/records/records';
import {toNameKey} from '@/utils/foldText';

const MAX_DECADE_COUNT = 500;

type IndexColumn = {
  /** A `LIST` is JSON text, or null when it is empty. */
  type: 'TEXT' | 'INTEGER' | 'REAL' | 'LIST';
  /** Omit to store the item's field of the same name. */
  getValue?: (item: Item) => SqlValue | string[];
  /** Its unfiltered counts are kept in `groupCounts`. */
  isCounted?: boolean;
};

const TEXT = {type: 'TEXT'} as const;
const INTEGER = {type: 'INTEGER'} as const;
const REAL = {type: 'REAL'} as const;
const COUNTED_TEXT = {type: 'TEXT', isCounted: true} as const;
const COUNTED_INTEGER = {type: 'INTEGER', isCounted: true} as const;
const COUNTED_LIST = {type: 'LIST', isCounted: true} as const;

export function listTagValues({tags}: Item, facet: TagFacet): string[] {
  return tags.filter(tag => tag.facet === facet).map(tag => tag.value);
}

const trimName = (name: string | null) => name?.trim() || null;
const getNameKey = (name: string | null) => toNameKey(name ?? '') || null;

function listDecades({year, yearEnd}: Item): string[] {
  if (year === null) return [];
  const start = Math.floor(year / 10) * 10;
  const end = Math.min(yearEnd ?? year, start + 10 * MAX_DECADE_COUNT);
  return range(start, Math.max(year, end) + 1, 10).map(String);
}

function listMissingFields(item: Item): string[] {
  const hasTag = (facet: TagFacet) =>
    item.tags.some(tag => tag.facet === facet);
  return [
    !item.category && 'category',
    !trimName(item.author) && 'author',
    !trimName(item.title) && 'title',
    !trimName(item.placeName) && item.lat === null && 'place',
    !hasTag('material') && 'materials',
    !hasTag('concept') && 'concepts',
    !hasTag('keyword') && 'keywords',
  ].filter(field => field !== false);
}

const COLUMNS = {
  month: {...COUNTED_TEXT, getValue: item => item.capturedAt.slice(0, 7)},
  sortKey: {
    ...TEXT,
    // The import time orders shots taken within one second.
    getValue: item =>
      item.capturedAt.slice(8, 19) + item.importedAt.slice(11, 23),
  },
  itemId: {...TEXT, getValue: item => item.id},
  type: COUNTED_TEXT,
  rating: COUNTED_INTEGER,
  favourite: {...COUNTED_INTEGER, getValue: item => Number(item.favourite)},
  materials: {
    ...COUNTED_LIST,
    getValue: item => listTagValues(item, 'material'),
  },
  projectIds: COUNTED_LIST,
  /** The category, and the value under it. */
  filing: {
    ...COUNTED_LIST,
    getValue: item => [item.category, item.value].filter(id => id !== null),
  },
  missing: {...COUNTED_LIST, getValue: listMissingFields},
  lat: REAL,
  lng: REAL,
  /** The square degree that holds the position. */
  mapCell: {
    ...COUNTED_INTEGER,
    getValue: ({lat, lng}) =>
      lat === null || lng === null
        ? null
        : Math.floor(lat + 90) * 1000 + Math.floor(lng + 180),
  },
  category: TEXT,
  value: TEXT,
  typology: {...COUNTED_TEXT, getValue: getTypology},
  room: COUNTED_TEXT,
  /** "category/room", a leaf of the Reference tree. */
  buildingRoom: {
    ...COUNTED_TEXT,
    getValue: ({type, category, room}) =>
      type === 'building' && category && room ? `${category}/${room}` : null,
  },
  concepts: {...COUNTED_LIST, getValue: item => listTagValues(item, 'concept')},
  keywords: {...COUNTED_LIST, getValue: item => listTagValues(item, 'keyword')},
  keywordKeys: {
    type: 'LIST',
    getValue: item => listTagValues(item, 'keyword').map(toNameKey),
  },
  title: {...COUNTED_TEXT, getValue: item => trimName(item.title)},
  titleKey: {...TEXT, getValue: item => getNameKey(item.title)},
  author: {...COUNTED_TEXT, getValue: item => trimName(item.author)},
  authorKey: {...TEXT, getValue: item => getNameKey(item.author)},
  placeName: {...COUNTED_TEXT, getValue: item => trimName(item.placeName)},
  placeKey: {...TEXT, getValue: item => getNameKey(item.placeName)},
  year: INTEGER,
  yearEnd: INTEGER,
  decades: {...COUNTED_LIST, getValue: listDecades},
  kind: COUNTED_TEXT,
  status: TEXT,
  importedAt: TEXT,
  width: INTEGER,
  height: INTEGER,
  durationSec: REAL,
  thumbName: TEXT,
} satisfies Record<string, IndexColumn>;

// The Tag form compares each single-line field across a selection.
const OTHER_LINE_COLUMNS = SINGLE_LINE_FIELDS.filter(
  name => !(name in COLUMNS),
).map(name => [
  name,
  {...TEXT, getValue: (item: Item) => trimName(item[name] as string | null)},
]);

export type ColumnName = keyof typeof COLUMNS | SingleLineField;
export type IndexRow = Record<ColumnName, SqlValue>;

export const INDEX_COLUMNS = {
  ...COLUMNS,
  ...Object.fromEntries(OTHER_LINE_COLUMNS),
} as Record<ColumnName, IndexColumn>;
export const COLUMN_NAMES = Object.keys(INDEX_COLUMNS) as ColumnName[];

function readColumn(item: Item, name: ColumnName) {
  const {getValue} = INDEX_COLUMNS[name];
  return getValue ? getValue(item) : (item[name as keyof Item] as SqlValue);
}

/** Only the columns in `names` are set. */
export function toIndexRow(item: Item, names: ColumnName[]): IndexRow {
  const row = {} as IndexRow;
  for (const name of names) {
    const value = readColumn(item, name);
    if (!Array.isArray(value)) row[name] = value;
    else row[name] = value.length > 0 ? JSON.stringify(value) : null;
  }
  return row;
}

/**
 * The columns that identify a row and those that `changes` alter. It is every
 * column if a row is added, is removed or moves to another month.
 */
export function listAffectedColumns(
  changes: RecordChange<Item>[],
): ColumnName[] {
  const names = COLUMN_NAMES.filter(name =>
    changes.some(
      ({previous, next}) =>
        previous === null ||
        isActiveRecord(previous) !== isActiveRecord(next) ||
        !isEqual(readColumn(previous, name), readColumn(next, name)),
    ),
  );
  return names.includes('month') ? COLUMN_NAMES : ['month', 'itemId', ...names];
}
