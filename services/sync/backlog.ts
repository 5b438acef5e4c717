/** What is left to sync, for the status. */

import {sql, type SQL} from 'drizzle-orm';

import {selectQueuedItemIds} from '@/services/database/changeQueue';
import type {Database} from '@/services/database/database';
import {
  changeQueue,
  pendingUploads,
  syncFiles,
  syncMedia,
} from '@/services/database/schema/sync';

import {getSyncSettings} from './syncSettings';

export type SyncBacklog = {
  /** References that would be lost with this device. */
  localOnlyCount: number;
  /** Records of any type with a change that has not been published. */
  unsentCount: number;
  /** References that have a file to upload. */
  uploadCount: number;
  /** References that have a file to download. None if that is done on demand. */
  downloadCount: number;
  /** References that have a file which is neither here nor in the store. */
  missingCount: number;
  /** Records that a newer release wrote. */
  unsupportedCount: number;
  /** Records that have a file which no release can read. */
  invalidCount: number;
};

async function countRows(db: Database, query: SQL): Promise<number> {
  const [row] = await db.values<[number]>(sql`SELECT count(*) FROM (${query})`);
  return row?.[0] ?? 0;
}

function selectItemIds(state: 'upload' | 'download' | 'missing'): SQL {
  return sql`SELECT DISTINCT itemId FROM ${syncMedia} WHERE state = ${state}`;
}

const LOCAL_ONLY_IDS = sql`
  SELECT recordId FROM (${selectQueuedItemIds()}) AS queued
  WHERE NOT EXISTS (SELECT 1 FROM ${syncFiles} WHERE recordId = queued.recordId)
  UNION ${selectItemIds('upload')}
  UNION SELECT recordId FROM ${pendingUploads} WHERE isMedia`;

function selectRecordIds(state: 'unsupported' | 'invalid'): SQL {
  return sql`SELECT DISTINCT recordId FROM ${syncFiles} WHERE state = ${sql.raw(`'${state}'`)}`;
}

export async function getSyncBacklog(db: Database): Promise<SyncBacklog> {
  const {downloadsOnDemand} = await getSyncSettings(db);
  return {
    localOnlyCount: await countRows(db, LOCAL_ONLY_IDS),
    unsentCount: await db.$count(changeQueue),
    uploadCount: await countRows(db, selectItemIds('upload')),
    downloadCount: downloadsOnDemand
      ? 0
      : await countRows(db, selectItemIds('download')),
    missingCount: await countRows(db, selectItemIds('missing')),
    unsupportedCount: await countRows(db, selectRecordIds('unsupported')),
    invalidCount: await countRows(db, selectRecordIds('invalid')),
  };
}
