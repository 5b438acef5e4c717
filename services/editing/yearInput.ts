import {MAX_YEAR, MIN_YEAR} from '@/constants/limits';
import {formatYear} from '@/services/records/caption';
import {foldText} from '@/utils/foldText';

import type {ParseResult} from './parseResult';

const YEAR_PATTERN =
  /^(?:circa|about|ca?\.?|~)? ?(-|a\.? ?d\.?)? ?(\d+|\d{1,2},\d{3}) ?([a-z. ]*|年)\??$/;
const SIGN_BY_SUFFIX = new Map([
  ['', 1],
  ['ad', 1],
  ['ce', 1],
  ['年', 1],
  ['bc', -1],
  ['bce', -1],
]);

const FORMAT_ERROR = 'Enter one year, such as 1962 or 447 BC.';
const RANGE_ERROR = `Enter a year from ${formatYear(MIN_YEAR)} to ${MAX_YEAR}.`;
const YEAR_ZERO_ERROR = 'There is no year 0. Enter 1 BC or 1.';

function normalizeYearInput(input: string): string {
  return foldText(input)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace('\u2212', '-')
    .trim()
    .replace(/^[([](.+)[)\]]$/, '$1');
}

/** Reads "1962", "c. 1250", "AD 125", "447 BC" and "-447". Blank is null. */
export function parseYear(input: string): ParseResult<number | null> {
  const text = normalizeYearInput(input);
  if (text === '') return {value: null};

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
