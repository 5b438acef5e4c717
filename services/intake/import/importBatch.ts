/** Files are prepared one at a time, and a batch of them shares one commit. */

import type {Archive} from '@/services/archive/archive';
import {findItemByHash} from '@/services/archive/importedItems';
import {repairOriginal} from '@/services/media/repairOriginal';
import type {Services} from '@/services/services';

import type {ImportEntry} from './companions';
import {applyDuplicates, type Duplicate} from './duplicates';
import {inspectFile} from './inspectFile';
import {toItemFields} from './itemFields';
import {describeFailure, REASONS, type ImportOutcome} from './outcomes';
import {prepareItem, type PreparedItem} from './prepareItem';
import {saveItems} from './saveItems';
import type {StagingArea} from './stagingArea';

export type ImportOrigin = 'import' | 'share';

/** A file that waits for the commit. Without `prepared`, its item exists. */
type PendingEntry = Duplicate &
  Pick<ImportOutcome, 'name' | 'directoryPath'> & {prepared?: PreparedItem};

export type BatchEntry = ImportOutcome | PendingEntry;

export async function prepareEntry(
  services: Services<'images' | 'videos'>,
  entry: ImportEntry,
  origin: ImportOrigin,
  staging: StagingArea,
): Promise<BatchEntry> {
  const {archive} = services;
  const {name, directoryPath, existingId} = entry.source;
  if (entry.isAmbiguous)
    return {name, status: 'failed', reason: REASONS.ambiguousSidecar};
  const file = await inspectFile(archive, entry, staging);
  if (entry.hasStill && (file.metadata.livePhotoId || /\.mp$/i.test(name))) {
    return {name, status: 'skipped', reason: REASONS.motionPart};
  }

  const fields = {
    ...toItemFields(file.metadata, origin),
    importedName: name,
    importedFolder: directoryPath ?? null,
    ...entry.source.fields,
    source: origin,
  };
  const pending = {name, directoryPath, fields, date: file.date};
  if (existingId) return {...pending, itemId: existingId};
  const item = await findItemByHash(archive, file.contentHash);
  if (item) {
    return {
      ...pending,
      itemId: item.id,
      isRepaired: await repairOriginal(archive, item, file.uri),
    };
  }
  const prepared = await prepareItem(services, file, fields, staging);
  return {...pending, itemId: prepared.item.id, prepared};
}

/** Never rejects: a failed commit fails the entries that were waiting for it. */
export async function commitBatch(
  archive: Archive,
  batch: BatchEntry[],
  staging: StagingArea,
): Promise<ImportOutcome[]> {
  const pendingEntries = batch.filter(entry => 'fields' in entry);
  const results = new Map<
    BatchEntry,
    Omit<ImportOutcome, 'name'> | undefined
  >();
  let failureReason: string | undefined;
  try {
    const savedItems = await saveItems(
      archive,
      pendingEntries.flatMap(entry => entry.prepared ?? []),
    );
    for (const entry of pendingEntries) {
      if (!entry.prepared || !savedItems.includes(entry.prepared)) continue;
      results.set(entry, {status: 'added'});
      staging.temporaryUris.delete(entry.prepared.stagedUri);
      staging.temporaryUris.delete(entry.prepared.thumbnailUri);
    }
    // These include new files whose content was stored since they were prepared.
    const duplicates = pendingEntries.filter(entry => !results.has(entry));
    const outcomes = await applyDuplicates(archive, duplicates);
    duplicates.forEach((entry, index) => results.set(entry, outcomes[index]));
  } catch (error) {
    failureReason = describeFailure(error);
  }

  return batch.map(entry => {
    if (!('fields' in entry)) return entry;
    const {name, directoryPath, itemId} = entry;
    const result = results.get(entry);
    return result
      ? {...result, name, directoryPath, itemId}
      : {name, status: 'failed', reason: failureReason};
  });
}
