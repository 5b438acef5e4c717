/** The orders of results. Each is descending, and falls back on capture time. */

import {sql, type SQL} from 'drizzle-orm';

import type {OptionalField} from '@/constants/fields';
import {formatYear} from '@/services/records/caption';
import {formatMonth} from '@/utils/dates';
import {formatCount} from '@/utils/format';

export const SORT_IDS = ['captured', 'added', 'year', 'rating'] as const;
export type SortId = (typeof SORT_IDS)[number];

/** The value that the results under one heading share. */
export type Section = string | number;

type Sort = {
  label: string;
  switchId?: OptionalField;
  /** Expressions over `itemIndex` that are never null. The first is the section. */
  keys: [SQL, ...SQL[]];
  formatSection: (section: string) => string;
  /** The year under which the scrubber lists a section. */
  getYear?: (section: string) => string;
};

const NO_YEAR = '-1000000';
const CAPTURE_KEYS: Sort['keys'] = [sql`month`, sql`sortKey`, sql`itemId`];
const BY_MONTH = {
  formatSection: formatMonth,
  getYear: (month: string) => month.slice(0, 4),
};

const formatYearSection = (year: string) =>
  year === NO_YEAR ? 'No year' : formatYear(Number(year));

export const SORTS: Record<SortId, Sort> = {
  captured: {...BY_MONTH, label: 'Capture date', keys: CAPTURE_KEYS},
  added: {
    ...BY_MONTH,
    label: 'Date added',
    keys: [sql`substr(importedAt, 1, 7)`, sql`importedAt`, ...CAPTURE_KEYS],
  },
  year: {
    label: 'Year',
    switchId: 'year',
    keys: [sql.raw(`coalesce(year, ${NO_YEAR})`), ...CAPTURE_KEYS],
    formatSection: formatYearSection,
    getYear: formatYearSection,
  },
  rating: {
    label: 'Rating',
    switchId: 'rating',
    keys: [sql`rating`, ...CAPTURE_KEYS],
    formatSection: rating =>
      rating === '0' ? 'Not rated' : formatCount(Number(rating), 'star'),
  },
};

export const getSort = ({sort}: {sort?: SortId}) => SORTS[sort ?? 'captured'];

export function listEnabledSorts(enabledFields: readonly string[]): SortId[] {
  return SORT_IDS.filter(id => {
    const {switchId} = SORTS[id];
    return !switchId || enabledFields.includes(switchId);
  });
}
