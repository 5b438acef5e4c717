/** Keeps the derived browse tables in step with the records. */

import chunk from 'lodash/chunk';

import {insertRows, isOneOf} from './bulkSql';
import type {Database} from './database';
import {findRecords, getRecords} from './recordRows';
import {filterChanges, type Item, type RecordChange} from './records';
import {itemIndex, itemTags} from './schema/browse';
import {items} from './schema/records';
import {buildSearchText} from './searchText';
import {getSettings} from './settingsRecord';
import {hideDisabledFields} from './visibleFields';

const REINDEX_BATCH_SIZE = 1000;

async function indexItems(tx: Database, changedItems: Item[]) {
  if (changedItems.length === 0) return;
  const {enabledFields} = await getSettings(tx);
  const projects = await findRecords(tx, 'project');
  const projectNames = new Map(projects.map(({id, name}) => [id, name]));
  const visibleItems = changedItems
    .filter(item => !item.deleted && item.deletedAt === null)
    .map(item => hideDisabledFields(item, enabledFields));

  const ids = changedItems.map(item => item.id);
  await tx.delete(itemIndex).where(isOneOf(itemIndex.itemId, ids));
  await tx.delete(itemTags).where(isOneOf(itemTags.itemId, ids));
  await insertRows(
    tx,
    itemIndex,
    visibleItems.map(item => ({
      ...item,
      itemId: item.id,
      month: item.capturedAt.slice(0, 7),
      // The import time orders shots taken within one second.
      sortKey: item.capturedAt.slice(8, 19) + item.importedAt.slice(11, 23),
      searchText: buildSearchText(item, projectNames.get(item.projectId ?? '')),
    })),
  );
  await insertRows(
    tx,
    itemTags,
    visibleItems.flatMap(({id, tags}) =>
      tags.map(tag => ({itemId: id, ...tag})),
    ),
  );
}

/** Items whose index rows depend on changed settings or project names. */
async function listDependentItemIds(tx: Database, changes: RecordChange[]) {
  const settingsChanged = filterChanges(changes, 'settings').length > 0;
  const renamedIds = filterChanges(changes, 'project')
    .filter(({previous, next}) => previous?.name !== next.name)
    .map(({next}) => next.id);
  if (!settingsChanged && renamedIds.length === 0) return [];
  const rows = await tx
    .select({id: items.id})
    .from(items)
    .where(settingsChanged ? undefined : isOneOf(items.projectId, renamedIds));
  return rows.map(row => row.id);
}

/** Runs in the write transaction, after the records have been stored. */
export async function updateBrowseIndex(
  tx: Database,
  changes: RecordChange[],
): Promise<void> {
  const changedItems = filterChanges(changes, 'item').map(({next}) => next);
  await indexItems(tx, changedItems);
  const dependentIds = await listDependentItemIds(tx, changes);
  for (const ids of chunk(dependentIds, REINDEX_BATCH_SIZE)) {
    await indexItems(tx, await getRecords(tx, 'item', ids));
  }
}
