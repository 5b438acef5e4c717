import {and, desc, eq, isNotNull, not, notExists, sql} from 'drizzle-orm';

import {insertRows, isOneOf} from './bulkSql';
import type {Database} from './database';
import {pictureAnalyses} from './schema/analysis';
import {items} from './schema/records';

/** Raising this makes every device analyse its pictures again. */
const ANALYSIS_VERSION = 1;

export type ThumbnailRow = {itemId: string; thumbName: string};
export type AnalysisRow = Omit<typeof pictureAnalyses.$inferInsert, 'version'>;

const THUMBNAIL_COLUMNS = {
  itemId: items.id,
  thumbName: sql<string>`${items.thumbName}`,
};

function isUnanalysed(db: Database) {
  const {itemId, thumbName, version} = pictureAnalyses;
  const currentAnalysis = db
    .select({itemId})
    .from(pictureAnalyses)
    .where(
      and(
        eq(itemId, items.id),
        eq(thumbName, items.thumbName),
        eq(version, ANALYSIS_VERSION),
      ),
    );
  return and(isNotNull(items.thumbName), notExists(currentAnalysis));
}

/** The items whose thumbnail has no current analysis, the last stored first. */
export async function listUnanalysedIds(
  db: Database,
  excludedIds: string[],
  limit: number,
): Promise<string[]> {
  const rows = await db
    .select({id: items.id})
    .from(items)
    .where(and(isUnanalysed(db), not(isOneOf(items.id, excludedIds))))
    // The unary plus keeps SQLite on the narrow index instead of the table.
    .orderBy(desc(sql`+${items}.rowid`))
    .limit(limit);
  return rows.map(row => row.id);
}

/** Those of `itemIds` whose thumbnail has no current analysis. */
export function listUnanalysedThumbnails(
  db: Database,
  itemIds: readonly string[],
): Promise<ThumbnailRow[]> {
  return db
    .select(THUMBNAIL_COLUMNS)
    .from(items)
    .where(and(isOneOf(items.id, itemIds), isUnanalysed(db)));
}

export function storeAnalyses(
  db: Database,
  rows: AnalysisRow[],
): Promise<void> {
  return insertRows(
    db,
    pictureAnalyses,
    rows.map(row => ({...row, version: ANALYSIS_VERSION})),
  );
}

/** Removes the rows of items that have no thumbnail, as after deletion. */
export async function removeOrphanedAnalyses(db: Database): Promise<void> {
  // With ORDER BY, SQLite merges two narrow indexes and reads no item.
  await db.run(sql`
    DELETE FROM ${pictureAnalyses} WHERE itemId IN (
      SELECT itemId FROM ${pictureAnalyses}
      EXCEPT SELECT id FROM ${items} WHERE thumbName IS NOT NULL
      ORDER BY 1)`);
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
