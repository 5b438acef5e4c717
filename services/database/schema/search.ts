/**
 * Derived tables for browsing. They hold only items that are not deleted, and
 * they keep the values of disabled fields, so a switch rewrites no item row.
 */

import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/**
 * One row per item, clustered in capture order. These are the columns that
 * typed queries read; `INDEX_COLUMNS` defines them all.
 */
export const itemIndex = sqliteTable('itemIndex', {
  month: text().notNull(),
  sortKey: text().notNull(),
  itemId: text().notNull(),
  kind: text().notNull(),
  thumbName: text(),
  type: text(),
  category: text(),
  value: text(),
  typology: text(),
  room: text(),
  rating: integer().notNull(),
  favourite: integer({mode: 'boolean'}).notNull(),
  projectIds: text({mode: 'json'}).$type<string[]>(),
  materials: text({mode: 'json'}).$type<string[]>(),
  concepts: text({mode: 'json'}).$type<string[]>(),
  lat: real(),
  lng: real(),
  mapCell: integer(),
  placeName: text(),
  placeKey: text(),
  title: text(),
  titleKey: text(),
  author: text(),
  authorKey: text(),
  year: integer(),
  yearEnd: integer(),
});

/** Separate from the items' text, so a rename rewrites one row. */
export const projectIndex = sqliteTable('projectIndex', {
  projectId: text().primaryKey(),
  /** Stands for the project in the text of its items. */
  token: text().notNull(),
  /** The name's tokens between spaces. Null for a deleted project. */
  searchText: text(),
});

export const boardIndex = sqliteTable('boardIndex', {
  boardId: text().primaryKey(),
  /** Null for a deleted Board. */
  itemIds: text({mode: 'json'}).$type<string[]>(),
});

/** One row, through which queries follow the field switches. */
export const indexSettings = sqliteTable('indexSettings', {
  disabledFields: text({mode: 'json'}).$type<string[]>(),
  /** The FTS5 prefix that hides their columns. */
  columnFilter: text(),
});

/** The unfiltered number of items with each value of each counted column. */
export const groupCounts = sqliteTable('groupCounts', {
  grouping: text().notNull(),
  groupKey: text().notNull(),
  itemCount: integer().notNull(),
});
