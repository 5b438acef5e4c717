/** A feed Board as a series of images: the Board, then each plate. */

import {shareZipOfItems} from '@/services/export/exportSelection';
import type {ShareOptions} from '@/services/export/shareTemporaryFile';
import {runWithTemporaryUri} from '@/services/export/temporaryUri';
import type {ExportServices, ExportSummary} from '@/services/export/writeItems';
import {planBytes} from '@/services/export/writePlan';
import type {Services} from '@/services/services';
import {joinUri} from '@/utils/uri';

import {getExportContent, type BoardContent} from '../boardContent';
import {getBoardFileStem, getBoardFormat} from '../boardDescription';
import {formatPlateNumber} from '../layout/captions';
import {layOutCarousel} from '../layout/feed';
import {createPlates} from '../layout/plates';
import {captureFeedImages, type FeedOptions} from './feedImages';
import type {RenderServices} from './renderPlate';

/** Calls `writeImage` for each image in order, once all exist. The Board's is 00. */
async function writeCarousel(
  services: RenderServices,
  {board, items, drawingIds}: BoardContent,
  options: FeedOptions,
  writeImage: (uri: string, name: string) => Promise<void>,
): Promise<ExportSummary> {
  const {files} = services.archive;
  const pages = layOutCarousel(board, createPlates(board, items, drawingIds));
  const capturedUris = await captureFeedImages(
    services,
    {format: getBoardFormat(board), pages},
    options,
  );

  await runWithTemporaryUri(services.archive, async directoryUri => {
    await files.createDirectory(directoryUri);
    for (const [index, capturedUri] of capturedUris.entries()) {
      const name = `${getBoardFileStem(board)}-${formatPlateNumber(index)}.jpg`;
      const uri = joinUri(directoryUri, name);
      await files.move(capturedUri, uri);
      await writeImage(uri, name);
    }
  });
  return {exportedCount: capturedUris.length, skipped: []};
}

export async function shareCarousel(
  services: ExportServices<'videos' | 'shareFile'>,
  boardId: string,
  options: FeedOptions & ShareOptions,
): Promise<ExportSummary> {
  const {files} = services.archive;
  const content = await getExportContent(services, boardId);
  const zipName = `${getBoardFileStem(content.board, 'carousel')}.zip`;
  return shareZipOfItems(services, {name: zipName, itemIds: []}, options, zip =>
    writeCarousel(services, content, options, async (uri, name) =>
      zip.writeFile(name, planBytes(await files.readBytes(uri))),
    ),
  );
}

/** The caller holds the permission to add to the library. */
export async function saveCarousel(
  services: Services<'images' | 'videos' | 'photoLibrary'>,
  boardId: string,
  options: FeedOptions,
): Promise<ExportSummary> {
  const content = await getExportContent(services, boardId);
  return writeCarousel(services, content, options, uri =>
    services.device.photoLibrary.saveFile(uri),
  );
}
