import {keepPreviousData, useQuery, type QueryKey} from '@tanstack/react-query';

import type {Archive} from '@/services/archive/archive';

import {useServices} from './useServices';

type Options = {
  enabled?: boolean;
  /** Shows the last result while the one for a new `queryKey` loads. */
  keepPrevious?: boolean;
};

/**
 * Reads from the archive, and again after every write. `queryKey` must hold
 * each value that `read` uses. A failure is thrown to the error screen.
 */
export function useArchiveQuery<Result>(
  queryKey: QueryKey,
  read: (archive: Archive) => Promise<Result>,
  {enabled, keepPrevious}: Options = {},
) {
  const {archive} = useServices();
  return useQuery({
    queryKey,
    queryFn: () => read(archive),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    throwOnError: true,
    meta: {readsArchive: true},
  });
}
