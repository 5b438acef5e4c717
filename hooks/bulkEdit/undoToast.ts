import {runAction, showToast} from '@/hooks/feedback';
import type {Archive} from '@/services/archive/archive';
import {BATCH_SIZE} from '@/services/database/batches';
import {undoEdits, type UndoEntry} from '@/services/editing/undo';
import type {Progress} from '@/utils/cancellation';

// In tenths, because a screen reader announces each new text.
function showUndoProgress({completed, total}: Progress) {
  if (total <= BATCH_SIZE) return;
  showToast(`Undoing: ${10 * Math.floor((10 * completed) / total)}%`);
}

/** Undo reports through toasts, since the screen that made the edit may be gone. */
export function showUndoToast(
  archive: Archive,
  message: string,
  entries: UndoEntry[],
  onUndone?: () => void,
): void {
  function startUndo() {
    runAction('Not everything was undone', async () => {
      await undoEdits(archive, entries, {onProgress: showUndoProgress});
      onUndone?.();
      showToast('Undone');
    });
  }
  showToast(message, {label: 'Undo', onPress: startUndo});
}
