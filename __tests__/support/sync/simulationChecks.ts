/** Judges a simulation from its log of user edits, without the engine's ordering. */

import assert from 'node:assert';

import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import {
  getMediaUri,
  getOriginalFile,
  listMediaFiles,
} from '@/services/media/mediaFiles';
import {hashText, serializeRecord} from '@/services/records/recordText';
import {upgradeRecord} from '@/services/records/upgradeRecord';
import {getMediaPath} from '@/services/sync/storePaths';

import {listAllRecords} from './testItems';

/** The latest edits that moved the item into the trash or out of it. */
function listLatestMoves({edits}, itemId) {
  const moves = edits.filter(
    ({previous, next}) =>
      previous?.id === itemId &&
      (previous.deletedAt !== next.deletedAt ||
        previous.isRestorePending !== next.isRestorePending),
  );
  const {updatedAt} = maxBy(moves, 'next.updatedAt').next;
  return moves.filter(({next}) => next.updatedAt === updatedAt);
}

/** Only a purge destroys an original, and its item is then never restored. */
function assertStaysDeleted(simulation, item, originalUri) {
  assert(
    simulation.tombstones.some(({next}) => next.id === item.id) &&
      listLatestMoves(simulation, item.id).some(
        ({next, localUris}) =>
          next.deletedAt !== null || !localUris.has(originalUri),
      ),
    `The original of ${item.id} was lost`,
  );
  assert(item.deletedAt !== null, `${item.id} is back without its original`);
}

function assertMediaEverywhere(
  {cloud, devices, mediaByUri, creatorsById},
  item,
) {
  assert(!item.isRestorePending, `The restore of ${item.id} never finished`);
  for (const file of listMediaFiles(item)) {
    const uri = getMediaUri(devices[0].archive.files, file);
    assert.equal(cloud.files.get(getMediaPath(file)), mediaByUri.get(uri));
    for (const device of devices) {
      const isOptional =
        device.downloadsOnDemand &&
        file.directory !== 'thumbnails' &&
        creatorsById.get(item.id) !== device;
      if (isOptional && !device.localFiles.has(uri)) continue;
      assert.equal(device.localFiles.get(uri), mediaByUri.get(uri));
    }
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

/** An item of a project is in the one shown under its name, unless a user took it out. */
function assertProjectsMerged(records) {
  const activeRecords = records.filter(record => record.deletedAt === null);
  const projects = sortBy(
    activeRecords.filter(({record}) => record === 'project'),
    'createdAt',
    'id',
  );
  for (const {id, name} of projects) {
    const shownId = projects.findLast(project => project.name === name).id;
    for (const item of activeRecords.filter(({projectIds}) =>
      projectIds?.includes(id),
    )) {
      assert(
        item.projectIds.includes(shownId) ||
          item.stamps[`projectIds/${shownId}`]?.editor,
        `${item.id} is missing from project ${name}`,
      );
    }
  }
}

/** A format 1 record that nobody has edited is not published again. */
function toCurrentFormat([path, text]) {
  return path.startsWith('records/released/') && path.includes(hashText(text))
    ? serializeRecord(upgradeRecord(JSON.parse(text)))
    : text;
}

export async function assertConverged(simulation) {
  const [records, ...others] = await Promise.all(
    simulation.devices.map(({archive}) => listAllRecords(archive)),
  );
  const texts = records.map(serializeRecord);
  for (const otherRecords of others)
    assert.deepEqual(otherRecords.map(serializeRecord), texts);
  const storedTexts = new Set([...simulation.cloud.files].map(toCurrentFormat));
  assert.deepEqual(
    texts.filter(text => !storedTexts.has(text)),
    [],
  );

  assertProjectsMerged(records);
  for (const itemId of simulation.itemIds) {
    const item = records.find(({id}) => id === itemId);
    if (item.deleted) assertNoRemains(simulation, item);
    else assertMediaKept(simulation, item);
  }
}
