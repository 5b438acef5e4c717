/** The dev entry's text recogniser, in Node. */

import path from 'node:path';

import sharp from 'sharp';
import {createWorker, OEM} from 'tesseract.js';

import {recognizePage} from '@/dev/standIns/reading/recognizePage';

import {toPath} from './nodeFiles';

const LANGUAGE_FILE =
  require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz');

async function resizeFile(filePath: string, edge: number) {
  const {width, height} = await sharp(filePath).metadata();
  const image = await sharp(filePath)
    .resize(edge, edge, {fit: 'inside'})
    .png()
    .toBuffer();
  return {image, scale: edge / Math.max(width, height)};
}

export async function openNodeRecognizer() {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: path.dirname(LANGUAGE_FILE),
    cacheMethod: 'none',
  });
  return {
    recognizeText: (uri: string) =>
      recognizePage(worker, edge => resizeFile(toPath(uri), edge)),
    close: () => worker.terminate(),
  };
}
