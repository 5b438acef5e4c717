/** Finds the years in recognised text, and the one that dates the work. */

import uniq from 'lodash/uniq';

const MIN_YEAR = 1400;
const MIN_LIFE_YEARS = 20;
const MAX_LIFE_YEARS = 110;
// A range this long is taken for a life span with no further evidence.
const TYPICAL_LIFE_YEARS = 55;
const CONTEXT_LENGTH = 40;

const YEAR = /(?<!\d)\d{4}(?!\d)/g;
const ISBN =
  /\bI?S[BS]N(?:-1[03])?:?\s*(?:(?:97[89][- ]?)?(?:\d[- ]?){9}[\dX]|[\d-]+)|\b(?:97[89][- ]?(?:\d[- ]?){9}\d|\d-\d{2,7}-\d{1,6}-[\dX])\b/gi;
// Looser forms than 1:1440 count only with a round number, unlike "Vol. 1: 1929".
const SCALE = /\b1:\d+|(?<![\d/])1 ?(?:[:/]|to) ?\d\d[05]0\b/g;

// Labels also write "Kuortane 1898 – Helsinki 1976".
const YEAR_RANGE =
  /(?<!\d)(\d{4})[^\d\n()]{0,30}?[-–—][^\d\n()]{0,30}(\d{4})(?!\d)/g;
const LIFE_SPAN_PREFIX =
  /(?:\([^()\n]*|\p{Lu}\p{Ll}+(?:an|ish|ese|ch|iss),\s*)$/u;
const LIFE_EVENT =
  /(?:\b(?:born|died|née?)\s[^\d\n)]{0,30}|(?:\b(?:b|d|geb)\.|[*†]) ?)\d{4}|\(\d{4} ?[-–—] ?\)/gi;

const DIMENSION_SUFFIX =
  /^\s?(?:[x×]\s?\d|(?:mm|cm|m|m²|m2|ft|kg|sq)(?!\p{L}))/u;
const DIMENSION_PREFIX = /\d\s?[x×]\s?$/;

type TextRange = {start: number; end: number};
type YearMatch = TextRange & {year: number};

const maskMatch = (match: string) => ' '.repeat(match.length);

function toTextRange(match: RegExpExecArray): TextRange {
  return {start: match.index, end: match.index + match[0].length};
}

function getTextBefore(text: string, index: number): string {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

function isLifeSpan(text: string, match: RegExpExecArray): boolean {
  const duration = Number(match[2]) - Number(match[1]);
  if (duration < MIN_LIFE_YEARS || duration > MAX_LIFE_YEARS) return false;
  const prefix = getTextBefore(text, match.index);
  return (
    duration >= TYPICAL_LIFE_YEARS ||
    LIFE_SPAN_PREFIX.test(prefix) ||
    // A building period follows its title and a comma.
    !/,\s*$/.test(prefix)
  );
}

/** Where `text` gives life spans, or years of birth and death. */
export function findLifeDates(text: string): TextRange[] {
  const spans = [...text.matchAll(YEAR_RANGE)].filter(match =>
    isLifeSpan(text, match),
  );
  return [...spans, ...text.matchAll(LIFE_EVENT)].map(toTextRange);
}

/** True for a dimension (1500 mm) or an accession number (1975.12). */
function isQuantity(text: string, {start, end}: TextRange): boolean {
  const prefix = getTextBefore(text, start);
  const suffix = text.slice(end, end + CONTEXT_LENGTH);
  return (
    DIMENSION_SUFFIX.test(suffix) ||
    DIMENSION_PREFIX.test(prefix) ||
    /^\.\d/.test(suffix) ||
    /(?<![\d.])\d+\.$/.test(prefix)
  );
}

/** `years` is in reading order. `workYear` skips life dates and quantities. */
export function findYears(
  text: string,
  currentYear: number,
): {years: number[]; workYear: number | undefined} {
  const maskedText = text.replace(ISBN, maskMatch).replace(SCALE, maskMatch);
  const matches = [...maskedText.matchAll(YEAR)]
    .map((match): YearMatch => ({
      ...toTextRange(match),
      year: Number(match[0]),
    }))
    .filter(({year}) => year >= MIN_YEAR && year <= currentYear);
  const lifeDates = findLifeDates(maskedText);
  const workMatch = matches.find(
    match =>
      !isQuantity(maskedText, match) &&
      !lifeDates.some(
        ({start, end}) => start <= match.start && match.end <= end,
      ),
  );
  return {
    years: uniq(matches.map(({year}) => year)),
    workYear: workMatch?.year,
  };
}
