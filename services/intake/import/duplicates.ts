import {eq} from 'drizzle-orm';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type {Archive} from '@/services/archive/archive';
import {
  createBlankItem,
  isActiveItem,
  updateItems,
} from '@/services/archive/items';
import {findRecords} from '@/services/archive/recordRows';
import type {Item} from '@/services/archive/records';
import {items} from '@/services/archive/schema/records';

import {REASONS, type ImportOutcome} from './outcomes';

const DESCRIPTIVE_FIELDS: (keyof Item)[] = [
  'importedName',
  'type',
  'tags',
  'title',
  'note',
  'author',
  'year',
  'rating',
  'lat',
];

function hasNoMetadata(item: Item): boolean {
  return isEqual(
    pick(item, DESCRIPTIVE_FIELDS),
    pick(createBlankItem(item.id), DESCRIPTIVE_FIELDS),
  );
}

/** Skips or restores the item that has `contentHash`. Null if there is none. */
export async function resolveDuplicate(
  archive: Archive,
  contentHash: string,
  fields: Partial<Item>,
): Promise<Omit<ImportOutcome, 'name'> | null> {
  const condition = eq(items.contentHash, contentHash);
  const matches = await findRecords(archive.db, 'item', condition);
  const item = matches.find(isActiveItem) ?? matches[0];
  if (!item) return null;

  // A crash inside `addItem` leaves an original that is adopted with no metadata.
  if (hasNoMetadata(item)) await updateItems(archive, [item.id], fields);
  if (isActiveItem(item)) return {status: 'skipped', reason: REASONS.duplicate};
  await updateItems(archive, [item.id], {deletedAt: null});
  return {status: 'restored', reason: REASONS.restored, itemId: item.id};
}
