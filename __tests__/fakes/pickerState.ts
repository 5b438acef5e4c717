import {randomUUID} from 'node:crypto';
import {copyFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {toPath} from '../support/nodeFiles';
import {createTemporaryDirectory} from '../support/temporaryDirectory';
import {toContentUri} from './contentProvider';
import {sandboxFiles} from './phoneState';

/** The paths that the user chooses in the next picker. Empty means Cancel. */
export const pickerSelection: string[] = [];

/** A picker's result, with each chosen file described by `toAsset`. */
export function takePickerResult(shouldCopy: boolean, toAsset) {
  const assets = pickerSelection.splice(0).map(filePath => {
    const copyUri = `${sandboxFiles.cacheUri}/${randomUUID()}`;
    if (shouldCopy) copyFileSync(filePath, toPath(copyUri));
    const uri = shouldCopy ? copyUri : toContentUri(filePath);
    return toAsset(uri, path.basename(filePath), statSync(filePath));
  });
  return assets.length > 0
    ? {canceled: false, assets}
    : {canceled: true, assets: null};
}

/** The answers to the next directory pickers. Null means Cancel. */
export const directorySelection: (string | null)[] = [];

/** By default the user chooses a new, empty directory. */
export function takeChosenDirectory() {
  return directorySelection.length > 0
    ? directorySelection.shift()
    : createTemporaryDirectory();
}
