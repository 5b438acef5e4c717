import {useStorageControls} from '@/dev/controls/systemControls';

import {openFile, ROOT_URI} from './opfs';

export const CACHE_URI = `${ROOT_URI}/cache`;

export function getFreeBytes(): number {
  return useStorageControls.getState().freeMegabytes * 1024 * 1024;
}

/** Also reads the object URL of a file chosen in the browser. */
export async function readBlob(uri: string): Promise<Blob> {
  if (uri.startsWith('blob:')) return (await fetch(uri)).blob();
  return (await openFile(uri)).getFile();
}

export async function writeBlob(uri: string, blob: Blob): Promise<void> {
  if (blob.size > getFreeBytes()) {
    throw new Error(`ENOSPC: cannot write ${blob.size} bytes to ${uri}`);
  }
  const stream = await (await openFile(uri, true)).createWritable();
  await stream.write(blob);
  await stream.close();
}

/** Writes a new cache file, as a native library does, and returns its URI. */
export async function writeCacheFile(
  blob: Blob,
  extension: string,
): Promise<string> {
  const uri = `${CACHE_URI}/${crypto.randomUUID()}.${extension}`;
  await writeBlob(uri, blob);
  return uri;
}
