import {showToast} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {applyBulkEdit, type BatchEditor} from '@/services/editing/bulkEdit';
import {CancelledError} from '@/utils/cancellation';
import {describeError, logError} from '@/utils/errors';
import {formatCount} from '@/utils/format';

import {showUndoToast} from './undoToast';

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
  function startBulkEdit(
    verb: string,
    editBatch: BatchEditor,
    onUndone?: () => void,
  ) {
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
      const message = summary + (error ? reportEarlyStop(error) : '');
      showUndoToast(archive, message, undoEntries, onUndone);
    });
  }

  return {progress, startBulkEdit, cancelBulkEdit: cancelJob};
}
