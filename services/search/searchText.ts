/**
 * The tokens of stored and typed text. FTS5 receives them folded and separated
 * by spaces, so its own tokenizer decides nothing.
 */

import {foldText} from '@/utils/foldText';

// Thai, Lao, Tibetan, Myanmar, Khmer, kana, Han and Hangul.
const UNSPACED_SCRIPTS =
  '\\u0e00-\\u109f\\u1780-\\u17ff\\u3005-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\u{20000}-\\u{323af}';

// Dashes, brackets, quotes, the underscore and sentence punctuation.
const SEPARATORS =
  '\\s\\p{C}\\p{Pd}\\p{Ps}\\p{Pe}\\p{Pi}\\p{Pf}\\p{Pc}.,;:!?\'"/\\\\·、。・';

// A word, or one symbol, or one character of a script without spaces.
const TOKEN_PATTERN = new RegExp(
  `(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{N}\\p{M}])+|[^${SEPARATORS}]`,
  'gu',
);

/** The ASCII symbols that can occur in a token. */
export const TOKEN_SYMBOLS = '_#$%&*+<=>@^`|~';

export function tokenizeText(text: string): string[] {
  return foldText(text).match(TOKEN_PATTERN) ?? [];
}

/** The tokens between spaces, for substring tests: " harbour baths ". */
export function toPaddedText(text: string): string {
  return ` ${tokenizeText(text).join(' ')} `;
}

/** Stands for a term or project. No typed token starts with an underscore. */
export function toIdToken(id: string): string {
  return `_${id.replace(/\W/g, '_')}`;
}

/**
 * Stands for every word that starts with `prefix`, if that is one ASCII letter.
 * FTS5's own prefix index would store the position of every word a second time.
 */
export function toInitialToken(prefix: string): string | undefined {
  return prefix.length === 1 && prefix >= 'a' && prefix <= 'z'
    ? `__${prefix}`
    : undefined;
}

/** The distinct initial tokens of `tokens`, which are separated by spaces. */
export function listInitialTokens(tokens: string): string[] {
  const initials = new Set(tokens.match(/(?<![^ ])[a-z]/g));
  return [...initials].flatMap(initial => toInitialToken(initial) ?? []);
}
