import {randomUUID} from 'node:crypto';

import {createPdfJsRenderer} from '@/dev/standIns/media/pdfJsRenderer';
import type {PdfRenderer} from '@/services/capabilities/media';
import type {FileStore} from '@/services/capabilities/storage';

// Loaded outside Jest's sandbox, which cannot load an ES module.
async function loadPdfJs() {
  const {createRequire} = process.getBuiltinModule('node:module');
  return createRequire(__filename)('pdfjs-dist/legacy/build/pdf.mjs');
}

export function createNodePdfs(files: FileStore): PdfRenderer {
  return createPdfJsRenderer({
    loadPdfJs,
    readBytes: uri => files.readBytes(uri),
    async saveCanvas(canvas, quality) {
      const uri = `${files.cacheUri}/${randomUUID()}.jpg`;
      await files.write(uri, await canvas.encode('jpeg', quality * 100));
      return {uri, width: canvas.width, height: canvas.height};
    },
  });
}
