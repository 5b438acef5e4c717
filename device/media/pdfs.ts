import BitmapDecoder from '@/modules/bitmap-decoder';
import {
  UnreadablePdfError,
  type PdfRenderer,
} from '@/services/capabilities/media';
import {hasErrorCode} from '@/utils/errors';

import {consumeNativeObject, saveJpeg} from './saveJpeg';

function rethrowPdfError(error: unknown): never {
  if (hasErrorCode(error, 'ERR_PDF_LOCKED')) {
    throw new UnreadablePdfError('locked', error);
  }
  if (hasErrorCode(error, 'ERR_PDF_DAMAGED')) {
    throw new UnreadablePdfError('damaged', error);
  }
  throw error;
}

export const pdfs: PdfRenderer = {
  countPages: uri => BitmapDecoder.countPdfPages(uri).catch(rethrowPdfError),
  getPageSize: (uri, pageIndex) =>
    BitmapDecoder.getPdfPageSize(uri, pageIndex).catch(rethrowPdfError),

  async renderPage(uri, pageIndex, {longEdge, quality}) {
    const bitmap = await BitmapDecoder.renderPdfPage(
      uri,
      pageIndex,
      Math.round(longEdge),
    ).catch(rethrowPdfError);
    return consumeNativeObject(bitmap, () => saveJpeg(bitmap, {quality}));
  },
};
