import pLimit from 'p-limit';

import type {
  DatabaseFiles,
  SqlConnection,
} from '@/services/capabilities/storage';

/** Started by index.html. */
declare const databaseWorker: Worker;

type Reply<Result> = {result: Result; errorMessage?: string};

// Release 1.0.0 stored browser archives in this directory, in the same format.
const POOL_DIRECTORY = 'expo-sqlite';

const enqueue = pLimit(1);

function callWorker<Result = void>(method: string, ...args: unknown[]) {
  return enqueue(async () => {
    const {data} = await new Promise<MessageEvent<Reply<Result>>>(
      (resolve, reject) => {
        databaseWorker.onmessage = resolve;
        databaseWorker.onerror = () =>
          reject(new Error('database-worker.js failed'));
        databaseWorker.postMessage({
          poolDirectory: POOL_DIRECTORY,
          method,
          args,
        });
      },
    );
    if (data.errorMessage !== undefined) throw new Error(data.errorMessage);
    return data.result;
  });
}

export async function openDatabase(fileName: string): Promise<SqlConnection> {
  const database = await callWorker<number>('open', fileName);
  return {
    async execute(script) {
      await callWorker('query', database, script, []);
    },
    query: (source, parameters) =>
      callWorker('query', database, source, parameters),
    close: () => callWorker('close', database),
  };
}

export const databaseFiles: DatabaseFiles = {
  getPath: fileName => fileName,
  getSize: fileName => callWorker('getSize', fileName),
  move: (fromName, toName) => callWorker('move', fromName, toName),
  remove: fileName => callWorker('remove', fileName),
};

/** Zeroes the header of a closed database. */
export const damageDatabase = (fileName: string) =>
  callWorker('damage', fileName);

/** Call before any other function here, which would lock the files. */
export async function removeAllDatabases(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.getDirectoryHandle(POOL_DIRECTORY, {create: true});
  await root.removeEntry(POOL_DIRECTORY, {recursive: true});
}
