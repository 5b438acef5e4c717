import {runAction, showToast} from '@/hooks/feedback';
import {runWithScreenAwake} from '@/hooks/screenAwake';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import type {Services} from '@/services/services';
import {
  straightenItems,
  undoStraightening,
  type EditsChange,
} from '@/services/straighten/straightenItems';
import {summariseStraightening} from '@/services/straighten/summary';
import type {Progress} from '@/utils/cancellation';
import {formatNumber} from '@/utils/format';

function showUndoProgress({completed, total}: Progress) {
  showToast(`Undoing ${formatNumber(completed + 1)} of ${formatNumber(total)}`);
}

/** Reports through toasts, since select mode has ended by now. */
function startUndo(services: Services, changes: EditsChange[]) {
  runAction('Not everything was undone', async () => {
    await runWithScreenAwake(services.device, () =>
      undoStraightening(services, changes, {onProgress: showUndoProgress}),
    );
    showToast('Undone');
  });
}

export function useStraightenSelection(itemIds: string[], onDone: () => void) {
  const services = useServices();
  const {progress, startJob, cancelJob} = useJob();

  function startStraightening() {
    startJob('Nothing was straightened', async options => {
      const result = await straightenItems(services, itemIds, options);
      const summary = summariseStraightening(result);
      if (result.changes.length === 0) return showToast(summary);
      onDone();
      showToast(summary, {
        label: 'Undo',
        onPress: () => startUndo(services, result.changes),
      });
    });
  }

  return {
    startStraightening,
    /** For a `ProgressDialog`. Null while idle. */
    dialogProps: progress && {
      title: 'Straightening',
      progress,
      onCancel: cancelJob,
    },
  };
}
