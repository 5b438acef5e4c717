/** Traces the edges that run down a picture, to a fraction of a pixel. */

import type {RgbaImage} from '@/services/capabilities/media';
import type {Yielder} from '@/utils/timeSlicing';

/** Rows are summed in pairs, which halves both the work and the noise. */
export const BAND_HEIGHT = 2;

// In the sum of six channel values, so about four levels of 255.
const MIN_GRADIENT = 24;
// Nearest first. Two columns in one band is a lean of 45°.
const LINK_OFFSETS = [0, -1, 1, -2, 2];

export type EdgeChain = {
  firstBand: number;
  /** True if the picture is brighter on the edge's right. */
  isRising: boolean;
  /** The edge's x in each band from `firstBand`, in pixels. */
  xs: number[];
};

/** Indexed by column: the chains that reach one band. */
type ChainEnds = (EdgeChain | undefined)[];

function sumBand({data, width}: RgbaImage, band: number, sums: Int16Array) {
  let upper = band * BAND_HEIGHT * width * 4;
  let lower = upper + width * 4;
  for (let x = 0; x < width; x++, upper += 4, lower += 4) {
    // prettier-ignore
    sums[x] =
      (data[upper] ?? 0) + (data[upper + 1] ?? 0) + (data[upper + 2] ?? 0) +
      (data[lower] ?? 0) + (data[lower + 1] ?? 0) + (data[lower + 2] ?? 0);
  }
}

/** Removes and returns the chain in `ends` that an edge at `column` continues. */
function takeChain(ends: ChainEnds, column: number, isRising: boolean) {
  for (let index = 0; index < LINK_OFFSETS.length; index++) {
    const endColumn = column + (LINK_OFFSETS[index] ?? 0);
    const chain = ends[endColumn];
    if (chain?.isRising === isRising) {
      ends[endColumn] = undefined;
      return chain;
    }
  }
}

/** Appends each peak of the gradient of `sums` to a chain of `ends`, or a new one. */
function extendChains(ends: ChainEnds, sums: Int16Array, band: number) {
  const nextEnds: ChainEnds = new Array<undefined>(sums.length);
  const endColumn = sums.length - 2;
  let left = (sums[2] ?? 0) - (sums[0] ?? 0);
  let centre = (sums[3] ?? 0) - (sums[1] ?? 0);
  for (let x = 2; x < endColumn; x++) {
    const right = (sums[x + 2] ?? 0) - (sums[x] ?? 0);
    const isPeak =
      centre > MIN_GRADIENT
        ? centre > left && centre >= right
        : centre < -MIN_GRADIENT && centre < left && centre <= right;
    if (isPeak) {
      const isRising = centre > 0;
      const chain = takeChain(ends, x, isRising) ?? {
        firstBand: band,
        isRising,
        xs: [],
      };
      // The vertex of the parabola through the three gradients.
      chain.xs.push(
        x + 0.5 + (left - right) / (2 * (left + right) - 4 * centre),
      );
      nextEnds[x] = chain;
    }
    left = centre;
    centre = right;
  }
  return nextEnds;
}

export async function traceEdgeChains(
  image: RgbaImage,
  minBandCount: number,
  yieldIfDue: Yielder,
): Promise<EdgeChain[]> {
  const chains: EdgeChain[] = [];
  function collectChain(chain: EdgeChain | undefined) {
    if (chain && chain.xs.length >= minBandCount) chains.push(chain);
  }

  const sums = new Int16Array(image.width);
  let ends: ChainEnds = [];
  for (let band = 0; band < Math.floor(image.height / BAND_HEIGHT); band++) {
    sumBand(image, band, sums);
    const nextEnds = extendChains(ends, sums, band);
    ends.forEach(collectChain);
    ends = nextEnds;
    await yieldIfDue();
  }
  ends.forEach(collectChain);
  return chains;
}
