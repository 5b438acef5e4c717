/** Keeps the derived browse tables in step with the records. */

import {insertRows} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {
  boardIndex,
  indexSettings,
  projectIndex,
} from '@/services/database/schema/search';
import {
  filterChanges,
  isActiveRecord,
  type RecordChange,
} from '@/services/records/records';

import {indexItems} from './indexItems';
import {toIdToken, toPaddedText} from './searchText';
import {buildColumnFilter} from './textColumns';

/** Runs in the write transaction, after the records have been stored. */
export async function updateIndex(
  tx: Database,
  changes: RecordChange[],
): Promise<void> {
  await indexItems(tx, filterChanges(changes, 'item'));

  const projectRows = filterChanges(changes, 'project').map(({next}) => ({
    projectId: next.id,
    token: toIdToken(next.id),
    searchText: isActiveRecord(next) ? toPaddedText(next.name) : null,
  }));
  await insertRows(tx, projectIndex, projectRows);

  const boardRows = filterChanges(changes, 'board').map(({next}) => ({
    boardId: next.id,
    itemIds: isActiveRecord(next) ? next.itemIds : null,
  }));
  await insertRows(tx, boardIndex, boardRows);

  for (const {next} of filterChanges(changes, 'settings')) {
    const {disabledFields} = next;
    const columnFilter = buildColumnFilter(disabledFields);
    await tx.update(indexSettings).set({disabledFields, columnFilter});
  }
}
