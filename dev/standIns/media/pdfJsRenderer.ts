/** pdf.js in place of the system's PDF support, in Chromium and in Node. */

import type * as PdfJs from 'pdfjs-dist';

import {
  UnreadablePdfError,
  type ImageFile,
  type PdfRenderer,
  type Size,
} from '@/services/capabilities/media';
import {getLongEdge} from '@/utils/renderScale';

type PdfJsHost = {
  loadPdfJs: () => Promise<typeof PdfJs>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  saveCanvas: (
    canvas: HTMLCanvasElement,
    quality: number,
  ) => Promise<ImageFile>;
};

type CanvasFactory = {
  create(
    width: number,
    height: number,
  ): {canvas: HTMLCanvasElement; context: CanvasRenderingContext2D};
};

function rethrowOpenError(error: unknown): never {
  const isLocked = (error as Error).name === 'PasswordException';
  throw new UnreadablePdfError(isLocked ? 'locked' : 'damaged', error);
}

function getDisplaySize(page: PdfJs.PDFPageProxy): Size {
  const {width, height} = page.getViewport({scale: 1});
  return {width, height};
}

export function createPdfJsRenderer(host: PdfJsHost): PdfRenderer {
  async function readPdf<Result>(
    uri: string,
    read: (pdf: PdfJs.PDFDocumentProxy) => Promise<Result>,
  ) {
    const {getDocument, VerbosityLevel} = await host.loadPdfJs();
    const data = await host.readBytes(uri);
    const task = getDocument({data, verbosity: VerbosityLevel.ERRORS});
    try {
      return await read(await task.promise.catch(rethrowOpenError));
    } finally {
      await task.destroy();
    }
  }

  return {
    countPages: uri => readPdf(uri, async pdf => pdf.numPages),
    getPageSize: (uri, pageIndex) =>
      readPdf(uri, async pdf =>
        getDisplaySize(await pdf.getPage(pageIndex + 1)),
      ),
    renderPage: (uri, pageIndex, {longEdge, quality}) =>
      readPdf(uri, async pdf => {
        const page = await pdf.getPage(pageIndex + 1);
        const scale = longEdge / getLongEdge(getDisplaySize(page));
        const viewport = page.getViewport({scale});
        const {canvas, context} = (pdf.canvasFactory as CanvasFactory).create(
          Math.max(1, Math.round(viewport.width)),
          Math.max(1, Math.round(viewport.height)),
        );
        await page.render({canvasContext: context, viewport}).promise;
        return host.saveCanvas(canvas, quality);
      }),
  };
}
