import {router} from 'expo-router';

import type {ItemQuery} from '@/services/archive/itemQuery';

/** Opens a grid of the items in `scope`, under the active search and filters. */
export function openCollection(title: string, scope: ItemQuery): void {
  router.navigate({
    pathname: '/collection',
    params: {title, scope: JSON.stringify(scope)},
  });
}
