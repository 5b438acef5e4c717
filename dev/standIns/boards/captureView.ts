import type {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import {FEED_JPEG_QUALITY} from '@/constants/boardFormats';
import type {ImageFile, Size} from '@/services/capabilities/media';

import {writeCacheFile} from '../storage/blobs';

/** The real library. In a browser it takes pixels and cannot write a file. */
export async function captureView(
  view: View,
  pixelSize: Size,
): Promise<ImageFile> {
  const dataUri = await captureRef(view, {
    ...pixelSize,
    format: 'jpg',
    quality: FEED_JPEG_QUALITY,
    result: 'data-uri',
  });
  const blob = await (await fetch(dataUri)).blob();
  return {uri: await writeCacheFile(blob, 'jpg'), ...pixelSize};
}
