import {or, sql, type SQL} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';

import {buildItemCondition, type ItemQuery} from './itemQuery';
import {getOrder, listRange} from './timeline';

const toConditions = (queries: ItemQuery[]) =>
  queries.flatMap(query => buildItemCondition(query) ?? []);

const toScore = (condition: SQL) => sql`((${condition}) IS TRUE)`;

/**
 * The ids of the items that match one of `tiers`, those of earlier tiers first,
 * and then by how many of `features` they match. Empty queries are ignored.
 */
export async function rankItemIds(
  archive: Archive,
  tiers: ItemQuery[],
  features: ItemQuery[],
  limit: number,
): Promise<string[]> {
  const tierConditions = toConditions(tiers);
  if (tierConditions.length === 0) return [];
  const featureScores = toConditions(features).map(toScore);
  const scores = tierConditions.map(toScore);
  if (featureScores.length > 0) scores.push(sql.join(featureScores, sql` + `));
  return listRange(archive, sql`itemId`, {
    condition: or(...tierConditions),
    order: [...scores.map(score => sql`${score} DESC`), ...getOrder({})],
    limit,
  });
}
