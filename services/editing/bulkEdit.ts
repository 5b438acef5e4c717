import {runInBatches} from '@/services/database/batches';
import type {Item, RecordChange} from '@/services/records/records';
import type {JobOptions} from '@/utils/cancellation';

import {listUndoEntries, type UndoEntry} from './undo';

export type BatchEditor = (ids: string[]) => Promise<RecordChange<Item>[]>;

export type BulkEditResult = {
  /** One for each item that changed. */
  undoEntries: UndoEntry[];
  /** The failure or cancellation that stopped the edit early. */
  error?: unknown;
};

/** Rejects only if nothing changed, so that a partial edit can be undone. */
export async function applyBulkEdit(
  itemIds: readonly string[],
  editBatch: BatchEditor,
  options?: JobOptions,
): Promise<BulkEditResult> {
  const undoEntries: UndoEntry[] = [];

  async function editAndRecord(ids: string[]) {
    undoEntries.push(...listUndoEntries(await editBatch(ids)));
  }

  try {
    await runInBatches(itemIds, editAndRecord, options);
    return {undoEntries};
  } catch (error) {
    if (undoEntries.length === 0) throw error;
    return {undoEntries, error};
  }
}
