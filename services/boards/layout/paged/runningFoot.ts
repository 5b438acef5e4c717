import {getBoardFormat, getBoardTitle} from '../../boardDescription';
import type {BoardDesign} from '../../boardDesign';
import type {Font} from '../../text/measureText';
import {shrinkToFit} from '../../text/wrapText';
import {getPictureArea, mergePageParts, type BoardPage} from '../page';
import {
  CAP_HEIGHT_EM,
  MARK_GAP_EM,
  measureMark,
  placeMark,
  placeText,
  placeTextFlushRight,
} from '../textLines';

const PAGE_NUMBER_WIDTH_EM = 2.4;

/**
 * The page number and the title at one edge, and the mark at the other. They
 * swap sides where the margins mirror. The cover, page 1, has only the mark.
 */
export function placeRunningFoot(
  board: BoardDesign,
  pageNumber: number,
): BoardPage {
  const format = getBoardFormat(board);
  const {margins, captionSize: size} = format;
  const {x, y, width, height} = getPictureArea(format, pageNumber);
  const baseline = y + height + (margins.bottom + CAP_HEIGHT_EM * size) / 2;
  const right = x + width;

  const markWidth = measureMark(size);
  const numberWidth = PAGE_NUMBER_WIDTH_EM * size;
  const titleWidth = width - numberWidth - markWidth - MARK_GAP_EM * size;
  const title = getBoardTitle(board);
  const titleFont = shrinkToFit(title, {weight: 'regular', size}, titleWidth);
  const number = String(pageNumber);
  const numberFont: Font = {weight: 'medium', size};

  const isRightPage = margins.left !== margins.right && pageNumber % 2 === 1;
  const texts = isRightPage
    ? [
        placeTextFlushRight(title, titleFont, right - numberWidth, baseline),
        placeTextFlushRight(number, numberFont, right, baseline),
      ]
    : [
        placeText(number, numberFont, {x, baseline, width: numberWidth}),
        placeText(title, titleFont, {
          x: x + numberWidth,
          baseline,
          width: titleWidth,
        }),
      ];
  const markX = isRightPage ? x : right - markWidth;
  return mergePageParts([
    pageNumber === 1 ? {} : {texts},
    board.showMark ? placeMark(size, markX, baseline) : {},
  ]);
}
