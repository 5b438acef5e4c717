/** The footers of posters and feed images. Long text shrinks, and is never cut. */

import {BOARD_COLORS} from '@/constants/boardFormats';
import {normalizeLine} from '@/utils/normalizeLine';

import {getBoardFormat, getBoardTitle} from '../boardDescription';
import type {BoardDesign} from '../boardDesign';
import {formatDateRange} from '../text/dateRange';
import {EN_SPACE, flowPhrases, type Phrase} from '../text/flowPhrases';
import type {Font} from '../text/measureText';
import {shrinkToFit} from '../text/wrapText';
import {
  getPictureArea,
  mergePageParts,
  type BoardPage,
  type Plate,
} from './page';
import {
  LINE_HEIGHT_EM,
  MARK_GAP_EM,
  measureMark,
  placeLines,
  placeMark,
  placeText,
  type LinePosition,
} from './textLines';

const POSTER_LINE_SPACING_EM = 1.55;
/** In pixels. A feed title that would be smaller on one line takes two. */
const MIN_FEED_TITLE_SIZE = 18;
const TWO_LINE_TITLE_SIZE = 21;

function placeShrunkText(text: string, font: Font, position: LinePosition) {
  return placeText(text, shrinkToFit(text, font, position.width), position);
}

export function placePosterFooter(
  board: BoardDesign,
  plates: Plate[],
): BoardPage {
  const format = getBoardFormat(board);
  const {captionSize, titleSize, hairline} = format;
  const {x, width} = getPictureArea(format);
  const font: Font = {weight: 'regular', size: captionSize};
  const titleFont: Font = {weight: 'medium', size: titleSize};
  const dates = formatDateRange(plates.map(({item}) => item.capturedAt));
  const subtitle =
    normalizeLine(board.subtitle) || 'Captions from archive tags';
  const sequence = plates.length > 1 ? `Plates 1–${plates.length}` : 'Plate 1';

  const baseline = format.size.height - format.margins.bottom;
  const subtitleLine = {
    x,
    baseline: baseline - POSTER_LINE_SPACING_EM * captionSize,
    width,
  };
  const titleLine = {
    x,
    baseline: subtitleLine.baseline - captionSize - titleSize / 2,
    width,
  };
  const rule = {
    x,
    y: titleLine.baseline - 1.4 * titleSize,
    width,
    height: hairline,
  };

  return mergePageParts([
    {
      rules: [{frame: rule, color: BOARD_COLORS.ink}],
      texts: [
        placeShrunkText(getBoardTitle(board), titleFont, titleLine),
        placeShrunkText(`${subtitle} · ${dates}`, font, subtitleLine),
        placeText(sequence, font, {x, baseline, width: width / 2}),
      ],
    },
    board.showMark
      ? placeMark(captionSize, x + width - measureMark(captionSize), baseline)
      : {},
  ]);
}

/** The subtitle follows the title where the line has room for both. */
function fitFeedTitle(board: BoardDesign, width: number) {
  const title = getBoardTitle(board);
  const subtitle = normalizeLine(board.subtitle);
  const titlePhrase: Phrase = {text: title, weight: 'medium', separator: null};
  const subtitlePhrase: Phrase = {
    text: subtitle,
    weight: 'regular',
    separator: EN_SPACE,
  };
  const fitSize = (text: string, size: number, lineCount = 1) =>
    shrinkToFit(text, {weight: 'medium', size}, width, lineCount).size;
  const {titleSize} = getBoardFormat(board);

  const sharedSize = fitSize(title + EN_SPACE.repeat(2) + subtitle, titleSize);
  if (subtitle && sharedSize >= MIN_FEED_TITLE_SIZE) {
    return {phrases: [titlePhrase, subtitlePhrase], size: sharedSize};
  }
  const size = fitSize(title, titleSize);
  return {
    phrases: [titlePhrase],
    size:
      size >= MIN_FEED_TITLE_SIZE
        ? size
        : fitSize(title, TWO_LINE_TITLE_SIZE, 2),
    omissions: subtitle ? [{name: 'subtitle', plate: null}] : [],
  };
}

export function placeFeedFooter(board: BoardDesign): BoardPage {
  const format = getBoardFormat(board);
  const {captionSize} = format;
  const area = getPictureArea(format);
  const baseline = format.size.height - format.margins.bottom;
  const markX = area.x + area.width - measureMark(captionSize);
  const width = markX - area.x - MARK_GAP_EM * captionSize;

  const {phrases, size, omissions} = fitFeedTitle(board, width);
  const lines = flowPhrases(phrases, size, width);
  const firstBaseline = baseline - (lines.length - 1) * LINE_HEIGHT_EM * size;
  const texts = placeLines(lines, size, {
    x: area.x,
    baseline: firstBaseline,
    width,
  });
  return mergePageParts([
    {texts, omissions},
    board.showMark ? placeMark(captionSize, markX, baseline) : {},
  ]);
}
