import {setTimeout as delay} from 'node:timers/promises';

import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {subscribeToChanges, type Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import {getItem, trashItems, updateItems} from '@/services/archive/items';
import {getSettings} from '@/services/database/settingsRecord';
import {placeNameTask} from '@/tasks/placeNameTask';
import {runPendingSteps, startTask} from '@/tasks/taskRunner';
import * as cancellation from '@/utils/cancellation';

import {addTestItem, openTestServices} from '../../support/testServices';

const OPERA_HOUSE = {lat: 59.907512, lng: 10.753128};
const QUICK_TASK = {...placeNameTask, retryDelayMs: 20};
const waitUnlessAborted = jest.spyOn(cancellation, 'waitUnlessAborted');

let archive: Archive;
let nowMs: number;
const reverseGeocode = jest.fn();

beforeEach(async () => {
  nowMs = Date.parse('2026-05-14T10:00:00Z');
  ({archive} = await openTestServices({getTime: () => nowMs}));
  waitUnlessAborted.mockReset().mockResolvedValue();
  reverseGeocode
    .mockReset()
    .mockResolvedValue({locality: 'Oslo', country: 'Norway'});
});

const getServices = () => ({
  archive,
  device: {reverseGeocode, network: {getType: async () => 'wifi'}},
});
const runOnce = () => runPendingSteps(placeNameTask, getServices());
const getPlaceName = async (id: string) =>
  (await getItem(archive, id)).placeName;

function waitForBackgroundWrite() {
  return new Promise<void>(resolve => {
    subscribeToChanges(
      archive,
      (_changes, origin) => origin === 'background' && resolve(),
    );
  });
}

function runDuringLookup(action: () => Promise<unknown>) {
  reverseGeocode.mockImplementation(async () => {
    await action();
    return {locality: 'Oslo', country: 'Norway'};
  });
  return runOnce();
}

function disablePlace() {
  return commitChanges(archive, 'user', async tx => {
    const previous = await getSettings(tx);
    return [{previous, next: {...previous, disabledFields: ['place']}}];
  });
}

test('only coordinates rounded to two decimals are sent', async () => {
  await addTestItem(archive, OPERA_HOUSE);
  await runOnce();
  expect(reverseGeocode.mock.calls).toEqual([[{lat: 59.91, lng: 10.75}]]);
});

test('a name is stamped as background work', async () => {
  const {id} = await addTestItem(archive, OPERA_HOUSE);
  nowMs += 60_000;
  await runOnce();
  expect(await getItem(archive, id)).toMatchObject({
    placeName: 'Oslo, Norway',
    updatedAt: '2026-05-14T10:00:00.000Z',
  });
});

test('a later item nearby is named from the cache', async () => {
  await addTestItem(archive, OPERA_HOUSE);
  await runOnce();
  const {id} = await addTestItem(archive, {lat: 59.9149, lng: 10.7451});
  await runOnce();
  expect(await getPlaceName(id)).toBe('Oslo, Norway');
  expect(reverseGeocode).toHaveBeenCalledTimes(1);
});

test.each([
  [6, 1],
  [8, 2],
])(
  '%i days after an empty answer, %i lookups were made',
  async (dayCount, expected) => {
    reverseGeocode.mockResolvedValue(null);
    await addTestItem(archive, OPERA_HOUSE);
    await runOnce();
    nowMs += dayCount * 86_400_000;
    await runOnce();
    expect(reverseGeocode).toHaveBeenCalledTimes(expected);
  },
);

test('lookups are spaced by the request interval', async () => {
  await addTestItem(archive, OPERA_HOUSE);
  await addTestItem(archive, {lat: 60.17, lng: 24.94});
  await runOnce();
  expect(waitUnlessAborted.mock.calls.map(([delayMs]) => delayMs)).toEqual([
    1500, 1500,
  ]);
});

test.each(['Bjørvika', ''])(
  'the name %j from the user is kept',
  async placeName => {
    const {id} = await addTestItem(archive, {...OPERA_HOUSE, placeName});
    await addTestItem(archive, OPERA_HOUSE);
    await runOnce();
    expect(await getPlaceName(id)).toBe(placeName);
  },
);

test('a name typed during the lookup is kept', async () => {
  const {id} = await addTestItem(archive, OPERA_HOUSE);
  await runDuringLookup(() =>
    updateItems(archive, [id], {placeName: 'Bjørvika'}),
  );
  expect(await getPlaceName(id)).toBe('Bjørvika');
});

test('an item deleted during the lookup is not written', async () => {
  const {id} = await addTestItem(archive, OPERA_HOUSE);
  await runDuringLookup(() => trashItems(archive, [id]));
  expect(await getPlaceName(id)).toBeNull();
});

test('switching Place off stops the remaining lookups', async () => {
  await addTestItem(archive, OPERA_HOUSE);
  await addTestItem(archive, {lat: 60.17, lng: 24.94});
  await runDuringLookup(disablePlace);
  await runOnce();
  expect(reverseGeocode).toHaveBeenCalledTimes(1);
});

test('the task retries a new item after a failed lookup', async () => {
  allowLoggedErrors(/Network unavailable/);
  reverseGeocode.mockRejectedValueOnce(new Error('Network unavailable'));
  const {stopTask} = startTask(QUICK_TASK, getServices());
  // The write can come before `addTestItem` resolves.
  const backgroundWrite = waitForBackgroundWrite();
  const {id} = await addTestItem(archive, OPERA_HOUSE);
  await backgroundWrite;
  stopTask();
  expect(await getPlaceName(id)).toBe('Oslo, Norway');
});

test('a stopped task sends nothing', async () => {
  await addTestItem(archive, OPERA_HOUSE);
  const {stopTask} = startTask(QUICK_TASK, getServices());
  stopTask();
  await delay(3 * QUICK_TASK.retryDelayMs);
  expect(reverseGeocode).not.toHaveBeenCalled();
});
