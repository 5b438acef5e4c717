/** The tables that hold records, and this device's bookkeeping about them. */

import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

import type {
  Board,
  Edits,
  Item,
  RecordType,
  Tag,
} from '@/services/records/records';

const createFlagColumn = () => integer({mode: 'boolean'}).notNull();
const createJsonColumn = <Value>() => text({mode: 'json'}).$type<Value>();

const createHeaderColumns = () => ({
  id: text().primaryKey(),
  version: integer().notNull(),
  updatedAt: text().notNull(),
  basedOn: createJsonColumn<Record<string, string>>().notNull(),
  deleted: createFlagColumn(),
  /** Fields written by a newer release, kept for the round trip. */
  unknownFields: createJsonColumn<Record<string, unknown>>(),
});

export const items = sqliteTable('items', {
  ...createHeaderColumns(),
  kind: text().$type<Item['kind']>().notNull(),
  source: text().$type<Item['source']>().notNull(),
  fileName: text().notNull(),
  originalName: text(),
  thumbName: text(),
  contentHash: text(),
  importedName: text(),
  importedPlaces: createJsonColumn<Item['importedPlaces']>(),
  capturedAt: text().notNull(),
  importedAt: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  durationSec: real(),
  look: text(),
  edits: createJsonColumn<Edits>(),
  lat: real(),
  lng: real(),
  placeName: text(),
  status: text().$type<Item['status']>().notNull(),
  type: text().$type<Item['type']>(),
  category: text(),
  value: text(),
  room: text(),
  tags: createJsonColumn<Tag[]>().notNull(),
  rating: integer().notNull(),
  favourite: createFlagColumn(),
  title: text(),
  author: text(),
  year: integer(),
  note: text(),
  recognisedText: text(),
  labelForId: text(),
  projectId: text(),
  deletedAt: text(),
});

export const projects = sqliteTable('projects', {
  ...createHeaderColumns(),
  name: text().notNull(),
  createdAt: text().notNull(),
  coverItemId: text(),
});

export const boards = sqliteTable('boards', {
  ...createHeaderColumns(),
  format: text().$type<Board['format']>().notNull(),
  title: text().notNull(),
  itemIds: createJsonColumn<string[]>().notNull(),
  showCaptions: createFlagColumn(),
  showPlaces: createFlagColumn(),
  showMark: createFlagColumn(),
  showNotes: createFlagColumn(),
  landscape: createFlagColumn(),
  cropToFill: createFlagColumn(),
  createdAt: text().notNull(),
});

export const settings = sqliteTable('settings', {
  ...createHeaderColumns(),
  enabledFields: createJsonColumn<string[]>().notNull(),
});

/** Records whose current version has not been published to the sync store. */
export const changeQueue = sqliteTable('changeQueue', {
  recordType: text().$type<RecordType>().notNull(),
  recordId: text().notNull(),
  updatedAt: text().notNull(),
});

/** When this device first saw each item in Recently deleted. */
export const trashEntries = sqliteTable('trashEntries', {
  itemId: text().primaryKey(),
  seenAt: text().notNull(),
});

/** Values that belong to this database and never sync. */
export const localValues = sqliteTable('localValues', {
  key: text().primaryKey(),
  value: text().notNull(),
});
