/** Reads the names after "By" or "Architect:", over as many lines as they take. */

import type {LevelLine} from './layout';
import {
  BOILERPLATE,
  CONJUNCTION,
  extractLeadingName,
  isNameShaped,
  isNameWord,
  ROLE,
} from './names';

const BY =
  /(?:^(?:by|par|von(?=$))|\b(?:written|edited|designed|drawn|built|painted|text) by)(?:[\s:.]+|$)(.*)/i;
const ROLE_PREFIX = new RegExp(`^(?:${ROLE}) ?:\\s*(.*)`, 'i');
// A sentence can wrap just before "by the river".
const PROSE = /\bby \p{Ll}+(?: \p{Ll}+\b|[.,])/u;
// "Brick by Ruth Dean", but not "Translated by" or "With a preface by".
const INLINE_BY =
  /(?<!ed|drawn|built|text|written|foreword|preface|tions?|(?:drawing|graph|plan)s) (?=by )/i;
const TRAILING_CONJUNCTION = /(?:^| )(?:and|&)$/i;
const LEADING_CONJUNCTION = /^(?:and|&)(?: |$)/i;

export type Credit = {
  name: string;
  /** The lines that the credit is written on. */
  lineIndexes: number[];
  /** It begins with "By", which ends the title. */
  isByline?: boolean;
  /** The text says that there is an author, but `name` is not a whole name. */
  isMisread?: boolean;
};

function isContinuation(upperText: string, lowerText: string): boolean {
  return (
    TRAILING_CONJUNCTION.test(upperText) ||
    LEADING_CONJUNCTION.test(lowerText) ||
    (upperText.endsWith(',') && CONJUNCTION.test(`${lowerText} `))
  );
}

/** `firstText`, and those of `lowerTexts` that continue its list of names. */
function takeNameLines(firstText: string, lowerTexts: string[]): string[] {
  const nameLines = [firstText];
  for (const text of lowerTexts) {
    if (!isContinuation(nameLines.at(-1) ?? '', text)) break;
    nameLines.push(text);
  }
  return nameLines;
}

/** "A. Smith, F.S.A., B. Jones and C. Day, Architect" gives the three names. */
function extractNames(text: string): string {
  const conjunction = CONJUNCTION.exec(text)?.[0].toLowerCase();
  return text
    .split(CONJUNCTION)
    .map((part, index, parts) => {
      const isLast = index === parts.length - 1;
      const listedNames = isLast
        ? []
        : part.split(', ').slice(1).filter(isNameShaped);
      return [part, ...listedNames].map(extractLeadingName).join(', ');
    })
    .join(conjunction);
}

/** Gives a title and the byline that shares its line a line each. */
export function splitAtByline(line: LevelLine): LevelLine[] {
  const {text, box} = line;
  const [title = '', byline = ''] = text.split(INLINE_BY);
  const [firstName = ''] = `${BY.exec(byline)?.[1] ?? ''} `.split(CONJUNCTION);
  if (BOILERPLATE.test(text) || !isNameShaped(extractLeadingName(firstName)))
    return [line];
  return [title, text.slice(title.length + 1)].map(part => ({
    text: part,
    box: {...box, width: (box.width * part.length) / text.length},
  }));
}

export function findByline(texts: string[], index: number): Credit | null {
  const text = texts[index] ?? '';
  const match = BY.exec(text) ?? ROLE_PREFIX.exec(text);
  if (!match || PROSE.test(text)) return null;
  const nameIndex = match[1] ? index : index + 1;
  const nameLines = takeNameLines(
    match[1] || (texts[nameIndex] ?? ''),
    texts.slice(nameIndex + 1),
  );
  const nameText = nameLines.join(' ');
  const name = BOILERPLATE.test(nameText) ? '' : extractNames(nameText);
  const words = name.split(CONJUNCTION).flatMap(part => part.split(/,? /));
  return {
    name,
    lineIndexes: [index, ...nameLines.map((_, offset) => nameIndex + offset)],
    isByline: BY.test(text),
    isMisread: !words.every(isNameWord),
  };
}
