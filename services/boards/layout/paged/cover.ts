/** The cover's text, and the room that it leaves for the first plate. */

import type {Rect} from '@/services/capabilities/media';
import {normalizeLine} from '@/utils/normalizeLine';

import {getBoardFormat, getBoardTitle} from '../../boardDescription';
import type {BoardDesign} from '../../boardDesign';
import {formatDateRange} from '../../text/dateRange';
import type {Font} from '../../text/measureText';
import {shrinkToFit, wrapLine, wrapText} from '../../text/wrapText';
import {getAreaBelow, getBottom, type PlacedText, type Plate} from '../page';
import {BASELINE_OFFSET_EM, placeText} from '../textLines';
import {placeBodyLines} from './bodyText';

/** As multiples of the caption size. */
const SUBTITLE_SCALE = 1.6;
const BODY_SCALE = 1.2;
const MAX_HEADING_LINE_COUNT = 3;
/** The text's share of a landscape page's width, and of an upright page's height. */
const TEXT_WIDTH_FRACTION = 0.36;
const TEXT_HEIGHT_FRACTION = 0.55;

function placeHeadings(board: BoardDesign, plates: Plate[], area: Rect) {
  const {titleSize, captionSize} = getBoardFormat(board);
  const dates = formatDateRange(plates.map(({item}) => item.capturedAt));
  const headings: [string, Font][] = [
    [getBoardTitle(board), {weight: 'medium', size: titleSize}],
    [
      normalizeLine(board.subtitle),
      {weight: 'regular', size: SUBTITLE_SCALE * captionSize},
    ],
    [dates, {weight: 'regular', size: BODY_SCALE * captionSize}],
  ];

  const {x, width} = area;
  const texts: PlacedText[] = [];
  let y = area.y;
  for (const [text, fullFont] of headings.filter(([heading]) => heading)) {
    const font = shrinkToFit(text, fullFont, width, MAX_HEADING_LINE_COUNT);
    for (const line of wrapLine(text, font, width)) {
      const baseline = y + BASELINE_OFFSET_EM * font.size;
      texts.push(placeText(line, font, {x, baseline, width}));
      y = getBottom(texts);
    }
    y += captionSize / 2;
  }
  return texts;
}

/** The text is left of the plate on a landscape page, and above it otherwise. */
export function placeCoverText(
  board: BoardDesign,
  plates: Plate[],
  area: Rect,
) {
  const {size, gutter, captionSize} = getBoardFormat(board);
  const isLandscape = size.width > size.height;
  const textArea = isLandscape
    ? {...area, width: TEXT_WIDTH_FRACTION * area.width}
    : {...area, height: TEXT_HEIGHT_FRACTION * area.height};

  const headings = placeHeadings(board, plates, textArea);
  const fontSize = BODY_SCALE * captionSize;
  const font: Font = {weight: 'regular', size: fontSize};
  const introduction = placeBodyLines(
    wrapText(board.introduction, font, textArea.width).map(text => ({
      text,
      fontSize,
    })),
    getAreaBelow(textArea, getBottom(headings) + gutter),
  );

  const texts = [...headings, ...introduction.texts];
  const textWidth = textArea.width + 2 * gutter;
  return {
    texts,
    overflow: introduction.overflow,
    plateArea: isLandscape
      ? {...area, x: area.x + textWidth, width: area.width - textWidth}
      : getAreaBelow(area, getBottom(texts) + 2 * gutter),
    alignment: isLandscape ? {x: 1, y: 0} : {x: 0, y: 1},
  };
}
