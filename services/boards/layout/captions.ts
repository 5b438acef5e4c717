/** The text under a plate. It starts on the plate's left edge and is never wider. */

import type {Rect} from '@/services/capabilities/media';
import type {Item} from '@/services/records/records';

import {fitCaption} from '../text/fitCaption';
import {normalizeLine, truncateText} from '../text/fitText';
import {measureText} from '../text/measureText';
import type {PlacedText, Plate, TextSpan} from './page';
import {
  LINE_HEIGHT_EM,
  placeSpans,
  placeText,
  type LinePosition,
} from './textLines';

const FIRST_BASELINE_EM = 1.62;
const NUMBER_WIDTH_EM = 1.35;
export const NUMBER_INDENT_EM = 1.9;

const EN_SPACE = '\u2002';
/** After a title, less room than this is left empty. */
const MIN_DETAILS_WIDTH_EM = 4;

function fitTitle(item: Item, size: number, maxWidth: number): TextSpan {
  const title = normalizeLine(item.title ?? '');
  const weight = 'medium';
  return {text: truncateText(title, {weight, size}, maxWidth), weight};
}

function fitDetails(item: Item, size: number, maxWidth: number): TextSpan {
  const weight = 'regular';
  return {text: fitCaption(item, {weight, size}, maxWidth), weight};
}

/** The title and the tag caption, one line each, without empty lines. */
export function fitCaptionLines(
  item: Item,
  fontSize: number,
  maxWidth: number,
): TextSpan[] {
  return [
    fitTitle(item, fontSize, maxWidth),
    fitDetails(item, fontSize, maxWidth),
  ].filter(line => line.text !== '');
}

/** The title and the tag caption, as the spans of a single line. */
export function fitInlineCaption(
  item: Item,
  fontSize: number,
  maxWidth: number,
): TextSpan[] {
  const title = fitTitle(item, fontSize, maxWidth);
  if (title.text === '') return [fitDetails(item, fontSize, maxWidth)];

  const lead = {...title, text: title.text + EN_SPACE};
  const remainingWidth =
    maxWidth - measureText(lead.text, {weight: lead.weight, size: fontSize});
  if (remainingWidth < MIN_DETAILS_WIDTH_EM * fontSize) return [title];

  const details = fitDetails(item, fontSize, remainingWidth);
  return details.text === '' ? [title] : [lead, details];
}

export function placePlateNumber(
  plate: Plate,
  fontSize: number,
  {x, baseline}: Omit<LinePosition, 'width'>,
): PlacedText {
  return placeText(
    String(plate.number).padStart(2, '0'),
    {weight: 'medium', size: fontSize},
    {x, baseline, width: NUMBER_WIDTH_EM * fontSize},
  );
}

/** The width that the plate number leaves for the lines under `frame`. */
export function getCaptionWidth(frame: Rect, fontSize: number): number {
  return frame.width - NUMBER_INDENT_EM * fontSize;
}

/** The plate number, with `lines` in a hanging indent beside it. */
export function placeNumberedCaption(
  plate: Plate,
  frame: Rect,
  lines: TextSpan[],
  fontSize: number,
): PlacedText[] {
  if (frame.width < NUMBER_WIDTH_EM * fontSize) return [];
  const baseline = frame.y + frame.height + FIRST_BASELINE_EM * fontSize;
  return [
    placePlateNumber(plate, fontSize, {x: frame.x, baseline}),
    ...lines.map((line, index) =>
      placeSpans([line], fontSize, {
        x: frame.x + NUMBER_INDENT_EM * fontSize,
        baseline: baseline + index * LINE_HEIGHT_EM * fontSize,
        width: getCaptionWidth(frame, fontSize),
      }),
    ),
  ];
}
