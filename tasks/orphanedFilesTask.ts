/** Once per launch, gives a row to each original that a crash left without. */

import type {Archive} from '@/services/archive/archive';
import type {Unsubscribe} from '@/services/capabilities/system';
import {
  recoverOrphanedFiles,
  listOrphanedFiles,
} from '@/services/intake/orphanedFiles';
import {logError} from '@/utils/errors';

// The first screen's queries go first.
const START_DELAY_MS = 1500;
// A file that is being added during the listing has its row by then.
const GRACE_PERIOD_MS = 1500;

export function startAdoptionTask(archive: Archive): Unsubscribe {
  const launchedAtMs = archive.getTime();
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout>;

  function scheduleStep(step: () => Promise<void>, delayMs: number) {
    if (isStopped) return;
    timer = setTimeout(() => {
      step().catch((error: unknown) =>
        logError('Adoption stopped until the next launch', error),
      );
    }, delayMs);
  }

  scheduleStep(async () => {
    const names = await listOrphanedFiles(archive);
    scheduleStep(
      () => recoverOrphanedFiles(archive, names, launchedAtMs),
      GRACE_PERIOD_MS,
    );
  }, START_DELAY_MS);

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
