import {showToast} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {
  listImportedItemIds,
  type ImportSummary,
} from '@/services/intake/import/outcomes';
import {canUndoImport, undoImport} from '@/services/intake/import/undoImport';
import {useImportStore} from '@/store/importStore';
import {formatCount} from '@/utils/format';

function describeUndo(summary: ImportSummary): string {
  const itemCount = listImportedItemIds(summary).length;
  return itemCount > 0
    ? `${formatCount(itemCount, 'reference')} moved to Recently deleted`
    : 'Import undone';
}

export function useUndoImport(summary: ImportSummary) {
  const {archive} = useServices();
  const {progress, startJob} = useJob();

  return {
    canUndo: canUndoImport(summary),
    isUndoing: progress !== null,
    undoImport: () =>
      startJob('The import was not undone', async () => {
        await undoImport(archive, summary);
        const {summaries, dismissSummary} = useImportStore.getState();
        if (summaries[0] === summary) dismissSummary();
        showToast(describeUndo(summary));
      }),
  };
}
