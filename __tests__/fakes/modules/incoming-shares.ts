/** As on a phone, only Android has the module. */

import {statSync} from 'node:fs';
import path from 'node:path';

import {Platform} from 'react-native';

import {toContentUri} from '../contentProvider';

const listeners = new Set<() => void>();
const queuedShares = [];

export const incomingShares = {
  takeShares: jest.fn(async () => queuedShares.splice(0)),
  addListener(_eventName, listener) {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  },
};

export function sendShareIntent(filePaths: string[], text: string) {
  const files = filePaths.map(filePath => ({
    uri: toContentUri(filePath),
    name: path.basename(filePath),
    size: statSync(filePath).size,
  }));
  queuedShares.push({files, text});
  listeners.forEach(listener => listener());
}

export default Platform.OS === 'android' ? incomingShares : null;
