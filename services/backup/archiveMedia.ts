/** The media files and XMP sidecars of an exported archive. */

import {OPTIONAL_FIELDS} from '@/constants/fields';
import type {FileStore} from '@/services/capabilities/storage';
import {getLocalDate, getSidecarPath} from '@/services/export/archiveLayout';
import type {Destination} from '@/services/export/destinations';
import {describeForExport} from '@/services/export/itemMetadata';
import {NO_KNOWN_PLACES} from '@/services/export/location/knownPlaces';
import {planBytes} from '@/services/export/writePlan';
import {
  getMediaPath,
  getMediaUri,
  listMediaFiles,
  type MediaFile,
} from '@/services/media/mediaFiles';
import {encodeXmp} from '@/services/metadata/write/xmp';
import type {Item} from '@/services/records/records';

const COMPLETE_POLICY = {shareLocation: true, enabledFields: OPTIONAL_FIELDS};

export type ArchiveOutput = {
  destination: Destination;
  /** The size of each file that an interrupted export left, by path. */
  existingSizes: Map<string, number | null>;
  /** The local date on which that export, or else this one, started. */
  startDate: string;
};

/**
 * Returns a function that writes an item's files. It resolves to false if this
 * device lacks the original, from which the other files can be made again.
 */
export function createMediaWriter(
  files: FileStore,
  {destination, existingSizes, startDate}: ArchiveOutput,
) {
  const writtenPaths = new Set<string>();

  async function writeSidecar(item: Item, file: MediaFile) {
    const {metadata} = describeForExport(
      item,
      COMPLETE_POLICY,
      NO_KNOWN_PLACES,
    );
    // The untouched original keeps its own credits.
    const bytes = encodeXmp({...metadata, photographer: null, copyright: null});
    const path = getSidecarPath(file);
    const isCurrent =
      existingSizes.get(path) === bytes.length &&
      getLocalDate(Date.parse(item.updatedAt)) < startDate;
    if (!isCurrent) await destination.writeFile(path, planBytes(bytes));
  }

  return async (item: Item): Promise<boolean> => {
    for (const file of listMediaFiles(item)) {
      const path = getMediaPath(file);
      if (writtenPaths.has(path)) continue;
      const uri = getMediaUri(files, file);
      const info = await files.getInfo(uri);
      if (!info && file.directory === 'originals') return false;
      if (!info) continue;
      writtenPaths.add(path);
      // A file never changes under its name, so one of equal size is complete.
      if (existingSizes.get(path) !== info.size) {
        await destination.copyFile(path, uri, info.size);
      }
      if (file.directory !== 'thumbnails') await writeSidecar(item, file);
    }
    return true;
  };
}
