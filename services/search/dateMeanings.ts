/** Reads years, decades, centuries and months from folded text. */

import {formatYear} from '@/services/records/caption';
import {formatMonth, MONTH_NAMES} from '@/utils/dates';

export type DateMeaning = {
  label: string;
  /** Inclusive. */
  years?: [first: number, last: number];
  /** Of capture, as "2026-05". */
  month?: string;
};

const DECADE = /^'?(\d{3}0|[2-9]0)'?s$/;
const YEAR_RANGE = /^(\d{4})(?:(?:-| to )(\d{4}|\d{2}))?$/;
const CENTURY = /^([1-9]\d?)(?:st|nd|rd|th)[- ]century( bce?)?$/;
const MONTH = /^([a-z]{3,})\.? (\d{4})$/;

function createYears(first: number, last: number): DateMeaning | undefined {
  if (last < first) return undefined;
  const years = first === last ? [first] : [first, last];
  const label = years.map(year => formatYear(year)).join('–');
  return {label, years: [first, last]};
}

function parseDecade(text: string) {
  const [, digits] = DECADE.exec(text) ?? [];
  if (!digits) return undefined;
  const first = Number(digits.padStart(4, '19'));
  // "1800s" usually means a century, and "1900s" and "2000s" a decade.
  const isCentury = first % 100 === 0 && first < 1900;
  return createYears(first, first + (isCentury ? 99 : 9));
}

function parseYearRange(text: string) {
  const [, first, last = ''] = YEAR_RANGE.exec(text) ?? [];
  if (!first) return undefined;
  return createYears(Number(first), Number(last.padStart(4, first)));
}

function parseCentury(text: string) {
  const [, ordinal, era] = CENTURY.exec(text) ?? [];
  if (!ordinal) return undefined;
  const end = Number(ordinal) * 100;
  return era ? createYears(-end, 99 - end) : createYears(end - 100, end - 1);
}

function parseMonth(text: string): DateMeaning | undefined {
  const [, name, year] = MONTH.exec(text) ?? [];
  const index = MONTH_NAMES.findIndex(
    fullName => name && fullName.toLowerCase().startsWith(name),
  );
  if (index < 0) return undefined;
  const month = `${year}-${String(index + 1).padStart(2, '0')}`;
  return {label: formatMonth(month), month};
}

export function parseDateMeaning(text: string): DateMeaning | undefined {
  const bareText = text.replace(/^\(|[).?!]+$/g, '');
  return (
    parseDecade(bareText) ??
    parseYearRange(bareText) ??
    parseCentury(bareText) ??
    parseMonth(bareText)
  );
}
