import {and, eq, sql, type SQL} from 'drizzle-orm';

import type {Colour} from '@/constants/colours';

import {isOneOf} from './bulkSql';
import type {Database} from './database';
import {pictureAnalyses} from './schema/analysis';

/** A subquery for the ids of the items with much of `colour`. */
export function selectIdsByColour(colour: Colour): SQL {
  return sql`SELECT itemId FROM ${pictureAnalyses} WHERE instr(colours, ${JSON.stringify(colour)})`;
}

/** Those of `itemIds` that look like a line drawing or a page. */
export async function listDrawingIds(
  db: Database,
  itemIds: readonly string[],
): Promise<string[]> {
  const {itemId, isDrawing} = pictureAnalyses;
  const rows = await db
    .select({itemId})
    .from(pictureAnalyses)
    .where(and(isOneOf(itemId, itemIds), eq(isDrawing, true)));
  return rows.map(row => row.itemId);
}
