/**
 * Derived tables for browsing. They hold only items that are not deleted, and
 * they keep the values of disabled fields, so a switch rewrites no item row.
 */

import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** One narrow row per item, clustered in capture order. */
export const itemIndex = sqliteTable('itemIndex', {
  month: text().notNull(),
  sortKey: text().notNull(),
  itemId: text().notNull(),
  initialBits: integer().notNull(),
  prefixBits: integer().notNull(),
  projectIds: text({mode: 'json'}).$type<string[]>(),
  searchText: text().notNull(),
  type: text(),
  category: text(),
  rating: integer().notNull(),
  favourite: integer({mode: 'boolean'}).notNull(),
  lat: real(),
  lng: real(),
  placeName: text(),
  value: text(),
  room: text(),
  author: text(),
  /** Term ids, or null for none. Here so that a filtered count needs no join. */
  materials: text({mode: 'json'}).$type<string[]>(),
  concepts: text({mode: 'json'}).$type<string[]>(),
});

export const itemTags = sqliteTable('itemTags', {
  itemId: text().notNull(),
  facet: text().notNull(),
  value: text().notNull(),
});

export const itemProjects = sqliteTable('itemProjects', {
  itemId: text().notNull(),
  projectId: text().notNull(),
});

/** Separate from the items' search text, so a rename rewrites one row. */
export const projectIndex = sqliteTable('projectIndex', {
  projectId: text().primaryKey(),
  searchText: text().notNull(),
});

/** The searchable fields that are switched off, with their search markers. */
export const disabledFields = sqliteTable('disabledFields', {
  field: text().primaryKey(),
  marker: text().notNull(),
});

/** The unfiltered number of items in each month, tree node and project. */
export const groupCounts = sqliteTable('groupCounts', {
  grouping: text().notNull(),
  groupKey: text().notNull(),
  itemCount: integer().notNull(),
});
