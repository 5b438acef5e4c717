/** "+0.7", "−1.3" and "0.0". */
export function formatSignedNumber(value: number, fractionDigits = 1): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  if (Number(magnitude) === 0) return magnitude;
  return (value > 0 ? '+' : '−') + magnitude;
}
