/** A name never changes content, so each file is measured once. */

import type {Archive} from '@/services/archive/archive';
import {runInBatches} from '@/services/database/batches';
import {insertRows, isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {mediaSizes} from '@/services/database/schema/media';
import type {JobOptions} from '@/utils/cancellation';

import {
  getMediaPath,
  getMediaUri,
  listLocalMedia,
  type MediaFile,
} from './mediaFiles';

export type MeasuredFile = MediaFile & {size: number};

export async function measureLocalMedia(
  {db, files}: Archive,
  options?: JobOptions,
): Promise<MeasuredFile[]> {
  const rows = await db.select().from(mediaSizes);
  const unclaimedSizes = new Map(rows.map(({path, size}) => [path, size]));
  const measuredFiles: MeasuredFile[] = [];
  const newFiles: MediaFile[] = [];
  for (const file of await listLocalMedia(files)) {
    const size = unclaimedSizes.get(getMediaPath(file));
    unclaimedSizes.delete(getMediaPath(file));
    if (size) measuredFiles.push({...file, size});
    else newFiles.push(file);
  }
  await db
    .delete(mediaSizes)
    .where(isOneOf(mediaSizes.path, [...unclaimedSizes.keys()]));

  async function measureBatch(batch: MediaFile[]) {
    const measured = await Promise.all(
      batch.map(async file => {
        const info = await files.getInfo(getMediaUri(files, file));
        return {...file, path: getMediaPath(file), size: info?.size ?? 0};
      }),
    );
    measuredFiles.push(...measured);
    await insertRows(db, mediaSizes, measured);
  }
  await runInBatches(newFiles, measureBatch, options);
  return measuredFiles;
}

/** A damaged file may have been measured in place of its repaired copy. */
export async function clearMediaSizes(db: Database): Promise<void> {
  await db.delete(mediaSizes);
}
