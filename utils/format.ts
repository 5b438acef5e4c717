const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

/** "1,284" */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 reference", "1,284 references" */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "0:12" */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  const remainder = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${remainder}`;
}
