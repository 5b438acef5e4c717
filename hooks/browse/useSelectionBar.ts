import {useContext, useEffect, useMemo} from 'react';

import {runAction} from '@/hooks/feedback';
import {useBackButton} from '@/hooks/useBackButton';
import {useServices} from '@/hooks/useServices';
import {subscribeToChanges} from '@/services/archive/archive';
import {setSelected} from '@/services/browse/selection';
import {
  isActiveRecord,
  filterChanges,
  type RecordChange,
} from '@/services/records/records';
import type {ItemQuery} from '@/services/search/itemQuery';
import {listItemIds} from '@/services/search/timeline';
import {useSelectionStore} from '@/store/selectionStore';

import {useActiveQuery} from './useActiveQuery';
import {ScreenFocusContext} from './useBrowseQuery';

/** Does nothing if select mode ended while `itemIds` were being read. */
function updateSelection(itemIds: string[], isSelected: boolean) {
  const {isSelecting, selectedIds, setSelection} = useSelectionStore.getState();
  if (isSelecting && itemIds.length > 0) {
    setSelection(setSelected(selectedIds, itemIds, isSelected));
  }
}

function deselectDeletedItems(changes: RecordChange[]) {
  const deletedIds = filterChanges(changes, 'item')
    .filter(({next}) => !isActiveRecord(next))
    .map(({next}) => next.id);
  updateSelection(deletedIds, false);
}

export function useSelectionBar(scope?: ItemQuery) {
  const query = {...useActiveQuery(), ...scope};
  const {archive} = useServices();
  const selectedIds = useSelectionStore(state => state.selectedIds);
  const setSelection = useSelectionStore(state => state.setSelection);
  const stopSelecting = useSelectionStore(state => state.stopSelecting);
  const itemIds = useMemo(() => [...selectedIds], [selectedIds]);

  useBackButton(stopSelecting, useContext(ScreenFocusContext));
  useEffect(() => subscribeToChanges(archive, deselectDeletedItems), [archive]);

  function selectAll() {
    runAction('Those references could not be selected', async () =>
      updateSelection(await listItemIds(archive, query), true),
    );
  }

  return {
    itemIds,
    selectAll,
    deselectAll: () => setSelection(new Set()),
    stopSelecting,
  };
}
