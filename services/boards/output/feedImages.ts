import type {ImageFile, Size} from '@/services/capabilities/media';
import {throwIfCancelled, type JobOptions} from '@/utils/cancellation';

import {listPictures, type BoardLayout, type BoardPage} from '../layout/page';
import {
  assertExportable,
  renderPlate,
  type RenderServices,
} from './renderPlate';
import {runPainter} from './runPainter';

/** `pictureUris` holds the cropped JPEG of each of the page's pictures. */
export type FeedImage = {page: BoardPage; size: Size; pictureUris: string[]};

export type FeedOptions = JobOptions & {
  /** Paints the image as views and captures them, which takes a screen. */
  captureFeedImage: (image: FeedImage) => Promise<ImageFile>;
};

const FEED_SAMPLING = {scale: 1, quality: 0.95};

/** The URI of a temporary JPEG for each page. */
export async function captureFeedImages(
  services: RenderServices,
  layout: BoardLayout,
  {captureFeedImage, signal, onProgress}: FeedOptions,
): Promise<string[]> {
  const {archive} = services;
  const pictures = listPictures(layout);
  // The first page holds every plate.
  await assertExportable(archive, layout.pages[0]?.pictures ?? []);

  async function capturePage(page: BoardPage) {
    const pictureUris: string[] = [];
    try {
      for (const picture of page.pictures) {
        throwIfCancelled(signal);
        pictureUris.push(
          (await renderPlate(services, picture, FEED_SAMPLING)).uri,
        );
        onProgress?.({
          completed: pictures.indexOf(picture) + 1,
          total: pictures.length,
        });
      }
      const image = {page, size: layout.format.size, pictureUris};
      const captureFile = async () => (await captureFeedImage(image)).uri;
      return await runPainter(archive, captureFile, signal);
    } finally {
      for (const uri of pictureUris) await archive.files.remove(uri);
    }
  }

  const uris: string[] = [];
  for (const page of layout.pages) uris.push(await capturePage(page));
  return uris;
}
