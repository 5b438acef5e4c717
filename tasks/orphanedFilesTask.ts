/** Gives a row to each original that a crash left without one. */

import {
  listOrphanedFiles,
  recoverOrphanedFiles,
} from '@/services/intake/orphanedFiles';
import {waitUnlessAborted} from '@/utils/cancellation';

import type {BackgroundTask} from './taskRunner';

// A file that is being added during the listing has its row by then.
const GRACE_PERIOD_MS = 1500;

export const orphanedFilesTask: BackgroundTask = {
  name: 'orphanedFiles',
  startDelayMs: 1500,
  retryDelayMs: 24 * 60 * 60_000,
  waitsForIdle: true,
  async listPendingKeys({archive}, skippedNames, signal) {
    if (skippedNames.length > 0) return [];
    const names = await listOrphanedFiles(archive);
    if (names.length > 0) await waitUnlessAborted(GRACE_PERIOD_MS, signal);
    return names;
  },
  async runStep({archive, launchedAtMs}, name) {
    await recoverOrphanedFiles(archive, [name], launchedAtMs);
    // A file that is no picture, or is still being added, stays without a row.
    return false;
  },
};
