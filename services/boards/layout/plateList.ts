/** The list of plates that ends a journal. All 48 rows fit on one page. */

import {BOARD_COLORS, BOARD_FORMATS, MM} from '@/constants/boardFormats';
import type {Rect} from '@/services/capabilities/media';
import {formatDate} from '@/utils/dates';

import type {BoardDesign} from '../boardDesign';
import type {Font} from '../text/measureText';
import {fitInlineCaption, NUMBER_INDENT_EM, placePlateNumber} from './captions';
import {
  mergePageParts,
  type BoardPage,
  type Plate,
  type TextSpan,
} from './page';
import {
  CAP_HEIGHT_EM,
  placeSpans,
  placeText,
  placeTextFlushRight,
} from './textLines';

const {captionSize, hairline} = BOARD_FORMATS.a4journal;
const FONT: Font = {weight: 'regular', size: captionSize};
const HEADING_FONT: Font = {weight: 'medium', size: 14};
const HEADING_HEIGHT = 10 * MM;
const MAX_ROW_HEIGHT = 7.5 * MM;
const NUMBER_COLUMN_WIDTH = NUMBER_INDENT_EM * captionSize;

type Entry = {plate: Plate; pageNumber: number};

/** A plate with no caption is listed by its capture date. */
function fitDescription(
  board: BoardDesign,
  {item}: Plate,
  width: number,
): TextSpan[] {
  const spans = fitInlineCaption(item, captionSize, width);
  return board.showCaptions && spans.some(span => span.text !== '')
    ? spans
    : [{text: formatDate(item.capturedAt), weight: FONT.weight}];
}

function placeRow(board: BoardDesign, {plate, pageNumber}: Entry, row: Rect) {
  const baseline = row.y + (row.height + CAP_HEIGHT_EM * captionSize) / 2;
  const x = row.x + NUMBER_COLUMN_WIDTH;
  const width = row.width - 2 * NUMBER_COLUMN_WIDTH;
  const description = fitDescription(board, plate, width);
  return {
    rules: [{frame: {...row, height: hairline}, color: BOARD_COLORS.outline}],
    texts: [
      placePlateNumber(plate, captionSize, {x: row.x, baseline}),
      placeSpans(description, captionSize, {x, baseline, width}),
      placeTextFlushRight(`${pageNumber}`, FONT, row.x + row.width, baseline),
    ],
  };
}

export function placePlateList(
  board: BoardDesign,
  platesByPage: Plate[][],
  {x, y, width, height}: Rect,
): BoardPage {
  const entries = platesByPage.flatMap((plates, pageIndex) =>
    plates.map(plate => ({plate, pageNumber: pageIndex + 1})),
  );
  const rowHeight = Math.min(
    MAX_ROW_HEIGHT,
    (height - HEADING_HEIGHT) / entries.length,
  );
  const baseline = y + CAP_HEIGHT_EM * HEADING_FONT.size;
  return mergePageParts([
    {texts: [placeText('List of plates', HEADING_FONT, {x, baseline, width})]},
    ...entries.map((entry, index) => {
      const rowY = y + HEADING_HEIGHT + index * rowHeight;
      return placeRow(board, entry, {x, y: rowY, width, height: rowHeight});
    }),
  ]);
}
