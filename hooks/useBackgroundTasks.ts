import {useDevelopTask} from './camera/useDevelopTask';
import {useShareIntake} from './import/useShareIntake';
import {usePlaceNameTask} from './place/usePlaceNameTask';
import {useSyncTask} from './sync/useSyncTask';
import {useTrashTask} from './trash/useTrashTask';

/** Starts the work that goes on whichever screen is open. */
export function useBackgroundTasks(): void {
  useDevelopTask();
  useShareIntake();
  usePlaceNameTask();
  useSyncTask();
  useTrashTask();
}
