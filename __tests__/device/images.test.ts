import {mediaCapabilities} from '@/device/media';
import {storageCapabilities} from '@/device/storage';

import {testContract} from '../contracts/contract';
import {imagesContract} from '../contracts/images';
import BitmapDecoder from '../fakes/modules/bitmap-decoder';
import {retainedObjects} from '../fakes/packages/expo-image-manipulator';
import {createTestPhoto} from '../support/nodeImages';

const {images} = mediaCapabilities;
const {files} = storageCapabilities;

testContract(imagesContract, () => ({...storageCapabilities, images}));

test('a thumbnail is decoded at its own size', async () => {
  const {uri} = await createTestPhoto(files.cacheUri);
  await images.renderJpeg(uri, {maxEdge: 100, quality: 0.8});
  expect(BitmapDecoder.decode).toHaveBeenLastCalledWith(uri, 100);
});

test('native bitmaps are released after a failure', async () => {
  const {uri} = await createTestPhoto(files.cacheUri);
  const crop = {x: 0, y: 0, width: 9000, height: 9000};
  await expect(images.renderJpeg(uri, {crop, quality: 0.8})).rejects.toThrow();
  expect(retainedObjects.size).toBe(0);
});
