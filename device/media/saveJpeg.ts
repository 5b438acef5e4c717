import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

import type {ImageFile, RenderOptions} from '@/services/capabilities/media';

import {withDiskFullCode} from '../storage/diskFullCode';

type NativeImage = Exclude<
  Parameters<typeof ImageManipulator.manipulate>[0],
  string
>;

/** The garbage collector would free a bitmap too late. */
export async function consumeNativeObject<
  NativeObject extends {release(): void},
  Result,
>(
  nativeObject: NativeObject,
  consume: (nativeObject: NativeObject) => Promise<Result>,
): Promise<Result> {
  try {
    return await consume(nativeObject);
  } finally {
    nativeObject.release();
  }
}

/** Rotates, crops and encodes `image`. It is never resampled. */
export function saveJpeg(
  image: NativeImage,
  {rotation, crop, quality}: Omit<RenderOptions, 'maxEdge'>,
): Promise<ImageFile> {
  const saveOptions = {format: SaveFormat.JPEG, compress: quality};
  return consumeNativeObject(
    ImageManipulator.manipulate(image),
    async context => {
      if (rotation) context.rotate(rotation);
      if (crop) {
        const {x: originX, y: originY, width, height} = crop;
        context.crop({originX, originY, width, height});
      }
      return consumeNativeObject(await context.renderAsync(), result =>
        withDiskFullCode(() => result.saveAsync(saveOptions)),
      );
    },
  );
}
