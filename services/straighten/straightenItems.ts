/** Auto for a selection, one photo at a time, and its Undo. */

import isEqual from 'lodash/isEqual';

import {getItem} from '@/services/archive/items';
import {adjustItem, type DevelopServices} from '@/services/pictures/develop';
import {NO_EDITS, normalizeEdits} from '@/services/pictures/edits';
import type {Item} from '@/services/records/records';
import type {SyncServices} from '@/services/sync/connectStore';
import {fetchOriginals, requireOriginals} from '@/services/sync/fetchOriginals';
import {
  CancelledError,
  throwIfCancelled,
  type JobOptions,
} from '@/utils/cancellation';
import {isDiskFullError, logError} from '@/utils/errors';

import {findAutoEdits, type AutoOutcome} from './autoEdits';

type BatchServices = DevelopServices & SyncServices;

export type SkipReason =
  Exclude<AutoOutcome, 'straightened'> | 'video' | 'absent' | 'failed';

export type EditsChange = {
  itemId: string;
  before: Item['edits'];
  after: Item['edits'];
};

export type StraightenResult = {
  changes: EditsChange[];
  skipReasons: SkipReason[];
  /** What stopped the batch early: Cancel, or a full disk. */
  error?: unknown;
};

async function straightenItem(
  services: BatchServices,
  item: Item,
  signal?: AbortSignal,
): Promise<EditsChange | SkipReason> {
  if (item.kind === 'video') return 'video';
  if (await fetchOriginals(services, [item.id], {signal})) return 'absent';
  const before = item.edits && normalizeEdits(item.edits);
  const {outcome, edits} = await findAutoEdits(
    services,
    item,
    before ?? NO_EDITS,
    signal,
  );
  const after = normalizeEdits(edits);
  if (isEqual(after, before))
    return outcome === 'straightened' ? 'alreadyStraight' : outcome;
  await adjustItem(services, item, {look: item.look, edits: after});
  return {itemId: item.id, before, after};
}

/** Resolves even if it stops early, so that what was done can be undone. */
export async function straightenItems(
  services: BatchServices,
  itemIds: readonly string[],
  {signal, onProgress}: JobOptions = {},
): Promise<StraightenResult> {
  const result: StraightenResult = {changes: [], skipReasons: []};
  for (const [completed, itemId] of itemIds.entries()) {
    onProgress?.({completed, total: itemIds.length});
    try {
      throwIfCancelled(signal);
      const item = await getItem(services.archive, itemId);
      const outcome = item
        ? await straightenItem(services, item, signal)
        : 'absent';
      if (typeof outcome === 'string') result.skipReasons.push(outcome);
      else result.changes.push(outcome);
    } catch (error) {
      if (error instanceof CancelledError || isDiskFullError(error))
        return {...result, error};
      logError(`Item ${itemId} was not straightened`, error);
      result.skipReasons.push('failed');
    }
  }
  return result;
}

/** Develops each photo again as it was, unless it has been adjusted since. */
export async function undoStraightening(
  services: BatchServices,
  changes: EditsChange[],
  {onProgress}: JobOptions = {},
): Promise<void> {
  for (const [completed, {itemId, before, after}] of changes.entries()) {
    onProgress?.({completed, total: changes.length});
    const item = await getItem(services.archive, itemId);
    if (!item || !isEqual(item.edits, after)) continue;
    await requireOriginals(services, [itemId]);
    await adjustItem(services, item, {look: item.look, edits: before});
  }
}
