import {notifyManager, QueryClient, type Query} from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import throttle from 'lodash/throttle';
import {useEffect, useState} from 'react';

import {subscribeToChanges, type Archive} from '@/services/archive/archive';
import type {RecordChange} from '@/services/records/records';
import {logError} from '@/utils/errors';
import {createSerialRunner} from '@/utils/serialRunner';

import type {ChangeFilter} from './useArchiveQuery';

const BACKGROUND_REFETCH_INTERVAL_MS = 400;
/** A write of this many records is taken for one batch of a long job. */
const MIN_BATCH_CHANGE_COUNT = 100;
const BATCH_REFETCH_INTERVAL_MS = 3000;

const QUERY_DEFAULTS = {
  // Data is local, and changes only through the write path.
  networkMode: 'always',
  staleTime: Infinity,
  retry: false,
  // Short, so that memory stays level while scrolling a large archive.
  gcTime: 10_000,
} as const;

// By default a result waits for a timer, which on a phone can be a frame away.
notifyManager.setScheduler(queueMicrotask);

function isQueryAffected({meta}: Query, changes: RecordChange[]): boolean {
  const isAffectedBy = meta?.isAffectedBy as ChangeFilter | undefined;
  return isAffectedBy
    ? changes.some(isAffectedBy)
    : meta?.readsArchive === true;
}

/** Empties `staleQueries`. */
async function refetchArchiveQueries(
  client: QueryClient,
  staleQueries: Set<Query>,
) {
  const queries = new Set(staleQueries);
  staleQueries.clear();
  const filters = {predicate: (query: Query) => queries.has(query)};
  // Invalidating would reuse a first fetch that began before the write.
  await client.cancelQueries(filters);
  await client.invalidateQueries(filters);
}

/** A query cache whose archive queries are refetched after a write that affects them. */
export function useArchiveQueryClient(archive: Archive): QueryClient {
  const [client] = useState(
    () => new QueryClient({defaultOptions: {queries: QUERY_DEFAULTS}}),
  );

  useEffect(() => {
    const staleQueries = new Set<Query>();
    // Serial, so that a stream of writes cannot keep cancelling the reads.
    const requestRefetch = createSerialRunner(
      () => refetchArchiveQueries(client, staleQueries),
      error => logError('refetchArchiveQueries failed', error),
    );
    const requestThrottledRefetch = throttle(
      requestRefetch,
      BACKGROUND_REFETCH_INTERVAL_MS,
    );
    const requestBatchRefetch = debounce(
      requestRefetch,
      BACKGROUND_REFETCH_INTERVAL_MS,
      {leading: true, maxWait: BATCH_REFETCH_INTERVAL_MS},
    );
    const unsubscribe = subscribeToChanges(archive, (changes, origin) => {
      for (const query of client.getQueryCache().getAll()) {
        if (isQueryAffected(query, changes)) staleQueries.add(query);
      }
      // Imports and bulk edits come in streams; any other edit must show at once.
      const isEdit =
        origin === 'user' && changes.some(change => change.previous);
      if (changes.length >= MIN_BATCH_CHANGE_COUNT) requestBatchRefetch();
      else if (isEdit) requestRefetch();
      else requestThrottledRefetch();
    });
    return () => {
      unsubscribe();
      requestThrottledRefetch.cancel();
      requestBatchRefetch.cancel();
      client.clear();
    };
  }, [archive, client]);

  return client;
}
