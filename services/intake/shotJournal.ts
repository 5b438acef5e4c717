/**
 * A shot's fields are kept in a small file until its row is committed, so that
 * a shot recovered after a crash has its filing, position, look and crop.
 */

import {strFromU8} from 'fflate';

import type {FileStore} from '@/services/capabilities/storage';
import type {Item} from '@/services/records/records';
import {logError} from '@/utils/errors';
import {joinUri} from '@/utils/uri';

const getJournalUri = (files: FileStore, itemId: string) =>
  joinUri(files.cacheUri, `shot-${itemId}.json`);

/** Runs `saveShot`. A failure of the journal itself never costs the shot. */
export async function runWithShotJournal<Result>(
  files: FileStore,
  itemId: string,
  fields: Partial<Item>,
  saveShot: () => Promise<Result>,
): Promise<Result> {
  const uri = getJournalUri(files, itemId);
  const logFailure = (error: unknown) =>
    logError(`Journal ${uri} was not updated`, error);
  await files.write(uri, JSON.stringify(fields)).catch(logFailure);
  const result = await saveShot();
  await files.remove(uri).catch(logFailure);
  return result;
}

/** Empty if `itemId` has no readable journal. */
export async function readShotJournal(
  files: FileStore,
  itemId: string,
): Promise<Partial<Item>> {
  const uri = getJournalUri(files, itemId);
  if (!(await files.getInfo(uri))) return {};
  const text = strFromU8(await files.readBytes(uri));
  try {
    return JSON.parse(text) as Partial<Item>;
  } catch (error) {
    logError(`Journal ${uri} is truncated`, error);
    return {};
  }
}
