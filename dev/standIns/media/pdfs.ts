import once from 'lodash/once';
import type * as PdfJs from 'pdfjs-dist';

import {files} from '../storage/files';
import {encodeJpeg} from './encodeJpeg';
import {createPdfJsRenderer} from './pdfJsRenderer';

declare const pdfjsLib: typeof PdfJs;

const loadPdfJs = once(async () => {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    const src = '/__dev/vendor/pdf.min.mjs';
    document.head.append(
      Object.assign(script, {type: 'module', src, onload, onerror}),
    );
  });
  pdfjsLib.GlobalWorkerOptions.workerSrc = '/__dev/vendor/pdf.worker.min.mjs';
  return pdfjsLib;
});

export const pdfs = createPdfJsRenderer({
  loadPdfJs,
  readBytes: uri => files.readBytes(uri),
  saveCanvas(canvas, quality) {
    const crop = {x: 0, y: 0, width: canvas.width, height: canvas.height};
    return encodeJpeg(canvas, {crop, quality});
  },
});
