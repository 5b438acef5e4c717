import {getTermLabel} from '@/constants/vocabulary';

import type {Item} from './records';

export type CaptionFields = Pick<
  Item,
  'category' | 'author' | 'year' | 'placeName'
> &
  Partial<Pick<Item, 'value' | 'yearEnd'>>;

/** Negative years are before the common era: -447 is "447 BC". */
export function formatYear(year: number): string {
  return year < 0 ? `${-year} BC` : String(year);
}

/** "1962", "1959–73", "1998–2004" or "447–432 BC". Null without a year. */
export function formatYears({
  year,
  yearEnd = null,
}: Pick<CaptionFields, 'year' | 'yearEnd'>): string | null {
  if (year === null) return null;
  if (yearEnd === null || yearEnd <= year) return formatYear(year);
  if (yearEnd < 0) return `${-year}–${formatYear(yearEnd)}`;
  if (year < 0) return `${formatYear(year)}–AD ${yearEnd}`;
  const isAbbreviated =
    year >= 1000 && Math.floor(year / 100) === Math.floor(yearEnd / 100);
  return `${year}–${isAbbreviated ? String(yearEnd).slice(-2) : yearEnd}`;
}

/**
 * "Category · Author · Year · Place", with an Element's value in place of its
 * category. Pass null for `category`, `author`, `year` or `placeName` to omit it.
 */
export function formatCaption(fields: CaptionFields): string {
  return [
    fields.category && getTermLabel(fields.value ?? fields.category),
    fields.author?.trim(),
    formatYears(fields),
    fields.placeName?.trim(),
  ]
    .filter(Boolean)
    .join(' · ');
}
