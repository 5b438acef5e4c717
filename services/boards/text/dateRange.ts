import {formatDate, formatMonth, MONTH_NAMES} from '@/utils/dates';

/** "14–16 May 2026", "April–May 2026" or "May 2025 – May 2026". */
export function formatDateRange(timestamps: string[]): string {
  const dates = timestamps.map(timestamp => timestamp.slice(0, 10)).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (first === undefined || last === undefined) return '';
  if (first === last) return formatDate(first);

  const [year, month, day] = first.split('-');
  if (last.startsWith(`${year}-${month}`)) {
    return `${Number(day)}–${formatDate(last)}`;
  }
  if (last.startsWith(`${year}-`)) {
    return `${MONTH_NAMES[Number(month) - 1]}–${formatMonth(last)}`;
  }
  return `${formatMonth(first)} – ${formatMonth(last)}`;
}
