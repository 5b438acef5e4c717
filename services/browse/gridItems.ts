/** What a grid reads: section counts, and pages of cells. */

import sumBy from 'lodash/sumBy';

import type {Archive} from '@/services/archive/archive';
import {
  listAspectRatios,
  listCells,
  type GridItem,
} from '@/services/search/cells';
import {describeSearch} from '@/services/search/describeSearch';
import {buildItemCondition, type ItemQuery} from '@/services/search/itemQuery';
import type {Section} from '@/services/search/sorts';
import {
  countItemsBySection,
  type SectionCount,
} from '@/services/search/timeline';

/** A multiple of every column count, so that no row spans two pages. */
export const PAGE_SIZE = 72;

const MAX_CONTINUOUS_COUNT = 500;

export type GridResults = {
  query: ItemQuery;
  /** How the query's text was read. */
  reading: string;
  itemCount: number;
  sections: SectionCount[];
  /** The first matches, so that the first screen appears in one step. */
  leadingItems: GridItem[];
  /** Of every match, for whole pictures. Null for square cells. */
  aspectRatios: number[] | null;
  /** The rows run on without headings, and `leadingItems` has every match. */
  isContinuous: boolean;
};

export function listSectionPage(
  archive: Archive,
  query: ItemQuery,
  section: Section,
  pageIndex: number,
): Promise<GridItem[]> {
  const page = {limit: PAGE_SIZE, offset: pageIndex * PAGE_SIZE};
  return listCells(archive, {...query, section}, page);
}

export async function loadGridResults(
  archive: Archive,
  query: ItemQuery,
  showsWholePictures = false,
): Promise<GridResults> {
  const [sections, reading] = await Promise.all([
    countItemsBySection(archive, query),
    describeSearch(archive.db, query.text ?? ''),
  ]);
  const itemCount = sumBy(sections, 'itemCount');
  // A heading for each month would leave a few results alone in their rows.
  const isContinuous =
    showsWholePictures &&
    itemCount <= MAX_CONTINUOUS_COUNT &&
    buildItemCondition(query) !== undefined;
  const limit = isContinuous ? itemCount : Math.min(itemCount, PAGE_SIZE);
  const [leadingItems, aspectRatios] = await Promise.all([
    listCells(archive, query, {limit}),
    showsWholePictures ? listAspectRatios(archive, query) : null,
  ]);
  return {
    query,
    reading,
    itemCount,
    sections,
    leadingItems,
    aspectRatios,
    isContinuous,
  };
}
