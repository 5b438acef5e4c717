/** The iOS module, and the copies that the share extension leaves for it. */

import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {Platform} from 'react-native';

import {SHARED_TEXT_FILE_NAME} from '@/constants/shareExtension';

import {toUri} from '../../support/nodeFiles';
import {createTemporaryDirectory} from '../../support/temporaryDirectory';
import {sendShareIntent} from '../modules/incoming-shares';

const SHARE_LINK = 'spolia://dataUrl=spoliaShareKey?nonce=1#media';

export const appGroupDirectory = createTemporaryDirectory();

const events = new EventEmitter();
let pendingPayload = null;

export const getShareExtensionKey = () => 'spoliaShareKey';

export function emitShareEvent(eventName: string, value: unknown) {
  events.emit(eventName, {value});
}

const iosModule = {
  addListener(eventName, listener) {
    events.on(eventName, listener);
    return {remove: () => events.off(eventName, listener)};
  },
  async getShareIntent(url: string) {
    if (!url.endsWith('#media')) {
      emitShareEvent('onError', 'file type is Invalid');
    } else if (pendingPayload) {
      emitShareEvent('onChange', pendingPayload);
    }
  },
  clearShareIntent() {
    pendingPayload = null;
  },
};

export const ShareIntentModule = Platform.OS === 'ios' ? iosModule : null;

function writeAttachment(fileName: string, content: Buffer | string) {
  const copyPath = path.join(appGroupDirectory, randomUUID());
  writeFileSync(copyPath, content);
  return {path: toUri(copyPath), fileName};
}

/** Shares from another app on either platform, by default while this one runs. */
export function shareFilesIn(
  filePaths: string[],
  {isColdStart = false, text = ''} = {},
) {
  if (Platform.OS === 'android') return sendShareIntent(filePaths, text);
  const files = filePaths.map(filePath =>
    writeAttachment(path.basename(filePath), readFileSync(filePath)),
  );
  if (text) files.push(writeAttachment(SHARED_TEXT_FILE_NAME, text));
  pendingPayload = JSON.stringify({files, type: 'media'});
  const linking = require('expo-linking');
  if (isColdStart) linking.getLinkingURL.mockReturnValue(SHARE_LINK);
  else linking.emitUrl(SHARE_LINK);
}
