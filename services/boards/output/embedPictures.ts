/**
 * Places a layout's pictures on its printed pages. They cannot pass through the
 * printer, because Android prints a blank page for HTML of over about 15 MB.
 */

import {listPictures, type BoardLayout} from '../layout/page';

/** `jpegs` holds each picture's cropped file, in order. Each is embedded as it is. */
export async function embedPictures(
  printedPdf: Uint8Array,
  layout: BoardLayout,
  jpegs: Uint8Array[],
): Promise<Uint8Array> {
  const {PDFDocument} = await import('@cantoo/pdf-lib');
  const document = await PDFDocument.load(printedPdf, {updateMetadata: false});
  // A print engine may add a blank last page.
  while (document.getPageCount() > layout.pages.length) {
    document.removePage(layout.pages.length);
  }

  const pictures = listPictures(layout);
  for (const [pageIndex, page] of layout.pages.entries()) {
    const pdfPage = document.getPage(pageIndex);
    for (const picture of page.pictures) {
      const jpeg = jpegs[pictures.indexOf(picture)] as Uint8Array;
      const {frame} = picture;
      // A PDF measures y upwards from the foot of the page.
      const y = pdfPage.getHeight() - frame.y - frame.height;
      pdfPage.drawImage(await document.embedJpg(jpeg), {...frame, y});
    }
  }
  return document.save({useObjectStreams: false});
}
