import fs from 'node:fs/promises';

import {toPath} from '../../support/nodeFiles';
import {sandboxFiles} from '../phoneState';

export const readDirectoryAsync = sandboxFiles.listNames;
export const getFreeDiskStorageAsync = jest.fn(sandboxFiles.getFreeBytes);

export function deleteAsync(uri, {idempotent = false} = {}) {
  return fs.rm(toPath(uri), {recursive: true, force: idempotent});
}
