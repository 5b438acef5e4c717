import {sql} from 'drizzle-orm';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type {Archive} from '@/services/archive/archive';
import {getItems, updateItems} from '@/services/archive/items';
import {items} from '@/services/database/schema/records';
import {
  isActiveRecord,
  createBlankRecord,
  type Item,
} from '@/services/records/records';

import {REASONS, type ImportOutcome} from './outcomes';

const IMPORTED_ID_LENGTH = 32;

const DESCRIPTIVE_FIELDS: (keyof Item)[] = [
  'importedName',
  'importedPlaces',
  'type',
  'category',
  'value',
  'room',
  'tags',
  'title',
  'note',
  'author',
  'year',
  'rating',
];

function hasNoMetadata(item: Item): boolean {
  return isEqual(
    pick(item, DESCRIPTIVE_FIELDS),
    pick(createBlankRecord('item', item.id), DESCRIPTIVE_FIELDS),
  );
}

/** One file has one id, so importing it on two devices makes one record. */
export function toImportedId(contentHash: string): string {
  return contentHash.slice(0, IMPORTED_ID_LENGTH);
}

/** Selects ids first, because most files match nothing. */
async function findItemsByHash(archive: Archive, contentHash: string) {
  const rows = await archive.db.values<[string]>(
    sql`SELECT id FROM ${items}
      WHERE contentHash = ${contentHash} OR id = ${toImportedId(contentHash)}`,
  );
  const ids = rows.flat();
  return ids.length > 0 ? getItems(archive, ids) : [];
}

/** Skips or restores the item that has `contentHash`. Null if there is none. */
export async function resolveDuplicate(
  archive: Archive,
  contentHash: string,
  fields: Partial<Item>,
): Promise<Omit<ImportOutcome, 'name'> | null> {
  const matches = await findItemsByHash(archive, contentHash);
  const item = matches.find(isActiveRecord) ?? matches[0];
  if (!item) return null;

  // A crash inside `addItem` leaves an original that is recovered with no metadata.
  if (hasNoMetadata(item)) {
    await updateItems(archive, [item.id], pick(fields, DESCRIPTIVE_FIELDS));
  }
  if (isActiveRecord(item))
    return {status: 'skipped', reason: REASONS.duplicate};
  await updateItems(archive, [item.id], {deletedAt: null});
  return {status: 'restored', reason: REASONS.restored, itemId: item.id};
}
