/** Derived tables for browsing. They hold only items that are not deleted. */

import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** One narrow row per item, clustered in capture order. */
export const itemIndex = sqliteTable('itemIndex', {
  month: text().notNull(),
  sortKey: text().notNull(),
  itemId: text().notNull(),
  type: text(),
  category: text(),
  projectId: text(),
  rating: integer().notNull(),
  favourite: integer({mode: 'boolean'}).notNull(),
  lat: real(),
  lng: real(),
  placeName: text(),
  searchText: text().notNull(),
});

export const itemTags = sqliteTable('itemTags', {
  itemId: text().notNull(),
  facet: text().notNull(),
  value: text().notNull(),
});
