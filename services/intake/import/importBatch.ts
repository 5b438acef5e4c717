/** Files are prepared one at a time, and a batch of them shares one commit. */

import type {Archive} from '@/services/archive/archive';
import type {Services} from '@/services/services';

import {resolveDuplicate} from './duplicates';
import {inspectFile} from './inspectFile';
import {toItemFields} from './itemFields';
import {describeFailure, REASONS, type ImportOutcome} from './outcomes';
import {prepareItem, type PreparedItem} from './prepareItem';
import {saveItems} from './saveItems';
import {isSidecar, type ImportEntry} from './sidecars';
import type {StagingArea} from './stagingArea';

export type ImportServices = Services<'images' | 'videos' | 'photoLibrary'>;
export type ImportOrigin = 'import' | 'share';

/** A file whose outcome is known, or one that waits for the commit. */
export type BatchEntry = ImportOutcome | (PreparedItem & {name: string});

/** Never rejects, so one bad file does not stop the rest. */
export async function prepareEntry(
  services: ImportServices,
  entry: ImportEntry,
  origin: ImportOrigin,
  staging: StagingArea,
): Promise<BatchEntry> {
  const {name} = entry.source;
  if (isSidecar(entry.source)) {
    return {name, status: 'skipped', reason: REASONS.unpairedSidecar};
  }
  if (entry.isAmbiguous) {
    return {name, status: 'failed', reason: REASONS.ambiguousSidecar};
  }
  try {
    const file = await inspectFile(services, entry, staging);
    const fields = {
      ...toItemFields(file.metadata, origin),
      importedName: name,
      source: origin,
    };
    const result =
      (await resolveDuplicate(services.archive, file.contentHash, fields)) ??
      (await prepareItem(services, file, fields, staging));
    return {...result, name};
  } catch (error) {
    return {name, status: 'failed', reason: describeFailure(error)};
  }
}

/** Never rejects: a failed commit fails the entries that were waiting for it. */
export async function commitBatch(
  archive: Archive,
  batch: BatchEntry[],
  staging: StagingArea,
): Promise<ImportOutcome[]> {
  const preparedItems = batch.filter(entry => 'item' in entry);
  let savedItems: PreparedItem[] = [];
  let unsavedOutcome: Omit<ImportOutcome, 'name'>;
  try {
    savedItems = await saveItems(archive, preparedItems);
    unsavedOutcome = {status: 'skipped', reason: REASONS.duplicate};
  } catch (error) {
    unsavedOutcome = {status: 'failed', reason: describeFailure(error)};
  }
  for (const {stagedUri, thumbnailUri} of savedItems) {
    staging.temporaryUris.delete(stagedUri);
    staging.temporaryUris.delete(thumbnailUri);
  }

  return batch.map(entry => {
    if (!('item' in entry)) return entry;
    return savedItems.includes(entry)
      ? {name: entry.name, status: 'added', itemId: entry.item.id}
      : {name: entry.name, ...unsavedOutcome};
  });
}
