import {gt} from 'drizzle-orm';

import type {Archive} from '@/services/archive/archive';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {syncMedia} from '@/services/database/schema/sync';
import {hasMediaFile} from '@/services/media/mediaIntegrity';

import {selectMediaRows, setMediaState, type MediaRow} from './mediaRows';

const LAST_ID_KEY = 'lastAuditedMediaId';
const ROWS_PER_SYNC = 200;

/** Has files that this device lost compared again. Takes the rows in turn. */
export async function auditLocalMedia({db, files}: Archive): Promise<void> {
  const lastId = Number(await getLocalValue(db, LAST_ID_KEY));
  const rows = await selectMediaRows(db, gt(syncMedia.id, lastId))
    .orderBy(syncMedia.id)
    .limit(ROWS_PER_SYNC);
  const lostRows: MediaRow[] = [];
  for (const row of rows.filter(({state}) => state === 'synced')) {
    if (!(await hasMediaFile(files, row))) lostRows.push(row);
  }
  await setMediaState(db, lostRows, 'unchecked');
  const nextId = rows[ROWS_PER_SYNC - 1]?.id ?? 0;
  if (nextId !== lastId) await setLocalValue(db, LAST_ID_KEY, String(nextId));
}
