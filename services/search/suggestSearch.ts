/** "Did you mean": respells the words of a search that has no results. */

import {sql} from 'drizzle-orm';
import {distance} from 'fastest-levenshtein';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import {TERMS} from '@/constants/vocabulary';
import type {Archive} from '@/services/archive/archive';
import type {Database} from '@/services/database/database';
import {findRecords, getRecords} from '@/services/database/recordRows';

import {hasRows} from './describeSearch';
import {combineQueries, type ItemQuery} from './itemQuery';
import {parseSearch, type SearchPart} from './parseSearch';
import {tokenizeText} from './searchText';
import {listSearchedValues} from './textColumns';
import {selectTextMatches} from './textMatches';
import {listItemIds} from './timeline';

const MIN_WORD_LENGTH = 3;
const MAX_CANDIDATE_COUNT = 12;
const MAX_DISTANCE = 2;
const MAX_SHORT_LENGTH = 4;

const sortLetters = (word: string) => [...word].sort().join();

/** Two changes make a short word into another, unless they swap its letters. */
function isNear(word: string, other: string): boolean {
  const allowsTwo =
    word.length > MAX_SHORT_LENGTH || sortLetters(word) === sortLetters(other);
  return (
    other.length >= MIN_WORD_LENGTH &&
    distance(word, other) <= (allowsTwo ? MAX_DISTANCE : 1)
  );
}

/** Commonest first. Numbers and id tokens sort before "a", and are left out. */
async function listIndexedWords(db: Database, word: string, prefix: string) {
  const [json] = await db.get<[string]>(sql`
    SELECT json_group_array(term) FROM (
      SELECT term FROM itemWords
      WHERE term >= ${prefix || 'a'} AND term <= ${`${prefix}\u{10ffff}`}
        AND abs(length(term) - ${word.length}) <= ${MAX_DISTANCE}
      ORDER BY doc DESC)`);
  return JSON.parse(json) as string[];
}

async function listOtherNames(db: Database): Promise<string[]> {
  const projects = await findRecords(db, 'project');
  return [
    ...projects.map(project => project.name),
    ...TERMS.flatMap(term => [term.label, ...term.synonyms]),
  ];
}

/** `token` as one of `texts` writes it, with its case and accents. */
function findSpelling(token: string, texts: (string | null)[]): string {
  const words = texts.join(' ').match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
  return words.find(word => tokenizeText(word).join() === token) ?? token;
}

async function findNearestWord(
  archive: Archive,
  word: string,
  context: ItemQuery,
): Promise<string | undefined> {
  const {db} = archive;
  const names = await listOtherNames(db);
  // Reading every word is slow, and most slips keep the first letter.
  for (const prefix of [word.charAt(0), '']) {
    const nearWords = uniq([
      ...(await listIndexedWords(db, word, prefix)),
      ...tokenizeText(names.join(' ')),
    ]).filter(other => isNear(word, other));
    const candidates = sortBy(nearWords, other => distance(word, other));
    for (const text of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
      const query = combineQueries({text: `"${text}"`}, context);
      const ids = await listItemIds(archive, query, 1);
      const [item] = await getRecords(db, 'item', ids);
      if (!item) continue;
      return findSpelling(text, [...names, ...listSearchedValues(item).flat()]);
    }
  }
  return undefined;
}

/** A part that finds nothing in `context` becomes its broader term or a near word. */
async function findReplacement(
  archive: Archive,
  {words, broaderTerms, terms, years, month, colour}: SearchPart,
  context: ItemQuery,
) {
  // A word with a meaning is spelt correctly.
  if (terms || years || month || colour) return undefined;
  const text = words.map(word => word.text).join(' ');
  const ids = await listItemIds(archive, combineQueries({text}, context), 1);
  if (ids.length > 0) return undefined;
  if (broaderTerms) return broaderTerms[0]?.label;

  const respelledTokens = [];
  for (const token of words.flatMap(word => word.tokens)) {
    const isKnown =
      token.length < MIN_WORD_LENGTH ||
      /^\d/.test(token) ||
      (await hasRows(archive.db, selectTextMatches(token)));
    const nearWord = isKnown
      ? undefined
      : await findNearestWord(archive, token, context);
    respelledTokens.push(nearWord ?? findSpelling(token, [text]));
  }
  return respelledTokens.join(' ');
}

/** A text like `text` that has results among the items of `context`, or null. */
export async function suggestSearch(
  archive: Archive,
  text: string,
  context: ItemQuery,
): Promise<string | null> {
  let suggestion = text;
  // From the end, so that a replacement moves no word that is still to come.
  for (const part of parseSearch(text).reverse()) {
    const [first, last] = [part.words[0], part.words.at(-1)];
    if (!first || !last || part.isExcluded) continue;
    const replacement = await findReplacement(archive, part, context);
    if (replacement === undefined) continue;
    suggestion =
      suggestion.slice(0, first.index) +
      replacement +
      suggestion.slice(last.index + last.text.length);
  }
  const query = combineQueries({text: suggestion}, context);
  const ids = suggestion === text ? [] : await listItemIds(archive, query, 1);
  return ids.length > 0 ? suggestion : null;
}
