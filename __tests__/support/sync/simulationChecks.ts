/** Judges a simulation from its log of user edits, without the engine's ordering. */

import assert from 'node:assert';

import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';

import {
  getMediaUri,
  getOriginalFile,
  listMediaFiles,
} from '@/services/media/mediaFiles';
import {serializeRecord} from '@/services/records/recordText';
import {getMediaPath} from '@/services/sync/storePaths';

import {listAllRecords} from './testItems';

/** In Recently deleted, and not on its way back. */
const isDiscarded = item => item.deletedAt !== null && !item.isRestorePending;

/** Several edits can share the latest stamp. */
function listLatestEdits({edits}, itemId) {
  const itemEdits = edits.filter(({next}) => next.id === itemId);
  const {updatedAt} = maxBy(itemEdits, ({next}) => next.updatedAt).next;
  return itemEdits.filter(({next}) => next.updatedAt === updatedAt);
}

/** Whether a user chose Delete now for an item that included `edit`. */
function isPurgedByUser({tombstones}, edit) {
  return tombstones.some(
    ({origin, next}) =>
      origin === 'user' &&
      next.id === edit.next.id &&
      isEqual(next.basedOn, edit.next.basedOn),
  );
}

function assertLatestEditWon(simulation, item) {
  const isResultOf = edit =>
    item.deleted
      ? isDiscarded(edit.next) || isPurgedByUser(simulation, edit)
      : item.title === edit.next.title &&
        item.look === edit.next.look &&
        isDiscarded(item) === isDiscarded(edit.next);
  assert(
    listLatestEdits(simulation, item.id).some(isResultOf),
    `The latest edit of ${item.id} lost`,
  );
}

/** Only a purge destroys an original, and its item is then never restored. */
function assertStaysDeleted(simulation, item, originalUri) {
  assert(
    simulation.tombstones.some(({next}) => next.id === item.id) &&
      listLatestEdits(simulation, item.id).some(
        ({localUris}) => !localUris.has(originalUri),
      ),
    `The original of ${item.id} was lost`,
  );
  assert(item.deletedAt !== null, `${item.id} is back without its original`);
}

function assertMediaEverywhere({cloud, devices, mediaByUri}, item) {
  assert(!item.isRestorePending, `The restore of ${item.id} never finished`);
  for (const file of listMediaFiles(item)) {
    const uri = getMediaUri(devices[0].archive.files, file);
    assert.equal(cloud.files.get(getMediaPath(file)), mediaByUri.get(uri));
    for (const device of devices)
      assert.equal(device.localFiles.get(uri), mediaByUri.get(uri));
  }
}

function assertMediaKept(simulation, item) {
  const {devices} = simulation;
  const uri = getMediaUri(devices[0].archive.files, getOriginalFile(item));
  if (devices.some(device => device.localFiles.has(uri)))
    assertMediaEverywhere(simulation, item);
  else assertStaysDeleted(simulation, item, uri);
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
    else assertMediaKept(simulation, item);
  }
}
