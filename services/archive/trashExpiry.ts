/** Retention counts from when this device saw a deletion. */

import {and, gt, isNotNull, isNull, lte, not, or} from 'drizzle-orm';
import clamp from 'lodash/clamp';

import {TRASH_RETENTION_DAYS} from '@/constants/limits';
import {runInBatches} from '@/services/database/batches';
import {trashEntries} from '@/services/database/schema/records';
import {removeScheduledMedia} from '@/services/media/mediaCleanup';
import {RECORD_TYPES} from '@/services/records/records';
import {MS_PER_DAY} from '@/utils/dates';

import {getTimestamp, type Archive} from './archive';
import {purgeTrashedRecords} from './purge';

export function getRemainingDays(archive: Archive, seenAt: string): number {
  const elapsedDays = (archive.getTime() - Date.parse(seenAt)) / MS_PER_DAY;
  const remainingDays = Math.ceil(TRASH_RETENTION_DAYS - elapsedDays);
  return clamp(remainingDays, 1, TRASH_RETENTION_DAYS);
}

function getTimestampBefore(archive: Archive, dayCount: number) {
  return new Date(archive.getTime() - dayCount * MS_PER_DAY).toISOString();
}

async function updateDueTimes(archive: Archive) {
  const {seenAt, dueAt} = trashEntries;
  const now = getTimestamp(archive);
  const isDue = lte(seenAt, getTimestampBefore(archive, TRASH_RETENTION_DAYS));
  await archive.db
    .update(trashEntries)
    .set({dueAt: null})
    .where(and(isNotNull(dueAt), or(not(isDue), gt(dueAt, now))));
  await archive.db
    .update(trashEntries)
    .set({dueAt: now})
    .where(and(isNull(dueAt), isDue));
}

/**
 * Purges what is still due a day after it was first found due, so a clock that
 * jumps erases nothing. Also removes the files that an interrupted purge left.
 */
export async function purgeExpiredRecords(archive: Archive): Promise<void> {
  await updateDueTimes(archive);
  const entries = await archive.db
    .select()
    .from(trashEntries)
    .where(lte(trashEntries.dueAt, getTimestampBefore(archive, 1)));
  for (const type of RECORD_TYPES) {
    const ids = entries
      .filter(({recordType}) => recordType === type)
      .map(({recordId}) => recordId);
    await runInBatches(ids, batch =>
      purgeTrashedRecords(archive, type, batch, 'background'),
    );
  }
  await removeScheduledMedia(archive);
}
