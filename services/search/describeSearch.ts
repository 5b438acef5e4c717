import {sql, type SQL} from 'drizzle-orm';

import type {Database} from '@/services/database/database';

import {parseSearch, type SearchPart} from './parseSearch';
import {canBroaden, selectExactMatches, selectTextMatches} from './textMatches';
import {formatTerms} from './wordMeanings';

export async function hasRows(db: Database, select?: SQL): Promise<boolean> {
  if (!select) return false;
  const [exists] = await db.get<[number]>(sql`SELECT EXISTS (${select})`);
  return exists === 1;
}

function formatPart(part: SearchPart, isBroadened: boolean): string {
  if (part.isExcluded) return `not ${part.label}`;
  return isBroadened && part.broaderTerms
    ? `No match for “${part.label}”, showing ${formatTerms(part.broaderTerms)}`
    : part.label;
}

/** How `text` was read: "Residential · Timber · Stair". */
export async function describeSearch(
  db: Database,
  text: string,
): Promise<string> {
  const parts = parseSearch(text);
  const isBroadened =
    parts.some(canBroaden) &&
    !(await hasRows(db, selectExactMatches(parts))) &&
    (await hasRows(db, selectTextMatches(text)));
  return parts.map(part => formatPart(part, isBroadened)).join(' · ');
}
