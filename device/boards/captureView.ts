import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {PixelRatio, Platform, type View} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';

import {FEED_JPEG_QUALITY} from '@/constants/boardFormats';
import type {ImageFile, Size} from '@/services/capabilities/media';

/** Rounding from points can leave a capture one pixel off, so it is resized. */
async function saveJpeg(uri: string, pixelSize: Size): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.resize(pixelSize).renderAsync();
    return await image
      .saveAsync({format: SaveFormat.JPEG, compress: FEED_JPEG_QUALITY})
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

export async function captureView(
  view: View,
  pixelSize: Size,
): Promise<ImageFile> {
  // iOS takes points and returns a path; Android takes pixels and returns a URI.
  const isIos = Platform.OS === 'ios';
  const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
  const result = await captureRef(view, {
    width: pixelSize.width / pixelsPerUnit,
    height: pixelSize.height / pixelsPerUnit,
    format: 'png',
    // The default iOS renderer can give a blank image for a view past the screen.
    useRenderInContext: true,
  });
  try {
    return await saveJpeg(isIos ? `file://${result}` : result, pixelSize);
  } finally {
    releaseCapture(result);
  }
}
