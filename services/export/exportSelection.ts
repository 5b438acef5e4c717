import chunk from 'lodash/chunk';

import {getItems} from '@/services/archive/items';
import {assertFreeSpace} from '@/services/media/freeSpace';
import {getDisplayFile} from '@/services/media/mediaFiles';
import {getTotalLength} from '@/services/metadata/write/encoding';
import type {Services} from '@/services/services';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';

import {getLocalDate} from './archiveLayout';
import {createDirectoryDestination, writeZipFile} from './destinations';
import type {ItemPlan} from './planItem';
import {shareTemporaryFile, type ShareOptions} from './shareTemporaryFile';
import {runWithTemporaryUri} from './temporaryUri';
import {
  ITEMS_PER_PAGE,
  writeItems,
  type ExportSummary,
  type Selection,
} from './writeItems';
import {writePlan} from './writePlan';
import {ZIP_MIME_TYPE} from './zip/zipFormat';
import {createZipCapacityCheck} from './zipCapacity';

/** Opens the share sheet for the one item of `selection`. */
export function shareItem(
  services: Services<'images' | 'streams' | 'shareFile'>,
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

export async function shareSelectionAsZip(
  services: Services<'images' | 'streams' | 'shareFile'>,
  selection: Selection,
  options: ShareOptions = {},
): Promise<ExportSummary> {
  const {archive} = services;
  const checkCapacity = createZipCapacityCheck(archive.files);
  for (const ids of chunk(selection.itemIds, ITEMS_PER_PAGE)) {
    throwIfCancelled(options.signal);
    await checkCapacity((await getItems(archive, ids)).map(getDisplayFile));
  }

  return runWithTemporaryUri(archive, async uri => {
    const summary = await writeZipFile(services, uri, options.signal, zip => {
      const writeItem = (name: string, {plan}: ItemPlan) =>
        zip.writeFile(name, plan);
      return writeItems(services, selection, {writeItem}, options);
    });
    if (summary.exportedCount > 0) {
      const name = `references-${getLocalDate(archive.getTime())}.zip`;
      const file = {uri, name, mimeType: ZIP_MIME_TYPE};
      await shareTemporaryFile(services, file, options);
    }
    return summary;
  });
}

/** Never replaces a file that is already in the directory. */
export async function exportSelectionToDirectory(
  services: Services<'images' | 'streams' | 'externalFiles'>,
  selection: Selection,
  rootUri: string,
  options: JobOptions = {},
): Promise<ExportSummary> {
  const entries = await services.device.externalFiles.listDirectory(
    rootUri,
    '',
  );
  const directory = createDirectoryDestination(
    services,
    {rootUri, prefix: ''},
    options.signal,
  );
  const output = {
    existingNames: entries.map(entry => entry.name),
    writeItem: (name: string, {plan}: ItemPlan) =>
      directory.writeFile(name, plan),
  };
  return writeItems(services, selection, output, options);
}
