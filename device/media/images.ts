import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import BitmapDecoder from '@/modules/bitmap-decoder';
import type {ImageFile, RenderOptions} from '@/services/capabilities/media';
import {limitSize} from '@/utils/imageSize';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];
type NativeObject = {release(): void};

export async function renderJpeg(
  source: ImageSource,
  {rotation, crop, maxEdge, quality}: RenderOptions,
): Promise<ImageFile> {
  // Released explicitly, because the garbage collector frees bitmaps too late.
  const nativeObjects: NativeObject[] = [];
  function trackObject<Value extends NativeObject>(nativeObject: Value): Value {
    nativeObjects.push(nativeObject);
    return nativeObject;
  }

  try {
    // The manipulator would decode at full size, keep a wide colour space and
    // turn transparency black.
    const decodeEdge = maxEdge && !crop ? Math.round(maxEdge) : null;
    const bitmap =
      typeof source === 'string'
        ? trackObject(await BitmapDecoder.decode(source, decodeEdge))
        : source;
    const context = trackObject(ImageManipulator.manipulate(bitmap));
    if (rotation) context.rotate(rotation);
    if (crop) {
      const {x: originX, y: originY, width, height} = crop;
      context.crop({originX, originY, width, height});
    }
    let image = trackObject(await context.renderAsync());
    const size = limitSize(image, maxEdge);
    if (size.width < image.width || size.height < image.height) {
      image = trackObject(await context.resize(size).renderAsync());
    }
    return await image.saveAsync({format: SaveFormat.JPEG, compress: quality});
  } finally {
    nativeObjects.forEach(nativeObject => nativeObject.release());
  }
}
