import {showUndoToast} from '@/hooks/bulkEdit/undoToast';
import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import type {Patch} from '@/services/archive/recordEdits';
import {createUndoEntry} from '@/services/editing/undo';
import type {Item} from '@/services/records/records';

/** Returns a function that saves `patch`, and shows `undoMessage` with Undo. */
export function useUndoableEdit(itemId: string) {
  const {archive} = useServices();

  return (patch: Patch<Item>, undoMessage?: string) =>
    runAction('That was not saved', async () => {
      const [change] = await updateItems(archive, [itemId], patch);
      if (!change?.previous || undoMessage === undefined) return;
      const entry = createUndoEntry(change.previous, change.next);
      showUndoToast(archive, undoMessage, [entry]);
    });
}
