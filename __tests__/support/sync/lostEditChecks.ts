/** Traces every edit that a simulation made, without the engine's ordering. */

import assert from 'node:assert';

import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import pickBy from 'lodash/pickBy';

import {includesVector} from '@/services/records/versionVectors';

import {listAllRecords} from './testItems';

export const KEYWORDS = ['arch', 'vault'];

/** In Recently deleted, and not on its way back. */
const isDiscarded = record =>
  record.deletedAt !== null && !record.isRestorePending;

function listFieldReaders({itemIds}) {
  return [
    ...['title', 'rating', 'look'].map(name => [name, record => record[name]]),
    ...KEYWORDS.map(keyword => [
      keyword,
      record => record.tags?.some(({value}) => value === keyword),
    ]),
    ...itemIds.map(id => [
      `plate ${id}`,
      record => record.itemIds?.includes(id),
    ]),
    ['trash state', isDiscarded],
  ];
}

/** Several edits can share the latest time. */
function assertLatestEditWon(record, edits, name, readField) {
  const fieldEdits = edits.filter(
    ({previous, next}) => !isEqual(readField(previous), readField(next)),
  );
  if (fieldEdits.length === 0) return;
  const {updatedAt} = maxBy(fieldEdits, 'next.updatedAt').next;
  assert(
    fieldEdits.some(
      ({next}) =>
        next.updatedAt === updatedAt && readField(next) === readField(record),
    ),
    `The latest ${name} of ${record.id} lost`,
  );
}

/** Each typed title is current, was seen and replaced, or can be brought back. */
function assertNoTitleLost(record, edits, checkedEdits) {
  const isRetitling = ({previous, next}) => previous.title !== next.title;
  const accountedTitles = new Set([
    record.title,
    ...record.replaced.map(edit => edit.value),
    ...edits.filter(isRetitling).map(({previous}) => previous.title),
  ]);
  for (const {next} of checkedEdits.filter(isRetitling)) {
    assert(
      accountedTitles.has(next.title),
      `The title ${next.title} of ${record.id} was lost`,
    );
  }
}

export async function assertNoEditLost(simulation) {
  for (const record of await listAllRecords(simulation.devices[0].archive)) {
    const edits = simulation.edits.filter(
      ({previous}) => previous?.id === record.id,
    );
    // A purge erases the edits that it had seen, and no others.
    const unpurgedEdits = edits.filter(
      ({next}) =>
        !includesVector(
          record.purgedVector ?? {},
          pickBy(next.versionVector, at => at === Date.parse(next.updatedAt)),
        ),
    );
    assertNoTitleLost(record, edits, unpurgedEdits);
    if (record.purgedVector) continue;
    for (const [name, readField] of listFieldReaders(simulation)) {
      assertLatestEditWon(record, edits, name, readField);
    }
  }
}
