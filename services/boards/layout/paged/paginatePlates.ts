import {PLATES_PER_PAGE_CHOICES} from '@/constants/boardFormats';

import {getBoardFormat} from '../../boardDescription';
import type {BoardDesign} from '../../boardDesign';
import type {Plate} from '../page';
import {keepWhole} from '../plates';
import {listNoteLines} from './bodyText';

const ONE_PLATE_A_PAGE = {plateCount: 1, minAspect: 0};
const MAX_PLATES_PER_PAGE = Math.max(...PLATES_PER_PAGE_CHOICES);
/** On Auto, a plate with a longer note has a page to itself. */
const MAX_SHARED_NOTE_LINE_COUNT = 4;

/**
 * The plates of each page. The first is alone on the cover, and so is a large one
 * on its page. Only plates that share a page by the user's choice are cropped.
 */
export function paginatePlates(board: BoardDesign, plates: Plate[]): Plate[][] {
  const format = getBoardFormat(board);
  const {plateCount, minAspect} = format.autoPage ?? ONE_PLATE_A_PAGE;
  const isAuto = board.platesPerPage === null;
  const capacity = Math.min(
    board.platesPerPage ?? plateCount,
    MAX_PLATES_PER_PAGE,
  );

  function canSharePage(plate: Plate): boolean {
    if (plate.number === 1 || plate.isLarge) return false;
    if (!isAuto) return true;
    const noteLineCount = listNoteLines([plate], format).length;
    return (
      plate.aspect > minAspect && noteLineCount <= MAX_SHARED_NOTE_LINE_COUNT
    );
  }

  const pages: Plate[][] = [];
  let openPage: Plate[] | null = null;
  for (const plate of plates) {
    const canShare = canSharePage(plate);
    if (canShare && openPage && openPage.length < capacity) {
      openPage.push(plate);
    } else {
      const page = [plate];
      pages.push(page);
      openPage = canShare ? page : null;
    }
  }
  return pages.map(page =>
    isAuto || page.length === 1 ? page.map(keepWhole) : page,
  );
}
