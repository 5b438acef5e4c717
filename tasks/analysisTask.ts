/** Finds each picture's main colours, and whether it is a drawing. */

import chunk from 'lodash/chunk';

import {storeMissingAnalyses} from '@/services/analysis/analyseItems';
import {notifyDerivedChange} from '@/services/archive/archive';
import {
  listUnanalysedIds,
  removeOrphanedAnalyses,
} from '@/services/database/pictureAnalyses';
import {filterChanges} from '@/services/records/records';
import {waitUnlessAborted} from '@/utils/cancellation';

import type {BackgroundTask} from './taskRunner';

/** A key is this many ids. Screens refetch after each, so about every 10 s. */
const IDS_PER_KEY = 240;
const IDS_PER_WRITE = 20;
/** Between pictures, so that most frames have no analysis in them. */
const PAUSE_MS = 30;
const IDLE_MS = 2000;

export const analysisTask: BackgroundTask = {
  name: 'analysis',
  startDelayMs: IDLE_MS,
  // A synced thumbnail arrives after its record.
  retryDelayMs: 3 * 60_000,
  pausesForCamera: true,
  waitsForIdle: true,
  isTriggeredBy: changes =>
    filterChanges(changes, 'item').some(
      ({previous, next}) => previous?.thumbName !== next.thumbName,
    ),

  async listPendingKeys({archive: {db}}, skippedKeys) {
    const skippedIds = skippedKeys.flatMap(key => key.split(','));
    const ids = await listUnanalysedIds(db, skippedIds, IDS_PER_KEY);
    if (ids.length > 0) return [ids.join(',')];
    await removeOrphanedAnalyses(db);
    return [];
  },

  async runStep(context, key, signal) {
    async function pauseAndCheckSignal() {
      await waitUnlessAborted(PAUSE_MS, signal);
      await context.waitUntilIdle(IDLE_MS, signal);
      return !signal.aborted;
    }

    const itemIds = key.split(',');
    let storedCount = 0;
    for (const ids of chunk(itemIds, IDS_PER_WRITE)) {
      if (signal.aborted) break;
      storedCount += await storeMissingAnalyses(
        context,
        ids,
        pauseAndCheckSignal,
      );
    }
    if (storedCount > 0) notifyDerivedChange(context.archive);
    return storedCount === itemIds.length;
  },
};
