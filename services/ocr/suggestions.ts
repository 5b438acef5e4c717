/** Turns recognised lines and their boxes into title, author and year. */

import partition from 'lodash/partition';
import pick from 'lodash/pick';

import type {TextLine} from '@/services/capabilities/ocr';
import type {Item} from '@/services/records/records';

import {findCredits} from './authors';
import {splitAtByline} from './bylines';
import {isAuthorCertain, isTitleCertain} from './certainty';
import {levelLines, sortIntoReadingOrder, type LevelLine} from './layout';
import {isLegible, isNoise, isStrayLine} from './legibility';
import {findPossibleNames} from './names';
import {tidyPhrases} from './phrases';
import {listTitleLines} from './titleLines';
import {rankTitles} from './titles';
import {findYears} from './years';

const MAX_TITLE_COUNT = 4;
const MAX_AUTHOR_COUNT = 3;
const MAX_YEAR_COUNT = 8;

const FIGURE_NUMBER = /^(?:fig(?:ure)?|plate|abb)\.? ?\d+[.:]? /i;

export const SUGGESTED_FIELDS = ['title', 'author', 'year'] as const;

export type SuggestedField = (typeof SUGGESTED_FIELDS)[number];
export type FieldValues = {title?: string; author?: string; year?: number};

export type Suggestions = {
  /** Every line of text, in reading order. Empty if all of it is noise. */
  lines: string[];
  /** Titles and authors best first, and years in reading order. */
  options: {title: string[]; author: string[]; year: number[]};
  /** What "Use all" takes. */
  best: FieldValues;
};

function removeFigureNumber(line: LevelLine): LevelLine {
  return {...line, text: line.text.replace(FIGURE_NUMBER, '')};
}

/** `lines` is in reading order. */
function findTitlesAndAuthors(lines: LevelLine[]) {
  const texts = lines.map(line => line.text);
  const credits = findCredits(texts);
  const creditedNames = credits.map(credit => credit.name);
  const names = tidyPhrases([
    ...creditedNames,
    ...findPossibleNames(texts),
  ]).filter(
    name => isLegible(name) || (creditedNames.includes(name) && !isNoise(name)),
  );
  const titleLines = listTitleLines(lines, credits, names[0]);
  const ranking = rankTitles(titleLines);
  const titles = tidyPhrases(ranking.titles);
  // A name that is only part of the title is offered last, and never assumed.
  const [authors, namesInTitle] = partition(
    names,
    name => creditedNames.includes(name) || !titles[0]?.includes(name),
  );
  const [credit] = credits;
  const hasCredit =
    credit !== undefined && !credit.isMisread && isLegible(credit.name);
  const isMostlyNoise = texts.filter(isStrayLine).length > texts.length / 2;
  const isCertain =
    !isMostlyNoise && isTitleCertain(ranking.bestLines, titleLines, hasCredit);
  // A name known only by its shape is a guess, which a misread credit rules out.
  const canGuessAuthor =
    !credit &&
    isCertain &&
    isAuthorCertain(authors[0], ranking.bestLines, titleLines);
  return {
    titles,
    authors: [...authors, ...namesInTitle],
    bestTitle: isCertain ? titles[0] : undefined,
    bestAuthor: hasCredit || canGuessAuthor ? authors[0] : undefined,
  };
}

export function suggestFields(
  recognizedLines: TextLine[],
  currentYear: number,
): Suggestions {
  const lines = sortIntoReadingOrder(levelLines(recognizedLines))
    .map(({text, box}) => ({text: text.replace(/\s+/g, ' ').trim(), box}))
    .filter(({text}) => /[\p{L}\p{N}]/u.test(text));
  const texts = lines.map(line => line.text);
  const {titles, authors, bestTitle, bestAuthor} = findTitlesAndAuthors(
    lines.map(removeFigureNumber).flatMap(splitAtByline),
  );
  const {years, workYear} = findYears(texts.join('\n'), currentYear);

  return {
    lines: years.length === 0 && texts.every(isNoise) ? [] : texts,
    options: {
      title: titles.slice(0, MAX_TITLE_COUNT),
      author: authors.slice(0, MAX_AUTHOR_COUNT),
      year: years.filter(
        (year, index) => index < MAX_YEAR_COUNT || year === workYear,
      ),
    },
    best: {title: bestTitle, author: bestAuthor, year: workYear},
  };
}

/** Those of `values` whose field is switched on and still empty in `item`. */
export function selectEmptyFields(
  item: Item,
  values: FieldValues,
  enabledFields: readonly string[],
): FieldValues {
  const emptyFields = SUGGESTED_FIELDS.filter(
    field =>
      enabledFields.includes(field) &&
      values[field] !== undefined &&
      (item[field] ?? '') === '',
  );
  return pick(values, emptyFields);
}
