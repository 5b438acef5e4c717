/** Serves the WebAssembly builds that stand-ins load on first use. */

import {readFile} from 'node:fs/promises';
import path from 'node:path';

import type {LoopbackHandler} from './handler';

const NODE_MODULES = path.resolve(__dirname, '../../node_modules');

const VENDOR_FILES = [
  '@journeyapps/wa-sqlite/dist/wa-sqlite.mjs',
  '@journeyapps/wa-sqlite/dist/wa-sqlite.wasm',
  '@journeyapps/wa-sqlite/src/FacadeVFS.js',
  '@journeyapps/wa-sqlite/src/VFS.js',
  '@journeyapps/wa-sqlite/src/examples/AccessHandlePoolVFS.js',
  '@journeyapps/wa-sqlite/src/sqlite-api.js',
  '@journeyapps/wa-sqlite/src/sqlite-constants.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'canvaskit-wasm/bin/full/canvaskit.js',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'libheif-js/libheif-wasm/libheif-bundle.js',
  'pdfjs-dist/build/pdf.min.mjs',
  'pdfjs-dist/build/pdf.worker.min.mjs',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js/dist/worker.min.js',
];

const CONTENT_TYPES: Record<string, string> = {
  '.gz': 'application/gzip',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
  '.wasm': 'application/wasm',
};

export const handleVendorRequest: LoopbackHandler = async (
  _request,
  response,
  url,
) => {
  const name = path.basename(url.pathname);
  const file = VENDOR_FILES.find(entry => path.basename(entry) === name);
  if (!file) {
    response.writeHead(404).end();
    return;
  }
  const content = await readFile(path.join(NODE_MODULES, file));
  response
    .writeHead(200, {'Content-Type': CONTENT_TYPES[path.extname(name)]})
    .end(content);
};
