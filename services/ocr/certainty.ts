/** Whether a suggestion is certain enough for "Use all", or is only offered. */

import difference from 'lodash/difference';

import {isDirectlyBelow} from './layout';
import {isLegible, isNoise} from './legibility';
import {isAllCapitals, tidyPhrase} from './phrases';
import {DISPLAY_SIZE_RATIO, isSameStyle, type TitleLine} from './titleLines';

const MAX_LABEL_LINE_COUNT = 5;
// In lines. A name further from the title is likely to be the publisher's.
const MAX_AUTHOR_DISTANCE = 2;
// In line heights.
const MAX_LINE_GAP = 2;

const INITIAL = /\b\p{Lu}\. /u;

const getMaxSize = (lines: TitleLine[]) =>
  Math.max(0, ...lines.map(line => line.typeSize));

/** "SMALL COUNTRY" above "HOMES", in one size, is an author or half the title. */
function isAmbiguousName(line: TitleLine, titleLine: TitleLine): boolean {
  const [upper, lower] =
    line.box.y < titleLine.box.y ? [line, titleLine] : [titleLine, line];
  return (
    !INITIAL.test(line.text) &&
    isSameStyle(line, titleLine) &&
    isDirectlyBelow(upper, lower, MAX_LINE_GAP)
  );
}

/** `titleLines` are among `pageLines`. */
export function isTitleCertain(
  titleLines: TitleLine[],
  pageLines: TitleLine[],
  hasCredit: boolean,
): boolean {
  const title = titleLines.map(line => line.text).join(' ');
  const isFragment = !hasCredit && /^\p{Ll}/u.test(title);
  if (isFragment || !isLegible(title)) return false;
  const titleSize = getMaxSize(titleLines);
  const otherLines = difference(pageLines, titleLines).filter(
    line => !isNoise(line.text),
  );
  const smallLines = otherLines.filter(
    line => titleSize >= DISPLAY_SIZE_RATIO * line.typeSize,
  );
  const isRunningText =
    !hasCredit && otherLines.length - smallLines.length >= MAX_LABEL_LINE_COUNT;
  if (isRunningText) return false;
  if (titleLines.some(line => line.isDated)) return true;

  const hasLargerLine =
    getMaxSize(otherLines.filter(line => line.isAfterByline)) >=
    DISPLAY_SIZE_RATIO * titleSize;
  const isDisplayType = smallLines.length > 0 || isAllCapitals(title);
  const hasAmbiguousName = otherLines
    .filter(line => line.isPossibleAuthor)
    .some(line =>
      titleLines.some(titleLine => isAmbiguousName(line, titleLine)),
    );
  return !hasLargerLine && !(isDisplayType && hasAmbiguousName);
}

/** For a `name` that is known only by its shape. */
export function isAuthorCertain(
  name: string | undefined,
  titleLines: TitleLine[],
  pageLines: TitleLine[],
): boolean {
  const nameIndex = pageLines.findIndex(line => tidyPhrase(line.text) === name);
  const isInCaption = nameIndex === -1;
  return (
    isInCaption ||
    titleLines.some(
      line =>
        Math.abs(pageLines.indexOf(line) - nameIndex) <= MAX_AUTHOR_DISTANCE,
    )
  );
}
