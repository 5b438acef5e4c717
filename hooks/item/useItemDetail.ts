import {router, useLocalSearchParams} from 'expo-router';
import {useState} from 'react';

import {runAction, showToast} from '@/hooks/feedback';
import {navigateBack} from '@/hooks/navigation';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useServices} from '@/hooks/useServices';
import {getItems, trashItems} from '@/services/archive/items';
import {untrashItems} from '@/services/archive/trash';
import {isActiveRecord, type Item} from '@/services/records/records';
import {listItemIdsAround} from '@/services/search/timeline';
import {useResultsStore} from '@/store/resultsStore';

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

  function undoDelete() {
    runAction('The reference was not restored', () =>
      untrashItems(archive, [id]),
    );
  }

  function deleteItem() {
    const neighbour = nextItem ?? previousItem;
    if (neighbour) showItem(neighbour);
    else navigateBack();
    runAction('The reference was not deleted', async () => {
      await trashItems(archive, [id]);
      showToast('Moved to Recently deleted', {
        label: 'Undo',
        onPress: undoDelete,
      });
    });
  }

  return {pages, isMissing: !item && !isFetching, deleteItem};
}
