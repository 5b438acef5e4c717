import trim from 'lodash/trim';

import {foldText} from './foldText';

// At 4 bytes a character, a slug with a date and a suffix stays under 255 bytes.
const MAX_SLUG_LENGTH = 56;

/** The runs of letters and digits in `text`, without case or accents. */
export function splitWords(text: string): string[] {
  const folded = foldText(text).replaceAll("'", '');
  return folded.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
}

/**
 * Letters and digits of any script, joined by hyphens: "../Łódź, 1962" gives
 * "lodz-1962". Empty when `text` has neither.
 */
export function slugifyFileName(text: string): string {
  const characters = [...splitWords(text).join('-')];
  return trim(characters.slice(0, MAX_SLUG_LENGTH).join(''), '-');
}

export function removeExtension(name: string): string {
  return name.replace(/\.\w+$/, '');
}

/**
 * Returns a function that gives `name`, then `name-2` and so on. Names are
 * compared as a case-insensitive, normalising file system does.
 */
export function createNameAllocator(existingNames: string[]) {
  const usedNames = new Set(existingNames.map(foldText));
  const lastSuffixes = new Map<string, number>();

  return (baseName: string, preferredName = baseName): string => {
    let suffix = lastSuffixes.get(baseName) ?? 1;
    let name = preferredName;
    while (usedNames.has(foldText(name))) {
      suffix += 1;
      name = `${baseName}-${suffix}`;
    }
    lastSuffixes.set(baseName, suffix);
    usedNames.add(foldText(name));
    return name;
  };
}
