import type {Archive} from '@/services/archive/archive';
import type {Database} from '@/services/database/database';
import {getRecords} from '@/services/database/recordRows';
import {listEnabledFields} from '@/services/database/settingsRecord';
import {isActiveRecord, type Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';

import {getBoardDesign, type BoardDesign} from './boardDesign';

/** `items` are in the Board's order, without fields that are switched off. */
export type BoardContent = {id: string; board: BoardDesign; items: Item[]};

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

/** Null for a deleted or unknown Board. */
export async function getBoardContent(
  {db}: Archive,
  id: string,
): Promise<BoardContent | null> {
  const [board] = await getRecords(db, 'board', [id]);
  if (!board || !isActiveRecord(board)) return null;
  const [items, enabledFields] = await Promise.all([
    getActiveItems(db, board.itemIds),
    listEnabledFields(db),
  ]);
  return {
    id,
    // Without the record's stamps, so that saving an edit lays nothing out again.
    board: getBoardDesign(board),
    items: items.map(item => hideDisabledFields(item, enabledFields)),
  };
}
