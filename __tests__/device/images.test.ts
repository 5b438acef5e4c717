import sharp from 'sharp';

import {mediaCapabilities} from '@/device/media';
import {pdfs} from '@/device/media/pdfs';
import {storageCapabilities} from '@/device/storage';

import {testContract} from '../contracts/contract';
import {imagesContract, writeContent} from '../contracts/images';
import {pdfsContract} from '../contracts/pdfs';
import BitmapDecoder from '../fakes/modules/bitmap-decoder';
import {
  ImageManipulator,
  retainedObjects,
} from '../fakes/packages/expo-image-manipulator';
import {createTestPhoto} from '../support/nodeImages';

const {images} = mediaCapabilities;
const {files} = storageCapabilities;

testContract(imagesContract, () => ({...storageCapabilities, images}));
testContract(pdfsContract, () => ({...storageCapabilities, pdfs}));

test('a thumbnail is decoded at its own size', async () => {
  const {uri} = await createTestPhoto(files.cacheUri);
  await images.renderJpeg(uri, {maxEdge: 100, quality: 0.8});
  expect(BitmapDecoder.decode).toHaveBeenLastCalledWith(uri, 100);
});

test('a crop is decoded at the scale of its result', async () => {
  const {uri} = await createTestPhoto(files.cacheUri, {height: 400});
  const crop = {x: 0, y: 0, width: 200, height: 100};
  await images.renderJpeg(uri, {crop, maxEdge: 50, quality: 0.8});
  expect(BitmapDecoder.decode).toHaveBeenLastCalledWith(uri, 100);
});

test('a source of 200 megapixels is decoded at half its edges', async () => {
  const create = {width: 8, height: 8, channels: 3, background: 'grey'};
  const content = await sharp({create}).jpeg().toBuffer();
  const frameHeaderOffset = content.indexOf('ffc0', 0, 'hex');
  content.writeUInt16BE(12_240, frameHeaderOffset + 5);
  content.writeUInt16BE(16_320, frameHeaderOffset + 7);
  const uri = await writeContent(storageCapabilities, content);
  BitmapDecoder.decode.mockRejectedValueOnce(new Error('Only a header'));

  await expect(images.renderJpeg(uri, {quality: 0.8})).rejects.toThrow();

  expect(BitmapDecoder.decode).toHaveBeenLastCalledWith(uri, 8160);
});

test('native bitmaps are released after a failure', async () => {
  const {uri} = await createTestPhoto(files.cacheUri);
  jest.spyOn(ImageManipulator, 'manipulate').mockImplementationOnce(() => {
    throw new Error('Out of memory');
  });
  await expect(images.renderJpeg(uri, {quality: 0.8})).rejects.toThrow();
  expect(retainedObjects.size).toBe(0);
});
