import {sql} from 'drizzle-orm';

import type {QueuedDatabase} from '@/services/database/database';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {countRecords, forEachPage} from '@/services/database/recordRows';
import {RECORD_TYPES, type ArchiveRecord} from '@/services/records/records';
import {hashText} from '@/services/records/recordText';
import type {JobOptions} from '@/utils/cancellation';

import {INDEX_COLUMNS} from './indexColumns';
import {INDEX_REVISION, INDEX_TABLES} from './indexSchema';
import {updateIndex} from './updateIndex';

const SIGNATURE_KEY = 'indexSignature';
const RECORDS_PER_TRANSACTION = 2000;

const computeSignature = () =>
  hashText(JSON.stringify([INDEX_REVISION, INDEX_TABLES, INDEX_COLUMNS]));

/**
 * Derives the index from the records again. Nothing else may write meanwhile.
 * An interrupted rebuild starts again at the next launch.
 */
export async function rebuildIndex(
  database: QueuedDatabase,
  {onProgress}: JobOptions = {},
): Promise<void> {
  const {db} = database;
  await database.runTransaction(async tx => {
    await setLocalValue(tx, SIGNATURE_KEY, '');
    for (const [name, statements] of Object.entries(INDEX_TABLES)) {
      await tx.run(sql`DROP TABLE IF EXISTS ${sql.identifier(name)}`);
      for (const statement of statements) await tx.run(statement);
    }
  });

  const total = await countRecords(db, 'item');
  let completed = 0;
  async function indexPage(records: ArchiveRecord[]) {
    if (records.length === 0) return;
    onProgress?.({completed, total});
    const changes = records.map(next => ({previous: null, next}));
    await database.runTransaction(tx => updateIndex(tx, changes));
    completed += records.filter(({record}) => record === 'item').length;
  }
  for (const type of RECORD_TYPES) {
    await forEachPage(db, type, indexPage, RECORDS_PER_TRANSACTION);
  }
  await setLocalValue(db, SIGNATURE_KEY, computeSignature());
}

export async function rebuildIndexIfStale(
  database: QueuedDatabase,
  options: JobOptions,
): Promise<void> {
  const signature = await getLocalValue(database.db, SIGNATURE_KEY);
  if (signature !== computeSignature()) await rebuildIndex(database, options);
}
