/** The destinations of a selection: share sheet, ZIP, directory and library. */

import {getItems} from '@/services/archive/items';
import {runInBatches} from '@/services/database/batches';
import {assertFreeSpace} from '@/services/media/freeSpace';
import {getDisplayFile} from '@/services/media/mediaFiles';
import {getTotalLength} from '@/services/metadata/write/encoding';
import {fetchOriginals} from '@/services/sync/fetchOriginals';
import type {JobOptions} from '@/utils/cancellation';
import {joinUri} from '@/utils/uri';

import {getLocalDate} from './archiveLayout';
import {writeZipFile, type Destination} from './destinations';
import {openDirectoryOutput} from './directoryOutput';
import type {Selection} from './exportPolicy';
import type {ItemPlan} from './planItem';
import {shareTemporaryFile, type ShareOptions} from './shareTemporaryFile';
import {runWithTemporaryUri} from './temporaryUri';
import {
  writeItems,
  type ExportServices,
  type ExportSummary,
} from './writeItems';
import {writePlan} from './writePlan';
import {ZIP_MIME_TYPE} from './zip/zipFormat';
import {createZipCapacityCheck} from './zipCapacity';

/** Opens the share sheet for the one item of `selection`. */
export function shareItem(
  services: ExportServices<'shareFile'>,
  selection: Selection,
  options: ShareOptions = {},
): Promise<ExportSummary> {
  const {archive, device} = services;
  const writeItem = (name: string, {plan, mimeType}: ItemPlan) =>
    runWithTemporaryUri(archive, async uri => {
      await assertFreeSpace(archive.files, getTotalLength(plan.parts));
      await writePlan(device.streams, uri, plan, options);
      await shareTemporaryFile(services, {uri, name, mimeType}, options);
    });
  return writeItems(services, selection, {writeItem}, options);
}

/** Shares the ZIP that `fill` writes `itemIds` into, unless none was exported. */
export async function shareZipOfItems(
  services: ExportServices<'shareFile'>,
  {name, itemIds}: {name: string; itemIds: string[]},
  options: ShareOptions,
  fill: (zip: Destination) => Promise<ExportSummary>,
): Promise<ExportSummary> {
  const {archive} = services;
  const {signal} = options;
  const checkCapacity = createZipCapacityCheck(archive.files);
  await runInBatches(
    itemIds,
    async ids => {
      await fetchOriginals(services, ids, {signal});
      await checkCapacity((await getItems(archive, ids)).map(getDisplayFile));
    },
    {signal},
  );

  return runWithTemporaryUri(archive, async uri => {
    const summary = await writeZipFile(services, uri, signal, fill);
    if (summary.exportedCount > 0) {
      const file = {uri, name, mimeType: ZIP_MIME_TYPE};
      await shareTemporaryFile(services, file, options);
    }
    return summary;
  });
}

export function shareSelectionAsZip(
  services: ExportServices<'shareFile'>,
  selection: Selection,
  options: ShareOptions = {},
): Promise<ExportSummary> {
  const name = `references-${getLocalDate(services.archive.getTime())}.zip`;
  return shareZipOfItems(services, {...selection, name}, options, zip => {
    const writeItem = (path: string, {plan}: ItemPlan) =>
      zip.writeFile(path, plan);
    return writeItems(services, selection, {writeItem}, options);
  });
}

export async function exportSelectionToDirectory(
  services: ExportServices<'externalFiles'>,
  selection: Selection,
  rootUri: string,
  options: JobOptions = {},
): Promise<ExportSummary> {
  const output = await openDirectoryOutput(services, rootUri, options.signal);
  return writeItems(
    services,
    selection,
    {...output, isPermanent: true},
    options,
  );
}

export function saveSelectionToLibrary(
  services: ExportServices<'photoLibrary'>,
  selection: Selection,
  options: JobOptions = {},
): Promise<ExportSummary> {
  const {archive, device} = services;
  const writeItem = (name: string, {plan}: ItemPlan) =>
    runWithTemporaryUri(archive, async directoryUri => {
      const uri = joinUri(directoryUri, name);
      // Once for this file, and once for the library's copy.
      await assertFreeSpace(archive.files, 2 * getTotalLength(plan.parts));
      await archive.files.createDirectory(directoryUri);
      await writePlan(device.streams, uri, plan, options);
      await device.photoLibrary.saveFile(uri);
    });
  return writeItems(
    services,
    selection,
    {writeItem, isPermanent: true},
    options,
  );
}
