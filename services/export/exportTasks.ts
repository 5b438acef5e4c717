import mapValues from 'lodash/mapValues';
import pLimit from 'p-limit';

import type {Item} from '@/services/records/records';

// Each running task may hold a temporary copy, and a video's is large.
const CONCURRENCY_BY_KIND = {photo: 12, video: 1};

export type ExportTask = {kind: Item['kind']; run: () => Promise<void>};

/**
 * Plans the next photos while the native side writes earlier ones. Rejects only
 * once nothing is running, so that the caller can remove a partial file.
 */
export async function runTasks(tasks: ExportTask[]): Promise<void> {
  const queues = mapValues(CONCURRENCY_BY_KIND, limit => pLimit(limit));
  let hasFailed = false;
  const outcomes = tasks.map(({kind, run}) =>
    queues[kind](() => (hasFailed ? undefined : run())),
  );
  try {
    await Promise.all(outcomes);
  } catch (error) {
    hasFailed = true;
    await Promise.allSettled(outcomes);
    throw error;
  }
}
