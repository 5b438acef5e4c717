import {PixelRatio, Platform, type View} from 'react-native';
import {captureRef, releaseCapture} from 'react-native-view-shot';

import {FEED_JPEG_QUALITY} from '@/constants/boardFormats';
import type {ImageFile, Size} from '@/services/capabilities/media';

import {renderJpeg} from '../media/images';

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
    // iOS captures in the screen's colour space, and may round up by a pixel.
    return await renderJpeg(isIos ? `file://${result}` : result, {
      crop: {x: 0, y: 0, ...pixelSize},
      quality: FEED_JPEG_QUALITY,
    });
  } finally {
    releaseCapture(result);
  }
}
