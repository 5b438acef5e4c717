import {showUndoToast} from '@/hooks/bulkEdit/undoToast';
import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import type {Patch} from '@/services/archive/recordEdits';
import {listUndoEntries} from '@/services/editing/undo';
import type {Item} from '@/services/records/records';

/** Returns a function that saves `patch`, and shows `undoMessage` with Undo. */
export function useUndoableEdit(itemId: string) {
  const {archive} = useServices();

  return (patch: Patch<Item>, undoMessage?: string) =>
    runAction('That was not saved', async () => {
      const changes = await updateItems(archive, [itemId], patch);
      if (changes.length === 0 || undoMessage === undefined) return;
      showUndoToast(archive, undoMessage, listUndoEntries(changes));
    });
}
