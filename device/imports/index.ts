import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import IncomingShares from '@/modules/incoming-shares';
import type {ImportCapabilities} from '@/services/capabilities/imports';

import {pdfs} from '../media/pdfs';
import {subscribeToAndroidShares} from './androidShares';
import {subscribeToIosShares} from './iosShares';
import {pasteImage} from './pasteImage';
import {photoLibrary} from './photoLibrary';
import {pickers} from './pickers';

const KEEP_AWAKE_TAG = 'import';

export const importCapabilities: ImportCapabilities = {
  pickers,
  photoLibrary,
  pdfs,
  pasteImage,
  subscribeToShares: listener =>
    IncomingShares
      ? subscribeToAndroidShares(IncomingShares, listener)
      : subscribeToIosShares(listener),
  setKeepAwake: isEnabled =>
    isEnabled
      ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
      : deactivateKeepAwake(KEEP_AWAKE_TAG),
};
