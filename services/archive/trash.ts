/** Recently deleted. Retention counts from when this device saw a deletion. */

import {desc, lte, type SQL} from 'drizzle-orm';

import {TRASH_RETENTION_DAYS} from '@/constants/limits';

import type {Archive} from './archive';
import {runInBatches} from './batches';
import {purgeItems} from './items';
import {removeScheduledMedia} from './mediaCleanup';
import {trashEntries} from './schema/records';

const MS_PER_DAY = 86_400_000;
const RETENTION_MS = TRASH_RETENTION_DAYS * MS_PER_DAY;

async function listTrashedIds(archive: Archive, condition?: SQL) {
  const rows = await archive.db
    .select({id: trashEntries.itemId})
    .from(trashEntries)
    .where(condition)
    .orderBy(desc(trashEntries.seenAt));
  return rows.map(row => row.id);
}

/** Also removes the files that an interrupted purge left behind. */
export async function purgeExpiredItems(archive: Archive): Promise<void> {
  const cutoff = new Date(archive.getTime() - RETENTION_MS).toISOString();
  const ids = await listTrashedIds(archive, lte(trashEntries.seenAt, cutoff));
  await runInBatches(ids, batch => purgeItems(archive, batch, 'background'));
  await removeScheduledMedia(archive);
}
