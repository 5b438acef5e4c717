/** Lists the buckets that can have changed, and compares them with `syncFiles`. */

import groupBy from 'lodash/groupBy';
import union from 'lodash/union';

import type {StoreEntry, SyncStore} from '@/services/capabilities/sync';
import {insertRows, isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {syncBuckets, syncFiles} from '@/services/database/schema/sync';

import {
  getMarkerName,
  getUsedNumbers,
  parseRecordFileName,
  RECORDS_PATH,
  type RecordFileName,
} from './storePaths';
import {mapConcurrently, type SyncRun} from './syncRun';

const RECHECKED_BUCKET_KEY = 'lastRecheckedBucket';

export type KnownFile = typeof syncFiles.$inferSelect;
export type RecordFile = RecordFileName &
  Pick<KnownFile, 'bucketPath' | 'name' | 'size'>;

export type BucketScan = {
  path: string;
  usedNumberCount: number;
  newFiles: RecordFile[];
  /** A file whose size has changed is both gone and new. */
  missingFiles: KnownFile[];
  /** Files that another device has replaced with a marker. */
  removedFiles: KnownFile[];
};

async function listSubdirectories(store: SyncStore, path: string) {
  const entries = await store.listDirectory(path);
  return entries
    .filter(entry => entry.isDirectory)
    .map(({name}) => `${path}/${name}`);
}

async function listBucketPaths(run: SyncRun) {
  const devicePaths = await listSubdirectories(run.store, RECORDS_PATH);
  const paths = await mapConcurrently(run, devicePaths, path =>
    listSubdirectories(run.store, path),
  );
  return paths.flat();
}

/** Takes `sortedPaths` in turn, one for each call. */
async function selectRecheckedPath(db: Database, sortedPaths: string[]) {
  const lastPath = (await getLocalValue(db, RECHECKED_BUCKET_KEY)) ?? '';
  const nextPath = sortedPaths.find(path => path > lastPath) ?? sortedPaths[0];
  if (nextPath !== undefined)
    await setLocalValue(db, RECHECKED_BUCKET_KEY, nextPath);
  return nextPath;
}

function compareBucket(
  path: string,
  entries: StoreEntry[],
  knownFiles: KnownFile[],
): BucketScan {
  const sizes = new Map(entries.map(({name, size}) => [name, size]));
  function isUnchanged(file: KnownFile) {
    const size = sizes.get(file.name);
    if (size === undefined) return sizes.has(getMarkerName(file));
    return size === null || file.size === null || size === file.size;
  }
  const unchangedNames = new Set(
    knownFiles.filter(isUnchanged).map(({name}) => name),
  );

  return {
    path,
    usedNumberCount: getUsedNumbers(entries).size,
    newFiles: [...sizes].flatMap(([name, size]) => {
      const fields = unchangedNames.has(name)
        ? null
        : parseRecordFileName(name);
      return fields ? {...fields, bucketPath: path, name, size} : [];
    }),
    missingFiles: knownFiles.filter(({name}) => !unchangedNames.has(name)),
    removedFiles: knownFiles.filter(
      ({name}) => unchangedNames.has(name) && !sizes.has(name),
    ),
  };
}

/** Skips the buckets that have been read whole, except for one. */
export async function scanBuckets(run: SyncRun): Promise<BucketScan[]> {
  const {db} = run.archive;
  const listedPaths = new Set(await listBucketPaths(run));
  const buckets = await db.select().from(syncBuckets);
  const completePaths = new Set(
    buckets
      .filter(({path, isComplete}) => isComplete && listedPaths.has(path))
      .map(({path}) => path),
  );
  const recheckedPath = await selectRecheckedPath(
    db,
    [...completePaths].sort(),
  );
  const paths = union(
    [...listedPaths],
    buckets.map(({path}) => path),
  ).filter(path => path === recheckedPath || !completePaths.has(path));

  const knownFiles = groupBy(
    await db
      .select()
      .from(syncFiles)
      .where(isOneOf(syncFiles.bucketPath, paths)),
    'bucketPath',
  );
  const scans = await mapConcurrently(run, paths, async path => {
    const entries = listedPaths.has(path)
      ? await run.store.listDirectory(path)
      : [];
    return compareBucket(path, entries, knownFiles[path] ?? []);
  });
  await openBuckets(
    db,
    scans.filter(scan => scan.newFiles.length > 0).map(({path}) => path),
  );
  return scans;
}

/** Has `paths` listed in every sync until they have been read whole. */
export function openBuckets(db: Database, paths: string[]): Promise<void> {
  return insertRows(
    db,
    syncBuckets,
    paths.map(path => ({path, isComplete: false})),
  );
}
