/** Wrapping text to a width. Nothing here drops a character. */

import {normalizeLine} from '@/utils/normalizeLine';

import {measurePrefix, measureText, type Font} from './measureText';

/** A word, or one character of a script that is written without spaces. */
const UNBREAKABLE_RUN = /[^\s\u0E00-\u0E7F\u2E80-\u9FFF\uF900-\uFAFF]+|\S/gu;
const SHRINK_FACTOR = 0.96;

/** Breaks at a space, or between characters in a line that has no space. */
function takeLine(text: string, font: Font, maxWidth: number): string {
  const {length} = measurePrefix(text, font, maxWidth);
  if (length === text.length) return text;
  const spaceIndex = text.lastIndexOf(' ', length);
  return text.slice(0, spaceIndex > 0 ? spaceIndex : Math.max(1, length));
}

/** `line` has passed through `normalizeLine`. */
export function wrapLine(line: string, font: Font, maxWidth: number): string[] {
  const lines: string[] = [];
  let remainder = line;
  while (remainder !== '') {
    const head = takeLine(remainder, font, maxWidth);
    lines.push(head);
    remainder = remainder.slice(head.length).trimStart();
  }
  return lines;
}

/** Keeps line breaks, and one empty line between paragraphs. */
export function wrapText(text: string, font: Font, maxWidth: number): string[] {
  return text
    .trim()
    .split(/\r\n|[\r\n]/)
    .map(normalizeLine)
    .filter((line, index, lines) => line || lines[index - 1])
    .flatMap(line => (line ? wrapLine(line, font, maxWidth) : ['']));
}

export function canWrapWholeWords(
  line: string,
  font: Font,
  maxWidth: number,
): boolean {
  const words = line.match(UNBREAKABLE_RUN) ?? [];
  return words.every(word => measureText(word, font) <= maxWidth);
}

/** Reduces `font` until `line` wraps into `maxLineCount` lines of whole words. */
export function shrinkToFit(
  line: string,
  font: Font,
  maxWidth: number,
  maxLineCount = 1,
): Font {
  const fits =
    canWrapWholeWords(line, font, maxWidth) &&
    wrapLine(line, font, maxWidth).length <= maxLineCount;
  if (fits) return font;
  const smallerFont = {...font, size: font.size * SHRINK_FACTOR};
  return shrinkToFit(line, smallerFont, maxWidth, maxLineCount);
}
