import {analyseItems} from '@/services/analysis/analyseItems';
import type {Archive} from '@/services/archive/archive';
import type {Database} from '@/services/database/database';
import {listDrawingIds} from '@/services/database/pictureAnalyses';
import {getRecords} from '@/services/database/recordRows';
import {listEnabledFields} from '@/services/database/settingsRecord';
import {isActiveRecord, type Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';
import type {Services} from '@/services/services';
import {UserFacingError} from '@/utils/errors';

import {getBoardDesign, type BoardDesign} from './boardDesign';

export type BoardContent = {
  id: string;
  board: BoardDesign;
  /** In the Board's order, without fields that are switched off. */
  items: Item[];
  /** The items that look like a drawing or a page. */
  drawingIds: string[];
};

/**
 * A Board keeps the ids of its deleted items and they are filtered out here,
 * so that a restored item returns to its position.
 */
export async function getActiveItems(
  db: Database,
  itemIds: string[],
): Promise<Item[]> {
  return (await getRecords(db, 'item', itemIds)).filter(isActiveRecord);
}

/** The active items, without the fields that are switched off. */
export async function getVisibleItems(
  db: Database,
  itemIds: string[],
): Promise<Item[]> {
  const [items, enabledFields] = await Promise.all([
    getActiveItems(db, itemIds),
    listEnabledFields(db),
  ]);
  return items.map(item => hideDisabledFields(item, enabledFields));
}

/** Null for a deleted or unknown Board. */
export async function getBoardContent(
  {db}: Archive,
  id: string,
): Promise<BoardContent | null> {
  const [board] = await getRecords(db, 'board', [id]);
  if (!board || !isActiveRecord(board)) return null;
  const [items, drawingIds] = await Promise.all([
    getVisibleItems(db, board.itemIds),
    listDrawingIds(db, board.itemIds),
  ]);
  return {
    id,
    // Without the record's stamps, so that saving an edit lays nothing out again.
    board: getBoardDesign(board),
    items,
    drawingIds,
  };
}

/** Only these items depend on the analysis to be left uncropped. */
export function listUntypedIds(items: Item[]): string[] {
  return items
    .filter(item => item.type === null && item.thumbName !== null)
    .map(item => item.id);
}

/** Waits for the analysis of pictures that the background task has not reached. */
export async function analysePlates(
  services: Services<'images'>,
  content: BoardContent,
): Promise<BoardContent> {
  const untypedIds = listUntypedIds(content.items);
  await analyseItems(services, untypedIds);
  return {
    ...content,
    drawingIds: await listDrawingIds(services.archive.db, untypedIds),
  };
}

export async function getExportContent(
  services: Services<'images'>,
  id: string,
): Promise<BoardContent> {
  const content = await getBoardContent(services.archive, id);
  if (!content) throw new UserFacingError('This Board has been deleted.');
  return analysePlates(services, content);
}
