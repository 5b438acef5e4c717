/** The one way into the archive for camera, picker and shared files. */

import {getTimestamp, type Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {getRecords} from '@/services/database/recordRows';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';
import {createBlankRecord, type Item} from '@/services/records/records';

import {runWithShotJournal} from './shotJournal';

export type NewItemFields = Pick<Item, 'kind' | 'source' | 'capturedAt'> &
  Partial<Item>;

/** A complete file in the app's cache directory, which may be moved. */
export type StagedFile = {uri: string; extension: string};

/** An unsaved item, whose original is still at `stagedUri`. */
export type PendingItem = {item: Item; stagedUri: string};

export function createPendingItem(
  archive: Archive,
  file: StagedFile,
  fields: NewItemFields,
): PendingItem {
  const id = fields.id ?? archive.createId();
  const item: Item = {
    ...createBlankRecord('item', id),
    importedAt: getTimestamp(archive),
    ...fields,
    fileName: `${id}.${file.extension}`,
  };
  return {item, stagedUri: file.uri};
}

/**
 * Moves the files into the archive, then inserts their rows in one transaction.
 * An interruption between the two leaves originals that the next launch recovers.
 */
export async function addItems(
  archive: Archive,
  pendingItems: PendingItem[],
): Promise<Item[]> {
  const {files} = archive;
  const newItems = pendingItems.map(({item}) => item);
  for (const {item, stagedUri} of pendingItems) {
    await files.move(stagedUri, getMediaUri(files, getOriginalFile(item)));
  }
  const changes = await commitChanges(archive, 'user', async tx => {
    const records = await getRecords(
      tx,
      'item',
      newItems.map(({id}) => id),
    );
    const storedById = new Map(records.map(item => [item.id, item]));
    // An imported file's id may be a tombstone's, or have just arrived by sync.
    return newItems
      .map(next => ({previous: storedById.get(next.id) ?? null, next}))
      .filter(({previous}) => previous?.deleted ?? true);
  });
  return changes.map(change => change.next);
}

/** Adds one shot from the camera. */
export async function addItem(
  archive: Archive,
  file: StagedFile,
  fields: NewItemFields,
): Promise<Item> {
  const pendingItem = createPendingItem(archive, file, fields);
  const {id} = pendingItem.item;
  const [item] = await runWithShotJournal(archive.files, id, fields, () =>
    addItems(archive, [pendingItem]),
  );
  if (!item) throw new Error(`Item ${id} was not inserted`);
  return item;
}
