/** Developed items whose media are short text. */

import {and, eq, isNull} from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import type {Archive} from '@/services/archive/archive';
import {getItem, updateItems} from '@/services/archive/items';
import {insertRecord} from '@/services/archive/recordEdits';
import {findRecords} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import {removeUnreferencedMedia} from '@/services/media/mediaCleanup';
import {getMediaUri, listMediaFiles} from '@/services/media/mediaFiles';
import {
  RECORD_TYPES,
  createBlankRecord,
  type Item,
} from '@/services/records/records';
import {NAME_HASH_LENGTH} from '@/services/records/recordText';

import {computeSha256} from './memoryStorage';

async function writeDerivedFile({files}: Archive, directory, itemId, look) {
  const text = `${directory} of ${itemId} with look ${look}`;
  const name = `${itemId}.${computeSha256(text).slice(0, NAME_HASH_LENGTH)}.jpg`;
  await files.write(getMediaUri(files, {directory, name}), text);
  return name;
}

/** Writes an original and a thumbnail, and returns the fields that name them. */
export async function writeItemMedia(archive: Archive, itemId: string) {
  const fileName = `${itemId}.jpg`;
  const text = `original of ${itemId}`;
  await archive.files.write(
    getMediaUri(archive.files, {directory: 'originals', name: fileName}),
    text,
  );
  return {
    fileName,
    contentHash: computeSha256(text),
    thumbName: await writeDerivedFile(archive, 'thumbnails', itemId, null),
  };
}

export async function addDevelopedItem(
  archive: Archive,
  fields: Partial<Item> = {},
) {
  const id = fields.id ?? archive.createId();
  return insertRecord(archive, {
    ...createBlankRecord('item', id),
    ...(await writeItemMedia(archive, id)),
    ...fields,
  });
}

/** Replaces the derived files, as Adjust does. */
export async function applyLook(
  archive: Archive,
  itemId: string,
  look: string,
) {
  const item = await getItem(archive, itemId);
  await updateItems(archive, [itemId], {
    look,
    originalName: item.originalName ?? item.fileName,
    fileName: await writeDerivedFile(archive, 'developed', itemId, look),
    thumbName: await writeDerivedFile(archive, 'thumbnails', itemId, look),
  });
  await removeUnreferencedMedia(archive, listMediaFiles(item));
}

/** Writes the derived files of each queued item, as the develop task does. */
export async function developQueuedItems(archive: Archive) {
  const isQueued = and(isNull(items.thumbName), eq(items.deleted, false));
  for (const item of await findRecords(archive.db, 'item', isQueued)) {
    const {id, look} = item;
    const fileName = item.originalName
      ? await writeDerivedFile(archive, 'developed', id, look)
      : item.fileName;
    const thumbName = await writeDerivedFile(archive, 'thumbnails', id, look);
    await updateItems(archive, [id], {fileName, thumbName}, 'background');
  }
}

/** The directories of the item's files that are not on the device. */
export async function listAbsentMedia({files}: Archive, item: Item) {
  const absentDirectories: string[] = [];
  for (const file of listMediaFiles(item)) {
    if (!(await files.getInfo(getMediaUri(files, file))))
      absentDirectories.push(file.directory);
  }
  return absentDirectories;
}

export async function listAllRecords({db}: Archive) {
  const records = await Promise.all(
    RECORD_TYPES.map(type => findRecords(db, type)),
  );
  return sortBy(records.flat(), 'id');
}
