/** Edits that lost to a concurrent edit, and the ways to resolve them. */

import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';

import type {Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {assertNameAvailable} from '@/services/archive/projects';
import type {RecordReference} from '@/services/database/conflictRows';
import type {Database} from '@/services/database/database';
import {getRecords} from '@/services/database/recordRows';
import {listEnabledFields} from '@/services/database/settingsRecord';
import {
  removeScheduledMedia,
  scheduleMediaRemoval,
} from '@/services/media/mediaCleanup';
import {getUndevelopedNames, listMediaFiles} from '@/services/media/mediaFiles';
import {getEditSwitch, listReplacedEdits} from '@/services/merge/replacedEdits';
import type {RegisterEdit} from '@/services/records/header';
import type {ArchiveRecord, RecordChange} from '@/services/records/records';
import {
  getKeyField,
  readRegisters,
  writeRegisters,
} from '@/services/records/registers';

/** `edits` has one for each register. Any others show once it is resolved. */
export type Conflict = {record: ArchiveRecord; edits: RegisterEdit[]};
export type Resolution = 'current' | 'replaced' | 'both';

/** Null unless the record has a replaced edit of a field that is switched on. */
export async function getConflict(
  db: Database,
  {type, id}: RecordReference,
): Promise<Conflict | null> {
  const [record] = await getRecords(db, type, [id]);
  if (!record || record.replaced.length === 0) return null;
  const shownSwitches = [null, ...(await listEnabledFields(db))];
  const edits = uniqBy(listReplacedEdits(record), 'key').filter(edit =>
    shownSwitches.includes(getEditSwitch(record, edit)),
  );
  return edits.length > 0 ? {record, edits} : null;
}

/** Each replaced note or other long text, followed by the current one. */
export function listJoinedTexts({record, edits}: Conflict) {
  const registers = readRegisters(record);
  return edits.flatMap(({key, value}) => {
    const texts = [value, registers.get(key)];
    const isJoinable =
      getKeyField(record.record, key)?.input === 'paragraph' &&
      texts.every(Boolean);
    return isJoinable ? {key, value: texts.join('\n\n')} : [];
  });
}

function applyResolution(
  conflict: Conflict,
  resolution: Resolution,
): ArchiveRecord {
  const {record, edits} = conflict;
  const writes = {
    current: [],
    replaced: edits,
    both: listJoinedTexts(conflict),
  }[resolution];
  const resolvedEdits = edits.filter(
    edit => resolution !== 'both' || writes.some(({key}) => key === edit.key),
  );
  const replaced = differenceWith(
    record.replaced,
    resolvedEdits,
    (a, b) => a.key === b.key && isEqual(a.value, b.value),
  );
  return {...writeRegisters(record, writes), replaced};
}

/** Settles the edits of `conflict` that are still open. Other fields keep their values. */
export async function resolveConflict(
  archive: Archive,
  conflict: Conflict,
  resolution: Resolution,
): Promise<RecordChange | undefined> {
  const [change] = await commitChanges<ArchiveRecord>(
    archive,
    'user',
    async tx => {
      const {record: type, id} = conflict.record;
      const stored = await getConflict(tx, {type, id});
      if (stored === null) return [];
      const previous = stored.record;
      const edits = stored.edits.filter(edit =>
        conflict.edits.some(shown => isEqual(shown, edit)),
      );
      const next = applyResolution({record: previous, edits}, resolution);
      const isRewritten = (key: string) =>
        resolution === 'replaced' && edits.some(edit => edit.key === key);

      if (next.record === 'project' && isRewritten('name'))
        await assertNameAvailable(tx, next);
      if (
        next.record === 'item' &&
        previous.record === 'item' &&
        isRewritten('picture')
      ) {
        // The replaced picture's files are not kept, so it is developed again.
        await scheduleMediaRemoval(tx, listMediaFiles(previous));
        return [{previous, next: {...next, ...getUndevelopedNames(next)}}];
      }
      return [{previous, next}];
    },
  );
  await removeScheduledMedia(archive);
  return change;
}
