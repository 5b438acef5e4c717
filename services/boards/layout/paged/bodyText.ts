/** Notes and the introduction: text that runs on from page to page. */

import sumBy from 'lodash/sumBy';

import type {BoardFormat} from '@/constants/boardFormats';
import type {Rect} from '@/services/capabilities/media';

import {wrapText} from '../../text/wrapText';
import {NUMBER_INDENT_EM, placePlateNumber} from '../captions';
import {getPictureArea, type PlacedText, type Plate} from '../page';
import {BASELINE_OFFSET_EM, LINE_HEIGHT_EM, placeText} from '../textLines';

/** `plate` is set on the lines of its note. */
export type BodyLine = {text: string; fontSize: number; plate?: Plate};

const TOLERANCE = 1e-6;

const getLineHeight = (line: BodyLine) => LINE_HEIGHT_EM * line.fontSize;

export const measureBodyLines = (lines: BodyLine[]) =>
  sumBy(lines, getLineHeight);

/** The notes of `plates` at the page's width, with an empty line between two. */
export function listNoteLines(
  plates: Plate[],
  format: BoardFormat,
): BodyLine[] {
  const fontSize = format.captionSize;
  const width = getPictureArea(format).width - NUMBER_INDENT_EM * fontSize;
  return plates
    .filter(plate => plate.note.trim() !== '')
    .flatMap(plate =>
      [
        '',
        ...wrapText(plate.note, {weight: 'regular', size: fontSize}, width),
      ].map(text => ({text, fontSize, plate})),
    )
    .slice(1);
}

/**
 * Places the `lines` that fit `area`, and returns the others. A note starts with
 * its plate's number, unless it is that of `plateAbove`.
 */
export function placeBodyLines(
  lines: BodyLine[],
  area: Rect,
  plateAbove?: Plate,
) {
  const texts: PlacedText[] = [];
  let numberedPlate = plateAbove;
  let y = area.y;
  let placedCount = 0;
  for (const line of lines) {
    if (y + getLineHeight(line) > area.y + area.height + TOLERANCE) break;
    const {text, fontSize: size, plate} = line;
    const baseline = y + BASELINE_OFFSET_EM * size;
    if (plate && plate !== numberedPlate && text !== '') {
      texts.push(placePlateNumber(plate, size, {x: area.x, baseline}));
      numberedPlate = plate;
    }
    const indent = plate ? NUMBER_INDENT_EM * size : 0;
    const position = {x: area.x + indent, baseline, width: area.width - indent};
    texts.push(placeText(text, {weight: 'regular', size}, position));
    y += getLineHeight(line);
    placedCount += 1;
  }
  return {texts, overflow: lines.slice(placedCount)};
}
