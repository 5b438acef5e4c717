import {showToast} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {trashItems} from '@/services/archive/items';
import {
  listImportedItemIds,
  type ImportSummary,
} from '@/services/intake/import/outcomes';
import {useImportStore} from '@/store/importStore';
import {formatCount} from '@/utils/format';

/** Undo uses the trash, because items may have been edited during the import. */
export function useUndoImport(summary: ImportSummary) {
  const {archive} = useServices();
  const {progress, startJob} = useJob();
  const itemIds = listImportedItemIds(summary);

  return {
    canUndo: itemIds.length > 0,
    isUndoing: progress !== null,
    undoImport: () =>
      startJob('The import was not undone', async () => {
        await trashItems(archive, itemIds);
        const {summaries, dismissSummary} = useImportStore.getState();
        if (summaries[0] === summary) dismissSummary();
        const count = formatCount(itemIds.length, 'reference');
        showToast(`${count} moved to Recently deleted`);
      }),
  };
}
