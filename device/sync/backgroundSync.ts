import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {AppState, Platform} from 'react-native';

import {logError} from '@/utils/errors';

const TASK_NAME = 'spolia-sync';
const MINIMUM_INTERVAL_MINUTES = 30;

// iOS allows a few minutes and Android ten. Neither says when they end:
// expo-background-task never emits its expiration event.
const TIMEOUT_MS = Platform.OS === 'ios' ? 90_000 : 480_000;

/** Call at module scope. `signal` aborts before the system ends the task. */
export function defineBackgroundSync(
  runSync: (signal: AbortSignal) => Promise<void>,
): void {
  defineTask(TASK_NAME, async () => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      if (AppState.currentState !== 'active') controller.abort();
    }, TIMEOUT_MS);
    try {
      await runSync(controller.signal);
      return BackgroundTaskResult.Success;
    } catch (error) {
      logError('Background sync failed', error);
      return BackgroundTaskResult.Failed;
    } finally {
      clearTimeout(timer);
    }
  });
}

export function setBackgroundSyncEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, {minimumInterval: MINIMUM_INTERVAL_MINUTES})
    : unregisterTaskAsync(TASK_NAME);
}
