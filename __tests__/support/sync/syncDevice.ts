/** A device that runs the real archive and engine over storage in memory. */

import {randomUUID} from 'node:crypto';

import mapValues from 'lodash/mapValues';

import {applySyncMode, type SyncMode} from '@/dev/standIns/sync/syncModes';
import {openArchive} from '@/services/archive/openArchive';
import {syncOnce} from '@/services/sync/syncOnce';
import type {SyncOptions} from '@/services/sync/syncRun';
import {setSyncLocation} from '@/services/sync/syncSettings';

import {createMemoryConnection, createMemoryFiles} from './memoryStorage';
import {createMemoryStore, MemoryDirectory} from './memoryStore';

export const START_MS = Date.parse('2026-05-14T10:00:00Z');
export const DAY_MS = 86_400_000;

/** Small, so that a few records fill several buckets. */
export const TEST_BUCKET_SIZE = 4;

export type SyncDevice = Awaited<ReturnType<typeof openSyncDevice>>;

function interceptCalls<Target extends object>(
  target: Target,
  beforeCall,
): Target {
  return mapValues(target, (value, name) =>
    typeof value === 'function'
      ? async (...args) => {
          beforeCall(name, args);
          return value(...args);
        }
      : value,
  ) as Target;
}

/** Advances 1 ms with each reading, so that a later call has a later stamp. */
export function createTestClock() {
  const clock = {nowMs: START_MS, getTime: () => (clock.nowMs += 1)};
  return clock;
}

export async function openSyncDevice(
  directory: MemoryDirectory,
  {
    getTime = createTestClock().getTime,
    createId = (): string => randomUUID(),
    onLaunch = undefined,
  } = {},
) {
  const localFiles = new Map<string, string>();
  const files = createMemoryFiles(localFiles);
  const beforeCall = (name, args) => device.beforeCall?.(name, args);
  const connection = interceptCalls(createMemoryConnection(), beforeCall);
  const storage = {
    createId,
    files: interceptCalls(files, beforeCall),
    openDatabase: async () => connection,
  };

  const device = {
    archive: null as Awaited<ReturnType<typeof openArchive>>,
    directory,
    localFiles,
    mode: 'normal' as SyncMode,
    networkType: 'wifi',
    clockOffsetMs: 0,
    /** Runs before each store, file and database call, and may throw. */
    beforeCall: null as ((name: string, args) => void) | null,
    /** The store calls of the last sync. */
    storeCalls: [] as {name: string; path: string}[],
    store: applySyncMode(
      interceptCalls(createMemoryStore(directory, files), (name, args) => {
        beforeCall(name, args);
        device.storeCalls.push({name, path: args[0]});
      }),
      () => device.mode,
    ),
    listCalledPaths: (...names: string[]) =>
      device.storeCalls
        .filter(call => names.includes(call.name))
        .map(call => call.path),
    listWrittenPaths: () =>
      device.listCalledPaths('putRecord', 'putFile', 'removeFile'),
    runSync(options: SyncOptions = {}) {
      device.storeCalls = [];
      return syncOnce(device.archive, device.store, {
        bucketSize: TEST_BUCKET_SIZE,
        ...options,
      });
    },
    getServices: () => ({
      archive: device.archive,
      device: {
        syncProviders: [{openStore: () => device.store}],
        network: {getType: async () => device.networkType},
      },
    }),
    async restartApp() {
      device.archive = await openArchive(
        storage,
        () => getTime() + device.clockOffsetMs,
      );
      onLaunch?.(device.archive);
    },
  };
  await device.restartApp();
  await setSyncLocation(device.archive, {id: 'memory', name: 'Memory'});
  // Tests read `localFiles` as the device's media.
  localFiles.clear();
  return device;
}

/** Two devices that share a clock and see each other's files at once. */
export async function openDevicePair() {
  const directory = new MemoryDirectory();
  const clock = createTestClock();
  const openDevice = () => openSyncDevice(directory, clock);
  return {
    directory,
    clock,
    openDevice,
    phone: await openDevice(),
    tablet: await openDevice(),
  };
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) await device.runSync();
}
