/** Imports outlive the screen that starts them, so their state is in a store. */

import {runAction} from '@/hooks/feedback';
import {runWithScreenAwake} from '@/hooks/screenAwake';
import type {ImportSource} from '@/services/capabilities/imports';
import {importFiles} from '@/services/intake/import/importFiles';
import type {Services} from '@/services/services';
import {useImportStore} from '@/store/importStore';
import {createJobQueue} from '@/utils/jobQueue';

const {runExclusively, cancelJobs} = createJobQueue();

async function runImport(
  services: Services,
  sources: ImportSource[],
  signal: AbortSignal,
) {
  try {
    const summary = await importFiles(services, sources, {
      origin: 'import',
      signal,
      onProgress: progress => useImportStore.setState({progress}),
    });
    useImportStore.getState().addSummary(summary);
  } finally {
    useImportStore.setState({progress: null, isCancelling: false});
  }
}

/** Runs after any import that is already running. */
export function startImport(services: Services, sources: ImportSource[]): void {
  if (sources.length === 0) return;
  runAction('The import did not start', () =>
    runWithScreenAwake(services.device, () =>
      runExclusively(signal => runImport(services, sources, signal)),
    ),
  );
}

/** Stops the running import after its current file, and those queued too. */
export function cancelImports(): void {
  useImportStore.setState(state => ({isCancelling: state.progress !== null}));
  cancelJobs();
}
