/** Turns a Board into a PDF or a feed image, ready for the share sheet. */

import type {ImageFile, Size} from '@/services/capabilities/media';
import type {OutgoingFile} from '@/services/export/shareTemporaryFile';
import {assertFreeSpace} from '@/services/media/freeSpace';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import type {Services} from '@/services/services';
import {
  CancelledError,
  throwIfCancelled,
  type JobOptions,
} from '@/utils/cancellation';
import {UserFacingError} from '@/utils/errors';
import {slugifyFileName} from '@/utils/fileNames';

import {getBoardContent} from '../boardContent';
import {getBoardTitle} from '../boardDescription';
import type {BoardDesign} from '../boardDesign';
import {layOutBoard} from '../layout/layOutBoard';
import {listPictures, type BoardLayout, type BoardPage} from '../layout/page';
import {getPrintSize, paintHtml} from './paintHtml';
import {encodePrintPictures} from './printPictures';
import {assertFullFiles, renderPlate} from './renderPlate';

type ExportServices = Services<'images' | 'videos' | 'printer'>;

/** `pictureUris` holds each plate's cropped JPEG, in plate order. */
export type FeedImage = {page: BoardPage; size: Size; pictureUris: string[]};

type ExportOptions = JobOptions & {
  /** Paints the image as views and captures them, which takes a screen. */
  captureFeedImage: (image: FeedImage) => Promise<ImageFile>;
};

/** Leaves room for fonts and text under the 40 MB limit on a PDF. */
const MAX_PICTURE_BYTES = 38_000_000;
const FEED_SAMPLING = {scale: 1, quality: 0.95};
export const PAINT_TIMEOUT_MS = 120_000;

/**
 * Runs a native painter, which cannot be interrupted and may never answer. Its
 * file goes to the temporary directory, so a late one is still swept.
 */
function runPainter(
  {archive}: ExportServices,
  paintFile: () => Promise<string>,
  signal?: AbortSignal,
): Promise<string> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<string>((resolve, reject) => {
    throwIfCancelled(signal);
    signal?.addEventListener('abort', () => reject(new CancelledError()));
    timer = setTimeout(() => {
      reject(
        new UserFacingError(
          'It took too long. Try again, or use fewer photos.',
        ),
      );
    }, PAINT_TIMEOUT_MS);

    const uri = createTemporaryUri(archive);
    paintFile()
      .then(paintedUri => archive.files.move(paintedUri, uri))
      .then(() => resolve(uri), reject);
  }).finally(() => clearTimeout(timer));
}

async function exportPdf(
  services: ExportServices,
  board: BoardDesign,
  layout: BoardLayout,
  options: JobOptions,
): Promise<string> {
  const {printer} = services.device;
  // A B1 is seen from further away.
  const limits = {
    maxPpi: board.format === 'b1' ? 200 : 300,
    maxBytes: MAX_PICTURE_BYTES,
  };
  const html = paintHtml(layout, {
    title: getBoardTitle(board),
    fonts: await printer.readFonts(),
    pictures: await encodePrintPictures(
      services,
      listPictures(layout),
      limits,
      options,
    ),
  });
  const printFile = () => printer.printToPdf(html, getPrintSize(layout));
  return runPainter(services, printFile, options.signal);
}

async function exportFeedImage(
  services: ExportServices,
  page: BoardPage,
  size: Size,
  {captureFeedImage, signal, onProgress}: ExportOptions,
): Promise<string> {
  const pictureUris: string[] = [];
  try {
    for (const picture of page.pictures) {
      throwIfCancelled(signal);
      const {uri} = await renderPlate(services, picture, FEED_SAMPLING);
      pictureUris.push(uri);
      onProgress?.({
        completed: pictureUris.length,
        total: page.pictures.length,
      });
    }
    const captureFile = async () =>
      (await captureFeedImage({page, size, pictureUris})).uri;
    return await runPainter(services, captureFile, signal);
  } finally {
    for (const uri of pictureUris) await services.archive.files.remove(uri);
  }
}

export async function exportBoard(
  services: ExportServices,
  boardId: string,
  options: ExportOptions,
): Promise<OutgoingFile> {
  const content = await getBoardContent(services.archive, boardId);
  if (!content) throw new UserFacingError('This Board has been deleted.');
  const {board, items} = content;
  const layout = layOutBoard(board, items);
  const {kind, size, fileSuffix} = layout.format;
  const [firstPage] = layout.pages;
  if (!firstPage) throw new UserFacingError('Add a photo to the Board first.');
  await assertFullFiles(services.archive, listPictures(layout));
  await assertFreeSpace(services.archive.files);

  const stem = `${slugifyFileName(getBoardTitle(board)) || 'board'}-${fileSuffix}`;
  if (kind === 'feed') {
    const uri = await exportFeedImage(services, firstPage, size, options);
    return {uri, name: `${stem}.jpg`, mimeType: 'image/jpeg'};
  }
  const uri = await exportPdf(services, board, layout, options);
  return {uri, name: `${stem}.pdf`, mimeType: 'application/pdf'};
}
