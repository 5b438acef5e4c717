/** Creating and updating records of any type, on top of the write path. */

import {getRecords} from '@/services/database/recordRows';
import type {EditOrigin} from '@/services/merge/stampRecord';
import type {
  ArchiveRecord,
  RecordChange,
  RecordOf,
  RecordType,
} from '@/services/records/records';

import type {Archive} from './archive';
import {commitChanges} from './commitChanges';

/** A function receives the stored record inside the write transaction. */
export type Patch<Value> =
  Partial<Value> | ((current: Value) => Partial<Value>);

export async function insertRecord<Value extends ArchiveRecord>(
  archive: Archive,
  record: Value,
): Promise<Value> {
  const [change] = await commitChanges(archive, 'user', () => [
    {previous: null, next: record},
  ]);
  if (!change) throw new Error(`Record ${record.id} was not inserted`);
  return change.next;
}

/** Tombstones and unknown ids are skipped. */
export function updateRecords<Type extends RecordType>(
  archive: Archive,
  type: Type,
  ids: readonly string[],
  patch: Patch<RecordOf<Type>>,
  origin: EditOrigin = 'user',
): Promise<RecordChange<RecordOf<Type>>[]> {
  return commitChanges(archive, origin, async tx => {
    const records = await getRecords(tx, type, ids);
    return records
      .filter(record => !record.deleted)
      .map(previous => {
        const fields = typeof patch === 'function' ? patch(previous) : patch;
        return {previous, next: {...previous, ...fields}};
      });
  });
}
