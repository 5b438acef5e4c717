/** Corrects capture times. They are wall-clock times, and each keeps its UTC offset. */

import type {Item} from '@/services/records/records';
import {MONTH_NAMES, MS_PER_MINUTE} from '@/utils/dates';
import {foldText} from '@/utils/foldText';

import type {ParseResult} from './parseResult';

const MIN_PHOTO_YEAR = 1800;
const MAX_PHOTO_YEAR = 2200;
const MAX_SHIFT_HOURS = 1_000_000;

const YEAR_FIRST = /^(\d{4})[-./: ](\d\d?)[-./: ](\d\d?)$/;
const DAY_FIRST =
  /^(\d\d?)(?:st|nd|rd|th)?[-./ ]+(\d\d?|[a-z]{3,})[-./, ]+(\d{4})$/;
const MONTH_FIRST = /^([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/;
const TIME_PATTERN = /^(\d\d?)(?:[:.]?([0-5]\d))? ?([ap]m)?$/;
const SHIFT_PATTERN =
  /^([-+]?) ?(\d+(?:[.,]\d\d?)?)(?::([0-5]\d))? ?(?:h|hours?)?$/;
const UTC_OFFSET = /(Z|[-+]\d\d:\d\d)?$/;

const DATE_ERROR = 'Enter a date such as 18 October 2026 or 2026-10-18.';

const normalizeInput = (input: string) =>
  foldText(input).replace('\u2212', '-').replace(/\s+/g, ' ').trim();
const padNumber = (value: number | string) => String(value).padStart(2, '0');

function parseMonth(text: string): number {
  return (
    Number(text) ||
    MONTH_NAMES.findIndex(name => foldText(name).startsWith(text)) + 1
  );
}

/** Returns "2026-10-18". */
export function parseDate(input: string): ParseResult<string> {
  const text = normalizeInput(input)
    .replace(YEAR_FIRST, '$3.$2.$1')
    .replace(MONTH_FIRST, '$2 $1 $3');
  const [, day, month, year] = DAY_FIRST.exec(text) ?? [];
  if (!day || !month || !year) return {error: DATE_ERROR};
  if (
    /^\d+[-/]\d/.test(text) &&
    Number(day) <= 12 &&
    Number(day) !== Number(month)
  ) {
    return {
      error:
        'The day and month could be either way round. Write the month’s name.',
    };
  }
  const date = `${year}-${padNumber(parseMonth(month))}-${padNumber(day)}`;
  // 30 February would roll over into March.
  if (new Date(date).getUTCDate() !== Number(day)) return {error: DATE_ERROR};
  if (Number(year) < MIN_PHOTO_YEAR || Number(year) > MAX_PHOTO_YEAR) {
    return {error: `Enter a year from ${MIN_PHOTO_YEAR} to ${MAX_PHOTO_YEAR}.`};
  }
  return {value: date};
}

/** Returns "14:05". Blank is null. */
export function parseTime(input: string): ParseResult<string | null> {
  const text = normalizeInput(input);
  if (text === '') return {value: null};
  const [, hourText, minutes = '00', period] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  if (!hourText || hour > (period ? 12 : 23))
    return {error: 'Enter a time such as 14:05.'};
  const hourOfDay = period ? (hour % 12) + (period === 'pm' ? 12 : 0) : hour;
  return {value: `${padNumber(hourOfDay)}:${minutes}`};
}

/** Reads hours as "2", "-7", "5.5" or "+5:30", and returns minutes. */
export function parseShift(input: string): ParseResult<number> {
  const [, sign, hourText, minutes = 0] =
    SHIFT_PATTERN.exec(normalizeInput(input)) ?? [];
  const hours = Number(hourText?.replace(',', '.'));
  if (!hourText || hours > MAX_SHIFT_HOURS)
    return {error: 'Enter hours such as 2, -7 or 5:30.'};
  return {
    value: (sign === '-' ? -1 : 1) * Math.round(hours * 60 + Number(minutes)),
  };
}

function replaceWallClock(capturedAt: string, wallClock: string): string {
  return wallClock + (UTC_OFFSET.exec(capturedAt)?.[0] ?? '');
}

/** With a null `time`, the item keeps its time of day. */
export function setCaptureDate(
  {capturedAt}: Item,
  date: string,
  time: string | null,
): Partial<Item> {
  const keepsTime = time === null || capturedAt.startsWith(time, 11);
  return {
    capturedAt: keepsTime
      ? date + capturedAt.slice(10)
      : replaceWallClock(capturedAt, `${date}T${time}:00`),
    isDateEstimated: false,
  };
}

export function shiftCaptureTime(
  {capturedAt}: Item,
  minutes: number,
): Partial<Item> {
  const wallClockMs = Date.parse(capturedAt.replace(UTC_OFFSET, 'Z'));
  const shifted = new Date(wallClockMs + minutes * MS_PER_MINUTE);
  return {
    capturedAt: replaceWallClock(
      capturedAt,
      shifted.toISOString().slice(0, 19),
    ),
  };
}
