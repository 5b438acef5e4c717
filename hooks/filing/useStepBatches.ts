import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect, useId, useMemo, useState} from 'react';

import {useServices} from '@/hooks/useServices';
import type {ItemQuery} from '@/services/search/itemQuery';
import {listItemIds} from '@/services/search/timeline';
import {loadStepBatch, type BatchRequest} from '@/services/visits/filingSteps';

/**
 * Groups the items that were unfiled on mount, in batches that grow. All but
 * the first wait for `loadRemainingSteps`.
 */
export function useStepBatches(query: ItemQuery) {
  const {archive} = useServices();
  const [loadsAll, setLoadsAll] = useState(false);
  const {data, hasNextPage, fetchNextPage} = useInfiniteQuery({
    queryKey: ['filingSteps', useId()],
    initialPageParam: null as BatchRequest | null,
    queryFn: async ({pageParam}) =>
      loadStepBatch(
        archive,
        pageParam ?? {
          itemIds: await listItemIds(archive, {
            ...query,
            withoutCategory: true,
          }),
          limit: 1,
        },
      ),
    getNextPageParam: batch => batch.nextRequest,
    gcTime: 0,
    structuralSharing: false,
    throwOnError: true,
  });

  useEffect(() => {
    if (data && loadsAll && hasNextPage) void fetchNextPage();
  }, [data, loadsAll, hasNextPage, fetchNextPage]);

  return {
    loadedSteps: useMemo(
      () => data?.pages.flatMap(batch => batch.steps) ?? [],
      [data],
    ),
    isComplete: data !== undefined && !hasNextPage,
    loadRemainingSteps: loadsAll ? undefined : () => setLoadsAll(true),
  };
}
