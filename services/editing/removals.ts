import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';

import {getTermLabel} from '@/constants/vocabulary';
import {
  getTagKey,
  getTagLabel,
  listContextIds,
  listFilingIds,
} from '@/services/records/filing';
import type {Item, RecordChange} from '@/services/records/records';
import {formatCount} from '@/utils/format';

const listTermIds = (item: Item) => [
  ...listFilingIds(item),
  ...listContextIds(item),
];

/** "Removed Civic, Atrium". Null for a change that took nothing away. */
export function describeRemoval({
  previous,
  next,
}: RecordChange<Item>): string | null {
  if (!previous) return null;
  const projectCount = difference(previous.projectIds, next.projectIds).length;
  const labels = [
    ...difference(listTermIds(previous), listTermIds(next)).map(getTermLabel),
    ...differenceBy(previous.tags, next.tags, getTagKey).map(getTagLabel),
    previous.rating > 0 &&
      next.rating === 0 &&
      formatCount(previous.rating, 'star'),
    previous.favourite && !next.favourite && 'from favourites',
    projectCount > 0 && `from ${formatCount(projectCount, 'project')}`,
  ].filter(Boolean);
  return labels.length > 0 ? `Removed ${labels.join(', ')}` : null;
}
