import countBy from 'lodash/countBy';

import {CancelledError} from '@/utils/cancellation';
import {describeError} from '@/utils/errors';
import {formatCount, formatNumber} from '@/utils/format';

import type {SkipReason, StraightenResult} from './straightenItems';

const SKIP_TEXTS: Record<SkipReason, (count: number) => string> = {
  alreadyStraight: count => `${formatNumber(count)} already straight`,
  noVerticals: count => `${formatNumber(count)} with no clear verticals`,
  tooSteep: count => `${formatNumber(count)} too steep`,
  video: count => formatCount(count, 'video'),
  absent: count => `${formatNumber(count)} not on this device`,
  failed: count => `${formatNumber(count)} that could not be opened`,
};

function describeStop(error: unknown): string {
  if (!error) return '';
  return error instanceof CancelledError
    ? ', then stopped'
    : `, then stopped. ${describeError(error)}`;
}

/** "Straightened 9 photos. Not changed: 2 already straight, 1 video" */
export function summariseStraightening({
  changes,
  skipReasons,
  error,
}: StraightenResult): string {
  const counts = countBy(skipReasons);
  const skipTexts = Object.entries(SKIP_TEXTS).flatMap(([reason, getText]) => {
    const count = counts[reason];
    return count ? getText(count) : [];
  });
  const photos =
    changes.length > 0 ? formatCount(changes.length, 'photo') : 'no photos';
  const summary = `Straightened ${photos}${describeStop(error)}`;
  return skipTexts.length > 0
    ? `${summary}. Not changed: ${skipTexts.join(', ')}`
    : summary;
}
