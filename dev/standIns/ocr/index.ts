import once from 'lodash/once';
import pLimit from 'p-limit';
import {createWorker, OEM} from 'tesseract.js';

import type {OcrCapabilities} from '@/services/capabilities/ocr';

import {createCanvasContext} from '../media/drawJpeg';
import {readBlob} from '../storage/blobs';
import {recognizePage} from './recognizePage';

const VENDOR_URL = `${location.origin}/__dev/vendor`;

// Leptonica prints harmless diagnostics as errors. A real failure rejects instead.
const WORKER_SCRIPT = `console.error = console.debug; importScripts("${VENDOR_URL}/worker.min.js");`;

// The worker's parameters are shared, so it reads one image at a time.
const enqueueRecognition = pLimit(1);

const getWorker = once(() =>
  createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: URL.createObjectURL(
      new Blob([WORKER_SCRIPT], {type: 'text/javascript'}),
    ),
    workerBlobURL: false,
    corePath: `${VENDOR_URL}/tesseract-core-simd-lstm.wasm.js`,
    langPath: VENDOR_URL,
    cacheMethod: 'none',
  }),
);

function renderBitmap(bitmap: ImageBitmap, edge: number, isInverted: boolean) {
  const scale = edge / Math.max(bitmap.width, bitmap.height);
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const context = createCanvasContext({width, height});
  context.imageSmoothingQuality = 'high';
  if (isInverted) context.filter = 'invert(1)';
  context.drawImage(bitmap, 0, 0, width, height);
  return context.canvas.convertToBlob();
}

async function recognizeFile(uri: string) {
  const bitmap = await createImageBitmap(await readBlob(uri));
  try {
    return await recognizePage(await getWorker(), {
      width: bitmap.width,
      height: bitmap.height,
      render: (edge, isInverted) => renderBitmap(bitmap, edge, isInverted),
    });
  } finally {
    bitmap.close();
  }
}

export const ocrCapabilities: OcrCapabilities = {
  recognizeText: uri => enqueueRecognition(recognizeFile, uri),
};
