import {MAX_YEAR, MIN_YEAR} from '@/constants/limits';
import {formatYear} from '@/services/records/caption';
import {foldText} from '@/utils/foldText';

import type {ParseResult} from './parseResult';

const YEAR_PATTERN =
  /^(?:circa|about|ca?\.?|~)? ?(-|a\.? ?d\.?)? ?(\d+|\d{1,2},\d{3}) ?([a-z. ]*|年)\??$/;
// The first part has a digit, so that a minus sign is no separator.
const RANGE_PATTERN = /^(\D*\d[^-/]*?) ?(?:-|\/|\bto\b) ?(.+)$/;
const SIGN_BY_SUFFIX = new Map([
  ['', 1],
  ['ad', 1],
  ['ce', 1],
  ['年', 1],
  ['bc', -1],
  ['bce', -1],
]);

const FORMAT_ERROR =
  'Enter one year or a range, such as 1962, 1959–73 or 447 BC.';
const RANGE_ERROR = `Enter a year from ${formatYear(MIN_YEAR)} to ${MAX_YEAR}.`;
const ORDER_ERROR = 'Put the earlier year first, as in 1959–73.';
const YEAR_ZERO_ERROR = 'There is no year 0. Enter 1 BC or 1.';

export type YearRange = {year: number; yearEnd: number};

function normalizeYearInput(input: string): string {
  return foldText(input)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace('\u2212', '-')
    .trim()
    .replace(/^[([](.+)[)\]]$/, '$1');
}

/** Reads "1962", "c. 1250", "ad 125", "447 bc" and "-447". */
function parseOneYear(text: string): ParseResult<number> {
  const [, prefix, digits, suffix = ''] = YEAR_PATTERN.exec(text) ?? [];
  const era = suffix.replace(/[. ]/g, '');
  const sign = prefix === '-' ? -1 : SIGN_BY_SUFFIX.get(era);
  const hasTwoEras = prefix !== undefined && era !== '';
  if (!digits || !sign || hasTwoEras) return {error: FORMAT_ERROR};

  const year = sign * Number(digits.replace(',', ''));
  if (year === 0) return {error: YEAR_ZERO_ERROR};
  if (year < MIN_YEAR || year > MAX_YEAR) return {error: RANGE_ERROR};
  return {value: year};
}

/** "1959–73" ends in 1973 and "1998–04" in 2004. "447–432 BC" starts in 447 BC. */
function completeRange(
  year: number,
  yearEnd: number,
  endText: string,
): YearRange {
  if (yearEnd < 0) return {year: -Math.abs(year), yearEnd};
  if (year < 100 || !/^\d{1,2}$/.test(endText)) return {year, yearEnd};
  const period = 10 ** endText.length;
  const completedEnd = year - (year % period) + yearEnd;
  const isInNextPeriod = year - completedEnd > period / 2;
  return {year, yearEnd: completedEnd + (isInNextPeriod ? period : 0)};
}

/** Reads one year or a range. Blank is null. */
export function parseYear(
  input: string,
): ParseResult<number | YearRange | null> {
  const text = normalizeYearInput(input);
  if (text === '') return {value: null};
  const [, startText, endText] = RANGE_PATTERN.exec(text) ?? [];
  if (!startText || !endText) return parseOneYear(text);

  const start = parseOneYear(startText);
  // "00" is no year of its own, but can end a range.
  const end = endText === '00' ? {value: 0} : parseOneYear(endText);
  if (start.value === undefined) return start;
  if (end.value === undefined) return end;

  const range = completeRange(start.value, end.value, endText);
  if (range.yearEnd > MAX_YEAR) return {error: RANGE_ERROR};
  if (range.yearEnd < range.year) return {error: ORDER_ERROR};
  return {value: range.yearEnd === range.year ? range.year : range};
}
