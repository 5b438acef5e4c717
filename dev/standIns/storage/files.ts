import {createSHA256} from 'hash-wasm';

import type {FileStore} from '@/services/capabilities/storage';

import {CACHE_URI, getFreeBytes, readBlob, writeBlob} from './blobs';
import {
  allowMissing,
  openDirectory,
  openFile,
  openParent,
  ROOT_URI,
} from './opfs';

const HASH_CHUNK_BYTES = 1024 * 1024;

// Chromium has these methods, and TypeScript's DOM types do not.
type MovableFile = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};
type ListableDirectory = FileSystemDirectoryHandle & {
  keys(): AsyncIterable<string>;
};

async function toBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function toDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(reader.error?.message));
    reader.readAsDataURL(blob);
  });
}

async function removeEntry(uri: string): Promise<void> {
  const {directory, name} = await openParent(uri);
  await directory.removeEntry(name, {recursive: true});
}

export const files: FileStore = {
  documentUri: `${ROOT_URI}/documents`,
  cacheUri: CACHE_URI,

  async getInfo(uri) {
    const blob = await allowMissing(readBlob(uri));
    if (!blob) return null;
    const modifiedAtMs = blob instanceof File ? blob.lastModified : Date.now();
    return {size: blob.size, modifiedAtMs};
  },

  async listNames(uri) {
    const directory = (await openDirectory(uri)) as ListableDirectory;
    return Array.fromAsync(directory.keys());
  },

  async createDirectory(uri) {
    await openDirectory(uri, true);
  },

  async readBytes(uri, range) {
    const blob = await readBlob(uri);
    return toBytes(
      range ? blob.slice(range.offset, range.offset + range.length) : blob,
    );
  },

  async readBase64(uri) {
    const dataUrl = await toDataUrl(await readBlob(uri));
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },

  write: (uri, content) => writeBlob(uri, new Blob([content as BlobPart])),

  copy: async (sourceUri, destinationUri) =>
    writeBlob(destinationUri, await readBlob(sourceUri)),

  async move(sourceUri, destinationUri) {
    const source = (await openFile(sourceUri)) as MovableFile;
    const {directory, name} = await openParent(destinationUri);
    await source.move(directory, name);
  },

  async remove(uri) {
    await allowMissing(removeEntry(uri));
  },

  async computeHash(uri) {
    const blob = await readBlob(uri);
    const hasher = await createSHA256();
    for (let offset = 0; offset < blob.size; offset += HASH_CHUNK_BYTES) {
      hasher.update(
        await toBytes(blob.slice(offset, offset + HASH_CHUNK_BYTES)),
      );
    }
    return hasher.digest();
  },

  getFreeBytes: async () => getFreeBytes(),
};
