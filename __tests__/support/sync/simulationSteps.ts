/** What users, devices and the cloud do in a simulation. */

import assert from 'node:assert';

import without from 'lodash/without';
import xor from 'lodash/xor';

import {
  getItem,
  getItems,
  purgeItems,
  trashItems,
  updateItems,
} from '@/services/archive/items';
import {
  createProject,
  deleteProject,
  listProjects,
  renameProject,
} from '@/services/archive/projects';
import {listTrashedIds, untrashItems} from '@/services/archive/trash';
import {listBoards, updateBoard} from '@/services/boards/boardRecords';
import {getMediaStem} from '@/services/media/mediaTracking';
import {toggleTag} from '@/services/records/filing';
import {isActiveRecord} from '@/services/records/records';
import {fetchOriginals} from '@/services/sync/fetchOriginals';
import {dropOriginals} from '@/services/sync/offloadedMedia';
import {requestUntrash} from '@/services/sync/pendingUntrash';

import {resolveAnyConflict} from './conflicts';
import {KEYWORDS} from './lostEditChecks';
import {DAY_MS} from './syncDevice';
import {addDevelopedItem, applyLook, listAbsentMedia} from './testItems';
import {crashDuringSync, runUnreliableSync} from './unreliableSync';

// Few items and names, so that most edits are concurrent with another.
const MAX_ITEM_COUNT = 4;
const PROJECT_NAMES = ['Thesis', 'Baths'];

export async function captureItem({random, itemIds, creatorsById}, device) {
  if (itemIds.length === MAX_ITEM_COUNT) return;
  // Two shards in each directory keep the rotating audit short.
  const id = random.pickOne(['aa', 'bb']) + random.nextUuid().slice(2);
  itemIds.push(id);
  creatorsById.set(id, device);
  await addDevelopedItem(device.archive, {id});
}

async function editProjects({random}, {archive}, itemId) {
  const projects = await listProjects(archive.db);
  const freeName = PROJECT_NAMES.find(name =>
    projects.every(project => project.name !== name),
  );
  if (projects.length === 0) return createProject(archive, freeName);
  const {id} = random.pickOne(projects);
  if (random.nextBoolean())
    return updateItems(archive, [itemId], item => ({
      projectIds: xor(item.projectIds, [id]),
    }));
  if (!freeName || random.nextBoolean(0.2)) return deleteProject(archive, id);
  return random.nextBoolean()
    ? renameProject(archive, id, freeName)
    : createProject(archive, freeName);
}

function rateOrTagItem({random}, {archive}, itemId) {
  const tag = {facet: 'keyword', value: random.pickOne(KEYWORDS)};
  return updateItems(archive, [itemId], item =>
    random.nextBoolean()
      ? {rating: random.nextInteger(0, 5)}
      : {tags: toggleTag(item.tags, tag)},
  );
}

async function editBoard(simulation, device, itemId) {
  const {random} = simulation;
  const [{id}] = await listBoards(device.archive);
  if (random.nextBoolean(0.2))
    return resolveAnyConflict(device, 'board', id, 'replaced');
  return updateBoard(device.archive, id, board =>
    random.nextBoolean()
      ? {title: random.nextUuid()}
      : {itemIds: xor(board.itemIds, [itemId])},
  );
}

async function restoreAll(_simulation, {archive}) {
  const ids = await listTrashedIds(archive);
  await requestUntrash(archive, ids);
  for (const item of (await getItems(archive, ids)).filter(isActiveRecord)) {
    assert(
      !(await listAbsentMedia(archive, item)).includes('originals'),
      `${item.id} is shown as restored without its original`,
    );
  }
}

/** One device restores an item while another deletes it for good. */
async function restoreDuringPurge(simulation, device, itemId) {
  const {random, devices} = simulation;
  const otherDevice = random.pickOne(without(devices, device));
  await trashItems(device.archive, [itemId]);
  await runUnreliableSync(simulation, device);
  await runUnreliableSync(simulation, otherDevice);
  await restoreAll(simulation, otherDevice);
  await purgeItems(device.archive, [itemId]);
}

async function trashAndUndo(_simulation, {archive}, itemId) {
  await trashItems(archive, [itemId]);
  await untrashItems(archive, [itemId]);
}

function viewItem(_simulation, device, itemId) {
  // A request makes the cloud download its placeholders.
  device.directory.placeholderPaths.clear();
  return fetchOriginals(device.getServices(), [itemId]);
}

async function dropDownloads({creatorsById}, device) {
  if (!device.downloadsOnDemand) return;
  const previousFiles = new Map(device.localFiles);
  await dropOriginals(device.archive, device.store);
  const storedTexts = new Set(device.directory.values());
  for (const [uri, text] of previousFiles) {
    if (device.localFiles.has(uri)) continue;
    const itemId = getMediaStem(uri.split('/').at(-1));
    assert(
      creatorsById.get(itemId) !== device,
      `${uri} was dropped by the device that added it`,
    );
    assert(storedTexts.has(text), `${uri} was dropped without a stored copy`);
  }
}

const WEIGHTED_STEPS = [
  [6, viewItem],
  [6, dropDownloads],
  [30, runUnreliableSync],
  [7, crashDuringSync],
  [3, captureItem],
  [
    14,
    ({random}, {archive}, id) =>
      updateItems(archive, [id], {title: random.nextUuid()}),
  ],
  [
    5,
    ({random}, {archive}, id) =>
      updateItems(archive, [id], {placeName: random.nextUuid()}, 'background'),
  ],
  [
    3,
    async ({random}, {archive}, id) =>
      (await getItem(archive, id)) && applyLook(archive, id, random.nextUuid()),
  ],
  [6, (_, {archive}, id) => trashItems(archive, [id])],
  [1, trashAndUndo],
  [2, restoreDuringPurge],
  [3, restoreAll],
  [3, ({itemIds}, {archive}) => purgeItems(archive, itemIds)],
  [3, (_, device, id) => resolveAnyConflict(device, 'item', id, 'replaced')],
  [8, rateOrTagItem],
  [12, editProjects],
  [6, editBoard],
  [2, ({clock}) => (clock.nowMs += 31 * DAY_MS)],
  [3, ({cloud}) => cloud.damageRandomFile()],
  [1, ({cloud}) => cloud.files.clear()],
] as const;

const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) =>
  Array(weight).fill(step),
);

export async function runRandomStep(simulation) {
  const {random, clock, devices, itemIds} = simulation;
  // No advance gives equal stamps on different devices.
  clock.nowMs += random.pickOne([0, 1, 60_000]);
  await random.pickOne(STEPS)(
    simulation,
    random.pickOne(devices),
    random.pickOne(itemIds),
  );
}
