/** The dates that phones, messengers and scanners put in file names. */

import {parseTimestamp} from '@/services/metadata/read/fields';
import {MS_PER_DAY, toLocalTimestamp} from '@/utils/dates';

const YEAR = '((?:19|20)\\d\\d)';
const SPACED_DATE = `(?:^|\\D)${YEAR}[-_. ](\\d\\d)[-_. ](\\d\\d)`;
const EIGHT_DIGITS = `${YEAR}(\\d\\d)(\\d\\d)`;
/** What cameras and apps put before a date. Other words may precede an id. */
const PREFIX =
  '(?:IMG|Image|VID|DOC|DSC|DJI|WP|BURST|^Photo|Screenshot|Scan|图片|截图)[-_ ]?';
// Not inside a longer number, or a hash.
const COMPACT_DATE = `(?:^|[^\\da-f]|${PREFIX})${EIGHT_DIGITS}`;

/** The first match wins. Groups: year, month, day, hour, minute, second, AM or PM. */
const NAME_PATTERNS = [
  // Screenshot 2022-10-05 at 2.03.11 PM, photo_2021-03-09_18-15-02
  `${SPACED_DATE}\\D{1,12}(\\d\\d?)[-_.:h ](\\d\\d)[-_.:m ](\\d\\d)(?!\\d)(?:\\s?([AP])\\.?\\s?M\\b)?`,
  // signal-2021-03-09-181502
  `${SPACED_DATE}[-_ T](\\d\\d)(\\d\\d)(\\d\\d)(?!\\d)`,
  // Screenshot_20210309-181502, PXL_20210309_181502123
  `${COMPACT_DATE}[-_ T](\\d\\d)[-_.]?(\\d\\d)[-_.]?(\\d\\d)(?:\\d{3})?(?!\\d)`,
  // IMG20210309181502. Only the prefix tells it from a long number.
  `${PREFIX}${EIGHT_DIGITS}(\\d\\d)(\\d\\d)(\\d\\d)(?:\\d{3})?(?!\\d)`,
  // 2019-04-12 site visit
  `${SPACED_DATE}(?!\\d)`,
  // DSC_20190412, 20190412 site visit. Elsewhere eight digits may be an id.
  `(?:^| |${PREFIX})${EIGHT_DIGITS}(?!-[\\da-f]{4}-|_[\\da-f]{10})(?:[-_. ]|$)`,
  // IMG-20190412-WA0007
  `-${EIGHT_DIGITS}-WA\\d`,
].map(source => new RegExp(source, 'i'));

/** Korean, Chinese and Japanese systems put the period before the time. */
const MORNING = /오전|上午|午前/;
const AFTERNOON = /오후|下午|午後/;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(?<month>${MONTHS.join('|')})(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?\\.?`;

/** "12 Apr 2019", "April 12, 2019", "2019年4月12日" and "2019-4-12". */
const WRITTEN_DATES = [
  `(?<![\\da-z])(?<day>\\d\\d?)[-_ ]${MONTH},?[-_ ](?<year>\\d{4})(?!\\d)`,
  `(?<![a-z])${MONTH}[-_ ](?<day>\\d\\d?),?[-_ ](?<year>\\d{4})(?!\\d)`,
  '(?<year>\\d{4})[-年년] ?(?<month>\\d\\d?)[-月월] ?(?<day>\\d\\d?)(?!\\d)',
].map(source => new RegExp(source, 'i'));

/** `name` with its date in the form "2019-04-12". */
function normalizeDate(name: string): string {
  const match = WRITTEN_DATES.map(pattern => pattern.exec(name)).find(Boolean);
  if (!match?.groups) return name;
  const {year, month = '', day} = match.groups;
  const monthNumber = MONTHS.indexOf(month.toLowerCase()) + 1 || month;
  const parts = [year, monthNumber, day].map(part =>
    String(part).padStart(2, '0'),
  );
  return name.replace(match[0], parts.join('-'));
}

export type NameDate = {capturedAt: string; hasTime: boolean};

function toNameDate(match: RegExpExecArray): NameDate | undefined {
  const [text, year, month, day, hour, minute = '00', second = '00', period] =
    match;
  const isAfternoon = period?.toUpperCase() === 'P' || AFTERNOON.test(text);
  const hours =
    period || isAfternoon || MORNING.test(text)
      ? (Number(hour) % 12) + (isAfternoon ? 12 : 0)
      : Number(hour ?? 12);
  const capturedAt = parseTimestamp(
    `${year}-${month}-${day}T${String(hours).padStart(2, '0')}:${minute}:${second}`,
  );
  return capturedAt ? {capturedAt, hasTime: hour !== undefined} : undefined;
}

/** A name with no time gives noon. A date after `nowMs` is some other number. */
export function parseFileNameDate(
  name: string,
  nowMs: number,
): NameDate | undefined {
  const normalizedName = normalizeDate(name.normalize());
  for (const pattern of NAME_PATTERNS) {
    const match = pattern.exec(normalizedName);
    const date = match && toNameDate(match);
    if (date && date.capturedAt < toLocalTimestamp(nowMs + MS_PER_DAY))
      return date;
  }
  return undefined;
}
