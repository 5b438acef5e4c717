import debounce from 'lodash/debounce';
import isEmpty from 'lodash/isEmpty';
import {useContext, useEffect, useMemo} from 'react';

import {runAction} from '@/hooks/feedback';
import {useBackButton} from '@/hooks/useBackButton';
import {useServices} from '@/hooks/useServices';
import {subscribeToChanges, type Archive} from '@/services/archive/archive';
import {setSelected} from '@/services/browse/selection';
import {isActiveRecord, filterChanges} from '@/services/records/records';
import type {ItemQuery} from '@/services/search/itemQuery';
import {listItemIds} from '@/services/search/timeline';
import {useSelectionStore} from '@/store/selectionStore';

import {useScopedQuery} from './useActiveQuery';
import {ScreenFocusContext, useBrowseQuery} from './useBrowseQuery';

const DESELECT_DELAY_MS = 500;

/** Does nothing if select mode ended while `itemIds` were being read. */
function updateSelection(itemIds: string[], isSelected: boolean) {
  const {isSelecting, selectedIds, setSelection} = useSelectionStore.getState();
  if (isSelecting && itemIds.length > 0) {
    setSelection(setSelected(selectedIds, itemIds, isSelected));
  }
}

/** Returns the unsubscribe function. */
function deselectOnDeletion(archive: Archive) {
  const deletedIds: string[] = [];
  // Each update copies the selection, so a large deletion must not make one per batch.
  const flushDeletions = debounce(
    () => updateSelection(deletedIds.splice(0), false),
    DESELECT_DELAY_MS,
    {leading: true},
  );
  const unsubscribe = subscribeToChanges(archive, changes => {
    for (const {next} of filterChanges(changes, 'item')) {
      if (!isActiveRecord(next)) deletedIds.push(next.id);
    }
    if (deletedIds.length > 0) flushDeletions();
  });
  return () => {
    unsubscribe();
    flushDeletions.flush();
  };
}

/** How many of `itemIds` the search, filters or collection hide. */
function useOutOfViewCount(query: ItemQuery, itemIds: string[]): number {
  const {data: visibleIds} = useBrowseQuery(
    ['resultIds', query],
    async archive => new Set(await listItemIds(archive, query)),
    {enabled: !isEmpty(query) && itemIds.length > 0},
  );
  return visibleIds ? itemIds.filter(id => !visibleIds.has(id)).length : 0;
}

export function useSelectionBar() {
  const query = useScopedQuery();
  const {archive} = useServices();
  const selectedIds = useSelectionStore(state => state.selectedIds);
  const setSelection = useSelectionStore(state => state.setSelection);
  const stopSelecting = useSelectionStore(state => state.stopSelecting);
  const itemIds = useMemo(() => [...selectedIds], [selectedIds]);

  useBackButton(stopSelecting, useContext(ScreenFocusContext));
  useEffect(() => deselectOnDeletion(archive), [archive]);

  function selectAll() {
    runAction('Those references could not be selected', async () =>
      updateSelection(await listItemIds(archive, query), true),
    );
  }

  return {
    itemIds,
    outOfViewCount: useOutOfViewCount(query, itemIds),
    selectAll,
    deselectAll: () => setSelection(new Set()),
    stopSelecting,
  };
}
