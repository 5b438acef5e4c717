import {MAX_BOARD_ITEMS} from '@/constants/boardFormats';
import {MAX_PROJECT_NAME_LENGTH} from '@/constants/limits';
import {getTimestamp, type Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {mapOriginIds} from '@/services/archive/importedItems';
import {updateRecords} from '@/services/archive/recordEdits';
import {findRecords} from '@/services/database/recordRows';
import {
  mapPlateIds,
  type ProjectManifest,
  type SentBoard,
} from '@/services/export/projectManifest';
import {createBlankRecord, isActiveRecord} from '@/services/records/records';
import {diffRegisters} from '@/services/records/registers';

import {addToNamedProject} from '../namedProject';
import type {ImportedProject} from '../outcomes';
import {truncateText} from '../textLimits';

/** A Board keeps its id, and one that is here already keeps the user's edits. */
function saveBoards(archive: Archive, boards: SentBoard[]) {
  return commitChanges(archive, 'user', async tx => {
    const storedBoards = await findRecords(tx, 'board');
    return boards.flatMap(board => {
      const previous = storedBoards.find(({id}) => id === board.id) ?? null;
      if (previous && isActiveRecord(previous)) return [];
      const next = {
        ...(previous ?? createBlankRecord('board', board.id)),
        ...board,
        itemIds: board.itemIds.slice(0, MAX_BOARD_ITEMS),
        createdAt: getTimestamp(archive),
        deleted: false,
        deletedAt: null,
      };
      return [{previous, next}];
    });
  });
}

/** Makes the project of `manifest` from those of its items that are in the archive. */
export async function saveSentProject(
  archive: Archive,
  manifest: ProjectManifest,
): Promise<ImportedProject> {
  const name = truncateText(manifest.name, MAX_PROJECT_NAME_LENGTH);
  const itemIds = await mapOriginIds(
    archive,
    manifest.references.map(({id}) => id),
  );
  const savedProject = await addToNamedProject(archive, name, [
    ...itemIds.values(),
  ]);
  const [change] = await updateRecords(
    archive,
    'project',
    [savedProject.id],
    project => ({
      description: project.description || manifest.description,
      coverItemId:
        project.coverItemId ?? itemIds.get(manifest.coverItemId ?? '') ?? null,
    }),
  );
  const boardChanges = await saveBoards(
    archive,
    manifest.boards.map(board => mapPlateIds(board, itemIds)),
  );
  return {
    ...savedProject,
    name,
    changes: change?.previous
      ? diffRegisters(change.previous, change.next)
      : [],
    newBoardIds: boardChanges.map(({next}) => next.id),
    itemCount: itemIds.size,
    boardCount: manifest.boards.length,
  };
}
