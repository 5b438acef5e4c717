import {
  useMutation,
  useMutationState,
  type MutationState,
} from '@tanstack/react-query';

import {showUndoToast} from '@/hooks/bulkEdit/undoToast';
import {showError} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import type {Patch} from '@/services/archive/recordEdits';
import {
  applyProjectChanges,
  type ProjectChanges,
} from '@/services/editing/projectEdits';
import {describeRemoval} from '@/services/editing/removals';
import {hasTerm, setTerm} from '@/services/editing/termEdits';
import {listUndoEntries} from '@/services/editing/undo';
import {normalizeRecord} from '@/services/records/normalizeRecord';
import type {Item, RecordChange} from '@/services/records/records';
import {useFilingStore} from '@/store/filingStore';

const MUTATION_KEY = ['itemEdit'];
const MUTATION_GC_TIME_MS = 10_000;

type ItemEdit = {itemId: string; getFields: (item: Item) => Partial<Item>};
type ItemEditState = MutationState<RecordChange<Item>[], Error, ItemEdit>;

/** `item` with the edits that it does not show yet, so a tap never waits for SQLite. */
export function useOptimisticItem(item: Item): Item {
  const editStates = useMutationState<ItemEditState>({
    filters: {mutationKey: MUTATION_KEY},
  });
  const isNewerThanItem = ({next}: RecordChange<Item>) =>
    Date.parse(next.updatedAt) > Date.parse(item.updatedAt);

  return editStates
    .filter(
      ({status, data}) => status === 'pending' || data?.some(isNewerThanItem),
    )
    .flatMap(({variables}) => (variables?.itemId === item.id ? variables : []))
    .reduce(
      (edited, {getFields}) =>
        normalizeRecord({...edited, ...getFields(edited)}),
      item,
    );
}

/** Edits to one item. Each is saved at once, a removal offers Undo, and a failure is shown. */
export function useItemEditor(item: Item) {
  const {archive} = useServices();
  const {mutate} = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({itemId, getFields}: ItemEdit) =>
      updateItems(archive, [itemId], getFields),
    onSuccess: changes => {
      const message = changes[0] && describeRemoval(changes[0]);
      if (message) showUndoToast(archive, message, listUndoEntries(changes));
    },
    onError: error => showError('That change was not saved', error),
    networkMode: 'always',
    gcTime: MUTATION_GC_TIME_MS,
  });

  /** `patch` must be idempotent: it may also be applied to its own result. */
  function saveItem(patch: Patch<Item>) {
    const getFields = typeof patch === 'function' ? patch : () => patch;
    mutate({itemId: item.id, getFields});
  }

  /** Returning to a type brings back the category that the item had under it. */
  function toggleTerm(termId: string) {
    const {earlierCategories, rememberCategories} = useFilingStore.getState();
    const earlier = earlierCategories[item.id]?.[termId];
    const isSelected = !hasTerm(item, termId);
    rememberCategories(item);
    saveItem(stored => {
      const fields = setTerm(stored, termId, isSelected);
      return isSelected && !fields.category ? {...fields, ...earlier} : fields;
    });
  }

  const termSelection = {
    isSelected: (termId: string) => hasTerm(item, termId),
    onToggle: toggleTerm,
  };

  const projectSelection = {
    isSelected: (projectId: string) => item.projectIds.includes(projectId),
    onChange: (changes: ProjectChanges) =>
      saveItem(stored => applyProjectChanges(stored, changes)),
  };

  return {saveItem, termSelection, projectSelection};
}
