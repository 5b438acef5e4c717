import {router} from 'expo-router';
import isEmpty from 'lodash/isEmpty';
import {useEffect, useState} from 'react';

import {runAction, showToast} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {usePrompt} from '@/hooks/usePrompt';
import {useServices} from '@/hooks/useServices';
import {sumCounts, type RecordCounts} from '@/services/archive/recordCounts';
import type {BackupDifferences} from '@/services/backup/restore/restoreArchive';
import type {RestoreSummary} from '@/services/backup/restore/restoreSummary';
import {undoReversions} from '@/services/backup/restore/revertRecords';
import {useMediaStore} from '@/store/mediaStore';
import {useRestoreStore, type BackupSource} from '@/store/restoreStore';
import {CancelledError} from '@/utils/cancellation';
import {
  describeError,
  isDiskFullError,
  logError,
  NOT_ENOUGH_SPACE_ADVICE,
} from '@/utils/errors';

import {
  pickDirectorySource,
  pickZipSource,
  restoreSource,
} from './backupSources';

export const RESTORE_FAILED_TITLE = 'The restore did not finish';

export type RestoreQuestion = {
  kind: keyof BackupDifferences;
  counts: RecordCounts;
};

function describeFailure(error: unknown) {
  const message = describeError(error);
  return isDiskFullError(error)
    ? `${message}. ${NOT_ENOUGH_SPACE_ADVICE}`
    : message;
}

export function useRestore() {
  const services = useServices();
  const {progress, startJob, cancelJob} = useJob();
  const {prompt, askUser} = usePrompt<RestoreQuestion>();
  const pendingSource = useRestoreStore(state => state.pendingSource);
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

  const getChoices = async ({deleted, changed}: BackupDifferences) => ({
    bringsBackDeleted:
      sumCounts(deleted) > 0 &&
      (await askUser({kind: 'deleted', counts: deleted})),
    usesBackupVersion:
      !isEmpty(changed) && (await askUser({kind: 'changed', counts: changed})),
  });

  function startRestore(getSource: () => Promise<BackupSource | null>) {
    startJob(RESTORE_FAILED_TITLE, options =>
      getSource()
        .then(
          source =>
            source && restoreSource(services, source, {...options, getChoices}),
        )
        .then(setSummary, handleFailure)
        .finally(useMediaStore.getState().incrementRevision),
    );
  }

  useEffect(() => {
    if (pendingSource === null) return;
    useRestoreStore.setState({pendingSource: null});
    startRestore(async () => pendingSource);
  });

  function undoReverting() {
    setSummary(null);
    runAction('Your changes did not come back', async () => {
      await undoReversions(services.archive, summary?.reversions ?? []);
      showToast('Your changes since the backup are back');
    });
  }

  return {
    progress,
    prompt,
    summary,
    failureMessage,
    cancelJob,
    undoReverting,
    restoreZip: () => startRestore(() => pickZipSource(services)),
    restoreDirectory: () => startRestore(() => pickDirectorySource(services)),
    closeFailure: () => setFailureMessage(null),
    closeSummary: () => {
      setSummary(null);
      if (summary?.restored.item) router.dismissTo('/');
    },
  };
}
