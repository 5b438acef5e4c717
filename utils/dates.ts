/**
 * Capture times are wall-clock ISO strings (`2026-05-14T11:42:00+02:00`).
 * They are formatted from their text, never through the viewer's time zone.
 */

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

function formatUtcOffset(offsetMinutes: number): string {
  const magnitude = Math.abs(offsetMinutes);
  const hours = String(Math.floor(magnitude / 60)).padStart(2, '0');
  const minutes = String(magnitude % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** The wall-clock time at `epochMs`, by default in this device's time zone. */
export function toLocalTimestamp(
  epochMs: number,
  offsetMinutes = -new Date(epochMs).getTimezoneOffset(),
): string {
  const wallClock = new Date(epochMs + offsetMinutes * MS_PER_MINUTE);
  return wallClock.toISOString().slice(0, 19) + formatUtcOffset(offsetMinutes);
}

/** "May 2026", from a timestamp or from `2026-05`. */
export function formatMonth(timestamp: string): string {
  const monthName = MONTH_NAMES[Number(timestamp.slice(5, 7)) - 1];
  return `${monthName} ${timestamp.slice(0, 4)}`;
}

/** "14 May 2026" */
export function formatDate(timestamp: string): string {
  return `${Number(timestamp.slice(8, 10))} ${formatMonth(timestamp)}`;
}

/** "14 May 2026 · 11:42" */
export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)} · ${timestamp.slice(11, 16)}`;
}
