/** Plates with their captions, which start on a plate's left edge and are never wider. */

import type {BoardFormat} from '@/constants/boardFormats';
import type {Rect} from '@/services/capabilities/media';

import {fitCaption} from '../text/fitCaption';
import {arrangePlates, type FramedPlate} from './arrangePlates';
import {getArea, type Alignment} from './block';
import {
  mergePageParts,
  type BoardPage,
  type PlacedText,
  type Plate,
} from './page';
import {placePicture} from './plates';
import {
  LINE_HEIGHT_EM,
  placeLines,
  placeText,
  type LinePosition,
} from './textLines';

const FIRST_BASELINE_EM = {poster: 1.55, paged: 1.55, feed: 1.2};
const NUMBER_WIDTH_EM = 1.35;
export const NUMBER_INDENT_EM = 1.9;
/** The caption band grows by at most this fraction of a typical plate's side. */
const MAX_BAND_GROWTH = 0.15;

export function formatPlateNumber(number: number): string {
  return String(number).padStart(2, '0');
}

export function placePlateNumber(
  plate: Plate,
  fontSize: number,
  {x, baseline}: Omit<LinePosition, 'width'>,
): PlacedText {
  return placeText(
    formatPlateNumber(plate.number),
    {weight: 'medium', size: fontSize},
    {x, baseline, width: NUMBER_WIDTH_EM * fontSize},
  );
}

const getBaselineOffset = ({kind, captionSize}: BoardFormat) =>
  FIRST_BASELINE_EM[kind] * captionSize;

function getFirstLine(
  frame: Rect,
  format: BoardFormat,
  indent = 0,
): LinePosition {
  const baseline = frame.y + frame.height + getBaselineOffset(format);
  return {x: frame.x + indent, baseline, width: frame.width - indent};
}

export function placeNumberUnder(
  {plate, frame}: FramedPlate,
  format: BoardFormat,
): Partial<BoardPage> {
  const fontSize = format.captionSize;
  return frame.width < NUMBER_WIDTH_EM * fontSize
    ? {omissions: [{name: 'number', plate}]}
    : {
        texts: [placePlateNumber(plate, fontSize, getFirstLine(frame, format))],
      };
}

function placePlate(
  framed: FramedPlate,
  format: BoardFormat,
  maxLineCount: number,
) {
  const {plate, frame} = framed;
  const fontSize = format.captionSize;
  const isFeed = format.kind === 'feed';
  const indent = isFeed ? 0 : NUMBER_INDENT_EM * fontSize;
  const firstLine = getFirstLine(frame, format, indent);
  const {lines, omitted} = fitCaption(plate.caption, {
    fontSize,
    width: firstLine.width,
    maxLineCount,
    prefersOneLine: isFeed,
  });
  return {
    lineCount: lines.length,
    parts: [
      placePicture(plate, frame, format.hairline),
      isFeed ? {} : placeNumberUnder(framed, format),
      {
        texts: placeLines(lines, fontSize, firstLine),
        omissions: omitted.map(({name}) => ({name, plate})),
      },
    ],
  };
}

/** Arranges `plates` in `area`, and again with a deeper band if captions need one. */
export function placeCaptionedPlates(
  plates: Plate[],
  format: BoardFormat,
  area: Rect,
  alignment?: Alignment,
): BoardPage {
  const {gutter, captionBand, captionSize} = format;
  const lineHeight = LINE_HEIGHT_EM * captionSize;
  // The last baseline may lie in the first half of the gutter.
  const depth = captionBand + gutter / 2 - getBaselineOffset(format);
  const bandLineCount = 1 + Math.floor(depth / lineHeight);
  const maxGrowth = MAX_BAND_GROWTH * Math.sqrt(getArea(area) / plates.length);

  function placeAll(lineCount: number, maxLineCount = lineCount) {
    const band = captionBand + (lineCount - bandLineCount) * lineHeight;
    const space = {area, gutter, captionBand: band};
    return arrangePlates(plates, space, alignment).map(framed =>
      placePlate(framed, format, maxLineCount),
    );
  }

  const maxLineCount = bandLineCount + Math.floor(maxGrowth / lineHeight);
  const trial = placeAll(bandLineCount, maxLineCount);
  const neededCount = Math.max(...trial.map(({lineCount}) => lineCount));
  const placed = neededCount > bandLineCount ? placeAll(neededCount) : trial;
  return mergePageParts(placed.flatMap(({parts}) => parts));
}
