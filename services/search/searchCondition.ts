/** Translates typed text to SQL over the format described in searchText.ts. */

import {and, sql, type SQL, type SQLWrapper} from 'drizzle-orm';

import {
  disabledFields,
  itemIndex,
  itemProjects,
  projectIndex,
} from '@/services/database/schema/search';

import {
  computeInitialBits,
  computePrefixBits,
  isDecidedByInitialBits,
} from './searchSignature';
import {parseSearchWords} from './searchText';

const ARE_ALL_FIELDS_ENABLED = sql`NOT EXISTS (SELECT 1 FROM ${disabledFields})`;

function escapeGlob(token: string): string {
  return token.replace(/[*?[]/g, '[$&]');
}

/**
 * `instr` is several times faster than GLOB, so it runs first. It is exact for
 * a one-token word while no field is disabled, and GLOB is then skipped.
 */
function buildTextMatch(searchText: SQLWrapper, tokens: string[]): SQL {
  const tokenPattern = tokens.map(token => ` ${escapeGlob(token)}`).join('?');
  // The space keeps the character class valid when it has no markers.
  const pattern = sql`(
    SELECT '*[^ ' || coalesce(group_concat(marker, ''), '') || ']'
      || ${tokenPattern} || '*'
    FROM ${disabledFields})`;
  const isExact = tokens.length === 1 ? ARE_ALL_FIELDS_ENABLED : sql`FALSE`;
  return sql`instr(${searchText}, ${` ${tokens[0]}`})
    AND (${isExact} OR ${searchText} GLOB ${pattern})`;
}

function hasAllBits(column: SQLWrapper, bits: number): SQL {
  return sql`NOT (~${column} & ${bits})`;
}

function buildItemMatch(tokens: string[]): SQL {
  const isDecided = isDecidedByInitialBits(tokens)
    ? ARE_ALL_FIELDS_ENABLED
    : sql`FALSE`;
  return sql`${hasAllBits(itemIndex.initialBits, computeInitialBits(tokens))}
    AND ${hasAllBits(itemIndex.prefixBits, computePrefixBits(tokens))}
    AND (${isDecided} OR ${buildTextMatch(itemIndex.searchText, tokens)})`;
}

function buildWordCondition(tokens: string[]): SQL {
  const projectIds = sql`(
    SELECT ${projectIndex.projectId} FROM ${projectIndex}
    WHERE ${buildTextMatch(projectIndex.searchText, tokens)})`;
  // EXISTS is evaluated once, and saves a lookup per row when it is false.
  return sql`(${buildItemMatch(tokens)}
    OR (EXISTS ${projectIds} AND ${itemIndex.itemId} IN (
      SELECT itemId FROM ${itemProjects} WHERE projectId IN ${projectIds})))`;
}

/** Every word must match in some enabled field. Undefined for blank `text`. */
export function buildSearchCondition(text: string): SQL | undefined {
  return and(...parseSearchWords(text).map(buildWordCondition));
}
