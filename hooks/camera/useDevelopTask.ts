import {useEffect} from 'react';

import {showError} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {startDevelopTask} from '@/tasks/developTask';

export function useDevelopTask(): void {
  const services = useServices();
  useEffect(
    () =>
      startDevelopTask(services, error =>
        showError('A photo could not be developed', error),
      ),
    [services],
  );
}
