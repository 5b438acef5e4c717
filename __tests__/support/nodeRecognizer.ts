/** The dev entry's text recogniser, in Node. */

import path from 'node:path';

import sharp from 'sharp';
import {createWorker, OEM} from 'tesseract.js';

import {recognizePage} from '@/dev/standIns/ocr/recognizePage';

import {toPath} from './nodeFiles';

const LANGUAGE_FILE =
  require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz');

async function openPageImage(filePath: string) {
  const {width, height} = await sharp(filePath).metadata();
  const render = (edge: number, isInverted: boolean) =>
    sharp(filePath)
      .resize(edge, edge, {fit: 'inside'})
      .negate(isInverted)
      .png({compressionLevel: 1})
      .toBuffer();
  return {width, height, render};
}

export async function openNodeRecognizer() {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: path.dirname(LANGUAGE_FILE),
    cacheMethod: 'none',
  });
  return {
    recognizeText: async (uri: string) =>
      recognizePage(worker, await openPageImage(toPath(uri))),
    close: () => worker.terminate(),
  };
}
