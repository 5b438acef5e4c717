import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {getItem} from '@/services/archive/items';
import {createShotLocator} from '@/services/intake/capture/shotLocator';

const HELSINKI = {lat: 60.17, lng: 24.94};
const NOWHERE = {lat: null, lng: null};

let archive, locator, nowMs;
beforeEach(async () => {
  nowMs = Date.parse('2026-05-14T09:00:00Z');
  ({archive} = await openTestServices({getTime: () => nowMs}));
  locator = createShotLocator(archive);
});

const receiveFix = (ageSec = 0) =>
  locator.receiveFix({
    ...HELSINKI,
    accuracyMeters: 10,
    timestampMs: nowMs - ageSec * 1000,
  });
const takeShot = () =>
  locator.locateShot(coordinates => addTestItem(archive, coordinates));

test.each([
  [119, HELSINKI],
  [120, NOWHERE],
])('a fix %i s old at the shutter gives %j', async (ageSec, expected) => {
  await receiveFix(ageSec);
  expect(await takeShot()).toMatchObject(expected);
});

test.each([
  [30, HELSINKI],
  [31, NOWHERE],
])('a fix %i s after the shutter gives %j', async (delaySec, expected) => {
  const {id} = await takeShot();
  nowMs += delaySec * 1000;
  await receiveFix();
  expect(await getItem(archive, id)).toMatchObject(expected);
});

test('a stale fix is not attached later', async () => {
  const {id} = await takeShot();
  await receiveFix(600);
  expect(await getItem(archive, id)).toMatchObject(NOWHERE);
});

test('a fix that arrives while the shot is being saved is attached', async () => {
  const [{id}] = await Promise.all([takeShot(), receiveFix()]);
  expect(await getItem(archive, id)).toMatchObject(HELSINKI);
});

test('a failed shot does not keep the fix from the next', async () => {
  await Promise.allSettled([
    locator.locateShot(() => Promise.reject(new Error('takePhoto failed'))),
  ]);
  const {id} = await takeShot();
  await receiveFix();
  expect(await getItem(archive, id)).toMatchObject(HELSINKI);
});
