import {useShareIntake} from '@/hooks/import/useShareIntake';
import {useSyncTask} from '@/hooks/sync/useSyncTask';
import {useBackgroundTasks} from '@/hooks/useBackgroundTasks';

/**
 * Starts the work that goes on whichever screen is open. A component, so that
 * what its hooks subscribe to does not render the navigator again.
 */
export default function BackgroundTasks() {
  useBackgroundTasks();
  useShareIntake();
  useSyncTask();
  return null;
}
