/**
 * Translates a search to SQL that selects the `searchId` of each match. Project
 * names and field switches are stored, so SQL completes the FTS5 expression.
 */

import {and, sql, type SQL} from 'drizzle-orm';
import partition from 'lodash/partition';
import without from 'lodash/without';

import {expandTerm, getTermLabel} from '@/constants/vocabulary';
import {itemIndex, projectIndex} from '@/services/database/schema/search';

import {parseSearch, type SearchPart, type Word} from './parseSearch';
import {toIdToken, toInitialToken, toPaddedText} from './searchText';
import {buildEnabledCondition, COLUMN_FILTER} from './switchConditions';
import {listInflections} from './wordMeanings';

function joinExpressions(
  operator: 'AND' | 'OR' | 'NOT',
  expressions: SQL[],
): SQL {
  const separator = sql.raw(` || ' ${operator} ' || `);
  return sql`('(' || ${sql.join(expressions, separator)} || ')')`;
}

// Tokens contain no double quote, so between quotes they are never syntax.
function buildWordExpression({tokens, isPrefix}: Word): SQL {
  const typed = tokens.join(' ');
  const prefixes = isPrefix ? [typed] : [];
  const phrases = listInflections(tokens).filter(
    phrase => !(isPrefix && phrase.startsWith(typed)),
  );
  const inItems = [
    ...prefixes.map(prefix => toInitialToken(prefix) ?? `"${prefix}"*`),
    ...phrases.map(phrase => `"${phrase}"`),
  ];
  const inProjectName = [
    ...prefixes,
    ...phrases.map(phrase => `${phrase} `),
  ].map(text => sql`instr(searchText, ${` ${text}`})`);
  return sql`('(' || concat_ws(' OR ', ${inItems.join(' OR ')}, (
    SELECT group_concat(token, ' OR ') FROM ${projectIndex}
    WHERE ${sql.join(inProjectName, sql` OR `)})) || ')')`;
}

function isInLabel({tokens}: Word, termId: string): boolean {
  const label = toPaddedText(getTermLabel(termId));
  return listInflections(tokens).some(phrase => label.includes(` ${phrase} `));
}

function buildPartExpression({words, terms = []}: SearchPart): SQL {
  // Labels are indexed, so the words alone find a term that has them.
  const termIds = terms
    .flatMap(term => expandTerm(term.id))
    .filter(id => !words.every(word => isInLabel(word, id)));
  return joinExpressions('OR', [
    joinExpressions('AND', words.map(buildWordExpression)),
    ...termIds.map(id => sql`${toIdToken(id)}`),
  ]);
}

function selectByText(
  required: SearchPart[],
  excluded: SearchPart[] = [],
): SQL {
  const expression = joinExpressions('NOT', [
    joinExpressions('AND', required.map(buildPartExpression)),
    ...excluded.map(buildPartExpression),
  ]);
  return sql`SELECT rowid AS searchId FROM itemText
    WHERE itemText MATCH ${COLUMN_FILTER} || ${expression}`;
}

/** The disjoint conditions on `itemIndex` for a meaning that is not text. */
function listColumnConditions({years, month, colour}: SearchPart): SQL[] {
  if (month) return [sql`month = ${month}`];
  if (colour) return [sql`colours NOTNULL AND instr(colours, ${colour})`];
  if (!years) return [];
  const [first, last] = years;
  const isEnabled = buildEnabledCondition('year');
  return [
    sql`${isEnabled} AND yearEnd ISNULL AND year BETWEEN ${first} AND ${last}`,
    sql`${isEnabled} AND yearEnd >= ${first} AND year <= ${last}`,
  ];
}

function selectByPart(part: SearchPart): SQL {
  const textMatches = selectByText([part]);
  const otherMatches = listColumnConditions(part).map(
    condition => sql`SELECT searchId FROM ${itemIndex}
      WHERE ${condition} AND searchId NOT IN (${textMatches})`,
  );
  return sql.join([textMatches, ...otherMatches], sql` UNION ALL `);
}

const isTextOnly = (part: SearchPart) =>
  listColumnConditions(part).length === 0;

/** The matches of as many parts as one lookup can answer, and the other parts. */
function selectCandidates(parts: SearchPart[]): [SQL, SearchPart[]] {
  const [textParts, otherParts] = partition(parts, isTextOnly);
  const [excluded, required] = partition(textParts, 'isExcluded');
  if (required.length > 0)
    return [selectByText(required, excluded), otherParts];
  const first = parts.find(part => !part.isExcluded);
  return first
    ? [selectByPart(first), without(parts, first)]
    : [sql`SELECT searchId FROM ${itemIndex}`, parts];
}

/** The items that match `parts` as they were typed. */
export function selectExactMatches(parts: SearchPart[]): SQL {
  const [candidates, otherParts] = selectCandidates(parts);
  // The plus stops SQLite from running the FTS5 query again for each id.
  const conditions = otherParts.map(
    part =>
      sql`+searchId ${sql.raw(part.isExcluded ? 'NOT IN' : 'IN')} (${selectByPart(part)})`,
  );
  return sql`SELECT searchId FROM (${candidates}) WHERE ${and(sql`TRUE`, ...conditions)}`;
}

export const canBroaden = (part: SearchPart) =>
  part.broaderTerms !== undefined && !part.isExcluded;

/**
 * Undefined when `text` has no words. If nothing matches, a word such as "oak"
 * stands for its broader term.
 */
export function selectTextMatches(text: string): SQL | undefined {
  const parts = parseSearch(text);
  if (parts.length === 0) return undefined;
  const exactMatches = selectExactMatches(parts);
  if (!parts.some(canBroaden)) return exactMatches;

  const broaderMatches = selectExactMatches(
    parts.map(part =>
      canBroaden(part) ? {...part, terms: part.broaderTerms} : part,
    ),
  );
  return sql`${exactMatches} UNION ALL SELECT searchId FROM (
    ${broaderMatches} LIMIT iif(EXISTS (${exactMatches}), 0, -1))`;
}
