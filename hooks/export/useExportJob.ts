import {useState} from 'react';

import type {ExternalDirectory} from '@/services/capabilities/exports';
import type {ShareOptions} from '@/services/export/shareTemporaryFile';
import type {ExportSummary} from '@/services/export/writeItems';
import {CancelledError} from '@/utils/cancellation';

import {useOpenSettings} from '../capture/useOpenSettings';
import {showToast} from '../feedback';
import {useJob} from '../useJob';
import {useServices} from '../useServices';
import {useAddressQuestion} from './useAddressQuestion';

/** `directoryName` is set when the files went to a directory. */
export type ExportResult = ExportSummary & {
  directoryName?: string;
  isInLibrary?: boolean;
};

export type RunExport = (options: ShareOptions) => Promise<ExportResult>;

export type ExportJob = ReturnType<typeof useExportJob>;

/** Runs one export at a time. `onDone` runs once its result has been seen. */
export function useExportJob(onDone?: () => void) {
  const {device} = useServices();
  // A share sheet must not open over a screen that the user has moved on to.
  const {progress, startJob, cancelJob} = useJob({cancelsOnUnmount: true});
  const {question, askAboutAddresses} = useAddressQuestion();
  const openSettings = useOpenSettings();
  const [isSharing, setIsSharing] = useState(false);
  const [result, setResult] = useState<ExportResult | null>(null);

  function startExport(runExport: RunExport) {
    startJob('The export did not finish', async options => {
      setIsSharing(false);
      const onShare = () => setIsSharing(true);
      const outcome = await runExport({...options, onShare});
      // The share sheet is its own confirmation.
      if (
        outcome.skipped.length > 0 ||
        outcome.interruption ||
        'directoryName' in outcome
      ) {
        setResult(outcome);
      } else {
        onDone?.();
      }
    });
  }

  async function pickDirectory(): Promise<ExternalDirectory> {
    const directory = await device.externalFiles.pickDirectory('write');
    if (!directory) throw new CancelledError();
    return directory;
  }

  async function requireLibraryAccess() {
    const status = await device.permissions.request('libraryWrite');
    if (status === 'granted') return;
    showToast('Not saved. Allow Spolia to add photos.', {
      label: 'Open Settings',
      onPress: openSettings,
    });
    throw new CancelledError();
  }

  function closeResult() {
    setResult(null);
    if (result?.exportedCount && !result.interruption) onDone?.();
  }

  return {
    isRunning: progress !== null,
    progress: isSharing ? null : progress,
    result,
    question,
    askAboutAddresses,
    startExport,
    pickDirectory,
    requireLibraryAccess,
    cancelJob,
    closeResult,
  };
}
