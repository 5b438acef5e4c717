import {router} from 'expo-router';

import {useResultsStore} from '@/store/resultsStore';

/** Opens detail among all items, for an item that may be outside the current results. */
export function openItem(itemId: string): void {
  useResultsStore.getState().setQuery({});
  router.push(`/item/${itemId}`);
}
