/** The tables that hold records, and this device's bookkeeping about them. */

import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

import type {Item, RecordType} from '@/services/records/records';

const createFlagColumn = () => integer({mode: 'boolean'}).notNull();
const createJsonColumn = <Value>() => text({mode: 'json'}).$type<Value>();

const createCommonColumns = () => ({
  id: text().primaryKey(),
  deleted: createFlagColumn(),
  /** Also set in a tombstone. */
  deletedAt: text(),
  /** The switch of each listed replaced edit, or '' where it has none. */
  replacedSwitches: createJsonColumn<string[]>(),
  /** The whole record. The other columns repeat the fields that SQL scans. */
  otherFields: createJsonColumn<object>().notNull(),
});

export const items = sqliteTable('items', {
  ...createCommonColumns(),
  kind: text().$type<Item['kind']>().notNull(),
  fileName: text().notNull(),
  originalName: text(),
  thumbName: text(),
  contentHash: text(),
  importedName: text(),
  importedPlaces: createJsonColumn<Item['importedPlaces']>(),
  capturedAt: text().notNull(),
  isDateEstimated: createFlagColumn(),
  importedAt: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  durationSec: real(),
  lat: real(),
  lng: real(),
  placeName: text(),
  status: text().$type<Item['status']>().notNull(),
  type: text().$type<Item['type']>(),
  category: text(),
  value: text(),
  room: text(),
  rating: integer().notNull(),
  favourite: createFlagColumn(),
  title: text(),
  author: text(),
  year: integer(),
  labelForId: text(),
});

export const projects = sqliteTable('projects', {
  ...createCommonColumns(),
  name: text().notNull(),
  coverItemId: text(),
});

const boards = sqliteTable('boards', {
  ...createCommonColumns(),
  itemIds: createJsonColumn<string[]>().notNull(),
});

export const RECORD_TABLES = {
  settings: sqliteTable('settings', createCommonColumns()),
  project: projects,
  item: items,
  board: boards,
  savedSearch: sqliteTable('savedSearches', createCommonColumns()),
  unknown: sqliteTable('unknownRecords', createCommonColumns()),
} satisfies Record<RecordType, unknown>;

/** One row for each record in Recently deleted. */
export const trashEntries = sqliteTable('trashEntries', {
  recordId: text().primaryKey(),
  recordType: text().$type<RecordType>().notNull(),
  /** When this device first saw the record there. */
  seenAt: text().notNull(),
  /** When this device first found that its retention had ended. */
  dueAt: text(),
});

/** The records that a restore from a backup added. */
export const restoredRecords = sqliteTable('restoredRecords', {
  recordId: text().primaryKey(),
  /** When a sync first read the whole store afterwards. */
  joinedAt: text(),
});

/** Values that belong to this database and never sync. */
export const localValues = sqliteTable('localValues', {
  key: text().primaryKey(),
  value: text().notNull(),
});
