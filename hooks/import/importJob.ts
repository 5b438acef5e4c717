/** Imports outlive the screen that starts them, so their state is in a store. */

import pLimit from 'p-limit';

import {openRestore} from '@/hooks/backup/openRestore';
import {runAction} from '@/hooks/feedback';
import {runWithScreenAwake} from '@/hooks/screenAwake';
import {
  importFiles,
  type ImportOptions,
} from '@/services/intake/import/importFiles';
import {runWithImportMarker} from '@/services/intake/import/importMarker';
import type {ImportSummary} from '@/services/intake/import/outcomes';
import type {ImportInput} from '@/services/intake/import/sources/expandInputs';
import type {PageChooser} from '@/services/intake/import/sources/pdfPages';
import type {Services} from '@/services/services';
import {useImportStore} from '@/store/importStore';
import {useMediaStore} from '@/store/mediaStore';
import {createJobQueue} from '@/utils/jobQueue';

type StartOptions = Partial<
  Pick<ImportOptions, 'origin' | 'albumTitle' | 'fields'>
> &
  Pick<ImportSummary, 'hasLostLocations'>;

const {runExclusively, cancelJobs} = createJobQueue();

/** A PDF can be shared in while another waits for its answer. */
const enqueueQuestion = pLimit(1);

export const choosePages: PageChooser = (pdf, remainingCount) =>
  enqueueQuestion(() =>
    new Promise<number[] | null>(answer =>
      useImportStore.setState({pageQuestion: {pdf, remainingCount, answer}}),
    ).finally(() => useImportStore.setState({pageQuestion: null})),
  );

export function showSummary(summary: ImportSummary): void {
  useImportStore.getState().addSummary(summary);
  if (summary.outcomes.some(({status}) => status === 'repaired')) {
    useMediaStore.getState().incrementRevision();
  }
}

async function runImport(
  services: Services,
  inputs: ImportInput[],
  {hasLostLocations, ...options}: StartOptions,
  signal: AbortSignal,
) {
  let hasBackup = false;
  useImportStore.setState({progress: {completed: 0, total: 0}});
  try {
    const summary = await runWithImportMarker(services.archive, () =>
      importFiles(services, inputs, {
        origin: 'import',
        ...options,
        signal,
        choosePages,
        onProgress: progress => useImportStore.setState({progress}),
        onBackup(source) {
          hasBackup = true;
          openRestore(source);
        },
      }),
    );
    if (!hasBackup || summary.outcomes.length > 0)
      showSummary({...summary, hasLostLocations});
  } finally {
    useImportStore.setState({progress: null, isCancelling: false});
  }
}

/** Runs after any import that is already running. */
export function startImport(
  services: Services,
  inputs: ImportInput[],
  options: StartOptions = {},
): void {
  if (inputs.length === 0) return;
  runAction('The import did not finish', () =>
    runWithScreenAwake(services.device, () =>
      runExclusively(signal => runImport(services, inputs, options, signal)),
    ),
  );
}

/** Stops the running import after its current file, and those queued too. */
export function cancelImports(): void {
  useImportStore.setState(state => ({isCancelling: state.progress !== null}));
  cancelJobs();
}
