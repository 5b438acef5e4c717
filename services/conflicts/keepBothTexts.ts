import type {Archive} from '@/services/archive/archive';
import {updateRecords} from '@/services/archive/recordEdits';
import {writeRegisters} from '@/services/records/registers';

import {listJoinedTexts, type Conflict} from './conflicts';

/** Writes both versions of each long text of a `conflict` that is already resolved. */
export async function keepBothTexts(
  archive: Archive,
  conflict: Conflict,
): Promise<void> {
  const {record: type, id} = conflict.record;
  await updateRecords(archive, type, [id], record =>
    writeRegisters(record, listJoinedTexts(conflict)),
  );
}
