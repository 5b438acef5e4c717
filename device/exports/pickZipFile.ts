import {getDocumentAsync} from 'expo-document-picker';
import {Platform} from 'react-native';

import {files} from '../storage/files';

// Providers label a ZIP made on Windows with the second type.
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed'];

export async function pickZipFile(destinationUri: string): Promise<boolean> {
  // The picker's own copy would block the main thread for a large file.
  const {assets} = await getDocumentAsync({
    type: ZIP_TYPES,
    copyToCacheDirectory: false,
  });
  const uri = assets?.[0]?.uri;
  if (uri === undefined) return false;
  // iOS hands over a copy that is ours to move, and Android the user's file.
  if (Platform.OS === 'ios') await files.move(uri, destinationUri);
  else await files.copy(uri, destinationUri);
  return true;
}
