import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

import type {Colour} from '@/constants/colours';

/** What this device has computed from each item's thumbnail. It never syncs. */
export const pictureAnalyses = sqliteTable('pictureAnalyses', {
  itemId: text().primaryKey(),
  /** A row is computed again when the thumbnail or the analysis version changes. */
  thumbName: text().notNull(),
  version: integer().notNull(),
  colours: text({mode: 'json'}).$type<Colour[]>().notNull(),
  isDrawing: integer({mode: 'boolean'}).notNull(),
});
