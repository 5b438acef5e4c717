/** The media files and XMP sidecars of an exported archive. */

import {OPTIONAL_FIELDS} from '@/constants/fields';
import {getLocalDate, getSidecarPath} from '@/services/export/archiveLayout';
import type {Destination} from '@/services/export/destinations';
import {describeForExport} from '@/services/export/itemMetadata';
import {
  describeSkippedItem,
  type SkippedItem,
} from '@/services/export/skippedItems';
import {runWithTemporaryUri} from '@/services/export/temporaryUri';
import {planBytes} from '@/services/export/writePlan';
import {
  getMediaPath,
  getMediaUri,
  type MediaFile,
} from '@/services/media/mediaFiles';
import {
  hasIntactFile,
  listHashedFiles,
  type HashedFile,
} from '@/services/media/mediaIntegrity';
import {encodeXmp} from '@/services/metadata/write/xmp';
import type {Item} from '@/services/records/records';
import type {SyncServices} from '@/services/sync/connectStore';
import {
  fetchMediaFile,
  type FetchFailure,
} from '@/services/sync/fetchMediaFile';
import {FETCH_MESSAGES} from '@/services/sync/fetchOriginals';
import {getStoredSize} from '@/services/sync/mediaRows';
import {getSyncSettings} from '@/services/sync/syncSettings';

const COMPLETE_POLICY = {shareLocation: true, enabledFields: OPTIONAL_FIELDS};

export type ArchiveOutput = {
  destination: Destination;
  /** The size of each file that an interrupted export left, by path. */
  existingSizes: Map<string, number | null>;
  /** The local date on which that export, or else this one, started. */
  startDate: string;
};

/** A file that no sync folder holds either is lost. Any other is only late. */
function describeAbsence(item: Item, failure: FetchFailure): SkippedItem {
  const skippedItem = describeSkippedItem(item, 'damaged');
  const isLost = failure === 'notSetUp' || failure === 'notInStore';
  return isLost
    ? skippedItem
    : {...skippedItem, reason: FETCH_MESSAGES[failure]};
}

/**
 * Returns a function that writes an item's files, and describes the item if its
 * original cannot be had. The other files can be made again from that.
 */
export function createMediaWriter(
  services: SyncServices,
  {destination, existingSizes, startDate}: ArchiveOutput,
  signal?: AbortSignal,
) {
  const {archive} = services;
  const {files} = archive;
  const writtenPaths = new Set<string>();

  async function writeSidecar(item: Item, file: MediaFile) {
    const {metadata} = describeForExport(item, COMPLETE_POLICY);
    // The untouched original keeps its own credits.
    const bytes = encodeXmp({...metadata, photographer: null, copyright: null});
    const path = getSidecarPath(file);
    const isCurrent =
      existingSizes.get(path) === bytes.length &&
      getLocalDate(Date.parse(item.updatedAt)) < startDate;
    if (!isCurrent) await destination.writeFile(path, planBytes(bytes));
  }

  async function copyFile(path: string, uri: string) {
    const size = (await files.getInfo(uri))?.size ?? 0;
    // A file never changes under its name, so one of equal size is complete.
    if (existingSizes.get(path) !== size)
      await destination.copyFile(path, uri, size);
    return null;
  }

  async function writeFile(file: HashedFile): Promise<FetchFailure | null> {
    const path = getMediaPath(file);
    const uri = getMediaUri(files, file);
    if (await hasIntactFile(files, file)) return copyFile(path, uri);
    const existingSize = existingSizes.get(path);
    if (
      existingSize &&
      existingSize === (await getStoredSize(archive.db, file))
    )
      return null;
    const {downloadsOnDemand} = await getSyncSettings(archive.db);
    return runWithTemporaryUri(archive, async temporaryUri => {
      // Such a device may have no room to keep what it exports.
      const destinationUri = downloadsOnDemand ? temporaryUri : undefined;
      const failure = await fetchMediaFile(services, file, {
        signal,
        destinationUri,
      });
      return failure ?? copyFile(path, destinationUri ?? uri);
    });
  }

  return async (item: Item): Promise<SkippedItem | null> => {
    for (const file of listHashedFiles(item)) {
      if (writtenPaths.has(getMediaPath(file))) continue;
      const failure = await writeFile(file);
      if (failure && file.directory === 'originals')
        return describeAbsence(item, failure);
      if (failure) continue;
      writtenPaths.add(getMediaPath(file));
      if (file.directory !== 'thumbnails') await writeSidecar(item, file);
    }
    return null;
  };
}
