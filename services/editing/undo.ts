/** Reverts the registers that an edit changed, and keeps every later change. */

import isEqual from 'lodash/isEqual';

import type {Archive} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';
import {runInBatches} from '@/services/database/batches';
import type {
  ArchiveRecord,
  Item,
  RecordChange,
} from '@/services/records/records';
import {
  diffRegisters,
  readRegisters,
  writeRegisters,
  type RegisterChange,
} from '@/services/records/registers';
import type {JobOptions} from '@/utils/cancellation';

export type UndoEntry = {itemId: string; changes: RegisterChange[]};

export function listUndoEntries(changes: RecordChange<Item>[]): UndoEntry[] {
  return changes.flatMap(({previous, next}) =>
    previous ? {itemId: next.id, changes: diffRegisters(previous, next)} : [],
  );
}

export function revertChanges<Value extends ArchiveRecord>(
  record: Value,
  changes: RegisterChange[] = [],
): Value {
  const registers = readRegisters(record);
  return writeRegisters(
    record,
    changes
      .filter(({key, after}) => isEqual(registers.get(key), after))
      .map(({key, before}) => ({key, value: before})),
  );
}

export function undoEdits(
  archive: Archive,
  entries: UndoEntry[],
  options?: JobOptions,
): Promise<void> {
  const changesById = new Map(
    entries.map(({itemId, changes}) => [itemId, changes]),
  );
  return runInBatches(
    [...changesById.keys()],
    ids =>
      updateItems(archive, ids, item =>
        revertChanges(item, changesById.get(item.id)),
      ),
    options,
  );
}
