import type {Device} from '@/services/capabilities/device';
import {logError} from '@/utils/errors';

let runningJobCount = 0;

export const isJobRunning = () => runningJobCount > 0;

/** Prevents the screen lock, which suspends the app, while any job runs. */
export async function runWithScreenAwake<Result>(
  device: Pick<Device, 'setKeepAwake'>,
  work: () => Promise<Result>,
): Promise<Result> {
  function updateJobCount(change: number) {
    runningJobCount += change;
    device
      .setKeepAwake(runningJobCount > 0)
      .catch((error: unknown) => logError('setKeepAwake failed', error));
  }

  updateJobCount(1);
  try {
    return await work();
  } finally {
    updateJobCount(-1);
  }
}
