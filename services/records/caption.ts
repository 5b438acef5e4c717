import {getTermLabel} from '@/constants/vocabulary';

import type {Item} from './records';

export type CaptionFields = Pick<
  Item,
  'category' | 'author' | 'year' | 'placeName'
>;

/** Negative years are before the common era: -447 is "447 BC". */
export function formatYear(year: number): string {
  return year < 0 ? `${-year} BC` : String(year);
}

/** "Category · Author · Year · Place". Pass null for a part to leave it out. */
export function formatCaption(fields: CaptionFields): string {
  return [
    fields.category && getTermLabel(fields.category),
    fields.author?.trim(),
    fields.year !== null && formatYear(fields.year),
    fields.placeName?.trim(),
  ]
    .filter(Boolean)
    .join(' · ');
}
