import type {ImportCapabilities} from '@/services/capabilities/imports';

import {chooseFiles, toIncomingFile} from './chooseFiles';
import {photoLibrary} from './photoLibrary';
import {subscribeToShares} from './shares';

const MEDIA_TYPES = 'image/*,video/*,.heic,.heif';

export const importCapabilities: ImportCapabilities = {
  pickers: {
    photoPickerKeepsLocation: true,
    pickPhotos: async () =>
      (await chooseFiles({accept: MEDIA_TYPES})).map(toIncomingFile),
    pickFiles: async () => (await chooseFiles()).map(toIncomingFile),
  },
  photoLibrary,
  subscribeToShares,
  // A desktop browser keeps running when its screen locks.
  setKeepAwake: async () => undefined,
};
