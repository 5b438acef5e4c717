import {
  loadReferenceTree,
  MAX_PREVIEW_COUNT,
  type ReferenceTree,
} from '@/services/browse/referenceTree';
import {listThumbNames} from '@/services/search/cells';
import {combineQueries, type ItemQuery} from '@/services/search/itemQuery';
import {useSelectionStore} from '@/store/selectionStore';
import {useTreeStore} from '@/store/treeStore';

import {useActiveQuery} from './useActiveQuery';
import {useBrowseQuery} from './useBrowseQuery';
import {useSettledValue} from './useSettledValue';

const PRELOAD_DELAY_MS = 1500;

function useTree(query: ItemQuery, expandedIds: string[], enabled = true) {
  return useBrowseQuery(
    ['referenceTree', query, expandedIds],
    archive => loadReferenceTree(archive, query, expandedIds),
    {keepPrevious: true, enabled},
  ).data;
}

/** Undefined while loading. */
export function useReferenceTree(): ReferenceTree | undefined {
  const expandedIds = useTreeStore(state => state.expandedIds);
  return useTree(useActiveQuery(), expandedIds);
}

/** The first thumbnails of each scope. Undefined while loading. */
export function usePreviews(query: ItemQuery, scopes: ItemQuery[]) {
  return useBrowseQuery(
    ['previews', query, scopes],
    archive =>
      listThumbNames(
        archive,
        scopes.map(scope => combineQueries(query, scope)),
        MAX_PREVIEW_COUNT,
      ),
    {enabled: scopes.length > 0},
  ).data;
}

/** Keeps the unfiltered roots loaded, so that their tab opens in one render. */
export function usePreloadedRoots(): void {
  const isLaunchOver = useSettledValue(true, PRELOAD_DELAY_MS) ?? false;
  // A bulk edit would read them again after each batch.
  const isSelecting = useSelectionStore(state => state.isSelecting);
  const isEnabled = isLaunchOver && !isSelecting;
  const firstRoot = useTree({}, [], isEnabled)?.rows[0];
  usePreviews({}, isEnabled && firstRoot ? firstRoot.previewScopes : []);
}
