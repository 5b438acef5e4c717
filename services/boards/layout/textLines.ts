/** Places lines of text, and the app mark, by their baselines. */

import {APP_NAME} from '@/constants/mark';

import type {TextSpan} from '../text/flowPhrases';
import {measureText, type Font} from '../text/measureText';
import type {BoardPage, PlacedText} from './page';

export type LinePosition = {x: number; baseline: number; width: number};

export const LINE_HEIGHT_EM = 1.35;
export const CAP_HEIGHT_EM = 0.727;

/** From a line's top. Inter's capitals are centred in its line box. */
export const BASELINE_OFFSET_EM = (LINE_HEIGHT_EM + CAP_HEIGHT_EM) / 2;

/** Between the mark and other text on its line. */
export const MARK_GAP_EM = 1.5;
const ARCH_SIZE_EM = 0.95;
const ARCH_GAP_EM = 0.25;
/** The arch stands this far down its view box. */
const ARCH_BASE_FRACTION = 23 / 24;

function placeSpans(
  spans: TextSpan[],
  fontSize: number,
  {x, baseline, width}: LinePosition,
): PlacedText {
  const y = baseline - BASELINE_OFFSET_EM * fontSize;
  const height = LINE_HEIGHT_EM * fontSize;
  return {frame: {x, y, width, height}, fontSize, spans};
}

export function placeText(
  text: string,
  {weight, size}: Font,
  position: LinePosition,
): PlacedText {
  return placeSpans([{text, weight}], size, position);
}

/** `position` is that of the first line. */
export function placeLines(
  lines: TextSpan[][],
  fontSize: number,
  position: LinePosition,
): PlacedText[] {
  return lines.map((spans, index) =>
    placeSpans(spans, fontSize, {
      ...position,
      baseline: position.baseline + index * LINE_HEIGHT_EM * fontSize,
    }),
  );
}

export function placeTextFlushRight(
  text: string,
  font: Font,
  right: number,
  baseline: number,
): PlacedText {
  const width = measureText(text, font);
  return placeText(text, font, {x: right - width, baseline, width});
}

export function measureMark(fontSize: number): number {
  const nameWidth = measureText(APP_NAME, {weight: 'regular', size: fontSize});
  return (ARCH_SIZE_EM + ARCH_GAP_EM) * fontSize + nameWidth;
}

/** The arch and the app's name, in caption style, starting at `x`. */
export function placeMark(
  fontSize: number,
  x: number,
  baseline: number,
): Partial<BoardPage> {
  const font: Font = {weight: 'regular', size: fontSize};
  const right = x + measureMark(fontSize);
  const size = ARCH_SIZE_EM * fontSize;
  const y = baseline - ARCH_BASE_FRACTION * size;
  return {
    marks: [{x, y, width: size, height: size}],
    texts: [placeTextFlushRight(APP_NAME, font, right, baseline)],
  };
}
