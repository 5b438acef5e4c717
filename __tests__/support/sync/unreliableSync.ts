/** A simulation's syncs, with late files, a failing store and crashes. */

import {purgeExpiredRecords} from '@/services/archive/trashExpiry';
import {SyncPausedError} from '@/services/capabilities/sync';

import {developQueuedItems} from './testItems';

class SimulatedCrash extends Error {}

export async function runUnreliableSync({random, cloud}, device) {
  cloud.exchangeFiles(device.directory, random.nextFloat(0.4, 1));
  device.mode = random.nextBoolean(0.85)
    ? 'normal'
    : random.pickOne(['full', 'offline']);
  try {
    await developQueuedItems(device.archive);
    await device.runSync({
      canTransferFullSize: random.nextBoolean(device.wifiProbability),
    });
    await purgeExpiredRecords(device.archive);
  } catch (error) {
    const isCrash =
      error instanceof SimulatedCrash || error.cause instanceof SimulatedCrash;
    if (!isCrash && !(error instanceof SyncPausedError)) throw error;
  }
  device.mode = 'normal';
  cloud.exchangeFiles(device.directory, random.nextFloat(0.4, 1));
}

/** From a random call on, every call fails; a write in flight is left torn. */
export async function crashDuringSync(simulation, device) {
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
