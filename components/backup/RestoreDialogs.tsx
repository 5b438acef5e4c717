import Dialog from '@/components/common/Dialog';
import ProgressDialog from '@/components/common/ProgressDialog';
import SkippedItemList from '@/components/export/SkippedItemList';
import {RESTORE_FAILED_TITLE, type useRestore} from '@/hooks/backup/useRestore';
import {describeRestore} from '@/services/backup/restore/restoreSummary';

import RestoreChoiceDialog from './RestoreChoiceDialog';

type Props = {restore: ReturnType<typeof useRestore>};

export default function RestoreDialogs({restore}: Props) {
  const {progress, prompt, summary, failureMessage} = restore;
  if (prompt) return <RestoreChoiceDialog {...prompt} />;
  if (progress) {
    return (
      <ProgressDialog
        title="Restoring"
        progress={progress}
        onCancel={restore.cancelJob}
      />
    );
  }
  if (failureMessage !== null) {
    return (
      <Dialog
        title={RESTORE_FAILED_TITLE}
        message={failureMessage}
        closeLabel="Close"
        onClose={restore.closeFailure}
      />
    );
  }
  return (
    summary && (
      <Dialog
        {...describeRestore(summary)}
        actions={
          summary.reversions.length > 0
            ? [
                {
                  label: 'Undo',
                  variant: 'secondary',
                  onPress: restore.undoReverting,
                },
              ]
            : []
        }
        closeLabel="Done"
        onClose={restore.closeSummary}
      >
        <SkippedItemList items={summary.skipped} />
      </Dialog>
    )
  );
}
