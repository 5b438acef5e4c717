/** Schedules, retries and cancels a background task. */

import {subscribeToChanges} from '@/services/archive/archive';
import type {RecordChange} from '@/services/records/records';
import type {Services} from '@/services/services';
import type {SyncStatus} from '@/services/sync/syncStatus';
import {logError} from '@/utils/errors';
import {createSerialRunner} from '@/utils/serialRunner';

export type TaskContext = Services & {
  launchedAtMs: number;
  getSyncStatus: () => SyncStatus;
  waitUntilIdle: (idleMs: number, signal: AbortSignal) => Promise<void>;
  showError: (title: string, error: unknown) => void;
};

export type BackgroundTask = {
  name: string;
  /** From launch or a triggering change to a run, so that screens go first. */
  startDelayMs: number;
  /** From the end of a run to the next, which retries the skipped keys. */
  retryDelayMs: number;
  pausesForCamera?: boolean;
  /** For a task that holds up screens: a run waits for a pause of `startDelayMs`. */
  waitsForIdle?: boolean;
  isTriggeredBy?: (changes: RecordChange[]) => boolean;
  isTriggeredBySync?: boolean;
  /**
   * The next keys to work on, read from the archive so that they survive a
   * restart. A task that lists only some must leave out `skippedKeys`.
   */
  listPendingKeys(
    context: TaskContext,
    skippedKeys: string[],
    signal: AbortSignal,
  ): Promise<string[]>;
  /** Resolves to false if `key` may still be pending, which skips it for now. */
  runStep(
    context: TaskContext,
    key: string,
    signal: AbortSignal,
  ): Promise<boolean>;
  /** Replaces logging a step's failure. */
  reportFailure?(
    context: TaskContext,
    key: string,
    error: unknown,
  ): Promise<void>;
};

/** Runs until nothing is pending. A key that fails does not hold up the rest. */
export async function runPendingSteps(
  task: BackgroundTask,
  context: TaskContext,
  signal = new AbortController().signal,
  skippedKeys = new Set<string>(),
): Promise<void> {
  async function runStep(key: string) {
    try {
      if (!(await task.runStep(context, key, signal))) skippedKeys.add(key);
    } catch (error) {
      skippedKeys.add(key);
      if (task.reportFailure) await task.reportFailure(context, key, error);
      else logError(`Task ${task.name} failed for key ${key}`, error);
    }
  }

  while (!signal.aborted) {
    const pendingKeys = await task.listPendingKeys(
      context,
      [...skippedKeys],
      signal,
    );
    const keys = pendingKeys.filter(key => !skippedKeys.has(key));
    if (keys.length === 0) return;
    for (const key of keys) {
      if (!signal.aborted) await runStep(key);
    }
  }
}

export function startTask(task: BackgroundTask, context: TaskContext) {
  const controller = new AbortController();
  const {signal} = controller;
  const skippedKeys = new Set<string>();
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTask() {
    if (task.waitsForIdle)
      await context.waitUntilIdle(task.startDelayMs, signal);
    await runPendingSteps(task, context, signal, skippedKeys);
  }

  const startRun = createSerialRunner(
    () => runTask().finally(scheduleRetry),
    error => logError(`Task ${task.name} stopped until its next run`, error),
  );

  function scheduleRun() {
    startTimer ??= setTimeout(() => {
      startTimer = undefined;
      startRun();
    }, task.startDelayMs);
  }

  function scheduleRetry() {
    if (signal.aborted) return;
    retryTimer ??= setTimeout(() => {
      retryTimer = undefined;
      skippedKeys.clear();
      startRun();
    }, task.retryDelayMs);
  }

  const unsubscribe = subscribeToChanges(context.archive, changes => {
    if (task.isTriggeredBy?.(changes)) scheduleRun();
  });
  scheduleRun();

  function stopTask() {
    controller.abort();
    clearTimeout(startTimer);
    clearTimeout(retryTimer);
    unsubscribe();
  }
  return {scheduleRun, stopTask};
}
