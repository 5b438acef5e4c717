/** How recognised lines sit on a page: their order, size and grouping. */

import sortBy from 'lodash/sortBy';

import type {TextLine} from '@/services/capabilities/reading';

/** Splits `values` into runs, wherever `isContinuation` is false. */
export function groupConsecutive<Value>(
  values: Value[],
  isContinuation: (previous: Value, next: Value) => boolean,
): Value[][] {
  const groups: Value[][] = [];
  values.forEach((value, index) => {
    const previous = values[index - 1];
    if (previous && isContinuation(previous, value)) groups.at(-1)?.push(value);
    else groups.push([value]);
  });
  return groups;
}

const getCenterY = ({box}: TextLine) => box.y + box.height / 2;

function isSameRow(upper: TextLine, lower: TextLine): boolean {
  const tolerance = Math.min(upper.box.height, lower.box.height) / 2;
  return (
    getCenterY(lower) - getCenterY(upper) < tolerance &&
    !isSameColumn(upper, lower)
  );
}

function isSameColumn({box: a}: TextLine, {box: b}: TextLine): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width;
}

/** Top to bottom, and left to right among lines that share a row. */
export function sortIntoReadingOrder(lines: TextLine[]): TextLine[] {
  return groupConsecutive(sortBy(lines, getCenterY), isSameRow).flatMap(row =>
    sortBy(row, ({box}) => box.x),
  );
}

/** Descenders and tilt inflate a box's height, so character width counts too. */
export function estimateTypeSize({text, box}: TextLine): number {
  return Math.sqrt((box.height * box.width) / text.length);
}

/** `maxGap` is in line heights. */
export function isDirectlyBelow(
  upper: TextLine,
  lower: TextLine,
  maxGap: number,
): boolean {
  const gap = lower.box.y - (upper.box.y + upper.box.height);
  const lineHeight = Math.max(upper.box.height, lower.box.height);
  return isSameColumn(upper, lower) && gap < maxGap * lineHeight;
}
