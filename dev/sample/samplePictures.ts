import {
  analysePicture,
  ANALYSIS_EDGE,
} from '@/services/analysis/analysePicture';
import type {ImageFile} from '@/services/capabilities/media';
import {getMediaUri} from '@/services/media/mediaFiles';
import {createThumbnail} from '@/services/pictures/thumbnail';
import type {Item} from '@/services/records/records';
import type {Services} from '@/services/services';

import {createRandom} from './random';
import {drawScene, SCENE_NAMES, type SceneName} from './scenes';

export type SvgRasterizer = (svg: string) => Promise<ImageFile>;

export type SamplePicture = {
  sceneName: SceneName;
  analysis: ReturnType<typeof analysePicture>;
  media: Pick<
    Item,
    'fileName' | 'thumbName' | 'contentHash' | 'width' | 'height'
  >;
};

const SIZES = [
  {width: 1600, height: 1200},
  {width: 1200, height: 1600},
  {width: 1620, height: 1080},
  {width: 1300, height: 1300},
];

/** Draws picture number `index` and stores it with its thumbnail. */
export async function createSamplePicture(
  services: Services<'images'>,
  rasterizeSvg: SvgRasterizer,
  index: number,
): Promise<SamplePicture> {
  const {files} = services.archive;
  const sceneName = SCENE_NAMES[index % SCENE_NAMES.length] as SceneName;
  const size = createRandom(-index - 1).pickOne(SIZES);
  const image = await rasterizeSvg(drawScene(sceneName, index, size));
  const fileName = `sample-${index}.jpg`;
  const uri = getMediaUri(files, {directory: 'originals', name: fileName});
  await files.move(image.uri, uri);
  return {
    sceneName,
    analysis: analysePicture(
      await services.device.images.readPixels(uri, ANALYSIS_EDGE),
    ),
    media: {
      ...size,
      fileName,
      thumbName: await createThumbnail(services, `sample-${index}`, uri),
      contentHash: await files.computeHash(uri),
    },
  };
}
