import {useQuery} from '@tanstack/react-query';
import {useId} from 'react';

import {useServices} from '@/hooks/useServices';
import type {Archive} from '@/services/archive/archive';

/** Reads once per mount, and not again after writes. Undefined while loading. */
export function useSnapshotQuery<Result>(
  read: (archive: Archive) => Promise<Result>,
  {enabled = true} = {},
): Result | undefined {
  const {archive} = useServices();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => read(archive),
    enabled,
    gcTime: 0,
    throwOnError: true,
  }).data;
}
