import {getDocumentAsync} from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';
import {Platform} from 'react-native';

import type {Pickers} from '@/services/capabilities/imports';
import {hasErrorCode, UserFacingError} from '@/utils/errors';

import {withDiskFullCode} from '../storage/diskFullCode';
import {files} from '../storage/files';

const PHOTO_PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['images', 'videos'],
  allowsMultipleSelection: true,
  shouldDownloadFromNetwork: true,
  // With these two the picker copies the original and does not re-encode.
  quality: 1,
  preferredAssetRepresentationMode:
    UIImagePickerPreferredAssetRepresentationMode.Current,
};

// The last is the code of an error that comes straight from the system.
const READ_FAILURE_CODES = [
  'ERR_FAILED_TO_READ_IMAGE',
  'ERR_FAILED_TO_READ_VIDEO',
  'ERR_UNEXPECTED',
];

/** Only a copy in the app's own cache may be moved or removed. */
function isInCache(uri: string): boolean {
  return uri.startsWith(`${files.cacheUri}/`);
}

/** The iOS picker returns either all of a selection or nothing. */
function rethrowSelectionError(cause: unknown): never {
  const isReadFailure =
    Platform.OS === 'ios' &&
    READ_FAILURE_CODES.some(code => hasErrorCode(cause, code));
  if (!isReadFailure) throw cause;
  throw new UserFacingError(
    'One photo or video could not be read, so nothing was imported. If it is in iCloud, check your connection, or use Album, which skips it.',
    {cause},
  );
}

export const pickers: Pickers = {
  photoPickerKeepsLocation: Platform.OS !== 'android',

  async pickPhotos() {
    const {assets} = await withDiskFullCode(() =>
      launchImageLibraryAsync(PHOTO_PICKER_OPTIONS),
    ).catch(rethrowSelectionError);
    return (assets ?? []).map(({uri, fileName, fileSize}) => ({
      name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      uri,
      size: fileSize,
      isTemporary: isInCache(uri),
    }));
  },

  async pickFiles() {
    // No type filter, because providers know no media type for `.xmp` files.
    const {assets} = await getDocumentAsync({
      multiple: true,
      // iOS clones the files. Android would copy them all on the main thread.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map(({name, uri, size, lastModified}) => ({
      name,
      uri,
      size,
      modifiedAtMs: lastModified,
      isTemporary: isInCache(uri),
    }));
  },
};
