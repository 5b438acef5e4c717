/** Traces every title that a simulation typed, on an item or on a Board. */

import assert from 'node:assert';

import {editConflicts} from '@/services/database/schema/sync';

import {listAllRecords} from './testItems';

/** A tombstone must erase its record's content from each device it reaches. */
function isErasedByTombstone({tombstones}, edit) {
  return tombstones.some(
    ({device, next, editCount}) =>
      device === edit.device &&
      next.id === edit.next.id &&
      editCount > edit.editCount,
  );
}

/** Two edits with one device id and one stamp are the same edit to `basedOn`. */
function hasIdenticalStamp({edits}, edit) {
  return edits.some(
    ({device, deviceId, next}) =>
      device !== edit.device &&
      deviceId === edit.deviceId &&
      next.id === edit.next.id &&
      next.updatedAt === edit.next.updatedAt,
  );
}

/** Each typed title is current, was seen and replaced, or can be brought back. */
export async function assertNoTitleLost(simulation) {
  const titleEdits = simulation.edits.filter(
    ({previous, next}) => previous && previous.title !== next.title,
  );
  const records = await listAllRecords(simulation.devices[0].archive);
  const accountedTitles = new Set([
    ...records.map(record => record.title),
    ...titleEdits.map(({previous}) => previous.title),
  ]);
  for (const edit of titleEdits) {
    const {id, title} = edit.next;
    if (accountedTitles.has(title)) continue;
    if (isErasedByTombstone(simulation, edit)) continue;
    if (hasIdenticalStamp(simulation, edit)) continue;
    const conflicts = await edit.device.archive.db.select().from(editConflicts);
    assert(
      conflicts.some(
        ({fields, lostVersion}) =>
          fields.includes('title') && lostVersion.title === title,
      ),
      `The title ${title} of ${id} was lost`,
    );
  }
}
