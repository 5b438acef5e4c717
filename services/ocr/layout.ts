/** How recognised lines sit on a page: their order, size and grouping. */

import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type {Point} from '@/services/capabilities/capture';
import type {TextLine} from '@/services/capabilities/ocr';

/** A line on a page that has been turned level. */
export type LevelLine = Omit<TextLine, 'angle'>;

/** Rotates clockwise about the image's top left corner. */
export function rotatePoint({x, y}: Point, radians: number): Point {
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  return {x: x * cos - y * sin, y: x * sin + y * cos};
}

/** The median over characters, so that long lines count most. */
export function estimatePageAngle(lines: TextLine[]): number {
  let remainingLength = sumBy(lines, ({text}) => text.length) / 2;
  const medianLine = sortBy(lines, 'angle').find(
    ({text}) => (remainingLength -= text.length) <= 0,
  );
  return medianLine?.angle ?? 0;
}

/** Undoes the tilt of a handheld or sideways photo. */
export function levelLines(lines: TextLine[]): LevelLine[] {
  const pageAngle = estimatePageAngle(lines);
  return lines.map(({text, box}) => ({
    text,
    box: {...box, ...rotatePoint(box, -pageAngle)},
  }));
}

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

const getCenterY = ({box}: LevelLine) => box.y + box.height / 2;

function isSameRow(upper: LevelLine, lower: LevelLine): boolean {
  const tolerance = Math.min(upper.box.height, lower.box.height) / 2;
  return (
    getCenterY(lower) - getCenterY(upper) < tolerance &&
    !isSameColumn(upper, lower)
  );
}

function isSameColumn({box: a}: LevelLine, {box: b}: LevelLine): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width;
}

/** Top to bottom, and left to right among lines that share a row. */
export function sortIntoReadingOrder(lines: LevelLine[]): LevelLine[] {
  return groupConsecutive(sortBy(lines, getCenterY), isSameRow).flatMap(row =>
    sortBy(row, ({box}) => box.x),
  );
}

/** Descenders inflate a box's height, so character width counts too. */
export function estimateTypeSize({text, box}: LevelLine): number {
  return Math.sqrt((box.height * box.width) / text.length);
}

/** `maxGap` is in line heights. */
export function isDirectlyBelow(
  upper: LevelLine,
  lower: LevelLine,
  maxGap: number,
): boolean {
  const gap = lower.box.y - (upper.box.y + upper.box.height);
  const lineHeight = Math.max(upper.box.height, lower.box.height);
  return isSameColumn(upper, lower) && gap < maxGap * lineHeight;
}
