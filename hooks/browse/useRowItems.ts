import {
  listSectionPage,
  PAGE_SIZE,
  type GridResults,
} from '@/services/browse/gridItems';
import type {GridRow} from '@/services/browse/gridRows';
import type {GridItem} from '@/services/search/cells';

import {useBrowseQuery} from './useBrowseQuery';

/** Empty until the row's page has loaded. The rows of a page share one query. */
export function useRowItems(
  {query, leadingItems}: GridResults,
  {section, sectionOffset, itemIndex, itemCount}: GridRow,
): GridItem[] {
  const isLeading = itemIndex + itemCount <= leadingItems.length;
  const pageIndex = Math.floor(sectionOffset / PAGE_SIZE);
  const {data: pageItems = []} = useBrowseQuery(
    ['sectionPage', isLeading ? null : [query, section, pageIndex]],
    archive => listSectionPage(archive, query, section, pageIndex),
    {enabled: !isLeading},
  );
  const startIndex = isLeading ? itemIndex : sectionOffset % PAGE_SIZE;
  const items = isLeading ? leadingItems : pageItems;
  return items.slice(startIndex, startIndex + itemCount);
}
