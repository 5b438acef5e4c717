import {runAction, showToast} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import type {Archive} from '@/services/archive/archive';
import {applyBulkEdit, type BatchEditor} from '@/services/editing/bulkEdit';
import {undoEdits, type UndoEntry} from '@/services/editing/undo';
import {CancelledError, type Progress} from '@/utils/cancellation';
import {describeError, logError} from '@/utils/errors';
import {formatCount} from '@/utils/format';

// In tenths, because a screen reader announces each new text.
function showUndoProgress({completed, total}: Progress) {
  showToast(`Undoing: ${10 * Math.floor((10 * completed) / total)}%`);
}

/** Reports through toasts, since the screen that made the edit may be gone. */
function startUndo(archive: Archive, entries: UndoEntry[]) {
  runAction('Not everything was undone', async () => {
    await undoEdits(archive, entries, {onProgress: showUndoProgress});
    showToast('Undone');
  });
}

function reportEarlyStop(error: unknown): string {
  if (error instanceof CancelledError) return ', then stopped';
  logError('applyBulkEdit stopped early', error);
  return `, then stopped. ${describeError(error)}`;
}

/** Edits many items with progress, then offers one Undo for all of them. */
export function useBulkEdit(itemIds: string[], onDone: () => void) {
  const {archive} = useServices();
  const {progress, startJob, cancelJob} = useJob();

  /** `verb` starts the confirmation: "Tagged 12 references". */
  function startBulkEdit(verb: string, editBatch: BatchEditor) {
    startJob('Nothing was changed', async options => {
      const {undoEntries, error} = await applyBulkEdit(
        itemIds,
        editBatch,
        options,
      );
      onDone();
      if (undoEntries.length === 0) {
        showToast('Nothing needed changing');
        return;
      }
      const summary = `${verb} ${formatCount(undoEntries.length, 'reference')}`;
      showToast(summary + (error ? reportEarlyStop(error) : ''), {
        label: 'Undo',
        onPress: () => startUndo(archive, undoEntries),
      });
    });
  }

  return {progress, startBulkEdit, cancelBulkEdit: cancelJob};
}
