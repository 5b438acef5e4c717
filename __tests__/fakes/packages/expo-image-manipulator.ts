/**
 * Like the library: bakes orientation in, converts no colour space, and turns
 * transparency black in JPEG.
 */

import {randomUUID} from 'node:crypto';

import sharp from 'sharp';

import {toPath} from '../../support/nodeFiles';
import {sandboxFiles} from '../phoneState';

export const SaveFormat = {JPEG: 'jpeg', PNG: 'png'};

/** The native objects that have not been released. */
export const retainedObjects = new Set<object>();

function createSharedObject(members) {
  const object = {...members, release: () => retainedObjects.delete(object)};
  retainedObjects.add(object);
  return object;
}

const openImage = input => sharp(input).keepIccProfile();

export const toBitmap = image => image.png({compressionLevel: 0}).toBuffer();

export async function createImageRef(bitmap) {
  const {width, height} = await sharp(bitmap).metadata();
  return createSharedObject({
    bitmap,
    width,
    height,
    async saveAsync({format}) {
      const uri = `${sandboxFiles.cacheUri}/${randomUUID()}.${format}`;
      await openImage(bitmap).toFile(toPath(uri));
      return {uri, width, height};
    },
  });
}

function manipulate(source) {
  let bitmap = toBitmap(
    openImage(source.bitmap ?? toPath(source)).autoOrient(),
  );
  function addTransform(transform) {
    bitmap = bitmap.then(input => toBitmap(transform(openImage(input))));
    return context;
  }
  const context = createSharedObject({
    crop: ({originX: left, originY: top, width, height}) =>
      addTransform(image => image.extract({left, top, width, height})),
    rotate: degrees => addTransform(image => image.rotate(degrees)),
    resize: size => addTransform(image => image.resize({...size, fit: 'fill'})),
    renderAsync: async () => createImageRef(await bitmap),
  });
  return context;
}

export const ImageManipulator = {manipulate};
