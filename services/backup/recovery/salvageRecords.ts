/** Reads every record that a database still holds intact. */

import {sql} from 'drizzle-orm';
import {ZodError} from 'zod';

import {isDamageError, watchForDamage} from '@/services/archive/databaseDamage';
import type {SqlConnection} from '@/services/capabilities/storage';
import {
  createQueuedDatabase,
  type Database,
} from '@/services/database/database';
import {findRecords} from '@/services/database/recordRows';
import {
  assertValidRecord,
  RECORD_TYPES,
  type ArchiveRecord,
  type RecordType,
} from '@/services/records/records';

// Nothing else uses the new database, and each commit rewrites its indexes' pages.
const PAGE_SIZE = 4000;

/** A power of two. */
const RANGE_LENGTH = 256;

/** The `user_version` from which a row holds a record in format 2. */
const MIN_SCHEMA_VERSION = 5;

/** Ends the search in a table whose end is unreadable. */
const MAX_LOST_RANGE_COUNT = 2;

type VisitPage = (records: ArchiveRecord[]) => Promise<void>;

/** Resolves to null where `read` meets damage. */
async function tryReading<Result>(read: () => Promise<Result>) {
  try {
    return await read();
  } catch (error) {
    const isGarbled = error instanceof SyntaxError || error instanceof ZodError;
    if (isGarbled || isDamageError(error)) return null;
    throw error;
  }
}

/** Halves a range that cannot be read, so that only the damaged rows are lost. */
async function readRowRange(
  db: Database,
  type: RecordType,
  start: number,
  length: number,
): Promise<ArchiveRecord[]> {
  const records = await tryReading(async () => {
    const isInRange = sql`rowid >= ${start} AND rowid < ${start + length}`;
    const found = await findRecords(db, type, isInRange);
    found.forEach(assertValidRecord);
    return found;
  });
  if (records !== null || length === 1) return records ?? [];
  const half = length / 2;
  return [
    ...(await readRowRange(db, type, start, half)),
    ...(await readRowRange(db, type, start + half, half)),
  ];
}

async function salvageTable(
  db: Database,
  type: RecordType,
  visitPage: VisitPage,
) {
  const lastRecords = await tryReading(() =>
    findRecords(db, type, undefined, {orderBy: [sql`rowid DESC`], limit: 1}),
  );
  const maxLostCount = lastRecords ? Infinity : MAX_LOST_RANGE_COUNT;
  const page: ArchiveRecord[] = [];
  for (
    let start = 0, lostCount = 0;
    lostCount < maxLostCount;
    start += RANGE_LENGTH
  ) {
    const nextRecords = await tryReading(() =>
      findRecords(db, type, sql`rowid >= ${start}`, {limit: 1}),
    );
    if (nextRecords?.length === 0) break;
    const records = await readRowRange(db, type, start, RANGE_LENGTH);
    lostCount =
      nextRecords === null && records.length === 0 ? lostCount + 1 : 0;
    page.push(...records);
    if (page.length >= PAGE_SIZE) await visitPage(page.splice(0));
  }
  await visitPage(page);
}

/** Closes `source` afterwards. */
export async function forEachSalvagedPage(
  source: SqlConnection,
  visitPage: VisitPage,
): Promise<void> {
  const {db} = createQueuedDatabase(watchForDamage(source));
  try {
    const versionRows = await tryReading(async () => {
      // Lets SQLite read a file that is shorter than its header says.
      await db.run('PRAGMA writable_schema = ON');
      await db.run('SELECT count(sql) FROM sqlite_schema');
      return db.values<[number]>('PRAGMA user_version');
    });
    if ((versionRows?.[0]?.[0] ?? 0) < MIN_SCHEMA_VERSION) return;
    for (const type of RECORD_TYPES) await salvageTable(db, type, visitPage);
  } finally {
    await source.close();
  }
}
