/** The dates that phones, messengers and scanners put in file names. */

import {parseTimestamp} from '@/services/metadata/read/fields';
import {toLocalTimestamp} from '@/utils/dates';

const YEAR = '((?:19|20)\\d\\d)';
const SPACED_DATE = `(?:^|\\D)${YEAR}[-_. ](\\d\\d)[-_. ](\\d\\d)`;
// Not inside a longer number, or a hash.
const COMPACT_DATE = `(?:^|[^\\da-f])${YEAR}(\\d\\d)(\\d\\d)`;
const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** The first match wins. Groups: year, month, day, hour, minute, second, AM or PM. */
const NAME_PATTERNS = [
  // Screenshot 2022-10-05 at 2.03.11 PM, photo_2021-03-09_18-15-02
  `${SPACED_DATE}\\D{1,12}(\\d\\d?)[-_.:h ](\\d\\d)[-_.:m ](\\d\\d)(?!\\d)(?:\\s?([AP])\\.?\\s?M\\b)?`,
  // signal-2021-03-09-181502
  `${SPACED_DATE}[-_ T](\\d\\d)(\\d\\d)(\\d\\d)(?!\\d)`,
  // Screenshot_20210309-181502, PXL_20210309_181502123
  `${COMPACT_DATE}[-_ T](\\d\\d)[-_.]?(\\d\\d)[-_.]?(\\d\\d)(?:\\d{3})?(?!\\d)`,
  // IMG20210309181502. Only the prefix tells it from a long number.
  `^(?:IMG|VID|Screenshot|Scan|微信图片)_?${YEAR}(\\d\\d)(\\d\\d)(\\d\\d)(\\d\\d)(\\d\\d)(?!\\d)`,
  // 2019-04-12 site visit
  `${SPACED_DATE}(?!\\d)`,
  // IMG-20190412-WA0007, 20190412 site visit. Elsewhere eight digits may be an id.
  `^(?:(?:IMG|VID|DOC|Photo|Screenshot|Scan)[-_ ]?)?${YEAR}(\\d\\d)(\\d\\d)(?!-[\\da-f]{4}-)(?:[-_. ]|$)`,
].map(source => new RegExp(source, 'i'));

/** Korean, Chinese and Japanese systems put "afternoon" before the time. */
const AFTERNOON = /오후|下午|午後/;

export type NameDate = {capturedAt: string; hasTime: boolean};

function toNameDate(match: RegExpExecArray): NameDate | undefined {
  const [text, year, month, day, hour, minute = '00', second = '00', period] =
    match;
  const isAfternoon = period?.toUpperCase() === 'P' || AFTERNOON.test(text);
  const hours =
    period || isAfternoon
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
  for (const pattern of NAME_PATTERNS) {
    const match = pattern.exec(name);
    const date = match && toNameDate(match);
    if (date && date.capturedAt < toLocalTimestamp(nowMs + MS_PER_DAY))
      return date;
  }
  return undefined;
}
