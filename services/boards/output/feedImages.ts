import type {ImageFile, Size} from '@/services/capabilities/media';
import type {JobOptions} from '@/utils/cancellation';

import {
  listPictures,
  type BoardLayout,
  type BoardPage,
  type PlacedPicture,
} from '../layout/page';
import {mapPictures} from './mapPictures';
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
  {captureFeedImage, ...options}: FeedOptions,
): Promise<string[]> {
  const {archive} = services;
  const pictures = listPictures(layout);
  // The first page holds every plate.
  await assertExportable(archive, layout.pages[0]?.pictures ?? []);

  const urisByPicture = new Map<PlacedPicture, string>();
  try {
    await mapPictures(pictures, options, async picture => {
      const {uri} = await renderPlate(services, picture, FEED_SAMPLING);
      urisByPicture.set(picture, uri);
    });
    const imageUris: string[] = [];
    for (const page of layout.pages) {
      const pictureUris = page.pictures.flatMap(
        picture => urisByPicture.get(picture) ?? [],
      );
      const image = {page, size: layout.format.size, pictureUris};
      const captureFile = async () => (await captureFeedImage(image)).uri;
      imageUris.push(await runPainter(archive, captureFile, options.signal));
    }
    return imageUris;
  } finally {
    await Promise.all(
      [...urisByPicture.values()].map(uri => archive.files.remove(uri)),
    );
  }
}
