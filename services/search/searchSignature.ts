/**
 * Two bit sets that summarise a row's tokens. A row can match a word only if it
 * has all of the word's bits, which spares most rows the far slower substring
 * test. Stored in the database: a change needs a migration.
 */

// A prime, and the most bits that a JavaScript number holds exactly.
const BIT_COUNT = 53;
const ALPHANUMERIC_COUNT = 36;
const MAX_PREFIX_LENGTH = 3;

// Bitwise operators would truncate to 32 bits.
function toBitSet(bitIndexes: number[]): number {
  return [...new Set(bitIndexes)].reduce((sum, index) => sum + 2 ** index, 0);
}

/** 0–9 and a–z have a bit each. All other characters share the rest. */
function getInitialBitIndex(token: string): number {
  const digit = parseInt(token.charAt(0), ALPHANUMERIC_COUNT);
  const sharedIndex = token.charCodeAt(0) % (BIT_COUNT - ALPHANUMERIC_COUNT);
  return Number.isNaN(digit) ? ALPHANUMERIC_COUNT + sharedIndex : digit;
}

function listPrefixBitIndexes(token: string): number[] {
  const prefixLength = Math.min(token.length, MAX_PREFIX_LENGTH);
  const bitIndexes: number[] = [];
  let hash = token.charCodeAt(0);
  for (let index = 1; index < prefixLength; index += 1) {
    hash = (hash * 31 + token.charCodeAt(index)) % BIT_COUNT;
    bitIndexes.push(hash);
  }
  return bitIndexes;
}

/** Sets a bit for the first character of each token. */
export function computeInitialBits(tokens: string[]): number {
  return toBitSet(tokens.map(getInitialBitIndex));
}

/** A Bloom filter of the first two, and the first three, characters of each token. */
export function computePrefixBits(tokens: string[]): number {
  return toBitSet(tokens.flatMap(listPrefixBitIndexes));
}

/** True for a word of one character that shares its initial bit with no other. */
export function isDecidedByInitialBits(tokens: string[]): boolean {
  return /^[0-9a-z]$/.test(tokens.join(''));
}
