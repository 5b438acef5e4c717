/** File operations by relative path, confined to one directory. */

import {lstatSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type {Readable} from 'node:stream';

export class ForbiddenPathError extends Error {
  constructor(relativePath: string) {
    super(`path ${relativePath} is outside the directory`);
  }
}

function getStats(entryPath: string) {
  return lstatSync(entryPath, {throwIfNoEntry: false});
}

/** Throws for a path that could leave `rootDirectory`, by name or by a link. */
export function resolveInside(
  rootDirectory: string,
  relativePath: string,
): string {
  let entryPath = rootDirectory;
  for (const segment of relativePath.split('/')) {
    const isPlainName = !/^\.{0,2}$|[\\\p{Cc}]/u.test(segment);
    if (!isPlainName) throw new ForbiddenPathError(relativePath);
    entryPath = path.join(entryPath, segment);
    if (getStats(entryPath)?.isSymbolicLink()) {
      throw new ForbiddenPathError(relativePath);
    }
  }
  return entryPath;
}

export function openPlainDirectory(rootDirectory: string) {
  return {
    /** Empty for a missing directory. '' is the root. */
    async listDirectory(relativePath: string) {
      const directory =
        relativePath === ''
          ? rootDirectory
          : resolveInside(rootDirectory, relativePath);
      const names = getStats(directory) ? await fs.readdir(directory) : [];
      return names.flatMap(name => {
        const stats = getStats(path.join(directory, name));
        return stats
          ? {name, isDirectory: stats.isDirectory(), size: stats.size}
          : [];
      });
    },

    /** Null for a missing file. */
    async readFile(relativePath: string) {
      const filePath = resolveInside(rootDirectory, relativePath);
      return getStats(filePath)?.isFile() ? fs.readFile(filePath) : null;
    },

    async writeFile(
      relativePath: string,
      content: string | Uint8Array | Readable,
    ) {
      const filePath = resolveInside(rootDirectory, relativePath);
      // Only the user creates the root: one that has gone stays gone.
      await fs.access(rootDirectory);
      await fs.mkdir(path.dirname(filePath), {recursive: true});
      await fs.writeFile(filePath, content);
    },

    async removeEntry(relativePath: string) {
      await fs.rm(resolveInside(rootDirectory, relativePath), {
        recursive: true,
        force: true,
      });
    },
  };
}
