import {getConflict, resolveConflict} from '@/services/conflicts/conflicts';
import {describeConflict} from '@/services/conflicts/conflictText';

/** What the notice of a record shows. */
export async function listConflictLines({archive}, type, id) {
  const conflict = await getConflict(archive.db, {type, id});
  return conflict ? describeConflict(conflict, []) : [];
}

export async function resolveAnyConflict({archive}, type, id, resolution) {
  const conflict = await getConflict(archive.db, {type, id});
  if (conflict) await resolveConflict(archive, conflict, resolution);
}
