import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import type {ImportCapabilities} from '@/services/capabilities/imports';

import {photoLibrary} from './photoLibrary';
import {pickers} from './pickers';
import {subscribeToShares} from './shares';

const KEEP_AWAKE_TAG = 'import';

export const importCapabilities: ImportCapabilities = {
  pickers,
  photoLibrary,
  subscribeToShares,
  setKeepAwake: isEnabled =>
    isEnabled
      ? activateKeepAwakeAsync(KEEP_AWAKE_TAG)
      : deactivateKeepAwake(KEEP_AWAKE_TAG),
};
