/** Replaces a damaged database. Any step can be interrupted and repeated. */

import {DATABASE_NAME, openArchive} from '@/services/archive/openArchive';
import type {Device} from '@/services/capabilities/device';
import type {Progress} from '@/utils/cancellation';

import type {RecoveryServices, RecoverySummary} from './rebuildArchive';

const PARTIAL_NAME = 'rebuilt-partial.db';
const REBUILT_NAME = 'rebuilt.db';

type RecoveryDevice = RecoveryServices['device'] &
  Pick<Device, 'files' | 'createId'>;

/** Puts a finished rebuild in place, if there is one, and keeps the damaged file. */
export async function installRebuiltDatabase({
  databaseFiles,
}: Pick<Device, 'databaseFiles'>): Promise<void> {
  if ((await databaseFiles.getSize(REBUILT_NAME)) === null) return;
  if ((await databaseFiles.getSize(DATABASE_NAME)) !== null)
    await databaseFiles.move(DATABASE_NAME, `damaged-${Date.now()}.db`);
  await databaseFiles.move(REBUILT_NAME, DATABASE_NAME);
}

/** The archive must be closed. */
export async function recoverDatabase(
  device: RecoveryDevice,
  onProgress?: (progress: Progress) => void,
): Promise<RecoverySummary> {
  // It needs the metadata readers, which a normal launch does not load.
  const {rebuildArchive} = await import('./rebuildArchive');
  const {databaseFiles, files, createId} = device;
  await installRebuiltDatabase(device);
  await databaseFiles.remove(PARTIAL_NAME);
  const archive = await openArchive({
    files,
    createId,
    openDatabase: () => device.openDatabase(PARTIAL_NAME),
  });
  const summary = await rebuildArchive({archive, device}, onProgress).finally(
    () => archive.close(),
  );
  await databaseFiles.move(PARTIAL_NAME, REBUILT_NAME);
  await installRebuiltDatabase(device);
  return summary;
}
