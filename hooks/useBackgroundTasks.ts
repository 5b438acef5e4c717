import {useQueryClient} from '@tanstack/react-query';
import {usePathname} from 'expo-router';
import partition from 'lodash/partition';
import {useEffect, useMemo, useState} from 'react';

import {useSyncStore} from '@/store/syncStore';
import {createActivityMonitor} from '@/tasks/activityMonitor';
import {BACKGROUND_TASKS} from '@/tasks/backgroundTasks';
import {
  startTask,
  type BackgroundTask,
  type TaskContext,
} from '@/tasks/taskRunner';

import {showError} from './feedback';
import {isJobRunning} from './screenAwake';
import {useServices} from './useServices';

const [PAUSING_TASKS, OTHER_TASKS] = partition(
  BACKGROUND_TASKS,
  'pausesForCamera',
);

function startTasks(tasks: BackgroundTask[], context: TaskContext) {
  const cleanups = tasks.flatMap(task => {
    const {scheduleRun, stopTask} = startTask(task, context);
    const unsubscribeFromSync = useSyncStore.subscribe(({status}, previous) => {
      if (task.isTriggeredBySync && status !== previous.status) scheduleRun();
    });
    return [unsubscribeFromSync, stopTask];
  });
  return () => cleanups.forEach(cleanup => cleanup());
}

function useActivityMonitor() {
  const queryCache = useQueryClient().getQueryCache();
  const [monitor] = useState(() => createActivityMonitor(isJobRunning));
  useEffect(
    () =>
      // Typing, scrolling and opening a screen all add query observers.
      queryCache.subscribe(({type}) => {
        if (type === 'observerAdded') monitor.recordActivity();
      }),
    [queryCache, monitor],
  );
  return monitor;
}

export function useBackgroundTasks(): void {
  const services = useServices();
  const {waitUntilIdle} = useActivityMonitor();
  const isCameraOpen = usePathname().startsWith('/capture');
  const context = useMemo(
    () => ({
      ...services,
      launchedAtMs: services.archive.getTime(),
      getSyncStatus: () => useSyncStore.getState().status,
      waitUntilIdle,
      showError,
    }),
    [services, waitUntilIdle],
  );

  useEffect(() => startTasks(OTHER_TASKS, context), [context]);
  useEffect(() => {
    if (!isCameraOpen) return startTasks(PAUSING_TASKS, context);
  }, [context, isCameraOpen]);
}
