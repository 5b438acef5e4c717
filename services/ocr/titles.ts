/** Ranks the phrases of a page or a label as its title. */

import sortBy from 'lodash/sortBy';

import {groupConsecutive, isDirectlyBelow} from './layout';
import {isNoise} from './legibility';
import {CONNECTIVES, isMinorWord, tidyPhrase} from './phrases';
import {isSameStyle, type TitleLine} from './titleLines';

const MIN_TITLE_LENGTH = 4;
const MAX_TITLE_LENGTH = 160;

// In line heights. A heading is a title together with its subtitle.
const MAX_PHRASE_GAP = 1.3;
const MAX_HEADING_GAP = 2.2;
const MIN_TYPE_SIZE_RATIO = 0.8;

// Multipliers of type size. Covers often set the author above the title's size.
const POSSIBLE_AUTHOR_WEIGHT = 0.65;
const DATED_WEIGHT = 1.5;
const UNUSUAL_LENGTH_WEIGHT = 0.4;
const WEIGHT_PER_POSITION = 0.9;

/** True where the wording runs on: "THE" above "PRACTICAL BOOK" above "OF". */
function isRunOn(upper: TitleLine, lower: TitleLine): boolean {
  const lastWord = upper.text.toLowerCase().split(' ').at(-1) ?? '';
  return (
    CONNECTIVES.has(lastWord) ||
    [upper.text, lower.text].some(isMinorWord) ||
    /[&:-]$/.test(lastWord) ||
    /^(?:&|(?:and|for|in|of|or|to)\b)/i.test(lower.text)
  );
}

function isSameHeading(upper: TitleLine, lower: TitleLine): boolean {
  return !upper.isDated && isDirectlyBelow(upper, lower, MAX_HEADING_GAP);
}

function isSamePhrase(upper: TitleLine, lower: TitleLine): boolean {
  if (isRunOn(upper, lower)) return true;
  if (upper.isPossibleAuthor || lower.isPossibleAuthor) return false;
  if (upper.isDisplayType && isSameStyle(upper, lower)) return true;
  return (
    isSameStyle(upper, lower, MIN_TYPE_SIZE_RATIO) &&
    isDirectlyBelow(upper, lower, MAX_PHRASE_GAP)
  );
}

function isAuthorPhrase(phrase: TitleLine[]): boolean {
  return phrase.every(line => line.isPossibleAuthor);
}

function joinLines(lines: TitleLine[]): string {
  const text = lines.map(line => line.text).join(' ');
  return text.replace(/(\p{L})- /gu, '$1-');
}

/** A date vouches for a short title: "Zen, 1962". */
function isNoisePhrase(phrase: TitleLine[]): boolean {
  return isNoise(joinLines(phrase)) && !phrase.some(line => line.isDated);
}

/** Two phrases are a title and its subtitle, which take a colon. */
function joinHeading(heading: TitleLine[][]): string {
  const texts = heading
    .filter(phrase => !isAuthorPhrase(phrase))
    .map(joinLines);
  return texts.length === 2
    ? texts.map(tidyPhrase).join(': ')
    : texts.join(' ');
}

function scorePhrase(phrase: TitleLine[], position: number): number {
  const {length} = joinLines(phrase);
  const hasUsualLength =
    length >= MIN_TITLE_LENGTH && length <= MAX_TITLE_LENGTH;
  return (
    Math.max(...phrase.map(line => line.typeSize)) *
    (isAuthorPhrase(phrase) ? POSSIBLE_AUTHOR_WEIGHT : 1) *
    (phrase.some(line => line.isDated) ? DATED_WEIGHT : 1) *
    (hasUsualLength ? 1 : UNUSUAL_LENGTH_WEIGHT) *
    WEIGHT_PER_POSITION ** position
  );
}

/** A dated caption goes on to name the place: "Town Hall, Säynätsalo". */
function listWordings(phrase: TitleLine[]): string[] {
  const text = joinLines(phrase);
  const isDated = phrase.some(line => line.isDated);
  return isDated ? [...text.split(', ', 1), text] : [text];
}

function listCandidates(lines: TitleLine[]) {
  const candidates = groupConsecutive(lines, isSameHeading)
    .map(heading =>
      groupConsecutive(heading, isSamePhrase).filter(
        phrase => !isNoisePhrase(phrase),
      ),
    )
    .flatMap(heading => heading.map(phrase => ({phrase, heading})))
    .map((entry, index) => ({
      ...entry,
      score: scorePhrase(entry.phrase, index),
    }));
  return sortBy(candidates, ({score}) => -score);
}

/**
 * `titles` has the best phrase, its whole heading, its first clause, then the
 * other phrases. `bestLines` are the lines of the first.
 */
export function rankTitles(lines: TitleLine[]): {
  titles: string[];
  bestLines: TitleLine[];
} {
  const beforeByline = listCandidates(
    lines.filter(line => !line.isAfterByline),
  );
  // Some covers and labels begin with the byline.
  const [best, ...others] =
    beforeByline.length > 0 ? beforeByline : listCandidates(lines);
  if (!best) return {titles: [], bestLines: []};
  // Labels set title and materials in one size, which makes them one phrase.
  const [firstClause = []] = groupConsecutive(best.phrase, isRunOn);
  const titles = [
    ...listWordings(best.phrase),
    joinHeading(best.heading),
    ...joinLines(firstClause).split(': ', 1),
    ...others.flatMap(({phrase}) => listWordings(phrase)),
  ].filter(title => title.length <= MAX_TITLE_LENGTH);
  return {titles, bestLines: best.phrase};
}
