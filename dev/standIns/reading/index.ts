import once from 'lodash/once';
import pLimit from 'p-limit';
import {createWorker, OEM} from 'tesseract.js';

import type {ReadingCapabilities} from '@/services/capabilities/reading';

import {readBlob} from '../storage/blobs';
import {recognizePage} from './recognizePage';

const VENDOR_URL = `${location.origin}/__dev/vendor`;

// The worker's parameters are shared, so it reads one image at a time.
const enqueueRecognition = pLimit(1);

const getWorker = once(() =>
  createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${VENDOR_URL}/worker.min.js`,
    corePath: `${VENDOR_URL}/tesseract-core-simd-lstm.wasm.js`,
    langPath: VENDOR_URL,
    cacheMethod: 'none',
  }),
);

async function resizeBitmap(bitmap: ImageBitmap, edge: number) {
  const scale = edge / Math.max(bitmap.width, bitmap.height);
  const resized = await createImageBitmap(bitmap, {
    resizeWidth: Math.ceil(bitmap.width * scale),
    resizeQuality: 'high',
  });
  const canvas = new OffscreenCanvas(resized.width, resized.height);
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(resized);
  return {image: await canvas.convertToBlob(), scale};
}

async function recognizeFile(uri: string) {
  const bitmap = await createImageBitmap(await readBlob(uri));
  try {
    return await recognizePage(await getWorker(), edge =>
      resizeBitmap(bitmap, edge),
    );
  } finally {
    bitmap.close();
  }
}

export const readingCapabilities: ReadingCapabilities = {
  recognizeText: uri => enqueueRecognition(recognizeFile, uri),
};
