import {BOARD_FORMATS, MM} from '@/constants/boardFormats';
import type {Rect} from '@/services/capabilities/media';

import type {BoardDesign} from '../boardDesign';
import {getBoardTitle} from '../boardDescription';
import {formatDateRange} from '../text/dateRange';
import {wrapText} from '../text/fitText';
import type {Font} from '../text/measureText';
import {placeRunningFoot} from './footers';
import {measureCaptionHeight, placeJournalPlate} from './journalPlate';
import {
  getPictureArea,
  mergePageParts,
  type BoardPage,
  type Plate,
} from './page';
import {placePlateList} from './plateList';
import {CAP_HEIGHT_EM, LINE_HEIGHT_EM, placeText} from './textLines';

const FORMAT = BOARD_FORMATS.a4journal;
const TITLE_FONT: Font = {weight: 'medium', size: FORMAT.titleSize};
const DATES_FONT: Font = {weight: 'regular', size: 11};
const MAX_TITLE_LINE_COUNT = 5;
/** Distances from the title's last baseline. */
const DATES_OFFSET = 9 * MM;
const COVER_PLATE_OFFSET = 28 * MM;

const MIN_PLATE_COUNT_FOR_LIST = 7;
/** A plate with a longer caption and note needs a page to itself. */
const MAX_SHARED_CAPTION_HEIGHT = 35 * MM;

function canSharePage(board: BoardDesign, plate: Plate): boolean {
  const area = getPictureArea(FORMAT);
  return (
    plate.aspect > 1 &&
    measureCaptionHeight(board, plate, area) <= MAX_SHARED_CAPTION_HEIGHT
  );
}

/** The plates of each page. The first plate is alone, on the cover. */
function paginatePlates(board: BoardDesign, plates: Plate[]): Plate[][] {
  const pages: Plate[][] = [];
  let halfFullPage: Plate[] | null = null;
  for (const plate of plates) {
    const canShare = pages.length > 0 && canSharePage(board, plate);
    if (canShare && halfFullPage) {
      halfFullPage.push(plate);
      halfFullPage = null;
    } else {
      const page = [plate];
      pages.push(page);
      halfFullPage = canShare ? page : null;
    }
  }
  return pages;
}

/** Divides `area` equally. A plate that has it to itself is never cropped. */
function placePlates(
  board: BoardDesign,
  plates: Plate[],
  area: Rect,
): BoardPage {
  const pitch = (area.height + FORMAT.gutter) / plates.length;
  return mergePageParts(
    plates.map((plate, index) =>
      placeJournalPlate(
        board,
        plates.length === 1 ? {...plate, isCroppable: false} : plate,
        {...area, y: area.y + index * pitch, height: pitch - FORMAT.gutter},
      ),
    ),
  );
}

/** The part at the foot of `area` that `plate` needs at the area's full width. */
function getBottomSlot(board: BoardDesign, plate: Plate, area: Rect): Rect {
  const fullHeight =
    area.width / plate.aspect + measureCaptionHeight(board, plate, area);
  const height = Math.min(area.height, fullHeight);
  return {...area, y: area.y + area.height - height, height};
}

function placeCover(board: BoardDesign, plates: Plate[]): BoardPage {
  const {x, y, width, height} = getPictureArea(FORMAT);
  const title = getBoardTitle(board);
  const lines = wrapText(title, TITLE_FONT, width, MAX_TITLE_LINE_COUNT);
  const getTitleBaseline = (lineIndex: number) =>
    y + (CAP_HEIGHT_EM + lineIndex * LINE_HEIGHT_EM) * TITLE_FONT.size;
  const titleTexts = lines.map((line, index) =>
    placeText(line, TITLE_FONT, {x, baseline: getTitleBaseline(index), width}),
  );

  const lastBaseline = getTitleBaseline(lines.length - 1);
  const datesText = placeText(
    formatDateRange(plates.map(({item}) => item.capturedAt)),
    DATES_FONT,
    {x, baseline: lastBaseline + DATES_OFFSET, width},
  );
  const plateY = lastBaseline + COVER_PLATE_OFFSET;
  const plateArea = {x, y: plateY, width, height: y + height - plateY};
  return mergePageParts([
    {texts: [...titleTexts, datesText]},
    ...plates
      .slice(0, 1)
      .map(plate =>
        placePlates(board, [plate], getBottomSlot(board, plate, plateArea)),
      ),
  ]);
}

export function layOutJournal(
  board: BoardDesign,
  plates: Plate[],
): BoardPage[] {
  const platesByPage = paginatePlates(board, plates);
  const pages = platesByPage.map((pagePlates, index) =>
    index === 0
      ? placeCover(board, plates)
      : placePlates(board, pagePlates, getPictureArea(FORMAT, index + 1)),
  );
  if (plates.length >= MIN_PLATE_COUNT_FOR_LIST) {
    const area = getPictureArea(FORMAT, pages.length + 1);
    pages.push(placePlateList(board, platesByPage, area));
  }
  return pages.map((page, index) =>
    mergePageParts([page, placeRunningFoot(board, index + 1)]),
  );
}
