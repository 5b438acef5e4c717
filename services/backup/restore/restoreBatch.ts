import type {Archive} from '@/services/archive/archive';
import {mergeRecords} from '@/services/archive/mergeRecords';
import {describeSkippedItem} from '@/services/export/skippedItems';
import {getMediaPath, getUndevelopedNames} from '@/services/media/mediaFiles';
import {listHashedFiles} from '@/services/media/mediaIntegrity';
import {requestMediaCheck} from '@/services/media/mediaTracking';
import type {ArchiveRecord, Item} from '@/services/records/records';
import {listUndownloadedPaths} from '@/services/sync/offloadedMedia';
import {getSyncSettings} from '@/services/sync/syncSettings';
import {throwIfCancelled} from '@/utils/cancellation';

import {compareRecords, type Comparison} from './compareVersions';
import type {MediaStage} from './mediaStage';
import {addChanges, type RestoreSummary} from './restoreSummary';
import {
  commitEdits,
  copyRegisters,
  reviveRecord,
  type RecordEdit,
} from './revertRecords';

export type RestoreChoices = {
  bringsBackDeleted: boolean;
  usesBackupVersion: boolean;
};

type BatchContext = {
  stage: MediaStage;
  choices: RestoreChoices;
  /** Each batch adds to it. */
  summary: RestoreSummary;
  signal?: AbortSignal;
  onRecordRead: (record: ArchiveRecord) => void;
};

type Edit = typeof reviveRecord;

/** The edit that the user's choices make on top of the merge, if any. */
function chooseEdit(
  {isDeletedSince, reversals}: Comparison,
  {bringsBackDeleted, usesBackupVersion}: RestoreChoices,
): Edit | null {
  if (isDeletedSince) return bringsBackDeleted ? reviveRecord : null;
  if (reversals.length === 0 || !usesBackupVersion) return null;
  const keys = reversals.map(({key}) => key);
  return (backup, current) =>
    current.deleted ? current : copyRegisters(backup, current, keys);
}

/**
 * Stages what this device lacks of `target`. Returns the backup's version to
 * use, or null if that would add an item without its original.
 */
async function stageItem(
  {stage, summary}: BatchContext,
  {backup, stored, reversals}: Comparison,
  target: Item,
  offloadedPaths: Set<string>,
): Promise<ArchiveRecord | null> {
  const storedFiles = stored?.record === 'item' ? listHashedFiles(stored) : [];
  // Undo develops a replaced picture again, which needs the original.
  const needsOriginal = reversals.some(({key}) => key === 'picture');
  for (const file of listHashedFiles(target)) {
    if (offloadedPaths.has(getMediaPath(file)) && !needsOriginal) continue;
    const isOriginal = file.directory === 'originals';
    const isKnown = storedFiles.some(({name}) => name === file.name);
    const outcome = await stage.addFile(file);
    if (outcome === 'staged' && isKnown) summary.repairedIds.add(target.id);
    if (outcome !== 'damaged') continue;
    if (isOriginal)
      summary.skipped.push(describeSkippedItem(target, 'damagedInBackup'));
    if (!isKnown)
      return isOriginal ? null : {...backup, ...getUndevelopedNames(target)};
  }
  return backup;
}

export async function restoreBatch(
  archive: Archive,
  records: ArchiveRecord[],
  context: BatchContext,
): Promise<void> {
  const {db} = archive;
  const {stage, choices, summary} = context;
  const ids = records.map(({id}) => id);
  const {downloadsOnDemand} = await getSyncSettings(db);
  const offloadedPaths = await listUndownloadedPaths(
    db,
    downloadsOnDemand ? ids : [],
  );
  const versions: ArchiveRecord[] = [];
  const edits: RecordEdit[] = [];

  for (const comparison of await compareRecords(db, records)) {
    throwIfCancelled(context.signal);
    const {backup, stored, merged} = comparison;
    const edit = chooseEdit(comparison, choices);
    const target = edit?.(backup, merged) ?? merged;
    const version =
      target.record === 'item'
        ? await stageItem(context, comparison, target, offloadedPaths)
        : backup;
    context.onRecordRead(backup);
    if (version === null) continue;
    if (merged !== stored) versions.push(version);
    if (edit) edits.push([version.id, current => edit(version, current)]);
  }

  await stage.commitFiles(async () => {
    const merges = await mergeRecords(archive, versions, 'restore');
    addChanges(summary, merges, await commitEdits(archive, edits));
  });
  const repairedIds = ids.filter(id => summary.repairedIds.has(id));
  if (repairedIds.length > 0) await requestMediaCheck(db, repairedIds);
}
