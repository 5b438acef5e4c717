/**
 * The real library. In a browser it draws from a copy of the page in an iframe,
 * where the file service worker does not answer. It is therefore given a copy
 * of the view whose images are object URLs, and the rest of the page is skipped.
 */

import type {View} from 'react-native';

import {FEED_JPEG_QUALITY} from '@/constants/boardFormats';
import type {ImageFile, Size} from '@/services/capabilities/media';

import {readBlob, writeCacheFile} from '../storage/blobs';

async function loadFromObjectUrl(image: HTMLImageElement) {
  image.src = URL.createObjectURL(await readBlob(image.src));
  await image.decode();
}

export async function captureView(
  view: View,
  pixelSize: Size,
): Promise<ImageFile> {
  const copy = (view as unknown as HTMLElement).cloneNode(true) as HTMLElement;
  const images = Array.from(copy.querySelectorAll('img'));
  document.getElementById('root')?.setAttribute('data-html2canvas-ignore', '');
  try {
    await Promise.all(images.map(loadFromObjectUrl));
    const {captureRef} = await import('react-native-view-shot');
    // Before the app's root, so that the app covers it.
    document.body.prepend(copy);
    const dataUri = await captureRef(
      {current: copy},
      {
        ...pixelSize,
        format: 'jpg',
        quality: FEED_JPEG_QUALITY,
        result: 'data-uri',
      },
    );
    const blob = await (await fetch(dataUri)).blob();
    return {uri: await writeCacheFile(blob, 'jpg'), ...pixelSize};
  } finally {
    copy.remove();
    images.forEach(image => URL.revokeObjectURL(image.src));
  }
}
