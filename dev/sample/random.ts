import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';

export type Random = ReturnType<typeof createRandom>;

const FRACTION_STEPS = 2 ** 30;

/** A seeded generator for sample data, tests and benchmarks. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Without a jump, nearby seeds give similar first values.
  generator.unsafeJump?.();

  /** Both bounds are inclusive. */
  const nextInteger = (min: number, max: number) =>
    unsafeUniformIntDistribution(min, max, generator);
  const nextFloat = (min = 0, max = 1) =>
    min + ((max - min) * nextInteger(0, FRACTION_STEPS - 1)) / FRACTION_STEPS;
  const nextHex = (length: number) =>
    nextInteger(0, 16 ** length - 1)
      .toString(16)
      .padStart(length, '0');

  return {
    nextInteger,
    nextFloat,
    nextBoolean: (probability = 0.5) => nextFloat() < probability,
    nextUuid: () =>
      `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-a${nextHex(3)}-${nextHex(6)}${nextHex(6)}`,
    pickOne: <Value>(values: readonly Value[]) =>
      values[nextInteger(0, values.length - 1)] as Value,
  };
}
