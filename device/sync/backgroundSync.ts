import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import {logError} from '@/utils/errors';

const TASK_NAME = 'spolia-sync';
const MINIMUM_INTERVAL_MINUTES = 30;

/** Call at module scope. `signal` aborts when iOS ends the task's time. */
export function defineBackgroundSync(
  runSync: (signal: AbortSignal) => Promise<void>,
): void {
  defineTask(TASK_NAME, async () => {
    const controller = new AbortController();
    const subscription = addExpirationListener(() => controller.abort());
    try {
      await runSync(controller.signal);
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError('Background sync failed', error);
      return BackgroundTaskResult.Failed;
    } finally {
      subscription.remove();
    }
  });
}

export function setBackgroundSyncEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, {minimumInterval: MINIMUM_INTERVAL_MINUTES})
    : unregisterTaskAsync(TASK_NAME);
}
