import {keepPreviousData, useQuery, type QueryKey} from '@tanstack/react-query';

import type {Archive} from '@/services/archive/archive';
import type {RecordChange} from '@/services/records/records';

import {useServices} from './useServices';

export type ChangeFilter = (change: RecordChange) => boolean;

type Options = {
  enabled?: boolean;
  /** Shows the last result while the one for a new `queryKey` loads. */
  keepPrevious?: boolean;
  /** Limits refetching to the writes that can change the result. */
  isAffectedBy?: ChangeFilter;
};

/** The options that a prefetch has to share with `useArchiveQuery`. */
export function createQueryOptions<Result>(
  queryKey: QueryKey,
  queryFn: () => Promise<Result>,
  isAffectedBy?: ChangeFilter,
) {
  return {queryKey, queryFn, meta: {readsArchive: true, isAffectedBy}};
}

/**
 * Reads from the archive, and again after every write. `queryKey` must hold
 * each value that `read` uses. A failure is thrown to the error screen.
 */
export function useArchiveQuery<Result>(
  queryKey: QueryKey,
  read: (archive: Archive) => Promise<Result>,
  {enabled, keepPrevious, isAffectedBy}: Options = {},
) {
  const {archive} = useServices();
  return useQuery({
    ...createQueryOptions(queryKey, () => read(archive), isAffectedBy),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    throwOnError: true,
  });
}
