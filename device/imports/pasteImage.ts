import {getImageAsync} from 'expo-clipboard';
import {writeAsStringAsync} from 'expo-file-system/legacy';
import {Platform} from 'react-native';

import type {IncomingFile} from '@/services/capabilities/imports';

import {createCacheUri} from '../storage/createCacheUri';
import {withDiskFullCode} from '../storage/diskFullCode';

// The clipboard gives a picture only re-encoded. A PNG loses its orientation on
// iOS, and a JPEG turns transparency black on Android.
const FORMAT = Platform.OS === 'ios' ? 'jpeg' : 'png';

export async function pasteImage(): Promise<IncomingFile | null> {
  const image = await getImageAsync({format: FORMAT, jpegQuality: 0.95});
  if (!image) return null;
  const uri = createCacheUri(FORMAT);
  const base64 = image.data.slice(image.data.indexOf(',') + 1);
  await withDiskFullCode(() =>
    writeAsStringAsync(uri, base64, {encoding: 'base64'}),
  );
  return {name: `Pasted picture.${FORMAT}`, uri, isTemporary: true};
}
