import sum from 'lodash/sum';

import {NEW_COLUMN, NEW_ROW} from './row';

/**
 * The steps that put pictures side by side in `partCount` parts whose sums of
 * `aspects` are about equal, with `breakStep` between parts.
 */
export function splitEvenly(
  aspects: number[],
  partCount: number,
  breakStep: string,
): string {
  const partAspect = sum(aspects) / partCount;
  let aspectSum = 0;
  const partIndexes = aspects.map(aspect => {
    aspectSum += aspect;
    return Math.floor((aspectSum - aspect / 2) / partAspect);
  });
  const steps = partIndexes
    .slice(1)
    .map((part, index) =>
      part === partIndexes[index] ? NEW_COLUMN : breakStep,
    );
  return steps.join('') + NEW_ROW;
}
