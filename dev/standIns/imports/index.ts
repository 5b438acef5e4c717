import {useLibraryControls} from '@/dev/controls/systemControls';
import type {ImportCapabilities} from '@/services/capabilities/imports';

import {pdfs} from '../media/pdfs';
import {chooseFiles, toIncomingFile} from './chooseFiles';
import {pasteImage} from './pasteImage';
import {photoLibrary} from './photoLibrary';
import {subscribeToShares} from './shares';

const MEDIA_TYPES = 'image/*,video/*,.heic,.heif';

export const importCapabilities: ImportCapabilities = {
  pickers: {
    get photoPickerKeepsLocation() {
      return useLibraryControls.getState().picker === 'iOS';
    },
    pickPhotos: async () =>
      (await chooseFiles({accept: MEDIA_TYPES})).map(toIncomingFile),
    pickFiles: async () => (await chooseFiles()).map(toIncomingFile),
  },
  photoLibrary,
  pdfs,
  pasteImage,
  subscribeToShares,
  // A desktop browser keeps running when its screen locks.
  setKeepAwake: async () => undefined,
};
