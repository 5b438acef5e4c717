/** The line y = intercept + slope × x. */
export type Line = {intercept: number; slope: number};

export type LineFit = Line & {
  totalWeight: number;
  meanX: number;
  varianceX: number;
};

/** Least squares. Each point weighs 1 unless `weights` is given. */
export function fitLine(
  xs: number[],
  ys: number[],
  weights?: number[],
): LineFit {
  let totalWeight = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  for (let index = 0; index < xs.length; index++) {
    const x = xs[index] ?? 0;
    const y = ys[index] ?? 0;
    const weight = weights?.[index] ?? 1;
    totalWeight += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
  }
  const meanX = sumX / totalWeight;
  const meanY = sumY / totalWeight;
  const varianceX = sumXX / totalWeight - meanX * meanX;
  const slope = (sumXY / totalWeight - meanX * meanY) / varianceX;
  return {
    intercept: meanY - slope * meanX,
    slope,
    totalWeight,
    meanX,
    varianceX,
  };
}
