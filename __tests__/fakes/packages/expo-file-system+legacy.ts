import fs from 'node:fs/promises';

import {toPath} from '../../support/nodeFiles';
import {sandboxFiles} from '../phoneState';
import {findAsset} from './expo-media-library';

export const readDirectoryAsync = sandboxFiles.listNames;

export function deleteAsync(uri, {idempotent = false} = {}) {
  return fs.rm(toPath(uri), {recursive: true, force: idempotent});
}

export function writeAsStringAsync(uri, content, {encoding}) {
  return fs.writeFile(toPath(uri), content, encoding);
}

/** Only for an asset of the iOS photo library. */
export async function copyAsync({from, to}) {
  await fs.copyFile((await findAsset(from)).filePath, toPath(to));
}
