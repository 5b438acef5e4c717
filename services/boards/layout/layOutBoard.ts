import type {Item} from '@/services/records/records';

import {getBoardFormat} from '../boardDescription';
import type {BoardDesign} from '../boardDesign';
import {layOutFeed} from './feed';
import type {BoardLayout} from './page';
import {layOutPaged} from './paged/layOutPaged';
import {createPlates} from './plates';
import {layOutPoster} from './poster';

const LAYOUT_FUNCTIONS = {
  poster: layOutPoster,
  paged: layOutPaged,
  feed: layOutFeed,
};

/**
 * Decides every position on every page, so that no painter has to. The same
 * input gives the same layout. A Board without items has no pages.
 */
export function layOutBoard(
  board: BoardDesign,
  items: Item[],
  drawingIds?: string[],
): BoardLayout {
  const format = getBoardFormat(board);
  const plates = createPlates(board, items, drawingIds);
  const layOutPages = LAYOUT_FUNCTIONS[format.kind];
  return {format, pages: plates.length > 0 ? layOutPages(board, plates) : []};
}
