/** Files are prepared one at a time, and a batch of them shares one commit. */

import type {Archive} from '@/services/archive/archive';
import type {Services} from '@/services/services';

import type {PendingItem} from '../addItem';
import {resolveDuplicate} from './duplicates';
import {inspectFile} from './inspectFile';
import {toItemFields} from './itemFields';
import {describeFailure, REASONS, type ImportOutcome} from './outcomes';
import {prepareItem} from './prepareItem';
import {saveItems} from './saveItems';
import {isSidecar, type ImportEntry} from './sidecars';

export type ImportServices = Services<'images' | 'videos' | 'photoLibrary'>;
export type ImportOrigin = 'import' | 'share';

/** A file whose outcome is known, or one that waits for the commit. */
export type BatchEntry = ImportOutcome | (PendingItem & {name: string});

/** Never rejects, so one bad file does not stop the rest. */
export async function prepareEntry(
  services: ImportServices,
  entry: ImportEntry,
  origin: ImportOrigin,
  temporaryUris: Set<string>,
): Promise<BatchEntry> {
  const {name} = entry.source;
  if (isSidecar(entry.source)) {
    return {name, status: 'skipped', reason: REASONS.unpairedSidecar};
  }
  try {
    const file = await inspectFile(services, entry, temporaryUris);
    const fields = {
      ...toItemFields(file.metadata, origin),
      importedName: name,
      source: origin,
    };
    const result =
      (await resolveDuplicate(services.archive, file.contentHash, fields)) ??
      (await prepareItem(services, file, fields, temporaryUris));
    return {...result, name};
  } catch (error) {
    return {name, status: 'failed', reason: describeFailure(error)};
  }
}

/** Never rejects: a failed commit fails the entries that were waiting for it. */
export async function commitBatch(
  archive: Archive,
  batch: BatchEntry[],
  temporaryUris: Set<string>,
): Promise<ImportOutcome[]> {
  const pendingItems = batch.filter(entry => 'item' in entry);
  let savedItems: PendingItem[] = [];
  let unsavedOutcome: Omit<ImportOutcome, 'name'>;
  try {
    savedItems = await saveItems(archive, pendingItems);
    unsavedOutcome = {status: 'skipped', reason: REASONS.duplicate};
  } catch (error) {
    unsavedOutcome = {status: 'failed', reason: describeFailure(error)};
  }
  savedItems.forEach(({stagedUri}) => temporaryUris.delete(stagedUri));

  return batch.map(entry => {
    if (!('item' in entry)) return entry;
    return savedItems.includes(entry)
      ? {name: entry.name, status: 'added', itemId: entry.item.id}
      : {name: entry.name, ...unsavedOutcome};
  });
}
