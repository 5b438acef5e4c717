/** Three devices run the real engine through an unreliable cloud. */

import assert from 'node:assert';

import {createRandom} from '@/dev/sample/random';
import {subscribeToChanges} from '@/services/archive/archive';
import {createBoard} from '@/services/boards/boardRecords';
import {setLocalValue} from '@/services/database/localValues';
import {hashText} from '@/services/records/recordText';
import {setSyncPreferences} from '@/services/sync/syncSettings';

import {publishFormat1Item} from './format1Device';
import {assertNoEditLost} from './lostEditChecks';
import {createSimulatedCloud} from './simulatedCloud';
import {assertConverged} from './simulationChecks';
import {captureItem, runRandomStep} from './simulationSteps';
import {DAY_MS, openSyncDevice, START_MS} from './syncDevice';
import {developQueuedItems} from './testItems';

const DEVICE_COUNT = 3;
const STEP_COUNT = 50;
const IDLE_SYNC_COUNT = 10;
const CLOCK_OFFSETS_MS = [0, 0, 0, 90_000, -3650 * DAY_MS, 3650 * DAY_MS];
const CLONED_DEVICE_ID = 'cloned';

// Enough for every bucket and shard to have its turn at being rechecked.
const MAX_ROUND_COUNT = 60;

function logChanges(simulation, device, changes, origin) {
  for (const change of changes) {
    const entry = {
      ...change,
      origin,
      device,
      localUris: new Set(device.localFiles.keys()),
    };
    if (change.next.deleted) simulation.tombstones.push(entry);
    else if (origin === 'user') simulation.edits.push(entry);
  }
  simulation.mediaByUri = new Map([
    ...device.localFiles,
    ...simulation.mediaByUri,
  ]);
}

async function addDevice(simulation, {isClone = false} = {}) {
  const {random, cloud, clock} = simulation;
  const device = await openSyncDevice(cloud.createView(), {
    getTime: () => clock.nowMs,
    createId: random.nextUuid,
    onLaunch: archive =>
      subscribeToChanges(archive, (...args) =>
        logChanges(simulation, device, ...args),
      ),
  });
  device.clockOffsetMs = random.pickOne(CLOCK_OFFSETS_MS);
  if (isClone) {
    await setLocalValue(device.archive.db, 'deviceId', CLONED_DEVICE_ID);
    await device.restartApp();
  }
  simulation.devices.push(device);
  return device;
}

/** Returns the paths that the sync wrote or removed. */
async function runReliableSync({cloud}, device, options?) {
  cloud.exchangeFiles(device.directory);
  await developQueuedItems(device.archive);
  await device.runSync(options);
  cloud.exchangeFiles(device.directory);
  return device.listWrittenPaths();
}

async function syncUntilConverged(simulation) {
  const {cloud, devices} = simulation;
  devices.forEach(device => cloud.exchangeFiles(device.directory));
  for (let roundCount = 1; roundCount < MAX_ROUND_COUNT; roundCount += 1) {
    let writeCount = 0;
    for (const device of devices)
      writeCount += (await runReliableSync(simulation, device)).length;
    if (writeCount > 0) continue;
    const [outcome] = await Promise.allSettled([assertConverged(simulation)]);
    if (outcome.status === 'fulfilled') return;
  }
  await assertConverged(simulation);
}

async function runScenario(simulation) {
  const {random, devices} = simulation;
  const hasClones = random.nextBoolean(0.2);
  for (let index = 0; index < DEVICE_COUNT; index += 1) {
    await addDevice(simulation, {isClone: hasClones && index > 0});
  }
  const hasFormat1Item = random.nextBoolean(0.3);
  if (hasFormat1Item) await publishFormat1Item(simulation);
  await captureItem(simulation, devices[0]);
  await captureItem(simulation, devices[0]);
  await createBoard(devices[0].archive, {itemIds: [], showPlaces: false});
  for (const device of devices) {
    // A device that is seldom on Wi-Fi acts on items without their originals.
    const hasWifi = device === devices[0] || random.nextBoolean();
    // The device that added the format 1 item is gone, so another must keep it.
    device.downloadsOnDemand =
      random.nextBoolean(0.4) && !(hasFormat1Item && device === devices[0]);
    await setSyncPreferences(device.archive, {
      downloadsOnDemand: device.downloadsOnDemand,
    });
    device.wifiProbability = hasWifi ? 0.85 : 0.1;
    await runReliableSync(simulation, device, {canTransferFullSize: hasWifi});
  }
  for (let index = 0; index < STEP_COUNT; index += 1)
    await runRandomStep(simulation);

  await syncUntilConverged(simulation);
  await assertNoEditLost(simulation);
  // Its writer removes a torn file once, when the file's bucket has its turn.
  const {files} = simulation.cloud;
  const tornPaths = new Set(
    files
      .findPaths('records/', '.json')
      .filter(path => !path.includes(hashText(files.get(path)))),
  );
  for (let index = 0; index < IDLE_SYNC_COUNT; index += 1) {
    const paths = await runReliableSync(
      simulation,
      devices[index % DEVICE_COUNT],
    );
    assert.deepEqual(
      paths.filter(path => !tornPaths.delete(path)),
      [],
    );
  }

  // A new phone gets everything back in one sync.
  await runReliableSync(simulation, await addDevice(simulation));
  await assertConverged(simulation);
}

/** Rejects with an AssertionError if `seed` breaks a guarantee. */
export async function runSimulation(seed: number) {
  const random = createRandom(seed);
  const simulation = {
    random,
    cloud: createSimulatedCloud(random),
    clock: {nowMs: START_MS},
    devices: [],
    itemIds: [],
    creatorsById: new Map(),
    edits: [],
    tombstones: [],
    mediaByUri: new Map(),
  };
  try {
    await runScenario(simulation);
  } finally {
    for (const {archive} of simulation.devices) await archive.close();
  }
}
