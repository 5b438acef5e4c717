/** Merges records from the sync store or from an exported archive. */

import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';

import {dequeueRecords, enqueueRecords} from '@/services/database/changeQueue';
import type {Database} from '@/services/database/database';
import {getRecords} from '@/services/database/recordRows';
import {
  removeScheduledMedia,
  scheduleMediaRemoval,
} from '@/services/media/mediaCleanup';
import {
  getMediaPath,
  listMediaFiles,
  type MediaFile,
} from '@/services/media/mediaFiles';
import {mergeVersions} from '@/services/merge/mergeVersions';
import {
  filterChanges,
  RECORD_TYPES,
  type ArchiveRecord,
  type RecordChange,
  type RecordType,
} from '@/services/records/records';
import {serializeRecord} from '@/services/records/recordText';
import {createTombstone} from '@/services/records/tombstone';

import type {Archive} from './archive';
import {commitChanges} from './commitChanges';
import {keepRestoredRecords, markRestored} from './restoredRecords';

/** Returns `stored` or `incoming` itself when the other adds nothing to it. */
function mergeIntoStored(
  stored: ArchiveRecord,
  incoming: ArchiveRecord,
): ArchiveRecord {
  if (isEqual(stored, incoming)) return stored;
  const merged = mergeVersions(stored, incoming);
  const next = merged.deleted ? createTombstone(merged) : merged;
  const text = serializeRecord(next);
  return (
    [stored, incoming].find(version => serializeRecord(version) === text) ??
    next
  );
}

async function prepareMerges(
  tx: Database,
  type: RecordType,
  records: readonly ArchiveRecord[],
): Promise<RecordChange[]> {
  const versions = records.filter(({record}) => record === type);
  const storedRecords = await getRecords(
    tx,
    type,
    versions.map(({id}) => id),
  );
  const storedById = new Map(storedRecords.map(record => [record.id, record]));

  const changesById = new Map<string, RecordChange>();
  for (const version of versions) {
    const previous = storedById.get(version.id) ?? null;
    const current = changesById.get(version.id)?.next ?? previous;
    const next = current ? mergeIntoStored(current, version) : version;
    if (next !== current) changesById.set(next.id, {previous, next});
  }
  return [...changesById.values()];
}

/** The files that `changes` stop naming. */
export function listReplacedFiles(changes: RecordChange[]): MediaFile[] {
  const itemChanges = filterChanges(changes, 'item').filter(
    ({previous}) => previous,
  );
  return differenceBy(
    itemChanges.flatMap(({previous}) =>
      previous ? listMediaFiles(previous) : [],
    ),
    itemChanges.flatMap(({next}) => listMediaFiles(next)),
    getMediaPath,
  );
}

/** Only a version that the merge itself made is missing from the sync store. */
async function updateChangeQueue(
  tx: Database,
  changes: RecordChange[],
  incomingRecords: Set<ArchiveRecord>,
) {
  const [published, unpublished] = partition(
    changes.flatMap(({previous, next}) => (previous ? next : [])),
    record => incomingRecords.has(record),
  );
  await dequeueRecords(tx, published);
  await enqueueRecords(tx, unpublished);
}

/**
 * Returns the changes, and removes the local files that no version names any
 * more. Idempotent. After the last batch, call `mergeSameNamedProjects`.
 */
export async function mergeRecords(
  archive: Archive,
  records: readonly ArchiveRecord[],
  origin: 'sync' | 'restore',
): Promise<RecordChange[]> {
  const committed = await commitChanges(archive, origin, async tx => {
    let changes: RecordChange[] = [];
    for (const type of RECORD_TYPES) {
      changes = changes.concat(await prepareMerges(tx, type, records));
    }
    if (origin === 'sync') {
      changes = await keepRestoredRecords(archive, tx, changes);
      await updateChangeQueue(tx, changes, new Set(records));
    } else {
      await markRestored(tx, changes);
    }
    await scheduleMediaRemoval(tx, listReplacedFiles(changes));
    return changes;
  });
  await removeScheduledMedia(archive);
  return committed;
}
