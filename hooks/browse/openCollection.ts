import {router} from 'expo-router';

import type {ItemQuery} from '@/services/search/itemQuery';

// `useLocalSearchParams` decodes again, which would alter a typed "%20".
export const toCollectionParams = (title: string, scope: ItemQuery) => ({
  title: encodeURIComponent(title),
  scope: encodeURIComponent(JSON.stringify(scope)),
});

/** Opens a grid of the items in `scope`, under Browse's search and filters. */
export function openCollection(title: string, scope: ItemQuery): void {
  router.navigate({
    pathname: '/collection',
    params: toCollectionParams(title, scope),
  });
}
