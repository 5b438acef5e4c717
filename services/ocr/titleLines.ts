/** Reduces a page to the lines that could be part of a title. */

import type {Credit} from './bylines';
import {estimateTypeSize, type LevelLine} from './layout';
import {isStrayLine} from './legibility';
import {BOILERPLATE, isNameShaped} from './names';
import {CAPTION_SEPARATOR, isAllCapitals, tidyPhrase} from './phrases';
import {findLifeDates} from './years';

const SAME_SIZE_RATIO = 0.9;
export const DISPLAY_SIZE_RATIO = 1.3;

const FIELD_NAME = /^(?:title|project|date|year|built|completed) ?:/i;

// After a preposition the year is part of the title: "Architecture since 1900".
const TRAILING_DATE =
  /(?<!\b(?:after|before|from|in|of|since|to|until))(?:, ?| \(?)(?:(?:ca?\.|circa|about|built|designed) ?)?(?:1[4-9]|20)\d\d(?: ?[-–—/] ?\d{1,4})?\)?\.?$/i;
const DATE_LINE =
  /^(?:built|completed|designed|opened|circa|ca?\.)(?: in)? \d/i;

export type TitleLine = LevelLine & {
  typeSize: number;
  /** A date followed `text`, as in a label's "Town Hall, 1952". */
  isDated: boolean;
  /** No author is credited elsewhere, and this line could name one. */
  isPossibleAuthor: boolean;
  isAfterByline: boolean;
  /** Set well above the size of the page's smallest text. */
  isDisplayType: boolean;
};

export function isSameStyle(
  a: TitleLine,
  b: TitleLine,
  minSizeRatio = SAME_SIZE_RATIO,
): boolean {
  const sizes = [a.typeSize, b.typeSize];
  return (
    isAllCapitals(a.text) === isAllCapitals(b.text) &&
    Math.min(...sizes) >= minSizeRatio * Math.max(...sizes)
  );
}

/** The rest of "Alvar Aalto (1898–1976), Town Hall". Other credits leave none. */
function removeCredit(text: string): string {
  const ends = findLifeDates(text).map(({end}) => end);
  const rest = ends.length > 0 ? text.slice(Math.max(...ends)) : '';
  return rest.replace(/^(?:[^(]*\))?[,.:]? ?/, '');
}

function removeInlineAuthor(text: string, author: string | undefined): string {
  const parts = text.split(CAPTION_SEPARATOR);
  const otherParts = parts.filter(part => tidyPhrase(part) !== author);
  const hasAuthor = parts.length > 1 && otherParts.length < parts.length;
  return hasAuthor ? otherParts.join(', ') : text;
}

/** "AMERICAN CITIES" in the largest type is no author if a smaller line can be. */
function excludeLargestNames(lines: TitleLine[]): TitleLine[] {
  const largestSize =
    SAME_SIZE_RATIO * Math.max(...lines.map(line => line.typeSize));
  const smallerNames = lines.filter(
    line => line.isPossibleAuthor && line.typeSize < largestSize,
  );
  if (smallerNames.length === 0) return lines;
  return lines.map(line => ({
    ...line,
    isPossibleAuthor: smallerNames.includes(line),
  }));
}

/** `lines` is in reading order, and `credits` index into it. */
export function listTitleLines(
  lines: LevelLine[],
  credits: Credit[],
  likelyAuthor: string | undefined,
): TitleLine[] {
  const creditIndexes = new Set(credits.flatMap(credit => credit.lineIndexes));
  const bylineIndex =
    credits.find(credit => credit.isByline)?.lineIndexes[0] ?? Infinity;
  const minTypeSize = Math.min(...lines.map(estimateTypeSize));
  const titleLines = lines.flatMap((line, index) => {
    const caption = creditIndexes.has(index)
      ? removeCredit(line.text)
      : line.text.replace(FIELD_NAME, '');
    const undatedText = caption.replace(TRAILING_DATE, '');
    const text = removeInlineAuthor(undatedText, likelyAuthor).trim();
    if (
      !/\p{L}/u.test(text) ||
      isStrayLine(text) ||
      BOILERPLATE.test(text) ||
      DATE_LINE.test(caption)
    )
      return [];
    const isDated = undatedText !== caption;
    const isName = isDated
      ? tidyPhrase(text) === likelyAuthor
      : isNameShaped(text);
    const typeSize = estimateTypeSize(line);
    return {
      text,
      box: line.box,
      typeSize,
      isDated,
      isPossibleAuthor: credits.length === 0 && isName,
      isAfterByline: index > bylineIndex,
      isDisplayType: typeSize >= DISPLAY_SIZE_RATIO * minTypeSize,
    };
  });
  return excludeLargestNames(titleLines);
}
