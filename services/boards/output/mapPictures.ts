import pLimit from 'p-limit';

import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';

import type {PlacedPicture} from '../layout/page';

/** One picture's file work overlaps the next one's decoding, which stays serial. */
const CONCURRENCY = 2;

/** Reports progress, and rejects only once nothing is running. */
export async function mapPictures<Result>(
  pictures: PlacedPicture[],
  {signal, onProgress}: JobOptions,
  mapPicture: (picture: PlacedPicture) => Promise<Result>,
): Promise<Result[]> {
  const enqueue = pLimit(CONCURRENCY);
  const results: Result[] = [];
  const errors: unknown[] = [];
  let completed = 0;

  async function runTask(picture: PlacedPicture, index: number) {
    if (errors.length > 0) return;
    throwIfCancelled(signal);
    results[index] = await mapPicture(picture);
    completed += 1;
    onProgress?.({completed, total: pictures.length});
  }

  await Promise.all(
    pictures.map((picture, index) =>
      enqueue(() =>
        runTask(picture, index).catch((error: unknown) => errors.push(error)),
      ),
    ),
  );
  if (errors.length > 0) throw errors[0];
  return results;
}
