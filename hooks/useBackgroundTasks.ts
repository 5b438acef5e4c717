import {useQueryClient, type QueryCache} from '@tanstack/react-query';
import {usePathname} from 'expo-router';
import partition from 'lodash/partition';
import {useEffect, useMemo} from 'react';

import {useSyncStore} from '@/store/syncStore';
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

function startTasks(
  tasks: BackgroundTask[],
  context: TaskContext,
  queryCache: QueryCache,
) {
  const cleanups = tasks.flatMap(task => {
    const {scheduleRun, postponeRun, stopTask} = startTask(task, context);
    const unsubscribeFromSync = useSyncStore.subscribe(({status}, previous) => {
      if (task.isTriggeredBySync && status !== previous.status) scheduleRun();
    });
    // Typing, scrolling and opening a screen all add query observers.
    const unsubscribeFromQueries = queryCache.subscribe(({type}) => {
      if (type === 'observerAdded') postponeRun();
    });
    return [unsubscribeFromSync, unsubscribeFromQueries, stopTask];
  });
  return () => cleanups.forEach(cleanup => cleanup());
}

export function useBackgroundTasks(): void {
  const services = useServices();
  const queryCache = useQueryClient().getQueryCache();
  const isCameraOpen = usePathname().startsWith('/capture');
  const context = useMemo(
    () => ({
      ...services,
      launchedAtMs: services.archive.getTime(),
      getSyncStatus: () => useSyncStore.getState().status,
      isJobRunning,
      showError,
    }),
    [services],
  );

  useEffect(
    () => startTasks(OTHER_TASKS, context, queryCache),
    [context, queryCache],
  );
  useEffect(() => {
    if (!isCameraOpen) return startTasks(PAUSING_TASKS, context, queryCache);
  }, [context, queryCache, isCameraOpen]);
}
