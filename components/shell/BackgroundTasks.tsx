import {useDevelopTask} from '@/hooks/capture/useDevelopTask';
import {useShareIntake} from '@/hooks/import/useShareIntake';
import {usePlaceNameTask} from '@/hooks/places/usePlaceNameTask';
import {useSyncTask} from '@/hooks/sync/useSyncTask';
import {useTrashTask} from '@/hooks/trash/useTrashTask';

/**
 * Starts the work that goes on whichever screen is open. A component, so that
 * what its hooks subscribe to does not render the navigator again.
 */
export default function BackgroundTasks() {
  useDevelopTask();
  useShareIntake();
  usePlaceNameTask();
  useSyncTask();
  useTrashTask();
  return null;
}
