import {
  loadReferenceTree,
  type ReferenceTree,
} from '@/services/browse/referenceTree';
import {useTreeStore} from '@/store/treeStore';

import {useActiveQuery} from './useActiveQuery';
import {useBrowseQuery} from './useBrowseQuery';

/** Undefined while loading. */
export function useReferenceTree(): ReferenceTree | undefined {
  const query = useActiveQuery();
  const expandedIds = useTreeStore(state => state.expandedIds);
  return useBrowseQuery(
    ['referenceTree', query, expandedIds],
    archive => loadReferenceTree(archive, query, expandedIds),
    {keepPrevious: true},
  ).data;
}
