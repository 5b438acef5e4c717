/** A sync directory in memory, and a `SyncStore` over it. */

import path from 'node:path/posix';

import type {FileStore} from '@/services/capabilities/storage';
import type {SyncStore} from '@/services/capabilities/sync';

/** Maps paths to text, and indexes directories so that a listing is not a scan. */
export class MemoryDirectory extends Map<string, string> {
  /** Files that are listed but whose content has not been downloaded. */
  placeholderPaths = new Set<string>();
  namesByDirectory = new Map<string, Set<string>>();

  set(filePath: string, text: string) {
    for (let entry = filePath; entry !== '.'; entry = path.dirname(entry)) {
      const names = this.namesByDirectory.get(path.dirname(entry)) ?? new Set();
      this.namesByDirectory.set(
        path.dirname(entry),
        names.add(path.basename(entry)),
      );
    }
    return super.set(filePath, text);
  }

  listEntries(directory: string) {
    return [...(this.namesByDirectory.get(directory) ?? [])].flatMap(name => {
      const entry = `${directory}/${name}`;
      if (this.namesByDirectory.has(entry))
        return {name, isDirectory: true, size: null};
      if (!this.has(entry)) return [];
      const size = this.placeholderPaths.has(entry)
        ? null
        : Buffer.byteLength(this.get(entry));
      return {name, isDirectory: false, size};
    });
  }

  /** The paths that contain every one of `parts`, in the order written. */
  findPaths(...parts: string[]) {
    return [...this.keys()].filter(filePath =>
      parts.every(part => filePath.includes(part)),
    );
  }

  /** Removes a file and returns a function that puts it back. */
  withholdFile(filePath: string) {
    const text = this.get(filePath);
    this.delete(filePath);
    return () => this.set(filePath, text);
  }
}

export function createMemoryStore(
  directory: MemoryDirectory,
  files: FileStore,
): SyncStore {
  const readText = filePath =>
    directory.placeholderPaths.has(filePath)
      ? null
      : (directory.get(filePath) ?? null);

  return {
    getStatus: async () => ({pauseReason: null, pendingPaths: []}),
    listDirectory: async directoryPath => directory.listEntries(directoryPath),
    getRecord: async filePath => readText(filePath),
    async getFile(filePath, destinationUri) {
      const text = readText(filePath);
      if (text !== null) await files.write(destinationUri, text);
      return text !== null;
    },
    async putRecord(filePath, text) {
      directory.set(filePath, text);
    },
    async putFile(filePath, sourceUri) {
      directory.set(
        filePath,
        Buffer.from(await files.readBytes(sourceUri)).toString(),
      );
    },
    async removeFile(filePath) {
      directory.delete(filePath);
    },
  };
}
