import {getDocumentAsync} from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import {Platform} from 'react-native';

import type {Pickers} from '@/services/capabilities/imports';

import {files} from '../storage/files';

/** Only a copy in the app's own cache may be moved or removed. */
export function isInCache(uri: string): boolean {
  return uri.startsWith(`${files.cacheUri}/`);
}

export const pickers: Pickers = {
  photoPickerKeepsLocation: Platform.OS !== 'android',

  async pickPhotos() {
    const {assets} = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      shouldDownloadFromNetwork: true,
      // With these two the picker copies the original and does not re-encode.
      quality: 1,
      preferredAssetRepresentationMode:
        UIImagePickerPreferredAssetRepresentationMode.Current,
    });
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
