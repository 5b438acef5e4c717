import {getRecords} from '@/services/database/recordRows';
import {
  removeScheduledMedia,
  scheduleMediaRemoval,
} from '@/services/media/mediaCleanup';
import {listMediaFiles} from '@/services/media/mediaFiles';
import type {EditOrigin} from '@/services/merge/stampRecord';
import {
  isActiveRecord,
  type ArchiveRecord,
  type RecordType,
} from '@/services/records/records';
import {createTombstone} from '@/services/records/tombstone';

import type {Archive} from './archive';
import {commitChanges} from './commitChanges';

function isPurgeable(record: ArchiveRecord, origin: EditOrigin) {
  if (record.deleted || isActiveRecord(record)) return false;
  // An item that is waiting to be restored does not expire.
  const isPending = record.record === 'item' && record.isRestorePending;
  return origin === 'user' || !isPending;
}

/** Replaces those of `ids` still in the trash with tombstones, files and all. */
export async function purgeTrashedRecords(
  archive: Archive,
  type: RecordType,
  ids: readonly string[],
  origin: EditOrigin = 'user',
): Promise<void> {
  await commitChanges(archive, origin, async tx => {
    const records = (await getRecords(tx, type, ids)).filter(record =>
      isPurgeable(record, origin),
    );
    const items = records.filter(record => record.record === 'item');
    await scheduleMediaRemoval(tx, items.flatMap(listMediaFiles));
    return records.map(previous => ({
      previous,
      next: createTombstone(previous),
    }));
  });
  await removeScheduledMedia(archive);
}
