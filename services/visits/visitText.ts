import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';

import type {ItemPreview} from '@/services/archive/itemColumns';
import {formatDate} from '@/utils/dates';
import {formatCount} from '@/utils/format';

export function findMostCommon(
  items: ItemPreview[],
  field: 'title' | 'placeName',
): string | undefined {
  const counts = countBy(items.flatMap(item => item[field] || []));
  return maxBy(Object.keys(counts), name => counts[name]);
}

/** "18 October 2026 · 10:05–11:20 · 23 photos". `items` are in capture order. */
export function describeVisit(items: ItemPreview[]): string {
  const ends = [...items.slice(0, 1), ...items.slice(-1)];
  const dates = new Set(ends.map(item => formatDate(item.capturedAt)));
  const times = new Set(ends.map(item => item.capturedAt.slice(11, 16)));
  return [
    [...dates].join(' – '),
    dates.size === 1 && [...times].join('–'),
    formatCount(items.length, 'photo'),
  ]
    .filter(Boolean)
    .join(' · ');
}
