import {useQueryClient} from '@tanstack/react-query';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import type {Patch} from '@/services/archive/recordEdits';
import {normalizeRecord} from '@/services/records/normalizeRecord';
import type {Item} from '@/services/records/records';

/** Returns a function that saves `patch` to the shot, and shows it at once. */
export function useFilingSaver(itemId: string) {
  const {archive} = useServices();
  const client = useQueryClient();
  // The query behind `useItem`.
  const queryKey = ['item', itemId];

  async function showPatch(patch: Patch<Item>) {
    const getFields = typeof patch === 'function' ? patch : () => patch;
    await client.cancelQueries({queryKey});
    client.setQueryData<Item | null>(
      queryKey,
      item => item && normalizeRecord({...item, ...getFields(item)}),
    );
  }

  return (patch: Patch<Item>) =>
    runAction('The shot is saved, but was not filed', async () => {
      try {
        await Promise.all([
          updateItems(archive, [itemId], patch),
          showPatch(patch),
        ]);
      } finally {
        await client.invalidateQueries({queryKey});
      }
    });
}
