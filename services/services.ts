import type {Progress} from '@/utils/cancellation';

import type {Archive} from './archive/archive';
import {DamagedDatabaseError, watchForDamage} from './archive/databaseDamage';
import {openArchive, type OpenProgress} from './archive/openArchive';
import type {RecoverySummary} from './backup/recovery/rebuildArchive';
import {
  installRebuiltDatabase,
  recoverDatabase,
} from './backup/recovery/recoverDatabase';
import {isDatabaseLost} from './backup/recovery/snapshot';
import type {Device} from './capabilities/device';

/** A service lists the capabilities it uses: `Services<'images'>`. */
export type Services<Capability extends keyof Device = keyof Device> = {
  archive: Archive;
  device: Pick<Device, Capability>;
};

export type LoadOptions = {
  onProgress?: (progress: OpenProgress) => void;
  /** Called whenever a statement finds the database damaged. */
  onDamage?: () => void;
  /** When it is given, the database is rebuilt before it is opened. */
  recovery?: {
    onProgress?: (progress: Progress) => void;
    onDone: (summary: RecoverySummary) => void;
  };
};

export type ServicesLoader = (options?: LoadOptions) => Promise<Services>;

/** Opens the archive once for all callers. A failed attempt can be retried. */
export function createServicesLoader(device: Device): ServicesLoader {
  let services: Promise<Services> | null = null;
  let archive: Archive | null = null;
  let onDamage: LoadOptions['onDamage'];

  const openDatabase = async (name: string) =>
    watchForDamage(await device.openDatabase(name), () => onDamage?.());

  async function openServices({onProgress, recovery}: LoadOptions) {
    if (recovery) {
      await archive?.close();
      archive = null;
      recovery.onDone(await recoverDatabase(device, recovery.onProgress));
    }
    await installRebuiltDatabase(device);
    if (await isDatabaseLost(device.databaseFiles)) {
      onDamage?.();
      throw new DamagedDatabaseError('The database file is missing or empty');
    }
    const {files, createId} = device;
    const storage = {openDatabase, files, createId};
    archive = await openArchive(storage, () => Date.now(), onProgress);
    return {archive, device};
  }

  return (options = {}) => {
    onDamage = options.onDamage ?? onDamage;
    if (options.recovery) services = null;
    services ??= openServices(options).catch((error: unknown) => {
      services = null;
      throw error;
    });
    return services;
  };
}
