import {
  openCameraServices,
  shootAndDevelop,
} from '@/__tests__/support/cameraServices';
import {drawPlan, SHEET_SIZE} from '@/__tests__/support/drawings';
import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {drawJpeg} from '@/__tests__/support/pixels';
import {createRandom} from '@/dev/sample/random';
import {analyseItems} from '@/services/analysis/analyseItems';
import {subscribeToChanges} from '@/services/archive/archive';
import {getItem, purgeItems, trashItems} from '@/services/archive/items';
import {listDrawingIds} from '@/services/database/pictureAnalyses';
import {pictureAnalyses} from '@/services/database/schema/analysis';
import {getMediaUri, getThumbnailFile} from '@/services/media/mediaFiles';
import {adjustItem} from '@/services/pictures/develop';
import {analysisTask} from '@/tasks/analysisTask';
import {runPendingSteps} from '@/tasks/taskRunner';

let services;
let item;

async function shootGreenWall() {
  const jpeg = await drawJpeg(
    40,
    30,
    '<rect width="40" height="30" fill="green"/>',
  );
  return shootAndDevelop(services, {jpeg});
}

beforeEach(async () => {
  services = await openCameraServices();
  item = await shootGreenWall();
});

const getThumbnailUri = () =>
  getMediaUri(services.archive.files, getThumbnailFile(item));

/** Returns each stored row's colours. */
async function runAnalysis(waitUntilIdle = async () => {}) {
  await runPendingSteps(analysisTask, {...services, waitUntilIdle});
  const rows = await services.archive.db.select().from(pictureAnalyses);
  return rows.map(row => row.colours);
}

test('stores the colours of a developed photo', async () => {
  expect(await runAnalysis()).toEqual([['green']]);
});

test('leaves the record unchanged', async () => {
  await runAnalysis();
  expect(await getItem(services.archive, item.id)).toEqual(item);
});

test('notifies the screens', async () => {
  const listener = jest.fn();
  subscribeToChanges(services.archive, listener);
  await runAnalysis();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('decodes a picture once', async () => {
  const readPixels = jest.spyOn(services.device.images, 'readPixels');
  await runAnalysis();
  await runAnalysis();
  expect(readPixels).toHaveBeenCalledTimes(1);
});

test('waits for a pause in use before each picture', async () => {
  await shootGreenWall();
  const readPixels = jest.spyOn(services.device.images, 'readPixels');
  const decodeCounts = [];
  await runAnalysis(async () => {
    decodeCounts.push(readPixels.mock.calls.length);
  });
  expect(decodeCounts).toEqual([0, 1]);
});

test('analyses an adjusted photo again', async () => {
  await runAnalysis();
  await adjustItem(services, item, {look: 'mono-grain', edits: null});
  expect(await runAnalysis()).toEqual([['grey']]);
});

test('replaces a row of another analysis version', async () => {
  await runAnalysis();
  await services.archive.db
    .update(pictureAnalyses)
    .set({version: 0, colours: []});
  expect(await runAnalysis()).toEqual([['green']]);
});

test('removes the row of an item that is deleted for good', async () => {
  await runAnalysis();
  await trashItems(services.archive, [item.id]);
  await purgeItems(services.archive, [item.id]);
  expect(await runAnalysis()).toEqual([]);
});

test('analyses a thumbnail that arrives after its record', async () => {
  const {files} = services.archive;
  const bytes = await files.readBytes(getThumbnailUri());
  await files.remove(getThumbnailUri());
  expect(await runAnalysis()).toEqual([]);
  await files.write(getThumbnailUri(), bytes);
  expect(await runAnalysis()).toEqual([['green']]);
});

test('continues past a damaged thumbnail', async () => {
  allowLoggedErrors(/was not analysed/);
  await shootGreenWall();
  await services.archive.files.write(getThumbnailUri(), 'damaged');
  expect(await runAnalysis()).toEqual([['green']]);
});

test('analyseItems finds a drawing without the task', async () => {
  const jpeg = await drawJpeg(...SHEET_SIZE, drawPlan(createRandom(1)));
  const plan = await shootAndDevelop(services, {jpeg});
  const ids = [item.id, plan.id];
  await analyseItems(services, ids);
  expect(await listDrawingIds(services.archive.db, ids)).toEqual([plan.id]);
});
