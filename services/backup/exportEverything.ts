import type {
  ExternalDirectory,
  ExternalFiles,
} from '@/services/capabilities/exports';
import {forEachPage} from '@/services/database/recordRows';
import {
  ARCHIVE_NAME_PREFIX,
  getLocalDate,
  RECORDS_FILE_NAME,
} from '@/services/export/archiveLayout';
import {
  createDirectoryDestination,
  writeZipFile,
} from '@/services/export/destinations';
import {
  shareTemporaryFile,
  type ShareOptions,
} from '@/services/export/shareTemporaryFile';
import {runWithTemporaryUri} from '@/services/export/temporaryUri';
import type {ExportSummary} from '@/services/export/writeItems';
import {ZIP_MIME_TYPE} from '@/services/export/zip/zipFormat';
import {createZipCapacityCheck} from '@/services/export/zipCapacity';
import {listMediaFiles} from '@/services/media/mediaFiles';
import type {Services} from '@/services/services';
import {throwIfCancelled} from '@/utils/cancellation';
import {createNameAllocator} from '@/utils/fileNames';

import {recordBackup} from './lastBackup';
import {
  writeArchive,
  type BackupCapability,
  type BackupOptions,
} from './writeArchive';

const ARCHIVE_NAME = new RegExp(
  `^${ARCHIVE_NAME_PREFIX}(\\d{4}-\\d\\d-\\d\\d)(-\\d+)?$`,
);

export async function shareArchiveAsZip(
  services: Services<BackupCapability | 'shareFile'>,
  options: ShareOptions & BackupOptions = {},
): Promise<ExportSummary> {
  const {archive} = services;
  const {signal} = options;
  const checkCapacity = createZipCapacityCheck(archive.files);
  await forEachPage(archive.db, 'item', items => {
    throwIfCancelled(signal);
    return checkCapacity(items.flatMap(listMediaFiles));
  });

  const startDate = getLocalDate(archive.getTime());
  return runWithTemporaryUri(archive, async uri => {
    const summary = await writeZipFile(services, uri, signal, destination => {
      const output = {destination, existingSizes: new Map(), startDate};
      return writeArchive(services, output, options);
    });
    const name = `${ARCHIVE_NAME_PREFIX}${startDate}.zip`;
    const file = {uri, name, mimeType: ZIP_MIME_TYPE};
    await shareTemporaryFile(services, file, options);
    await recordBackup(archive);
    return summary;
  });
}

/** An unfinished export in or at `root`, or else an unused name in it. */
async function chooseTarget(
  externalFiles: ExternalFiles,
  root: ExternalDirectory,
  today: string,
) {
  const listNames = async (path: string) =>
    (await externalFiles.listDirectory(root.uri, path)).map(({name}) => name);
  const names = await listNames('');
  for (const path of ['', ...names.sort().reverse()]) {
    const name = path || root.name;
    const startDate = ARCHIVE_NAME.exec(name)?.[1];
    if (startDate && !(await listNames(path)).includes(RECORDS_FILE_NAME)) {
      return {path, name, startDate};
    }
  }
  const name = createNameAllocator(names)(ARCHIVE_NAME_PREFIX + today);
  return {path: name, name, startDate: today};
}

/** Resumes an unfinished export in `root`, and never changes a finished one. */
export async function exportArchiveToDirectory(
  services: Services<BackupCapability | 'externalFiles'>,
  root: ExternalDirectory,
  options: BackupOptions = {},
): Promise<ExportSummary & {directoryName: string}> {
  const {externalFiles} = services.device;
  const today = getLocalDate(services.archive.getTime());
  const {path, name, startDate} = await chooseTarget(
    externalFiles,
    root,
    today,
  );
  const prefix = path && `${path}/`;

  const existingSizes = new Map<string, number | null>();
  for (const child of await externalFiles.listDirectory(root.uri, path)) {
    if (!child.isDirectory) continue;
    const entries = await externalFiles.listDirectory(
      root.uri,
      prefix + child.name,
    );
    for (const entry of entries) {
      existingSizes.set(`${child.name}/${entry.name}`, entry.size);
    }
  }

  const destination = createDirectoryDestination(
    services,
    {rootUri: root.uri, prefix},
    options.signal,
  );
  const output = {destination, existingSizes, startDate};
  const summary = await writeArchive(services, output, options);
  await recordBackup(services.archive);
  return {...summary, directoryName: name};
}
