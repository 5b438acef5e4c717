/** Reduces a page to the lines that could be part of a title. */

import type {TextLine} from '@/services/capabilities/reading';

import {BOILERPLATE, isNameShaped, type Credit} from './authors';
import {estimateTypeSize} from './layout';
import {tidyPhrase} from './phrases';
import {findLifeDates} from './years';

// After a preposition the year is part of the title: "Architecture since 1900".
const TRAILING_DATE =
  /(?<!\b(?:after|before|from|in|of|since|to|until))(?:, ?| \(?)(?:(?:ca?\.|circa|about|built|designed) ?)?(?:1[4-9]|20)\d\d(?: ?[-–—/] ?\d{1,4})?\)?\.?$/i;

export type TitleLine = TextLine & {
  typeSize: number;
  /** A date followed `text`, as in a label's "Town Hall, 1952". */
  isDated: boolean;
  /** No author is credited elsewhere, and this line could name one. */
  isPossibleAuthor: boolean;
};

/** The rest of "Alvar Aalto (1898–1976), Town Hall". Other credits leave none. */
function removeCredit(text: string): string {
  const ends = findLifeDates(text).map(({end}) => end);
  const rest = ends.length > 0 ? text.slice(Math.max(...ends)) : '';
  return rest.replace(/^(?:[^(]*\))?[,.:]? ?/, '');
}

function removeLeadingAuthor(text: string, author: string | undefined) {
  const [firstPart = '', ...otherParts] = text.split(', ');
  const hasAuthor = otherParts.length > 0 && tidyPhrase(firstPart) === author;
  return hasAuthor ? otherParts.join(', ') : text;
}

/** `lines` is in reading order, and `credits` index into it. */
export function listTitleLines(
  lines: TextLine[],
  credits: Credit[],
  likelyAuthor: string | undefined,
): TitleLine[] {
  const creditIndexes = new Set(credits.flatMap(credit => credit.lineIndexes));
  return lines.flatMap((line, index) => {
    const caption = creditIndexes.has(index)
      ? removeCredit(line.text)
      : line.text;
    const undatedText = caption.replace(TRAILING_DATE, '');
    const text = removeLeadingAuthor(undatedText, likelyAuthor);
    if (!/\p{L}/u.test(text) || BOILERPLATE.test(text)) return [];
    const isDated = undatedText !== caption;
    return {
      text,
      box: line.box,
      typeSize: estimateTypeSize(line),
      isDated,
      isPossibleAuthor: credits.length === 0 && !isDated && isNameShaped(text),
    };
  });
}
