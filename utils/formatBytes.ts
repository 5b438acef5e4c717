const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** "412 KB", "1.3 GB". In powers of 1,000, as the phones' own settings count. */
export function formatBytes(byteCount: number): string {
  let value = byteCount / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const digitCount = unitIndex > 0 && value < 100 ? 1 : 0;
  return `${Number(value.toFixed(digitCount))} ${UNITS[unitIndex]}`;
}
