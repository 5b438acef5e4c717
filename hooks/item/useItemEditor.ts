import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import type {Patch} from '@/services/archive/recordEdits';
import type {Item} from '@/services/archive/records';
import {hasTerm, setTerm} from '@/services/editing/termEdits';

/** Edits to one item. Each is saved at once, and a failure is shown. */
export function useItemEditor(item: Item) {
  const {archive} = useServices();

  function saveItem(patch: Patch<Item>) {
    runAction('That change was not saved', () =>
      updateItems(archive, [item.id], patch),
    );
  }

  const termSelection = {
    isSelected: (termId: string) => hasTerm(item, termId),
    // Inverts the state on screen, so a second tap before it redraws is a no-op.
    onToggle: (termId: string) =>
      saveItem(stored => setTerm(stored, termId, !hasTerm(item, termId))),
  };

  const projectSelection = {
    isSelected: (projectId: string) => item.projectId === projectId,
    onToggle: (projectId: string) =>
      saveItem({projectId: item.projectId === projectId ? null : projectId}),
  };

  return {saveItem, termSelection, projectSelection};
}
