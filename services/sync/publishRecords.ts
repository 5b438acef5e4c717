/** Publishes the change queue: each item's media first, then its record. */

import {and, eq, gt, inArray, sql, type SQL} from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy';
import without from 'lodash/without';

import {isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {getRecords} from '@/services/database/recordRows';
import {changeQueue, syncMedia} from '@/services/database/schema/sync';
import {
  RECORD_TYPES,
  type ArchiveRecord,
  type RecordType,
} from '@/services/records/records';
import {hashText, serializeRecord} from '@/services/records/recordText';

import {selectMediaRows} from './mediaRows';
import {listVerifiedFiles} from './recordQueries';
import {createRecordWriter} from './recordWriter';
import {getMediaPath} from './storePaths';
import {runTimeSlice, type SyncRun} from './syncRun';
import {uploadFiles} from './uploadMedia';

// Items go last, because their media can take hours.
const PUBLISH_ORDER: RecordType[] = [...without(RECORD_TYPES, 'item'), 'item'];
const PUBLISH_BATCH_SIZE = 32;

const HAS_NO_WAITING_MEDIA = sql`NOT EXISTS (
  SELECT 1 FROM ${syncMedia} INDEXED BY syncMediaByItem
  WHERE itemId = recordId AND state IN ('unchecked', 'upload'))`;

function listQueueEntries(
  db: Database,
  type: RecordType,
  condition: SQL | undefined,
) {
  return db
    .select()
    .from(changeQueue)
    .where(and(eq(changeQueue.recordType, type), condition))
    .orderBy(changeQueue.recordId)
    .limit(PUBLISH_BATCH_SIZE);
}

async function uploadItemMedia(run: SyncRun, ids: string[]) {
  const rows = await selectMediaRows(
    run.archive.db,
    isOneOf(syncMedia.itemId, ids),
  );
  await uploadFiles(
    run,
    uniqBy(
      rows.filter(row => row.state === 'upload'),
      getMediaPath,
    ),
  );
}

function isDeveloping(record: ArchiveRecord): boolean {
  return (
    record.record === 'item' && !record.deleted && record.thumbName === null
  );
}

/** In one transaction, so that no record names a file added since the upload. */
async function serializeReadyRecords(
  {archive}: SyncRun,
  type: RecordType,
  ids: string[],
) {
  const {entries, records} = await archive.runTransaction(async tx => {
    const isReady = and(
      isOneOf(changeQueue.recordId, ids),
      HAS_NO_WAITING_MEDIA,
    );
    const entries = await listQueueEntries(tx, type, isReady);
    const readyIds = entries.map(entry => entry.recordId);
    return {entries, records: await getRecords(tx, type, readyIds)};
  });
  const queueIds = new Map(entries.map(({recordId, id}) => [recordId, id]));
  return records
    .filter(record => !isDeveloping(record))
    .map(record => {
      const text = serializeRecord(record);
      return {
        record,
        text,
        hash: hashText(text),
        queueId: queueIds.get(record.id),
      };
    });
}

export async function publishRecords(run: SyncRun): Promise<void> {
  const {db} = run.archive;
  const writeRecords = createRecordWriter(run);
  const types = [...PUBLISH_ORDER];
  let remainingCount = await db.$count(changeQueue);
  let lastId = '';

  await runTimeSlice(run, async () => {
    const [type] = types;
    if (type === undefined || remainingCount <= 0) return false;
    const canUpload = run.canTransferFullSize && !run.result.isStoreFull;
    const entries = await listQueueEntries(
      db,
      type,
      and(
        gt(changeQueue.recordId, lastId),
        canUpload ? undefined : HAS_NO_WAITING_MEDIA,
      ),
    );
    const ids = entries.map(entry => entry.recordId);
    lastId = ids.at(-1) ?? '';
    if (ids.length === 0) {
      types.shift();
      return true;
    }
    run.onProgress?.({phase: 'sending', remainingCount});
    remainingCount -= ids.length;

    if (canUpload) await uploadItemMedia(run, ids);
    const readyRecords = await serializeReadyRecords(run, type, ids);
    // The store probably has these already; reading them will settle it.
    const records = readyRecords.filter(
      ({hash}) => !run.downloadingHashes.has(hash),
    );
    const publishedHashes = new Set(
      (await listVerifiedFiles(db, ids)).map(file => file.hash),
    );
    await writeRecords(records.filter(({hash}) => !publishedHashes.has(hash)));
    // A record that has changed since has a new entry, which stays.
    const queueIds = records.flatMap(({queueId}) => queueId ?? []);
    await db.delete(changeQueue).where(inArray(changeQueue.id, queueIds));
    return true;
  });
}
