import {getRecords} from '@/services/database/recordRows';
import {
  removeScheduledMedia,
  scheduleMediaRemoval,
} from '@/services/media/mediaCleanup';
import {listMediaFiles} from '@/services/media/mediaFiles';
import {
  createRecordHeader,
  type Item,
  type RecordChange,
} from '@/services/records/records';

import {getTimestamp, type Archive} from './archive';
import {commitChanges} from './commitChanges';
import {updateRecords, type EditOrigin, type Patch} from './recordEdits';

/** An item with no content: the base of a new item and of a tombstone. */
export function createBlankItem(id: string): Item {
  const header = createRecordHeader(id);
  return {
    ...header,
    record: 'item',
    kind: 'photo',
    source: 'import',
    fileName: '',
    originalName: null,
    thumbName: null,
    contentHash: null,
    importedName: null,
    importedPlaces: null,
    capturedAt: header.updatedAt,
    importedAt: header.updatedAt,
    width: 0,
    height: 0,
    durationSec: null,
    look: null,
    edits: null,
    lat: null,
    lng: null,
    placeName: null,
    status: 'untagged',
    type: null,
    category: null,
    value: null,
    room: null,
    tags: [],
    rating: 0,
    favourite: false,
    title: null,
    author: null,
    year: null,
    note: null,
    recognisedText: null,
    labelForId: null,
    projectId: null,
    deletedAt: null,
  };
}

/** False for an item in Recently deleted and for a tombstone. */
export function isActiveItem(item: Item): boolean {
  return !item.deleted && item.deletedAt === null;
}

/** In the order of `ids`, with trashed items and without tombstones. */
export async function getItems(
  archive: Archive,
  ids: readonly string[],
): Promise<Item[]> {
  const records = await getRecords(archive.db, 'item', ids);
  return records.filter(item => !item.deleted);
}

export async function getItem(
  archive: Archive,
  id: string,
): Promise<Item | null> {
  const [item] = await getItems(archive, [id]);
  return item ?? null;
}

export function updateItems(
  archive: Archive,
  ids: readonly string[],
  patch: Patch<Item>,
  origin?: EditOrigin,
): Promise<RecordChange<Item>[]> {
  return updateRecords(archive, 'item', ids, patch, origin);
}

/** Moves items to Recently deleted. */
export function trashItems(
  archive: Archive,
  ids: readonly string[],
): Promise<RecordChange<Item>[]> {
  return updateItems(archive, ids, item => ({
    deletedAt: item.deletedAt ?? getTimestamp(archive),
  }));
}

/** Replaces those of `ids` still in the trash with tombstones, files and all. */
export async function purgeItems(
  archive: Archive,
  ids: readonly string[],
  origin: EditOrigin = 'user',
): Promise<void> {
  await commitChanges(archive, origin, async tx => {
    const records = await getRecords(tx, 'item', ids);
    const trashedItems = records.filter(
      // An item that is waiting to be restored does not expire.
      item =>
        item.deletedAt !== null &&
        (origin === 'user' || !item.isRestorePending),
    );
    await scheduleMediaRemoval(tx, trashedItems.flatMap(listMediaFiles));
    return trashedItems.map(previous => ({
      previous,
      next: {...createBlankItem(previous.id), deleted: true},
    }));
  });
  await removeScheduledMedia(archive);
}
