import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const directories: string[] = [];

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'spolia-'));
  directories.push(directory);
  return directory;
}

export function removeTemporaryDirectories(): void {
  for (const directory of directories.splice(0)) {
    rmSync(directory, {recursive: true, force: true});
  }
}
