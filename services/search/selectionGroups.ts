import {count, sql} from 'drizzle-orm';

import type {Database} from '@/services/database/database';
import {itemIndex} from '@/services/database/schema/search';
import type {FilingWithTypology} from '@/services/records/filing';

import {buildItemCondition, type ItemQuery} from './itemQuery';

export type FilingCount = FilingWithTypology & {itemCount: number};

/** The distinct filings among the matches. */
export async function countFilings(
  db: Database,
  query: ItemQuery,
): Promise<FilingCount[]> {
  const {type, category, value, typology, room} = itemIndex;
  return (
    db
      .select({
        type: sql<FilingCount['type']>`${type}`,
        category,
        value,
        typology,
        room,
        itemCount: count(),
      })
      .from(itemIndex)
      .where(buildItemCondition(query))
      // The deepest term implies its ancestors, and a short key sorts faster.
      .groupBy(sql`coalesce(${value}, ${category}, ${type})`, typology, room)
  );
}

/** Those of `names` whose column has one value, or null, in every match. */
export async function listUniformColumns<
  Name extends keyof typeof itemIndex.$inferSelect,
>(db: Database, query: ItemQuery, names: Name[]): Promise<Name[]> {
  const flags = names.map(name => {
    const column = itemIndex[name];
    const isUniform = sql`count(${column}) IN (0, count(*)) AND min(${column}) IS max(${column})`;
    return [name, isUniform.as(name)] as const;
  });
  const [row] = await db
    .select(Object.fromEntries(flags))
    .from(itemIndex)
    .where(buildItemCondition(query));
  return names.filter(name => row?.[name]);
}
