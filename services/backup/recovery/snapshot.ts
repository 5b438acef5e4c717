/** A daily copy of the database, which recovery starts from. */

import {sql} from 'drizzle-orm';

import {getTimestamp, type Archive} from '@/services/archive/archive';
import {DATABASE_NAME} from '@/services/archive/openArchive';
import type {DatabaseFiles} from '@/services/capabilities/storage';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {countRecords} from '@/services/database/recordRows';
import {assertFreeSpace} from '@/services/media/freeSpace';
import type {Services} from '@/services/services';
import {MS_PER_DAY} from '@/utils/dates';

export const SNAPSHOT_NAME = 'snapshot.db';
const PARTIAL_NAME = 'snapshot-partial.db';
const SNAPSHOT_TIME_KEY = 'lastSnapshotAt';

export async function isSnapshotDue(archive: Archive): Promise<boolean> {
  const takenAt = await getLocalValue(archive.db, SNAPSHOT_TIME_KEY);
  if (takenAt === null) return (await countRecords(archive.db, 'item')) > 0;
  return Math.abs(archive.getTime() - Date.parse(takenAt)) >= MS_PER_DAY;
}

/** Rejects for a damaged database, which so never replaces a good snapshot. */
export async function saveSnapshot({
  archive,
  device: {databaseFiles},
}: Services<'databaseFiles'>): Promise<void> {
  const {db, files} = archive;
  await databaseFiles.remove(PARTIAL_NAME);
  await assertFreeSpace(
    files,
    (await databaseFiles.getSize(DATABASE_NAME)) ?? 0,
  );
  await db.run(sql`VACUUM INTO ${databaseFiles.getPath(PARTIAL_NAME)}`);
  await databaseFiles.move(PARTIAL_NAME, SNAPSHOT_NAME);
  await setLocalValue(db, SNAPSHOT_TIME_KEY, getTimestamp(archive));
}

/** SQLite would open a missing or empty file as a new archive. */
export async function isDatabaseLost(
  databaseFiles: DatabaseFiles,
): Promise<boolean> {
  return (
    !(await databaseFiles.getSize(DATABASE_NAME)) &&
    (await databaseFiles.getSize(SNAPSHOT_NAME)) !== null
  );
}
