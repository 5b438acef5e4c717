import {router, useLocalSearchParams} from 'expo-router';
import {useState} from 'react';

import {navigateBack} from '@/hooks/navigation';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useServices} from '@/hooks/useServices';
import {getItems} from '@/services/archive/items';
import {isActiveRecord, type Item} from '@/services/records/records';
import {listItemIdsAround} from '@/services/search/timeline';
import {useResultsStore} from '@/store/resultsStore';

import {useItemDeletion} from './useItemDeletion';

// Quick swipes are served from the loaded window while the next one loads.
const WINDOW_RADIUS = 3;

/** An item and its neighbours in the results. */
export type ItemPages = {
  item: Item;
  previousItem?: Item;
  nextItem?: Item;
  showPrevious: () => void;
  showNext: () => void;
};

function showItem(item: Item | undefined) {
  if (item) router.setParams({id: item.id});
}

export function useItemDetail() {
  const {archive} = useServices();
  const {id} = useLocalSearchParams<{id: string}>();
  const trashItem = useItemDeletion(id);
  // Read once: a screen opened above this one sets results of its own.
  const [query] = useState(() => useResultsStore.getState().query);

  const {data: loadedItems = [], isFetching} = useArchiveQuery(
    ['itemWindow', query, id],
    async () =>
      getItems(
        archive,
        await listItemIdsAround(archive, query, id, WINDOW_RADIUS),
      ),
    {keepPrevious: true},
  );
  const index = loadedItems.findIndex(
    item => item.id === id && isActiveRecord(item),
  );
  const item = loadedItems[index];
  const previousItem = loadedItems[index - 1];
  const nextItem = loadedItems[index + 1];

  const pages: ItemPages | undefined = item && {
    item,
    previousItem,
    nextItem,
    showPrevious: () => showItem(previousItem),
    showNext: () => showItem(nextItem),
  };

  function deleteItem() {
    const neighbour = nextItem ?? previousItem;
    if (neighbour) showItem(neighbour);
    else navigateBack();
    trashItem();
  }

  return {pages, isMissing: !item && !isFetching, deleteItem};
}
