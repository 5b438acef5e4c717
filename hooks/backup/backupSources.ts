/** Choosing a backup, and restoring from the one that was chosen. */

import {router} from 'expo-router';

import {showToast} from '@/hooks/feedback';
import {startImport} from '@/hooks/import/importJob';
import {
  restoreFromDirectory,
  restoreFromZip,
  type RestoreOptions,
} from '@/services/backup/restore/restoreArchive';
import type {RestoreSummary} from '@/services/backup/restore/restoreSummary';
import {NotABackupError} from '@/services/backup/restore/sources';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import type {Services} from '@/services/services';
import type {BackupSource} from '@/store/restoreStore';

export async function pickZipSource({
  archive,
  device,
}: Services): Promise<BackupSource | null> {
  const zipUri = createTemporaryUri(archive);
  return (await device.pickZipFile(zipUri)) ? {zipUri} : null;
}

export async function pickDirectorySource({
  device,
}: Services): Promise<BackupSource | null> {
  const directory = await device.externalFiles.pickDirectory('read');
  return directory && {directoryUri: directory.uri, name: directory.name};
}

function openImport(services: Services, source: BackupSource) {
  const name = source.name ?? 'Import';
  startImport(services, [
    'zipUri' in source
      ? {name, uri: source.zipUri, isTemporary: true}
      : {directory: {name, uri: source.directoryUri}},
  ]);
  router.dismissTo('/');
  showToast('That is not a backup, so it goes to Import');
}

/** Resolves to null if `source` is no backup, and Import has taken it over. */
export async function restoreSource(
  services: Services,
  source: BackupSource,
  options: RestoreOptions,
): Promise<RestoreSummary | null> {
  let temporaryUri = 'zipUri' in source ? source.zipUri : null;
  try {
    return await ('zipUri' in source
      ? restoreFromZip(services, source.zipUri, options)
      : restoreFromDirectory(services, source.directoryUri, options));
  } catch (error) {
    if (!(error instanceof NotABackupError)) throw error;
    temporaryUri = null;
    openImport(services, source);
    return null;
  } finally {
    if (temporaryUri) await services.archive.files.remove(temporaryUri);
  }
}
