import {useEffect} from 'react';

import {useServices} from '@/hooks/useServices';
import {getRemainingMs} from '@/services/intake/capture/runs';
import {useQuickFileStore} from '@/store/quickFileStore';

/** The current run, or null. Ends the run when idle. */
export function useRun() {
  const {archive} = useServices();
  const run = useQuickFileStore(state => state.run);
  const endRun = useQuickFileStore(state => state.endRun);

  useEffect(() => {
    if (!run) return;
    const remainingMs = getRemainingMs(run, archive.getTime());
    const timer = setTimeout(endRun, remainingMs);
    return () => clearTimeout(timer);
  }, [archive, run, endRun]);

  return {run, endRun};
}
