import chunk from 'lodash/chunk';

import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';

// Small enough that taps and other queries are served between transactions.
export const BATCH_SIZE = 250;

/** Reports progress after each batch, and can be cancelled between batches. */
export async function runInBatches<Value>(
  values: readonly Value[],
  processBatch: (batch: Value[]) => Promise<unknown>,
  {
    signal,
    onProgress,
    batchSize = BATCH_SIZE,
  }: JobOptions & {batchSize?: number} = {},
): Promise<void> {
  let completed = 0;
  onProgress?.({completed, total: values.length});
  for (const batch of chunk(values, batchSize)) {
    throwIfCancelled(signal);
    await processBatch(batch);
    completed += batch.length;
    onProgress?.({completed, total: values.length});
  }
}
