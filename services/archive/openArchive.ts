import type {StorageCapabilities} from '@/services/capabilities/storage';
import {
  createQueuedDatabase,
  type Database,
} from '@/services/database/database';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {migrateDatabase} from '@/services/database/migrations';
import {upgradeStoredRecords} from '@/services/database/migrations/format1Records';
import {prepareDirectories} from '@/services/media/mediaFiles';
import {rebuildIndexIfStale} from '@/services/search/rebuildIndex';
import type {Progress} from '@/utils/cancellation';

import type {Archive} from './archive';

export const DATABASE_NAME = 'spolia.db';

const EDITOR_ID_LENGTH = 8;

/** Reported only while stored data is brought up to this release. */
export type OpenProgress = Progress & {phase: 'records' | 'index'};

// FULL makes a commit survive power loss. A negative cache size is in KiB.
// Android has no temporary directory for large sorts.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768;`;

async function ensureDeviceId(db: Database, createId: () => string) {
  const storedId = await getLocalValue(db, 'deviceId');
  if (storedId !== null) return storedId;
  const deviceId = createId();
  await setLocalValue(db, 'deviceId', deviceId);
  return deviceId;
}

/** Rejects if the database cannot be opened, and never recreates it. */
export async function openArchive(
  {
    openDatabase,
    files,
    createId,
  }: Pick<StorageCapabilities, 'openDatabase' | 'files' | 'createId'>,
  getTime = () => Date.now(),
  onProgress?: (progress: OpenProgress) => void,
): Promise<Archive> {
  const connection = await openDatabase(DATABASE_NAME);
  try {
    await connection.execute(CONNECTION_PRAGMAS);
    await migrateDatabase(connection);
    await prepareDirectories(files);
    const database = createQueuedDatabase(connection);
    const editorId = createId().slice(0, EDITOR_ID_LENGTH);
    const reportPhase = (phase: OpenProgress['phase']) => ({
      onProgress: (progress: Progress) => onProgress?.({...progress, phase}),
    });
    await upgradeStoredRecords(database, editorId, reportPhase('records'));
    await rebuildIndexIfStale(database, reportPhase('index'));
    return {
      ...database,
      editorId,
      deviceId: await ensureDeviceId(database.db, createId),
      files,
      createId,
      getTime,
      changeListeners: new Set(),
    };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
