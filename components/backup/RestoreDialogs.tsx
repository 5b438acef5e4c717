import Dialog from '@/components/common/Dialog';
import ProgressDialog from '@/components/common/ProgressDialog';
import SkippedItemList from '@/components/export/SkippedItemList';
import {RESTORE_FAILED_TITLE, type useRestore} from '@/hooks/backup/useRestore';
import type {RestoreSummary} from '@/services/backup/restore/restoreArchive';
import {formatCount} from '@/utils/format';

type Props = {restore: ReturnType<typeof useRestore>};

export default function RestoreDialogs({restore}: Props) {
  const {progress, summary, failureMessage} = restore;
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
        {...describeSummary(summary)}
        closeLabel="Done"
        onClose={restore.closeSummary}
      >
        <SkippedItemList items={summary.skipped} />
      </Dialog>
    )
  );
}

function describeSummary({
  restoredCount,
  changeCount,
  skipped,
}: RestoreSummary) {
  const title = `${formatCount(restoredCount, 'reference')} restored`;
  if (skipped.length > 0) {
    return {
      title,
      message: `Left out ${formatCount(skipped.length, 'reference')}:`,
    };
  }
  if (changeCount === 0) {
    return {
      title: 'Already up to date',
      message:
        'This device has everything in that archive, or a later version of it.',
    };
  }
  return {
    title: restoredCount > 0 ? title : 'Archive restored',
    message: 'Your tags, projects and Boards are back too.',
  };
}
