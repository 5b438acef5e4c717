/** Verifies the database and every file, and repairs what it can. */

import memoize from 'lodash/memoize';
import sum from 'lodash/sum';

import type {Archive} from '@/services/archive/archive';
import {DamagedDatabaseError} from '@/services/archive/databaseDamage';
import {getItem, updateItems} from '@/services/archive/items';
import {countActiveRecords} from '@/services/archive/recordCounts';
import {forEachPage} from '@/services/database/recordRows';
import {
  describeSkippedItem,
  type SkippedItem,
} from '@/services/export/skippedItems';
import {getMediaPath, getUndevelopedNames} from '@/services/media/mediaFiles';
import {
  hasIntactFile,
  listHashedFiles,
  type HashedFile,
} from '@/services/media/mediaIntegrity';
import {clearMediaSizes} from '@/services/media/mediaSizes';
import {isActiveRecord, type Item} from '@/services/records/records';
import type {SyncServices} from '@/services/sync/connectStore';
import {fetchMediaFile} from '@/services/sync/fetchMediaFile';
import {listUndownloadedPaths} from '@/services/sync/offloadedMedia';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';

import {listIdenticalItems} from './identicalItems';

export type CheckSummary = {
  /** These three count references that are in Browse. */
  intactCount: number;
  repairedCount: number;
  /** Their originals are only in the sync folder, and were not read. */
  remoteCount: number;
  damaged: SkippedItem[];
  /** Each group holds the ids of references with one and the same picture. */
  identicalGroups: string[][];
};

type Outcome = 'intact' | 'repaired' | 'remote' | 'damaged';
type CheckFile = (file: HashedFile) => Promise<Outcome>;

async function assertDatabaseIntact({db}: Archive) {
  const [row] = await db.values<[string]>('PRAGMA quick_check(1)');
  if (row?.[0] !== 'ok')
    throw new DamagedDatabaseError(`quick_check reported: ${row?.[0]}`);
}

async function checkFile(
  services: SyncServices,
  file: HashedFile,
): Promise<Outcome> {
  if (await hasIntactFile(services.archive.files, file)) return 'intact';
  return (await fetchMediaFile(services, file)) ? 'damaged' : 'repaired';
}

async function checkItem(archive: Archive, item: Item, check: CheckFile) {
  const outcomes: Outcome[] = [];
  for (const file of listHashedFiles(item)) outcomes.push(await check(file));
  const [originalOutcome = 'damaged'] = outcomes;
  if (originalOutcome === 'damaged' || originalOutcome === 'remote')
    return originalOutcome;
  if (!outcomes.includes('damaged'))
    return outcomes.includes('repaired') ? 'repaired' : 'intact';
  // Developing makes the other files again from the original.
  await updateItems(archive, [item.id], getUndevelopedNames, 'background');
  return 'repaired';
}

export async function checkArchive(
  services: SyncServices,
  {signal, onProgress}: JobOptions = {},
): Promise<CheckSummary> {
  const {archive} = services;
  await assertDatabaseIntact(archive);
  const {item: total = 0} = await countActiveRecords(archive.db);
  const counts = {intact: 0, repaired: 0, remote: 0, damaged: 0};
  const damaged: SkippedItem[] = [];
  const checkOnce = memoize<CheckFile>(
    file => checkFile(services, file),
    getMediaPath,
  );

  await forEachPage(archive.db, 'item', async items => {
    const remotePaths = await listUndownloadedPaths(
      archive.db,
      items.map(({id}) => id),
    );
    for (const item of items.filter(({deleted}) => !deleted)) {
      onProgress?.({completed: sum(Object.values(counts)), total});
      throwIfCancelled(signal);
      const outcome = await checkItem(archive, item, async file =>
        remotePaths.has(getMediaPath(file)) ? 'remote' : checkOnce(file),
      );
      if (isActiveRecord(item)) counts[outcome] += 1;
      // A sync may have purged the item since its page was read.
      if (outcome === 'damaged' && (await getItem(archive, item.id)))
        damaged.push(describeSkippedItem(item, 'damaged'));
    }
  });
  if (counts.repaired > 0) await clearMediaSizes(archive.db);
  return {
    intactCount: counts.intact,
    repairedCount: counts.repaired,
    remoteCount: counts.remote,
    damaged,
    identicalGroups: await listIdenticalItems(
      archive,
      damaged.map(({id}) => id),
    ),
  };
}
