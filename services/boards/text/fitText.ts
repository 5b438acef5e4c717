/** Truncating and wrapping text to a width. */

import {measureText, type Font} from './measureText';

const ELLIPSIS = '…';
const TRAILING_SEPARATORS = /[\s·.,;:–—-]+$/;

/** One line of composed characters, without control characters. */
export function normalizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** The longest prefix of whole code points that is at most `maxWidth` wide. */
function takePrefix(text: string, font: Font, maxWidth: number): string {
  let length = 0;
  let width = 0;
  for (const character of text) {
    width += measureText(character, font);
    if (width > maxWidth) break;
    length += character.length;
  }
  return text.slice(0, length);
}

/** Keeps a partial word that is most of `prefix`, but never part of a number. */
function dropPartialWord(prefix: string, text: string): string {
  const spaceIndex = text.lastIndexOf(' ', prefix.length);
  const splitsNumber = /\d/.test(text.charAt(prefix.length));
  const minLength = splitsNumber ? 1 : prefix.length / 2;
  return spaceIndex >= minLength ? prefix.slice(0, spaceIndex) : prefix;
}

/** Empty when not even one character fits before the ellipsis. */
export function truncateText(
  text: string,
  font: Font,
  maxWidth: number,
): string {
  if (measureText(text, font) <= maxWidth) return text;
  const prefix = takePrefix(text, font, maxWidth - measureText(ELLIPSIS, font));
  const kept = dropPartialWord(prefix, text).replace(TRAILING_SEPARATORS, '');
  return kept === '' ? '' : kept + ELLIPSIS;
}

/** Breaks at a space, or between characters in a line that has no space. */
function takeLine(text: string, font: Font, maxWidth: number): string {
  const prefix = takePrefix(text, font, maxWidth);
  if (prefix === text) return text;
  const spaceIndex = text.lastIndexOf(' ', prefix.length);
  return spaceIndex > 0 ? text.slice(0, spaceIndex) : prefix;
}

/** Keeps line breaks. Text beyond `maxLineCount` ends in an ellipsis. */
export function wrapText(
  text: string,
  font: Font,
  maxWidth: number,
  maxLineCount: number,
): string[] {
  const paragraphs = text.split(/[\r\n]/).map(normalizeLine);
  const lines: string[] = [];
  for (let remainder of paragraphs) {
    while (remainder !== '' && lines.length <= maxLineCount) {
      const line = takeLine(remainder, font, maxWidth);
      lines.push(line);
      remainder = remainder.slice(line.length).trimStart();
    }
  }
  if (lines.length <= maxLineCount) return lines;
  const lastLine = `${lines[maxLineCount - 1]}${ELLIPSIS}`;
  return [
    ...lines.slice(0, maxLineCount - 1),
    truncateText(lastLine, font, maxWidth),
  ];
}
