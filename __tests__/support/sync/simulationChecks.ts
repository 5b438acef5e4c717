/** Judges a simulation from its log of user edits, without the engine's ordering. */

import assert from 'node:assert';

import maxBy from 'lodash/maxBy';

import {getMediaUri, listMediaFiles} from '@/services/archive/mediaFiles';
import {serializeRecord} from '@/services/archive/recordVersions';
import {editConflicts} from '@/services/archive/schema/sync';
import {getMediaPath} from '@/services/sync/storePaths';

import {listAllRecords} from './testItems';

const USER_FIELDS = ['title', 'look', 'deletedAt'];

/** Several edits can share the latest stamp. */
function listLatestEdits({edits}, itemId) {
  const itemEdits = edits.filter(({next}) => next.id === itemId);
  const {updatedAt} = maxBy(itemEdits, ({next}) => next.updatedAt).next;
  return itemEdits.filter(({next}) => next.updatedAt === updatedAt);
}

function assertLatestEditWon(simulation, item) {
  const isResultOf = ({next}) =>
    item.deleted
      ? next.deletedAt !== null
      : USER_FIELDS.every(field => item[field] === next[field]);
  assert(
    listLatestEdits(simulation, item.id).some(isResultOf),
    `The latest edit of ${item.id} lost`,
  );
}

function assertMediaEverywhere(simulation, item) {
  const {cloud, devices, purgedIds, mediaByUri} = simulation;
  for (const file of listMediaFiles(item)) {
    const uri = getMediaUri(devices[0].archive.files, file);
    // Otherwise its only holder may have deleted or replaced it on purpose.
    const isRecoverable =
      (file.directory === 'originals' && !purgedIds.has(item.id)) ||
      listLatestEdits(simulation, item.id).every(edit =>
        edit.localUris.has(uri),
      );
    if (!isRecoverable && devices.every(device => !device.localFiles.has(uri)))
      continue;
    assert.equal(cloud.files.get(getMediaPath(file)), mediaByUri.get(uri));
    for (const device of devices)
      assert.equal(device.localFiles.get(uri), mediaByUri.get(uri));
  }
}

function assertNoRemains({cloud, devices}, tombstone) {
  const text = serializeRecord(tombstone);
  const remains = [
    ...cloud.files.findPaths(`/${tombstone.id}.jpg`),
    ...cloud.files
      .findPaths('records/', tombstone.id)
      .filter(path => !text.startsWith(cloud.files.get(path))),
    ...devices.flatMap(device =>
      [...device.localFiles.keys()].filter(uri => uri.includes(tombstone.id)),
    ),
  ];
  assert.deepEqual(remains, []);
}

function assertProjectsMerged(records) {
  const names = records
    .filter(record => record.record === 'project' && !record.deleted)
    .map(({name}) => name);
  assert.equal(
    new Set(names).size,
    names.length,
    `Duplicate names in ${names}`,
  );
  const mergedIds = records
    .filter(record => record.mergedIntoId)
    .map(({id}) => id);
  assert.deepEqual(
    records.filter(record => mergedIds.includes(record.projectId)),
    [],
  );
}

export async function assertConverged(simulation) {
  const [records, ...others] = await Promise.all(
    simulation.devices.map(({archive}) => listAllRecords(archive)),
  );
  const texts = records.map(serializeRecord);
  for (const otherRecords of others)
    assert.deepEqual(otherRecords.map(serializeRecord), texts);
  const storedTexts = new Set(simulation.cloud.files.values());
  assert.deepEqual(
    texts.filter(text => !storedTexts.has(text)),
    [],
  );

  assertProjectsMerged(records);
  for (const itemId of simulation.itemIds) {
    const item = records.find(({id}) => id === itemId);
    assertLatestEditWon(simulation, item);
    if (item.deleted) assertNoRemains(simulation, item);
    else assertMediaEverywhere(simulation, item);
  }
}

/** Each typed title is current, was seen and replaced, or can be brought back. */
export async function assertNoTitleLost({edits, purgedIds, devices}) {
  const titleEdits = edits.filter(
    ({previous, next}) => previous && previous.title !== next.title,
  );
  const accountedTitles = new Set([
    ...(await listAllRecords(devices[0].archive)).map(record => record.title),
    ...titleEdits.map(({previous}) => previous.title),
  ]);
  for (const {device, next, isIdShared} of titleEdits) {
    if (accountedTitles.has(next.title) || purgedIds.has(next.id) || isIdShared)
      continue;
    const conflicts = await device.archive.db.select().from(editConflicts);
    assert(
      conflicts.some(
        ({fields, lostVersion}) =>
          fields.includes('title') && lostVersion.title === next.title,
      ),
      `The title ${next.title} of ${next.id} was lost`,
    );
  }
}
