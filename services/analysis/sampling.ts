import times from 'lodash/times';

const GOLDEN_RATIO = (Math.sqrt(5) + 1) / 2;

/**
 * One position in each of `count` equal parts of `length`. They are unevenly
 * spaced, so that they cannot all fall on the windows of a regular façade.
 */
export function listSamplePositions(length: number, count: number): number[] {
  return times(count, index => {
    const jitter = ((index + 1) * GOLDEN_RATIO) % 1;
    return Math.floor(((index + jitter) * length) / count);
  });
}
