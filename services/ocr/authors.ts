/** Finds who made a work, from bylines, life dates and roles. */

import {findByline, type Credit} from './bylines';
import {
  extractLeadingName,
  hasOnlyNameWords,
  isNameShaped,
  ROLE,
} from './names';
import {tidyPhrase} from './phrases';
import {findLifeDates} from './years';

const ROLE_SUFFIX = new RegExp(`^(.+), (?:${ROLE}|engineer|editor)\\b`, 'i');
const PRACTICE =
  /\S.* (?:architects|architekten|architectes|arkitekter|arquitectos|architetti|associates|partners)\.?$|^(?:atelier|studio) \S/i;
const NATIONALITY = /^\p{L}+(?:an|ish|ese|ch|iss|eek|i)$/iu;

/** "Alvar Aalto (1898–1976)", or the name above "Finnish, 1898–1976". */
function findLifeDateCredit(texts: string[], index: number): Credit | null {
  const text = texts[index] ?? '';
  if (findLifeDates(text).length === 0) return null;
  const name = extractLeadingName(text);
  if (isNameShaped(name)) return {name, lineIndexes: [index]};
  const nameAbove = extractLeadingName(texts[index - 1] ?? '');
  if (hasOnlyNameWords(nameAbove)) {
    return {name: nameAbove, lineIndexes: [index - 1, index]};
  }
  const isMononym = hasOnlyNameWords(name) && !NATIONALITY.test(name);
  return isMononym ? {name, lineIndexes: [index]} : null;
}

function findRoleCredit(texts: string[], index: number): Credit | null {
  const text = texts[index] ?? '';
  const name = tidyPhrase(ROLE_SUFFIX.exec(text)?.[1] ?? text);
  const hasRole = ROLE_SUFFIX.test(text) || PRACTICE.test(text);
  return hasRole && hasOnlyNameWords(name)
    ? {name, lineIndexes: [index]}
    : null;
}

/** The names that the text itself marks as authors, in reading order. */
export function findCredits(texts: string[]): Credit[] {
  return texts.flatMap(
    (_, index) =>
      findByline(texts, index) ??
      findLifeDateCredit(texts, index) ??
      findRoleCredit(texts, index) ??
      [],
  );
}
