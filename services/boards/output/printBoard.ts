import {MIN_SHARP_PPI} from '@/constants/boardFormats';
import type {OutgoingFile} from '@/services/export/shareTemporaryFile';
import type {Services} from '@/services/services';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';

import type {BoardContent} from '../boardContent';
import {getBoardFileStem, getBoardTitle} from '../boardDescription';
import {layOutBoard} from '../layout/layOutBoard';
import {listPictures} from '../layout/page';
import {embedPictures} from './embedPictures';
import {getPrintSize, paintHtml} from './paintHtml';
import {encodePrintPictures} from './printPictures';
import {assertExportable} from './renderPlate';
import {runPainter} from './runPainter';

/** Leaves room for fonts and text under the 40 MB limit on a PDF. */
const MAX_PICTURE_BYTES = 38_000_000;

/** A PDF of exactly `content`, in any format. A feed's pixels become points. */
export async function printBoard(
  services: Services<'images' | 'videos' | 'printer'>,
  {board, items, drawingIds}: Omit<BoardContent, 'id'>,
  options: JobOptions,
): Promise<OutgoingFile> {
  const {archive, device} = services;
  const layout = layOutBoard(board, items, drawingIds);
  const pictures = listPictures(layout);
  await assertExportable(archive, pictures);

  const limits = {
    maxPpi: Math.max(layout.format.ppi, MIN_SHARP_PPI),
    maxBytes: MAX_PICTURE_BYTES,
  };
  async function printText() {
    const fonts = await device.printer.readFonts();
    const html = paintHtml(layout, {title: getBoardTitle(board), fonts});
    return device.printer.printToPdf(html, getPrintSize(layout));
  }
  const printing = runPainter(archive, printText, options.signal);
  const encoding = encodePrintPictures(services, pictures, limits, options);
  // Both settle first, so that no progress is reported after a failure.
  await Promise.allSettled([printing, encoding]);
  const [jpegs, uri] = await Promise.all([encoding, printing]);

  const printedPdf = await archive.files.readBytes(uri);
  const pdf = await embedPictures(printedPdf, layout, jpegs);
  throwIfCancelled(options.signal);
  await archive.files.write(uri, pdf);
  return {
    uri,
    name: `${getBoardFileStem(board)}.pdf`,
    mimeType: 'application/pdf',
  };
}
