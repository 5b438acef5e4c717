import {useQueryClient} from '@tanstack/react-query';

import {runAction} from '@/hooks/feedback';
import {normalizeRecord} from '@/services/records/normalizeRecord';
import type {Item} from '@/services/records/records';

/** Returns a function that starts `write`, and shows its `fields` at once. */
export function useFilingSaver(itemId: string) {
  const client = useQueryClient();
  // The query behind `useItem`.
  const queryKey = ['item', itemId];

  async function showFields(fields: Partial<Item>) {
    await client.cancelQueries({queryKey});
    client.setQueryData<Item | null>(
      queryKey,
      item => item && normalizeRecord({...item, ...fields}),
    );
  }

  return (fields: Partial<Item>, write: () => Promise<unknown>) =>
    runAction('The shot is saved, but was not filed', async () => {
      try {
        await Promise.all([write(), showFields(fields)]);
      } finally {
        await client.invalidateQueries({queryKey});
      }
    });
}
