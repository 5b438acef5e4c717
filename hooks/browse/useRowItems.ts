import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

import {createQueryOptions} from '@/hooks/useArchiveQuery';
import {useServices} from '@/hooks/useServices';
import type {Archive} from '@/services/archive/archive';
import {
  listSectionPage,
  PAGE_SIZE,
  type GridResults,
} from '@/services/browse/gridItems';
import type {GridRow} from '@/services/browse/gridRows';
import type {GridItem} from '@/services/search/cells';

import {useBrowseQuery} from './useBrowseQuery';

/** The rows of a page share one query. */
function getPageQuery({query}: GridResults, {section, sectionOffset}: GridRow) {
  const pageIndex = Math.floor(sectionOffset / PAGE_SIZE);
  return {
    queryKey: ['sectionPage', query, section, pageIndex],
    readPage: (archive: Archive) =>
      listSectionPage(archive, query, section, pageIndex),
  };
}

/** Empty until the row's page has loaded. */
export function useRowItems(results: GridResults, row: GridRow): GridItem[] {
  const {sectionOffset, itemIndex, itemCount} = row;
  const isLeading = itemIndex + itemCount <= results.leadingItems.length;
  const {queryKey, readPage} = getPageQuery(results, row);
  const {data: pageItems = []} = useBrowseQuery(
    isLeading ? ['sectionPage'] : queryKey,
    readPage,
    {enabled: !isLeading},
  );
  const startIndex = isLeading ? itemIndex : sectionOffset % PAGE_SIZE;
  const items = isLeading ? results.leadingItems : pageItems;
  return items.slice(startIndex, startIndex + itemCount);
}

/** Returns a function that loads the items of a row that is not mounted yet. */
export function useRowPrefetch(results: GridResults) {
  const {archive} = useServices();
  const client = useQueryClient();
  return useCallback(
    (row: GridRow) => {
      const {queryKey, readPage} = getPageQuery(results, row);
      return client.prefetchQuery(
        createQueryOptions(queryKey, () => readPage(archive)),
      );
    },
    [archive, client, results],
  );
}
