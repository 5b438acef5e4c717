import {useEffect, useRef, useState} from 'react';

import type {JobOptions, Progress} from '@/utils/cancellation';

import {runAction} from './feedback';
import {runWithScreenAwake} from './screenAwake';
import {useServices} from './useServices';

/**
 * Runs one cancellable job at a time, with the screen kept awake. `progress` is
 * null while idle.
 */
export function useJob({cancelsOnUnmount = false} = {}) {
  const {device} = useServices();
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => {
    if (cancelsOnUnmount) return () => controllerRef.current?.abort();
  }, [cancelsOnUnmount]);

  function startJob(
    errorTitle: string,
    job: (options: Required<JobOptions>) => Promise<unknown>,
  ) {
    // A double tap arrives before the next render can disable the button.
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress({completed: 0, total: 0});
    runAction(errorTitle, () =>
      runWithScreenAwake(device, () =>
        job({signal: controller.signal, onProgress: setProgress}),
      ).finally(() => {
        controllerRef.current = null;
        setProgress(null);
      }),
    );
  }

  return {progress, startJob, cancelJob: () => controllerRef.current?.abort()};
}
