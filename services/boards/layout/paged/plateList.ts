/** The list of plates that ends a paged Board. */

import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import {BOARD_COLORS, type BoardFormat} from '@/constants/boardFormats';
import type {Rect} from '@/services/capabilities/media';
import {formatDate} from '@/utils/dates';

import {createPhrases} from '../../text/fitCaption';
import {EN_SPACE, flowPhrases, type TextSpan} from '../../text/flowPhrases';
import type {Font} from '../../text/measureText';
import {NUMBER_INDENT_EM, placePlateNumber} from '../captions';
import {
  getPictureArea,
  mergePageParts,
  type BoardPage,
  type Plate,
} from '../page';
import {
  BASELINE_OFFSET_EM,
  CAP_HEIGHT_EM,
  LINE_HEIGHT_EM,
  placeLines,
  placeText,
  placeTextFlushRight,
} from '../textLines';

// In multiples of the caption size.
const HEADING_SIZE_EM = 1.65;
const HEADING_HEIGHT_EM = 3.3;
const PAGE_NUMBER_WIDTH_EM = 3;
const MIN_PADDING_EM = 0.15;
const MAX_PADDING_EM = 0.6;

type Entry = {plate: Plate; pageNumber: number; lines: TextSpan[][]};

function getTextWidth(format: BoardFormat): number {
  const marginsEm = NUMBER_INDENT_EM + PAGE_NUMBER_WIDTH_EM;
  return getPictureArea(format).width - marginsEm * format.captionSize;
}

/** A plate with no caption is listed by its capture date. */
function flowDescription(
  {caption, item}: Plate,
  format: BoardFormat,
): TextSpan[][] {
  const parts = caption.filter(part => part.group !== 'tags');
  if (parts.length === 0)
    return [[{text: formatDate(item.capturedAt), weight: 'regular'}]];
  return flowPhrases(
    createPhrases(parts, EN_SPACE),
    format.captionSize,
    getTextWidth(format),
  );
}

/** The text is centred vertically in `row`, under a hairline. */
function placeRow(
  {plate, pageNumber, lines}: Entry,
  format: BoardFormat,
  row: Rect,
) {
  const {captionSize: size, hairline} = format;
  const padding = (row.height - lines.length * LINE_HEIGHT_EM * size) / 2;
  const baseline = row.y + padding + BASELINE_OFFSET_EM * size;
  const x = row.x + NUMBER_INDENT_EM * size;
  const font: Font = {weight: 'regular', size};
  return {
    rules: [{frame: {...row, height: hairline}, color: BOARD_COLORS.outline}],
    texts: [
      placePlateNumber(plate, size, {x: row.x, baseline}),
      ...placeLines(lines, size, {x, baseline, width: getTextWidth(format)}),
      placeTextFlushRight(`${pageNumber}`, font, row.x + row.width, baseline),
    ],
  };
}

/** The pages that follow `platePages`. Rows close up to share one where they can. */
export function placePlateList(
  platePages: BoardPage[],
  format: BoardFormat,
): BoardPage[] {
  const size = format.captionSize;
  const entries = platePages.flatMap(({pictures}, index) =>
    pictures.map(({plate}) => ({
      plate,
      pageNumber: index + 1,
      lines: flowDescription(plate, format),
    })),
  );
  const getTextHeight = ({lines}: Entry) =>
    lines.length * LINE_HEIGHT_EM * size;

  let area = getPictureArea(format, platePages.length + 1);
  let y = area.y + HEADING_HEIGHT_EM * size;
  const bottom = area.y + area.height;
  const spareHeight = Math.floor(bottom - y - sumBy(entries, getTextHeight));
  const padding = clamp(
    spareHeight / entries.length / 2,
    MIN_PADDING_EM * size,
    MAX_PADDING_EM * size,
  );

  const font: Font = {weight: 'medium', size: HEADING_SIZE_EM * size};
  const baseline = area.y + CAP_HEIGHT_EM * font.size;
  const heading = placeText('List of plates', font, {...area, baseline});
  const pages: Partial<BoardPage>[][] = [[{texts: [heading]}]];
  for (const entry of entries) {
    const height = getTextHeight(entry) + 2 * padding;
    if (y + height > bottom) {
      pages.push([]);
      area = getPictureArea(format, platePages.length + pages.length);
      y = area.y;
    }
    pages.at(-1)?.push(placeRow(entry, format, {...area, y, height}));
    y += height;
  }
  return pages.map(mergePageParts);
}
