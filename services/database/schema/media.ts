import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** A cache of the sizes of this device's media files. */
export const mediaSizes = sqliteTable('mediaSizes', {
  path: text().primaryKey(),
  size: integer().notNull(),
});
