import {
  openCameraServices,
  shootAndDevelop,
} from '@/__tests__/support/cameraServices';
import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {drawJpeg} from '@/__tests__/support/pixels';
import {addTestItem} from '@/__tests__/support/testServices';
import {photographFacade} from '@/__tests__/support/tiltedPhotos';
import {getItem} from '@/services/archive/items';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';
import {adjustItem} from '@/services/pictures/develop';
import {NO_EDITS} from '@/services/pictures/edits';
import {
  straightenItems,
  undoStraightening,
} from '@/services/straighten/straightenItems';
import {summariseStraightening} from '@/services/straighten/summary';

let jpeg;
let services;
let item;

beforeAll(async () => {
  jpeg = await photographFacade();
});

beforeEach(async () => {
  services = await openCameraServices();
  item = await shootAndDevelop(services, {jpeg});
});

const reloadItem = ({id} = item) => getItem(services.archive, id);
const getOriginalUri = photo =>
  getMediaUri(services.archive.files, getOriginalFile(photo));

async function straightenAndSummarise(items, options = {}) {
  const ids = items.map(({id}) => id);
  return summariseStraightening(await straightenItems(services, ids, options));
}

test('the original is kept', async () => {
  await straightenItems(services, [item.id]);
  const straightened = await reloadItem();
  expect(straightened.fileName).not.toBe(item.fileName);
  expect(
    await services.archive.files.computeHash(getOriginalUri(straightened)),
  ).toBe(item.contentHash);
});

test('the summary gives the reason for each unchanged item', async () => {
  allowLoggedErrors(/was not straightened/);
  const blank = await shootAndDevelop(services, {
    jpeg: await drawJpeg(80, 60, ''),
  });
  const absent = await shootAndDevelop(services);
  await services.archive.files.remove(getOriginalUri(absent));
  const video = await addTestItem(services.archive, {kind: 'video'});
  const damaged = await addTestItem(services.archive);

  expect(
    await straightenAndSummarise([damaged, blank, absent, video, item]),
  ).toBe(
    'Straightened 1 photo. Not changed: 1 with no clear verticals, 1 video, 1 not on this device, 1 that could not be opened',
  );
});

test('a second run changes nothing', async () => {
  await straightenItems(services, [item.id]);
  expect(await straightenAndSummarise([item])).toBe(
    'Straightened no photos. Not changed: 1 already straight',
  );
});

test('Cancel keeps the finished photos and stops', async () => {
  const second = await shootAndDevelop(services, {jpeg});
  const controller = new AbortController();
  const onProgress = ({completed}) => completed === 1 && controller.abort();
  expect(
    await straightenAndSummarise([item, second], {
      signal: controller.signal,
      onProgress,
    }),
  ).toBe('Straightened 1 photo, then stopped');
});

test('a full disk stops the batch', async () => {
  jest.spyOn(services.archive.files, 'getFreeBytes').mockResolvedValue(0);
  expect(await straightenAndSummarise([item])).toBe(
    'Straightened no photos, then stopped. Not enough space',
  );
});

describe('Undo', () => {
  test('restores the earlier crop and look', async () => {
    const cropped = await shootAndDevelop(services, {
      jpeg,
      aspect: '1:1',
      fields: {look: 'faded'},
    });
    const {changes} = await straightenItems(services, [cropped.id]);
    await undoStraightening(services, changes);
    const {edits, look, fileName, thumbName} = cropped;
    expect(changes).toHaveLength(1);
    expect(await reloadItem(cropped)).toMatchObject({
      edits,
      look,
      fileName,
      thumbName,
    });
  });

  test('keeps an adjustment that was made since', async () => {
    const {changes} = await straightenItems(services, [item.id]);
    const edits = {...NO_EDITS, rotation: 90};
    await adjustItem(services, await reloadItem(), {look: null, edits});
    await undoStraightening(services, changes);
    expect((await reloadItem()).edits).toEqual(edits);
  });
});
