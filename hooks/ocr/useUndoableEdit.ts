import {runAction, showToast} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import type {Patch} from '@/services/archive/recordEdits';
import {createUndoEntry, undoEdits} from '@/services/editing/undo';
import type {Item} from '@/services/records/records';

const ERROR_TITLE = 'That was not saved';

/** Returns a function that saves `patch`, and shows `undoMessage` with Undo. */
export function useUndoableEdit(itemId: string) {
  const {archive} = useServices();

  return (patch: Patch<Item>, undoMessage?: string) =>
    runAction(ERROR_TITLE, async () => {
      const [change] = await updateItems(archive, [itemId], patch);
      if (!change?.previous || undoMessage === undefined) return;
      const entry = createUndoEntry(change.previous, change.next);
      showToast(undoMessage, {
        label: 'Undo',
        onPress: () =>
          runAction(ERROR_TITLE, () => undoEdits(archive, [entry])),
      });
    });
}
