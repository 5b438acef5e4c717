/** An original is saved before its row, so a crash can leave it without one. */

import {eq, or, sql} from 'drizzle-orm';
import chunk from 'lodash/chunk';

import {getTimestamp, type Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import type {Database} from '@/services/database/database';
import {items} from '@/services/database/schema/records';
import {getMediaDirectoryUri, getMediaUri} from '@/services/media/mediaFiles';
import {openByteReader} from '@/services/metadata/containers/byteReader';
import {FORMATS} from '@/services/metadata/formats';
import {readMetadata} from '@/services/metadata/readMetadata';
import {createBlankRecord, type Item} from '@/services/records/records';
import {toLocalTimestamp} from '@/utils/dates';
import {logError} from '@/utils/errors';

// Small enough that a shot's insert never waits long behind one statement.
const NAMES_PER_STATEMENT = 2000;
const ORIGINAL_NAME = /^(\w[\w-]{0,63})\.\w{1,8}$/;

/** The names `<id>.<extension>` whose id has no row, by primary key look-ups. */
export async function listOrphanedFiles({
  db,
  files,
}: Archive): Promise<string[]> {
  const names = await files.listNames(getMediaDirectoryUri(files, 'originals'));
  const unknownNames: string[] = [];
  for (const batch of chunk(names, NAMES_PER_STATEMENT)) {
    const rows = await db.values<[string]>(sql`
      SELECT name.value FROM json_each(${JSON.stringify(batch)}) AS name
      WHERE NOT EXISTS (
        SELECT 1 FROM ${items}
        WHERE ${items.id} = substr(name.value, 1, instr(name.value, '.') - 1))`);
    unknownNames.push(...rows.map(([name]) => name));
  }
  return unknownNames;
}

/** True for a tombstone's id too, so that a deleted item does not return. */
async function isClaimed(db: Database, id: string, name: string) {
  const rows = await db
    .select({id: items.id})
    .from(items)
    .where(
      or(
        eq(items.id, id),
        eq(items.fileName, name),
        eq(items.originalName, name),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

async function recoverOrphanedFile(
  archive: Archive,
  name: string,
  launchedAtMs: number,
): Promise<void> {
  const id = ORIGINAL_NAME.exec(name)?.[1];
  if (id === undefined || (await isClaimed(archive.db, id, name))) return;
  const uri = getMediaUri(archive.files, {directory: 'originals', name});
  const info = await archive.files.getInfo(uri);
  if (!info || info.modifiedAtMs >= launchedAtMs) return;

  const metadata = await readMetadata(await openByteReader(archive.files, uri));
  const item: Item = {
    ...createBlankRecord('item', id),
    ...metadata.position,
    kind: FORMATS[metadata.format].kind,
    source: 'camera',
    fileName: name,
    width: metadata.width,
    height: metadata.height,
    capturedAt: metadata.capturedAt ?? toLocalTimestamp(info.modifiedAtMs),
    importedAt: getTimestamp(archive),
  };
  // A background stamp loses to the real record, should a restore bring one.
  await commitChanges(archive, 'background', async tx =>
    (await isClaimed(tx, id, name)) ? [] : [{previous: null, next: item}],
  );
}

/**
 * Adds the originals called `names` as Untagged. A file written since
 * `launchedAtMs` is left to the import, restore or sync that is adding it.
 */
export async function recoverOrphanedFiles(
  archive: Archive,
  names: string[],
  launchedAtMs: number,
): Promise<void> {
  for (const name of names) {
    await recoverOrphanedFile(archive, name, launchedAtMs).catch(
      (error: unknown) =>
        logError(`Original ${name} is kept, but was not recovered`, error),
    );
  }
}
