import {real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** This device's cache of geocoder answers, by rounded coordinates. */
export const geocodeResults = sqliteTable('geocodeResults', {
  lat: real().notNull(),
  lng: real().notNull(),
  /** Null when the geocoder knew no name. */
  placeName: text(),
  fetchedAt: text().notNull(),
});
