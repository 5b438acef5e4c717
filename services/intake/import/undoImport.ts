/** Undo uses the trash, because records may have been edited during the import. */

import groupBy from 'lodash/groupBy';

import {getTimestamp, type Archive} from '@/services/archive/archive';
import {trashItems, updateItems} from '@/services/archive/items';
import {deleteProject} from '@/services/archive/projects';
import {updateRecords} from '@/services/archive/recordEdits';
import {runInBatches} from '@/services/database/batches';
import {revertChanges} from '@/services/editing/undo';
import {getStamp} from '@/services/records/header';
import type {Item} from '@/services/records/records';
import type {RegisterChange} from '@/services/records/registers';

import {
  listImportedItemIds,
  type ImportedProject,
  type ImportSummary,
} from './outcomes';

/** By id, the edits to the items that the archive had before the import. */
function groupItemEdits({outcomes, projects = []}: ImportSummary) {
  const addedIds = new Set(
    outcomes.filter(({status}) => status === 'added').map(({itemId}) => itemId),
  );
  const edits = [
    ...outcomes.flatMap(outcome => outcome.edits ?? []),
    ...projects.flatMap(project => project.itemEdits),
  ];
  return groupBy(
    edits.filter(({itemId}) => !addedIds.has(itemId)),
    'itemId',
  );
}

export function canUndoImport(summary: ImportSummary): boolean {
  const {outcomes, projects = []} = summary;
  return (
    outcomes.some(({status, edits}) => status === 'added' || edits) ||
    projects.some(
      ({isNew, itemEdits, newBoardIds}) =>
        isNew || itemEdits.length > 0 || newBoardIds.length > 0,
    )
  );
}

function revertItem(item: Item, changes: RegisterChange[] | undefined): Item {
  const reverted = revertChanges(item, changes);
  const hasLostPosition = item.lat !== null && reverted.lat === null;
  const isGeocoded = getStamp(item, 'placeName').revision !== undefined;
  return hasLostPosition && isGeocoded
    ? {...reverted, placeName: null}
    : reverted;
}

async function undoProject(archive: Archive, project: ImportedProject) {
  const {id, isNew, changes, newBoardIds} = project;
  await updateRecords(archive, 'board', newBoardIds, {
    deletedAt: getTimestamp(archive),
  });
  if (isNew) await deleteProject(archive, id);
  else
    await updateRecords(archive, 'project', [id], stored =>
      revertChanges(stored, changes),
    );
}

export async function undoImport(
  archive: Archive,
  summary: ImportSummary,
): Promise<void> {
  await runInBatches(listImportedItemIds(summary), ids =>
    trashItems(archive, ids),
  );
  const editsById = groupItemEdits(summary);
  const listChanges = ({id}: Item) =>
    editsById[id]?.flatMap(edit => edit.changes);
  // As a user's edit, it would stop a later import from filling the same fields.
  await runInBatches(Object.keys(editsById), ids =>
    updateItems(
      archive,
      ids,
      item => revertItem(item, listChanges(item)),
      'background',
    ),
  );
  for (const project of summary.projects ?? [])
    await undoProject(archive, project);
}
