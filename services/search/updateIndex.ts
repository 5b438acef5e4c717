/** Keeps the derived browse tables in step with the records. */

import type {TagFacet} from '@/constants/fields';
import {insertRows, isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {
  disabledFields,
  itemIndex,
  itemProjects,
  itemTags,
  projectIndex,
} from '@/services/database/schema/search';
import {
  filterChanges,
  type Item,
  type Project,
  type RecordChange,
  type Settings,
} from '@/services/records/records';

import {updateStoredCounts} from './groupCounts';
import {computeInitialBits, computePrefixBits} from './searchSignature';
import {
  buildItemSearchText,
  buildProjectSearchText,
  FIELD_MARKERS,
  listTokens,
} from './searchText';

function listTermIds({tags}: Item, facet: TagFacet): string[] | null {
  const termIds = tags.filter(tag => tag.facet === facet).map(tag => tag.value);
  return termIds.length > 0 ? [...new Set(termIds)] : null;
}

function toIndexRow(item: Item): typeof itemIndex.$inferInsert {
  const searchText = buildItemSearchText(item);
  const tokens = listTokens(searchText);
  return {
    ...item,
    itemId: item.id,
    month: item.capturedAt.slice(0, 7),
    // The import time orders shots taken within one second.
    sortKey: item.capturedAt.slice(8, 19) + item.importedAt.slice(11, 23),
    searchText,
    initialBits: computeInitialBits(tokens),
    prefixBits: computePrefixBits(tokens),
    author: item.author?.trim() || null,
    materials: listTermIds(item, 'material'),
    concepts: listTermIds(item, 'concept'),
  };
}

async function indexItems(tx: Database, changes: RecordChange<Item>[]) {
  if (changes.length === 0) return;
  const ids = changes.map(({next}) => next.id);
  const activeItems = changes
    .map(({next}) => next)
    .filter(item => !item.deleted && item.deletedAt === null);

  await updateStoredCounts(tx, ids, async () => {
    await tx.delete(itemIndex).where(isOneOf(itemIndex.itemId, ids));
    await insertRows(tx, itemIndex, activeItems.map(toIndexRow));
  });
  await tx.delete(itemTags).where(isOneOf(itemTags.itemId, ids));
  await insertRows(
    tx,
    itemTags,
    activeItems.flatMap(({id, tags}) =>
      tags.map(tag => ({itemId: id, ...tag})),
    ),
  );
  await tx.delete(itemProjects).where(isOneOf(itemProjects.itemId, ids));
  await insertRows(
    tx,
    itemProjects,
    activeItems.flatMap(({id, projectIds}) =>
      projectIds.map(projectId => ({itemId: id, projectId})),
    ),
  );
}

function indexProjects(tx: Database, changes: RecordChange<Project>[]) {
  const rows = changes.map(({next: project}) => ({
    projectId: project.id,
    searchText: project.deletedAt ? '' : buildProjectSearchText(project),
  }));
  return insertRows(tx, projectIndex, rows);
}

async function indexSettings(tx: Database, settings: Settings) {
  const rows = Object.entries(FIELD_MARKERS)
    .filter(([field]) => settings.disabledFields.includes(field))
    .map(([field, marker]) => ({field, marker}));
  await tx.delete(disabledFields);
  await insertRows(tx, disabledFields, rows);
}

/** Runs in the write transaction, after the records have been stored. */
export async function updateIndex(
  tx: Database,
  changes: RecordChange[],
): Promise<void> {
  await indexItems(tx, filterChanges(changes, 'item'));
  await indexProjects(tx, filterChanges(changes, 'project'));
  for (const {next} of filterChanges(changes, 'settings')) {
    await indexSettings(tx, next);
  }
}
