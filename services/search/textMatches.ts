/**
 * Translates a search to SQL that selects the `searchId` of each match. Project
 * names and field switches are stored, so SQL completes the FTS5 expression.
 */

import {sql, type SQL} from 'drizzle-orm';
import partition from 'lodash/partition';

import {expandTerm} from '@/constants/vocabulary';
import {
  columnFilter,
  itemIndex,
  projectIndex,
} from '@/services/database/schema/search';

import {parseSearch, type SearchPart, type Word} from './parseSearch';
import {toIdToken} from './searchText';
import {listInflections} from './wordMeanings';

const COLUMN_FILTER = sql`(SELECT expression FROM ${columnFilter})`;

function joinExpressions(operator: 'AND' | 'OR', expressions: SQL[]): SQL {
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
    ...prefixes.map(prefix => `"${prefix}"*`),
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

function buildPartExpression({words, terms = []}: SearchPart): SQL {
  const termIds = terms.flatMap(term => expandTerm(term.id));
  return joinExpressions('OR', [
    joinExpressions('AND', words.map(buildWordExpression)),
    ...termIds.map(id => sql`${toIdToken(id)}`),
  ]);
}

function selectByText(parts: SearchPart[]): SQL {
  const expression = joinExpressions('AND', parts.map(buildPartExpression));
  return sql`SELECT rowid AS searchId FROM itemText
    WHERE itemText MATCH ${COLUMN_FILTER} || ${expression}`;
}

/** The alternative conditions on `itemIndex` for a meaning that is not text. */
function listColumnConditions({years, month, colour}: SearchPart): SQL[] {
  if (month) return [sql`month = ${month}`];
  if (colour) return [sql`colours NOTNULL AND instr(colours, ${colour})`];
  if (!years) return [];
  const [first, last] = years;
  const isEnabled = sql`NOT instr(${COLUMN_FILTER}, 'years')`;
  return [
    sql`${isEnabled} AND yearEnd ISNULL AND year BETWEEN ${first} AND ${last}`,
    sql`${isEnabled} AND yearEnd >= ${first} AND year <= ${last}`,
  ];
}

function selectByPart(part: SearchPart): SQL {
  const selects = listColumnConditions(part).map(
    condition => sql`SELECT searchId FROM ${itemIndex} WHERE ${condition}`,
  );
  const union = sql.join([selectByText([part]), ...selects], sql` UNION `);
  return sql`SELECT searchId FROM (${union})`;
}

/** The items that match `parts` as they were typed. */
export function selectExactMatches(parts: SearchPart[]): SQL {
  const [excluded, required] = partition(parts, part => part.isExcluded);
  const [textParts, otherParts] = partition(
    required,
    part => listColumnConditions(part).length === 0,
  );
  const selects = otherParts.map(selectByPart);
  if (textParts.length > 0) selects.unshift(selectByText(textParts));
  if (required.length === 0)
    selects.push(sql`SELECT searchId FROM ${itemIndex}`);
  return sql.join(
    [sql.join(selects, sql` INTERSECT `), ...excluded.map(selectByPart)],
    sql` EXCEPT `,
  );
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
