import {useEffect} from 'react';

import {useItem} from '@/hooks/useItem';
import {useServices} from '@/hooks/useServices';
import {getRemainingMs} from '@/services/intake/capture/runs';
import type {Item} from '@/services/records/records';
import {useCameraStore} from '@/store/cameraStore';
import {useQuickFileStore} from '@/store/quickFileStore';

/** The item that the current run copies, or null. Ends the run when idle. */
export function useRun(): {keptItem: Item | null; endRun: () => void} {
  const {archive} = useServices();
  const run = useQuickFileStore(state => state.run);
  const endRun = useQuickFileStore(state => state.endRun);
  const item = useItem(useCameraStore(state => state.lastFiledId));

  useEffect(() => {
    if (!run) return;
    const remainingMs = getRemainingMs(run, archive.getTime());
    const timer = setTimeout(endRun, remainingMs);
    return () => clearTimeout(timer);
  }, [archive, run, endRun]);

  return {keptItem: run && item ? item : null, endRun};
}
