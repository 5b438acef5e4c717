/** An original is saved before its row, so a crash can leave it without one. */

import chunk from 'lodash/chunk';

import {getTimestamp, type Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import type {Database} from '@/services/database/database';
import {
  filterNamesWithoutItem,
  getRecords,
} from '@/services/database/recordRows';
import {filterUnreferencedMedia} from '@/services/media/mediaCleanup';
import {getMediaDirectoryUri, getMediaUri} from '@/services/media/mediaFiles';
import {openByteReader} from '@/services/metadata/containers/byteReader';
import {FORMATS} from '@/services/metadata/formats';
import {readMetadata} from '@/services/metadata/readMetadata';
import {createBlankRecord, type Item} from '@/services/records/records';
import {toLocalTimestamp} from '@/utils/dates';
import {logError} from '@/utils/errors';

import {toItemFields} from './import/itemFields';
import {readShotJournal} from './shotJournal';

// Small enough that a shot's insert never waits long behind one statement.
const NAMES_PER_STATEMENT = 2000;
const ORIGINAL_NAME = /^(\w[\w-]{0,63})\.\w{1,8}$/;

/** The names `<id>.<extension>` whose id has no row, and that no item uses. */
export async function listOrphanedFiles({
  db,
  files,
}: Archive): Promise<string[]> {
  const names = await files.listNames(getMediaDirectoryUri(files, 'originals'));
  const unknownNames: string[] = [];
  for (const batch of chunk(names, NAMES_PER_STATEMENT)) {
    unknownNames.push(...(await filterNamesWithoutItem(db, batch)));
  }
  const unreferencedFiles = await filterUnreferencedMedia(
    db,
    unknownNames.map(name => ({directory: 'originals', name})),
  );
  return unreferencedFiles.map(({name}) => name);
}

/** True for a tombstone's id too, so that a deleted item does not return. */
async function isClaimed(db: Database, id: string, name: string) {
  if ((await getRecords(db, 'item', [id])).length > 0) return true;
  const file = {directory: 'originals', name} as const;
  return (await filterUnreferencedMedia(db, [file])).length === 0;
}

/** Undefined for a file that the archive did not name. */
export function parseOriginalId(name: string): string | undefined {
  return ORIGINAL_NAME.exec(name)?.[1];
}

/**
 * An unsaved item with what the original called `name` says of itself. Null if
 * the file is gone, or was written at or after `cutoffMs`.
 */
export async function readOrphanedItem(
  archive: Archive,
  {id, name}: {id: string; name: string},
  cutoffMs = Infinity,
): Promise<Item | null> {
  const uri = getMediaUri(archive.files, {directory: 'originals', name});
  const info = await archive.files.getInfo(uri);
  if (!info || info.modifiedAtMs >= cutoffMs) return null;

  const metadata = await readMetadata(await openByteReader(archive.files, uri));
  return {
    ...createBlankRecord('item', id),
    ...toItemFields(metadata, 'import'),
    ...metadata.position,
    kind: FORMATS[metadata.format].kind,
    source: 'camera',
    fileName: name,
    width: metadata.width,
    height: metadata.height,
    capturedAt: metadata.capturedAt ?? toLocalTimestamp(info.modifiedAtMs),
    importedAt: getTimestamp(archive),
    ...(await readShotJournal(archive.files, id)),
  };
}

async function recoverOrphanedFile(
  archive: Archive,
  name: string,
  launchedAtMs: number,
): Promise<void> {
  const id = parseOriginalId(name);
  if (id === undefined || (await isClaimed(archive.db, id, name))) return;
  const item = await readOrphanedItem(archive, {id, name}, launchedAtMs);
  if (item === null) return;
  // A background stamp loses to the real record, should a restore bring one.
  await commitChanges(archive, 'background', async tx =>
    (await isClaimed(tx, id, name)) ? [] : [{previous: null, next: item}],
  );
}

/**
 * Adds the originals called `names`. A file written since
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
