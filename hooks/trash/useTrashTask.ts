import {useEffect} from 'react';

import {showError} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {useSyncStore} from '@/store/syncStore';
import {createSerialRunner} from '@/tasks/serialRunner';
import {runTrashTask} from '@/tasks/trashTask';

/** Runs after each sync, and at launch when sync turns out not to be set up. */
export function useTrashTask(): void {
  const {archive} = useServices();

  useEffect(() => {
    const requestRun = createSerialRunner(
      () => runTrashTask(archive, useSyncStore.getState().status),
      error => showError('Recently deleted could not be emptied', error),
    );
    return useSyncStore.subscribe(({status}, previous) => {
      if (status !== previous.status) requestRun();
    });
  }, [archive]);
}
