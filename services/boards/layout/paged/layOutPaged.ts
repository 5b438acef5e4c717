/** The one layout of journals, reports and slides. */

import {getBoardFormat} from '../../boardDescription';
import type {BoardDesign} from '../../boardDesign';
import {CENTRED} from '../block';
import {placeCaptionedPlates} from '../captions';
import {
  getAreaBelow,
  getBottom,
  getPictureArea,
  mergePageParts,
  type BoardPage,
  type Plate,
} from '../page';
import {listNoteLines, measureBodyLines, placeBodyLines} from './bodyText';
import {placeCoverText} from './cover';
import {paginatePlates} from './paginatePlates';
import {placePlateList} from './plateList';
import {placeRunningFoot} from './runningFoot';

const MIN_PLATE_COUNT_FOR_LIST = 7;
/** Notes take at most this share of a page that has plates. The rest runs on. */
const MAX_NOTE_FRACTION = 0.33;
const TOP_LEFT = {x: 0, y: 0};

/** `pagePlates` above their notes. Page 1 is the cover. */
function placePage(
  board: BoardDesign,
  allPlates: Plate[],
  pagePlates: Plate[],
  pageNumber: number,
) {
  const format = getBoardFormat(board);
  const area = getPictureArea(format, pageNumber);
  const noteLines = listNoteLines(pagePlates, format);
  const noteHeight = Math.min(
    measureBodyLines(noteLines),
    MAX_NOTE_FRACTION * area.height,
  );
  // A caption can reach half a gutter, and its descenders, into the gap.
  const noteGap = noteHeight > 0 ? format.gutter + format.captionSize : 0;
  const upperArea = {...area, height: area.height - noteHeight - noteGap};

  const cover =
    pageNumber === 1 ? placeCoverText(board, allPlates, upperArea) : null;
  const alignment = area.width > area.height ? CENTRED : TOP_LEFT;
  const upperPart = mergePageParts([
    {texts: cover?.texts},
    placeCaptionedPlates(
      pagePlates,
      format,
      cover?.plateArea ?? upperArea,
      cover?.alignment ?? alignment,
    ),
  ]);

  const noteY =
    getBottom([...upperPart.pictures, ...upperPart.texts]) + format.gutter / 2;
  const notes = placeBodyLines(
    noteLines,
    getAreaBelow(area, noteY),
    pagePlates.length === 1 && !cover ? pagePlates[0] : undefined,
  );
  return {
    page: mergePageParts([upperPart, {texts: notes.texts}]),
    overflow: [...(cover?.overflow ?? []), ...notes.overflow],
  };
}

export function layOutPaged(board: BoardDesign, plates: Plate[]): BoardPage[] {
  const format = getBoardFormat(board);
  const pages: BoardPage[] = [];
  for (const pagePlates of paginatePlates(board, plates)) {
    const placed = placePage(board, plates, pagePlates, pages.length + 1);
    pages.push(placed.page);
    let {overflow} = placed;
    while (overflow.length > 0) {
      const runOn = placeBodyLines(
        overflow,
        getPictureArea(format, pages.length + 1),
      );
      pages.push(mergePageParts([{texts: runOn.texts}]));
      overflow = runOn.overflow;
    }
  }
  if (plates.length >= MIN_PLATE_COUNT_FOR_LIST) {
    pages.push(...placePlateList(pages, format));
  }
  return pages.map((page, index) =>
    mergePageParts([page, placeRunningFoot(board, index + 1)]),
  );
}
