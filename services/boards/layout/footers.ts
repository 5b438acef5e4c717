/** The footers of posters and feed images, and the journal's running foot. */

import clamp from 'lodash/clamp';

import {BOARD_COLORS} from '@/constants/boardFormats';

import type {BoardDesign} from '../boardDesign';
import {getBoardFormat, getBoardTitle} from '../boardDescription';
import {formatDateRange} from '../text/dateRange';
import {truncateText} from '../text/fitText';
import {measureText, type Font} from '../text/measureText';
import {
  getPictureArea,
  mergePageParts,
  type BoardPage,
  type Plate,
} from './page';
import {
  measureMark,
  placeMark,
  placeText,
  placeTextFlushRight,
  type LinePosition,
} from './textLines';

const POSTER_LINE_SPACING_EM = 1.55;
const MARK_GAP_EM = 1.5;
const PAGE_NUMBER_WIDTH_EM = 2.4;
/** From the foot of the journal's picture area to the running foot's baseline. */
const RUNNING_FOOT_OFFSET_EM = 4.2;

/** A long title shrinks as far as `minSize` before it is truncated. */
function placeTitle(
  board: BoardDesign,
  minSize: number,
  position: LinePosition,
) {
  const title = getBoardTitle(board);
  const widthEm = measureText(title, {weight: 'medium', size: 1});
  const fittingSize = Math.floor(position.width / widthEm);
  const size = clamp(fittingSize, minSize, getBoardFormat(board).titleSize);
  const font: Font = {weight: 'medium', size};
  return placeText(truncateText(title, font, position.width), font, position);
}

function placeOptionalMark(board: BoardDesign, x: number, baseline: number) {
  const {captionSize} = getBoardFormat(board);
  return board.showMark ? placeMark(captionSize, x, baseline) : {};
}

export function placePosterFooter(
  board: BoardDesign,
  plates: Plate[],
): BoardPage {
  const format = getBoardFormat(board);
  const {captionSize, titleSize, hairline} = format;
  const {x, width} = getPictureArea(format);
  const font: Font = {weight: 'regular', size: captionSize};
  const dates = formatDateRange(plates.map(({item}) => item.capturedAt));
  const source = `Captions from archive tags · ${dates}`;
  const sequence = plates.length > 1 ? `Plates 1–${plates.length}` : 'Plate 1';

  const baseline = format.size.height - format.margins.bottom;
  const sourceBaseline = baseline - POSTER_LINE_SPACING_EM * captionSize;
  const titleBaseline = sourceBaseline - captionSize - titleSize / 2;
  const ruleY = titleBaseline - 1.4 * titleSize;

  return mergePageParts([
    {
      rules: [
        {
          frame: {x, y: ruleY, width, height: hairline},
          color: BOARD_COLORS.ink,
        },
      ],
      texts: [
        placeTitle(board, titleSize / 2, {x, baseline: titleBaseline, width}),
        placeText(source, font, {x, baseline: sourceBaseline, width}),
        placeText(sequence, font, {x, baseline, width: width / 2}),
      ],
    },
    placeOptionalMark(board, x + width - measureMark(captionSize), baseline),
  ]);
}

export function placeFeedFooter(board: BoardDesign): BoardPage {
  const format = getBoardFormat(board);
  const {captionSize} = format;
  const area = getPictureArea(format);
  const baseline = format.size.height - format.margins.bottom;
  const markX = area.x + area.width - measureMark(captionSize);
  const width = markX - area.x - MARK_GAP_EM * captionSize;
  return mergePageParts([
    {texts: [placeTitle(board, captionSize, {x: area.x, baseline, width})]},
    placeOptionalMark(board, markX, baseline),
  ]);
}

/**
 * The page number and the title at the outer edge, and the mark at the inner
 * edge. The cover, which is page 1, has only the mark.
 */
export function placeRunningFoot(
  board: BoardDesign,
  pageNumber: number,
): BoardPage {
  const format = getBoardFormat(board);
  const {x, y, width, height} = getPictureArea(format, pageNumber);
  const font: Font = {weight: 'regular', size: format.captionSize};
  const numberFont: Font = {...font, weight: 'medium'};
  const baseline = y + height + RUNNING_FOOT_OFFSET_EM * font.size;
  const right = x + width;

  const markWidth = measureMark(font.size);
  const numberWidth = PAGE_NUMBER_WIDTH_EM * font.size;
  const titleWidth = width - numberWidth - markWidth - MARK_GAP_EM * font.size;
  const title = truncateText(getBoardTitle(board), font, titleWidth);
  const number = String(pageNumber);

  const isLeftPage = pageNumber % 2 === 0;
  const texts = isLeftPage
    ? [
        placeText(number, numberFont, {x, baseline, width: numberWidth}),
        placeText(title, font, {
          x: x + numberWidth,
          baseline,
          width: titleWidth,
        }),
      ]
    : [
        placeTextFlushRight(title, font, right - numberWidth, baseline),
        placeTextFlushRight(number, numberFont, right, baseline),
      ];
  return mergePageParts([
    pageNumber === 1 ? {} : {texts},
    placeOptionalMark(board, isLeftPage ? right - markWidth : x, baseline),
  ]);
}
