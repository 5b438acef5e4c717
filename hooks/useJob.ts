import {useRef, useState} from 'react';

import type {JobOptions, Progress} from '@/utils/cancellation';

import {runAction} from './feedback';

/** Runs one cancellable job at a time. `progress` is null while idle. */
export function useJob() {
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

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
      job({signal: controller.signal, onProgress: setProgress}).finally(() => {
        controllerRef.current = null;
        setProgress(null);
      }),
    );
  }

  return {progress, startJob, cancelJob: () => controllerRef.current?.abort()};
}
