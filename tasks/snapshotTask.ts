import {isSnapshotDue, saveSnapshot} from '@/services/backup/recovery/snapshot';

import type {BackgroundTask} from './taskRunner';

export const snapshotTask: BackgroundTask = {
  name: 'snapshot',
  startDelayMs: 10_000,
  retryDelayMs: 60 * 60_000,
  // Every statement waits while the database is copied.
  pausesForCamera: true,
  waitsForIdle: true,
  isTriggeredBy: changes => changes.length > 0,
  listPendingKeys: async ({archive}) =>
    (await isSnapshotDue(archive)) ? ['database'] : [],
  async runStep(context) {
    await saveSnapshot(context);
    return true;
  },
};
