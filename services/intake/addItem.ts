/** The one way into the archive for camera, picker and shared files. */

import {getTimestamp, type Archive} from '@/services/archive/archive';
import {createBlankItem} from '@/services/archive/items';
import {getMediaUri, getOriginalFile} from '@/services/archive/mediaFiles';
import {insertRecord} from '@/services/archive/recordEdits';
import type {Item} from '@/services/archive/records';

export type NewItemFields = Pick<Item, 'kind' | 'source' | 'capturedAt'> &
  Partial<Item>;

/** A complete file in the app's cache directory, which may be moved. */
export type StagedFile = {uri: string; extension: string};

/**
 * Moves the file into the archive, then inserts its row. An interruption
 * between the two leaves an original that the next launch adopts.
 */
export async function addItem(
  archive: Archive,
  file: StagedFile,
  fields: NewItemFields,
): Promise<Item> {
  const id = fields.id ?? archive.createId();
  const item: Item = {
    ...createBlankItem(id),
    importedAt: getTimestamp(archive),
    ...fields,
    fileName: `${id}.${file.extension}`,
  };
  const {files} = archive;
  await files.move(file.uri, getMediaUri(files, getOriginalFile(item)));
  return insertRecord(archive, item);
}
