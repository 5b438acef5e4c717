/** What users, devices and the cloud do in a simulation. */

import {
  getItem,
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
import {purgeExpiredItems, restoreItems} from '@/services/archive/trash';
import {SyncPausedError} from '@/services/capabilities/sync';
import {getConflict, restoreConflict} from '@/services/sync/conflicts';

import {DAY_MS} from './syncDevice';
import {addDevelopedItem, applyLook} from './testItems';

// Few items and names, so that most edits are concurrent with another.
const MAX_ITEM_COUNT = 4;
const PROJECT_NAMES = ['Thesis', 'Baths'];

class SimulatedCrash extends Error {}

export async function captureItem({random, itemIds}, {archive}) {
  if (itemIds.length === MAX_ITEM_COUNT) return;
  // Two shards in each directory keep the rotating audit short.
  const id = random.pickOne(['aa', 'bb']) + random.nextUuid().slice(2);
  itemIds.push(id);
  await addDevelopedItem(archive, {id});
}

async function editProjects({random}, {archive}, itemId) {
  const projects = await listProjects(archive.db);
  const freeName = PROJECT_NAMES.find(name =>
    projects.every(project => project.name !== name),
  );
  if (projects.length === 0) return createProject(archive, freeName);
  const {id} = random.pickOne(projects);
  if (random.nextBoolean())
    return updateItems(archive, [itemId], {projectId: id});
  if (!freeName || random.nextBoolean(0.2)) return deleteProject(archive, id);
  return random.nextBoolean()
    ? renameProject(archive, id, freeName)
    : createProject(archive, freeName);
}

async function runUnreliableSync({random, cloud}, device) {
  cloud.exchangeFiles(device.directory, random.nextFloat(0.4, 1));
  device.mode = random.nextBoolean(0.85)
    ? 'normal'
    : random.pickOne(['full', 'offline']);
  try {
    await device.runSync({canTransferFullSize: random.nextBoolean(0.85)});
    await purgeExpiredItems(device.archive);
  } catch (error) {
    const isCrash =
      error instanceof SimulatedCrash || error.cause instanceof SimulatedCrash;
    if (!isCrash && !(error instanceof SyncPausedError)) throw error;
  }
  device.mode = 'normal';
  cloud.exchangeFiles(device.directory, random.nextFloat(0.4, 1));
}

/** From a random call on, every call fails; a write in flight is left torn. */
async function crashDuringSync(simulation, device) {
  const {random, cloud} = simulation;
  const countsOnlyWrites = random.nextBoolean();
  let remainingCount = random.nextInteger(1, countsOnlyWrites ? 3 : 110);
  device.beforeCall = (name, [target, source]) => {
    if (target === 'ROLLBACK') return;
    if (remainingCount === 0) throw new SimulatedCrash();
    const isWrite = name === 'putRecord' || name === 'putFile';
    if (isWrite || !countsOnlyWrites) remainingCount -= 1;
    if (remainingCount > 0) return;
    if (isWrite) {
      device.directory.set(
        target,
        cloud.truncateText(
          name === 'putFile' ? device.localFiles.get(source) : source,
        ),
      );
    }
    throw new SimulatedCrash();
  };
  await runUnreliableSync(simulation, device);
  device.beforeCall = null;
  await device.restartApp();
}

async function restoreLostEdit(_simulation, {archive}, itemId) {
  const conflict = await getConflict(archive, itemId);
  if (conflict) await restoreConflict(archive, conflict);
}

const WEIGHTED_STEPS = [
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
  [3, ({itemIds}, {archive}) => restoreItems(archive, itemIds)],
  [3, ({itemIds}, {archive}) => purgeItems(archive, itemIds)],
  [3, restoreLostEdit],
  [12, editProjects],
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
