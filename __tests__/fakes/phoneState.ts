/** The state of the fake phone that several native fakes share. */

import {createNodeFiles} from '../support/nodeFiles';
import {createTemporaryDirectory} from '../support/temporaryDirectory';

export const sandboxDirectory = createTemporaryDirectory();
export const sandboxFiles = createNodeFiles(sandboxDirectory);

/** By permission name. A missing entry is undetermined, and granted on request. */
export const permissionStatuses = new Map<string, string>();

export async function getPermission(name: string) {
  const status = permissionStatuses.get(name) ?? 'undetermined';
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}

export async function requestPermission(name: string) {
  if (!permissionStatuses.has(name)) permissionStatuses.set(name, 'granted');
  return getPermission(name);
}

/** A native error. Its message is in the user's language. */
export function createCodedError(code: string) {
  return Object.assign(new Error('Der Vorgang ist fehlgeschlagen.'), {code});
}
