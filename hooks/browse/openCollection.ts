import {router} from 'expo-router';

import type {ItemQuery} from '@/services/search/itemQuery';

/** Opens a grid of the items in `scope`, under the active search and filters. */
export function openCollection(title: string, scope: ItemQuery): void {
  router.navigate({
    pathname: '/collection',
    // `useLocalSearchParams` decodes again, which would alter a typed "%20".
    params: {
      title: encodeURIComponent(title),
      scope: encodeURIComponent(JSON.stringify(scope)),
    },
  });
}
