import {eq, or} from 'drizzle-orm';

import {findRecords} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import {isActiveRecord, type Item} from '@/services/records/records';

import type {Archive} from './archive';

/** The labels photographed for `item`, and the item that it is a label for. */
export async function listLinkedItems(
  {db}: Archive,
  {id, labelForId}: Item,
): Promise<Item[]> {
  const linkedItems = await findRecords(
    db,
    'item',
    or(
      eq(items.labelForId, id),
      labelForId ? eq(items.id, labelForId) : undefined,
    ),
  );
  return linkedItems.filter(isActiveRecord);
}
