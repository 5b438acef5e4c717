import {count, not, sql} from 'drizzle-orm';
import difference from 'lodash/difference';

import type {Archive} from '@/services/archive/archive';
import {isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {itemIndex} from '@/services/database/schema/search';
import type {FilingWithTypology} from '@/services/records/filing';

import {countGroups, countItems, type GroupCount} from './groupCounts';
import type {Grouping} from './groupings';
import type {ColumnName} from './indexColumns';
import {listItemIds} from './timeline';

export type FilingCount = FilingWithTypology & {itemCount: number};

/** The selected ids or, with `isComplement`, those that are not selected. */
export type SelectionIds = {ids: readonly string[]; isComplement: boolean};

/** Takes the shorter list, because each id costs SQLite a lookup. */
export async function toSelectionIds(
  archive: Archive,
  itemIds: readonly string[],
): Promise<SelectionIds> {
  const isComplement = itemIds.length > (await countItems(archive.db, {})) / 2;
  const ids = isComplement
    ? difference(await listItemIds(archive, {}), itemIds)
    : itemIds;
  return {ids, isComplement};
}

function buildCondition({ids, isComplement}: SelectionIds) {
  if (isComplement && ids.length === 0) return undefined;
  const isListed = isOneOf(itemIndex.itemId, ids);
  return isComplement ? not(isListed) : isListed;
}

export async function countSelectedGroups(
  db: Database,
  {ids, isComplement}: SelectionIds,
  groupings: Grouping[],
): Promise<GroupCount[]> {
  const groups = await countGroups(db, {ids}, groupings);
  if (!isComplement) return groups;
  const getKey = ({grouping, key}: GroupCount) => `${grouping}:${key}`;
  const unselectedCounts = new Map(
    groups.map(group => [getKey(group), group.itemCount]),
  );
  return (await countGroups(db, {}, groupings))
    .map(total => ({
      ...total,
      itemCount: total.itemCount - (unselectedCounts.get(getKey(total)) ?? 0),
    }))
    .filter(group => group.itemCount > 0);
}

/** The distinct filings of the selected items. */
export async function countFilings(
  db: Database,
  selection: SelectionIds,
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
      .where(buildCondition(selection))
      // The deepest term implies its ancestors, and a short key sorts faster.
      .groupBy(sql`coalesce(${value}, ${category}, ${type})`, typology, room)
  );
}

/** Those of `names` whose column has one value, or null, in every selected item. */
export async function listUniformColumns<Name extends ColumnName>(
  db: Database,
  selection: SelectionIds,
  names: Name[],
): Promise<Name[]> {
  const flags = names.map(name => {
    const column = sql.identifier(name);
    const isUniform = sql`count(${column}) IN (0, count(*)) AND min(${column}) IS max(${column})`;
    return [name, isUniform.as(name)] as const;
  });
  const [row] = await db
    .select(Object.fromEntries(flags))
    .from(itemIndex)
    .where(buildCondition(selection));
  return names.filter(name => row?.[name]);
}
