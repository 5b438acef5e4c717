import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import type {ImageFile, RenderOptions} from '@/services/capabilities/media';
import {limitSize} from '@/utils/imageSize';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

export async function renderJpeg(
  source: ImageSource,
  {crop, maxEdge, quality}: RenderOptions,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(source);
  // Released explicitly, because the garbage collector frees bitmaps too late.
  const nativeObjects: {release(): void}[] = [context];
  try {
    if (crop) {
      const {x: originX, y: originY, width, height} = crop;
      context.crop({originX, originY, width, height});
    }
    let image = await context.renderAsync();
    nativeObjects.push(image);
    const size = limitSize(image, maxEdge);
    if (size.width < image.width || size.height < image.height) {
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({format: SaveFormat.JPEG, compress: quality});
  } finally {
    nativeObjects.forEach(nativeObject => nativeObject.release());
  }
}
