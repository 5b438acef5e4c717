/**
 * A Bloom filter of token prefixes in one integer. A row can match a word only
 * if its signature has all of the word's bits, which spares most rows the far
 * slower substring test. Stored in the database: a change needs a migration.
 */

// A prime, and the most bits that a JavaScript number holds exactly.
const BIT_COUNT = 53;
const MAX_PREFIX_LENGTH = 3;

/** Sets a bit for the first two, and the first three, characters of each token. */
export function computeSignature(tokens: string[]): number {
  const bitIndexes = new Set<number>();
  for (const token of tokens) {
    const prefixLength = Math.min(token.length, MAX_PREFIX_LENGTH);
    let hash = token.charCodeAt(0);
    for (let index = 1; index < prefixLength; index += 1) {
      hash = (hash * 31 + token.charCodeAt(index)) % BIT_COUNT;
      bitIndexes.add(hash);
    }
  }
  // Bitwise operators would truncate to 32 bits.
  return [...bitIndexes].reduce((sum, bitIndex) => sum + 2 ** bitIndex, 0);
}
