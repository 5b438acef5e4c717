import differenceBy from 'lodash/differenceBy';
import intersectionBy from 'lodash/intersectionBy';

import type {Archive} from '@/services/archive/archive';
import {mergeRecords} from '@/services/archive/mergeRecords';
import {getRecords} from '@/services/database/recordRows';
import {runWithTemporaryUri} from '@/services/export/temporaryUri';
import {assertFreeSpace} from '@/services/media/freeSpace';
import {removeUnreferencedMedia} from '@/services/media/mediaCleanup';
import {
  getMediaPath,
  getMediaUri,
  getUndevelopedNames,
  listMediaFiles,
  type MediaFile,
} from '@/services/media/mediaFiles';
import {verifyMediaFile} from '@/services/media/mediaIntegrity';
import {mergeVersions} from '@/services/merge/mergeVersions';
import {
  filterChanges,
  type ArchiveRecord,
  type Item,
  type RecordChange,
} from '@/services/records/records';
import {throwIfCancelled} from '@/utils/cancellation';
import {joinUri} from '@/utils/uri';

import type {ExtractFile} from './sources';

type BatchOptions = {
  extractFile: ExtractFile;
  signal?: AbortSignal;
  /** Called for each item that is not a tombstone, once its files are read. */
  onItem: (item: Item, isDamaged: boolean) => void;
};

/** Verified files wait in `directoryUri` until their records can be merged. */
function createStage(
  archive: Archive,
  directoryUri: string,
  extractFile: ExtractFile,
) {
  const {files} = archive;
  const stagedFiles = new Map<string, MediaFile>();
  return {
    stagedFiles,
    /** True if the file is staged or this device already has it. */
    async addFile(file: MediaFile, item: Item) {
      const uri = joinUri(directoryUri, `${file.directory}-${file.name}`);
      if (stagedFiles.has(uri)) return true;
      if (await files.getInfo(getMediaUri(files, file))) return true;
      await assertFreeSpace(files);
      const isIntact =
        (await extractFile(getMediaPath(file), uri)) &&
        (await verifyMediaFile(files, uri, {
          ...file,
          contentHash: item.contentHash,
        }));
      if (isIntact) stagedFiles.set(uri, file);
      return isIntact;
    },
  };
}

/** The version to merge, or null if the original is missing or damaged. */
async function stageItem(
  stage: ReturnType<typeof createStage>,
  item: Item,
  storedItem: Item | undefined,
): Promise<Item | null> {
  const merged = storedItem ? mergeVersions(storedItem, item) : item;
  if (merged.deleted) return item;
  // An older version can still supply a file that this device has lost.
  const mediaFiles = intersectionBy(
    listMediaFiles(item),
    listMediaFiles(merged),
    getMediaPath,
  );
  for (const file of mediaFiles) {
    if (await stage.addFile(file, item)) continue;
    if (file.directory === 'originals') return null;
    if (merged.thumbName !== storedItem?.thumbName)
      return {...item, ...getUndevelopedNames(item)};
  }
  return item;
}

/** Merges `records` after their files are in place, so no row lacks a file. */
async function commitStage(
  archive: Archive,
  stagedFiles: Map<string, MediaFile>,
  records: ArchiveRecord[],
) {
  let changes: RecordChange[] = [];
  try {
    for (const [uri, file] of stagedFiles) {
      await archive.files.move(uri, getMediaUri(archive.files, file));
    }
    changes = await mergeRecords(archive, records, 'restore');
    return changes;
  } finally {
    const mergedItems = filterChanges(changes, 'item').map(({next}) => next);
    await removeUnreferencedMedia(
      archive,
      differenceBy(
        [...stagedFiles.values()],
        mergedItems.flatMap(listMediaFiles),
        getMediaPath,
      ),
    );
  }
}

export function restoreBatch(
  archive: Archive,
  records: ArchiveRecord[],
  {extractFile, signal, onItem}: BatchOptions,
): Promise<RecordChange[]> {
  const {db, files} = archive;
  return runWithTemporaryUri(archive, async directoryUri => {
    await files.createDirectory(directoryUri);
    const stage = createStage(archive, directoryUri, extractFile);
    const storedItems = await getRecords(
      db,
      'item',
      records.map(({id}) => id),
    );
    const storedById = new Map(storedItems.map(item => [item.id, item]));
    const readyRecords: ArchiveRecord[] = [];
    for (const record of records) {
      throwIfCancelled(signal);
      if (record.record !== 'item' || record.deleted) {
        readyRecords.push(record);
        continue;
      }
      const item = await stageItem(stage, record, storedById.get(record.id));
      if (item) readyRecords.push(item);
      onItem(record, item === null);
    }

    return commitStage(archive, stage.stagedFiles, readyRecords);
  });
}
