import {
  listMediaNames,
  openCameraServices,
  shootAndDevelop,
} from '@/__tests__/support/cameraServices';
import {drawJpeg} from '@/__tests__/support/pixels';
import {getItem, updateItems} from '@/services/archive/items';
import {getMediaUri, getThumbnailFile} from '@/services/media/mediaFiles';
import {getDisplayEdge} from '@/services/pictures/displayCopy';
import {readImageSize} from '@/services/pictures/readImageSize';
import {runPendingSteps} from '@/tasks/taskRunner';
import {thumbnailTask} from '@/tasks/thumbnailTask';
import {limitSize} from '@/utils/imageSize';

let services;

beforeEach(async () => {
  services = await openCameraServices();
});

const getThumbnailUri = item =>
  getMediaUri(services.archive.files, getThumbnailFile(item));

async function addPhoto(width, height) {
  return shootAndDevelop(services, {jpeg: await drawJpeg(width, height, '')});
}

async function readThumbnailSize({id}) {
  const item = await getItem(services.archive, id);
  return readImageSize(services.archive.files, getThumbnailUri(item));
}

async function addPanoramaWithSmallThumbnail() {
  const {archive} = services;
  const item = await addPhoto(4000, 500);
  const thumbName = `${item.id}.0123abcd.jpg`;
  await archive.files.remove(getThumbnailUri(item));
  await archive.files.write(
    getThumbnailUri({thumbName}),
    await drawJpeg(560, 70, ''),
  );
  await updateItems(archive, [item.id], {thumbName}, 'background');
  return item;
}

test.each([
  [1200, 900, 560, 420],
  [4000, 500, 2987, 373],
  [400, 4800, 373, 4480],
])(
  'a %i × %i picture has a %i × %i thumbnail',
  async (sourceWidth, sourceHeight, width, height) => {
    const item = await addPhoto(sourceWidth, sourceHeight);
    expect(await readThumbnailSize(item)).toEqual({width, height});
  },
);

describe('the thumbnail task', () => {
  test('enlarges a thumbnail of release 1.0.0', async () => {
    const item = await addPanoramaWithSmallThumbnail();
    await runPendingSteps(thumbnailTask, services);
    expect(await readThumbnailSize(item)).toEqual({width: 2987, height: 373});
  });

  test('removes the file that it replaces', async () => {
    await addPanoramaWithSmallThumbnail();
    await runPendingSteps(thumbnailTask, services);
    expect(await listMediaNames(services, 'thumbnails')).toHaveLength(1);
  });

  test('leaves an item with a sharp thumbnail unchanged', async () => {
    const item = await addPhoto(4000, 500);
    await runPendingSteps(thumbnailTask, services);
    expect(await getItem(services.archive, item.id)).toEqual(item);
  });
});

describe('the size that detail decodes', () => {
  test('keeps over half the width of a long screenshot', () => {
    const size = {width: 1170, height: 14_000};
    expect(limitSize(size, getDisplayEdge(size)).width).toBeGreaterThan(585);
  });

  test('reduces 48 MP to 4096 pixels', () => {
    expect(getDisplayEdge({width: 8064, height: 6048})).toBe(4096);
  });
});
