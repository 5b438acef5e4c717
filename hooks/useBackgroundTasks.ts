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
import {useServices} from './useServices';

const [PAUSING_TASKS, OTHER_TASKS] = partition(
  BACKGROUND_TASKS,
  'pausesForCamera',
);

function startTasks(tasks: BackgroundTask[], context: TaskContext) {
  const cleanups = tasks.flatMap(task => {
    const {scheduleRun, stopTask} = startTask(task, context);
    const unsubscribe = useSyncStore.subscribe(({status}, previous) => {
      if (task.isTriggeredBySync && status !== previous.status) scheduleRun();
    });
    return [unsubscribe, stopTask];
  });
  return () => cleanups.forEach(cleanup => cleanup());
}

export function useBackgroundTasks(): void {
  const services = useServices();
  const isCameraOpen = usePathname().startsWith('/capture');
  const context = useMemo(
    () => ({
      ...services,
      launchedAtMs: services.archive.getTime(),
      getSyncStatus: () => useSyncStore.getState().status,
      showError,
    }),
    [services],
  );

  useEffect(() => startTasks(OTHER_TASKS, context), [context]);
  useEffect(() => {
    if (!isCameraOpen) return startTasks(PAUSING_TASKS, context);
  }, [context, isCameraOpen]);
}
