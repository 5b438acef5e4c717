import {router} from 'expo-router';
import {useState} from 'react';

import {showToast} from '@/hooks/feedback';
import {runWithScreenAwake} from '@/hooks/screenAwake';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {
  restoreFromDirectory,
  restoreFromZip,
  type RestoreSummary,
} from '@/services/backup/restore/restoreArchive';
import {runWithTemporaryUri} from '@/services/export/temporaryUri';
import {CancelledError, type JobOptions} from '@/utils/cancellation';
import {
  describeError,
  isDiskFullError,
  logError,
  NOT_ENOUGH_SPACE_ADVICE,
} from '@/utils/errors';

export const RESTORE_FAILED_TITLE = 'The restore did not finish';

function describeFailure(error: unknown) {
  const message = describeError(error);
  return isDiskFullError(error)
    ? `${message}. ${NOT_ENOUGH_SPACE_ADVICE}`
    : message;
}

export function useRestore() {
  const services = useServices();
  const {archive, device} = services;
  const {progress, startJob, cancelJob} = useJob();
  const [summary, setSummary] = useState<RestoreSummary | null>(null);
  // Shown in a dialog, because a toast would close before its advice is read.
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function handleFailure(error: unknown) {
    if (error instanceof CancelledError) {
      showToast('Stopped. Restore again to carry on.');
      return;
    }
    logError(RESTORE_FAILED_TITLE, error);
    setFailureMessage(describeFailure(error));
  }

  function startRestore(
    restore: (options: JobOptions) => Promise<RestoreSummary | null>,
  ) {
    startJob(RESTORE_FAILED_TITLE, options =>
      runWithScreenAwake(device, () => restore(options)).then(
        setSummary,
        handleFailure,
      ),
    );
  }

  return {
    progress,
    summary,
    failureMessage,
    cancelJob,
    restoreZip: () =>
      startRestore(options =>
        runWithTemporaryUri(archive, async uri =>
          (await device.pickZipFile(uri))
            ? restoreFromZip(services, uri, options)
            : null,
        ),
      ),
    restoreDirectory: () =>
      startRestore(async options => {
        const directory = await device.externalFiles.pickDirectory('read');
        return (
          directory && restoreFromDirectory(services, directory.uri, options)
        );
      }),
    closeFailure: () => setFailureMessage(null),
    closeSummary: () => {
      setSummary(null);
      if (summary?.restoredCount) router.dismissTo('/');
    },
  };
}
