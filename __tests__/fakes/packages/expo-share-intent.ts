/** The payloads, copies and pending state of each platform's native module. */

import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import {copyFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {Platform} from 'react-native';

import {toPath, toUri} from '../../support/nodeFiles';
import {createTemporaryDirectory} from '../../support/temporaryDirectory';
import {sandboxFiles} from '../phoneState';

const SHARE_LINK = 'spolia://dataUrl=spoliaShareKey?nonce=1#media';

export const appGroupDirectory = createTemporaryDirectory();

const events = new EventEmitter();
let pendingPayload = null;

export const getShareExtensionKey = () => 'spoliaShareKey';

export const ShareIntentModule = {
  addListener(eventName, listener) {
    events.on(eventName, listener);
    return {remove: () => events.off(eventName, listener)};
  },
  async getShareIntent(url: string) {
    if (Platform.OS === 'ios' && !url.endsWith('#media')) {
      events.emit('onError', {value: 'file type is Invalid'});
    } else if (pendingPayload) {
      events.emit('onChange', {value: pendingPayload});
      if (Platform.OS === 'android') pendingPayload = null;
    }
  },
  clearShareIntent() {
    pendingPayload = null;
  },
};

function createIosPayload(filePaths: string[]) {
  const files = filePaths.map(filePath => {
    const copyPath = path.join(appGroupDirectory, randomUUID());
    copyFileSync(filePath, copyPath);
    return {path: toUri(copyPath), fileName: path.basename(filePath)};
  });
  return JSON.stringify({files, type: 'media'});
}

function createAndroidPayload(filePaths: string[]) {
  const files = filePaths.map(sourcePath => {
    const fileName = path.basename(sourcePath);
    const filePath = path.join(toPath(sandboxFiles.cacheUri), fileName);
    copyFileSync(sourcePath, filePath);
    const fileSize = String(statSync(filePath).size);
    return {contentUri: toUri(sourcePath), filePath, fileName, fileSize};
  });
  return {files: files.length === 1 ? [...files, ['type', 'file']] : files};
}

/** Shares files from another app, by default while this one is running. */
export function shareFilesIn(filePaths: string[], {isColdStart = false} = {}) {
  const linking = require('expo-linking');
  if (Platform.OS === 'ios') {
    pendingPayload = createIosPayload(filePaths);
    if (isColdStart) linking.getLinkingURL.mockReturnValue(SHARE_LINK);
    else linking.emitUrl(SHARE_LINK);
  } else if (isColdStart) {
    pendingPayload = createAndroidPayload(filePaths);
  } else {
    events.emit('onChange', {value: createAndroidPayload(filePaths)});
  }
}

export function emitShareEvent(eventName: string, value: unknown) {
  events.emit(eventName, {value});
}
