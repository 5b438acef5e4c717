/** Choosing a backup, and restoring from the one that was chosen. */

import {
  restoreFromDirectory,
  restoreFromZip,
  type RestoreOptions,
} from '@/services/backup/restore/restoreArchive';
import type {RestoreSummary} from '@/services/backup/restore/restoreSummary';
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
  return directory && {directoryUri: directory.uri};
}

export async function restoreSource(
  services: Services,
  source: BackupSource,
  options: RestoreOptions,
): Promise<RestoreSummary | null> {
  if ('directoryUri' in source)
    return restoreFromDirectory(services, source.directoryUri, options);
  try {
    return await restoreFromZip(services, source.zipUri, options);
  } finally {
    await services.archive.files.remove(source.zipUri);
  }
}
