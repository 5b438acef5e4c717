import {useEffect} from 'react';

import {showError} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {startDevelopTask} from '@/tasks/developTask';
import {startAdoptionTask} from '@/tasks/orphanedFilesTask';
import {isDiskFullError, UserFacingError} from '@/utils/errors';

const ADVICE =
  'Its original is kept, and Spolia will try again. If it never appears, the file is damaged.';

function showDevelopFailure(error: unknown) {
  showError(
    'A picture could not be developed',
    isDiskFullError(error)
      ? error
      : new UserFacingError(ADVICE, {cause: error}),
  );
}

export function useDevelopTask(): void {
  const services = useServices();
  useEffect(() => startDevelopTask(services, showDevelopFailure), [services]);
  useEffect(() => startAdoptionTask(services.archive), [services]);
}
