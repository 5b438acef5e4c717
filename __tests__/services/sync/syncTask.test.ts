import {openDevicePair} from '@/__tests__/support/sync/syncDevice';
import {addDevelopedItem} from '@/__tests__/support/sync/testItems';
import {describeStatus, STATUS_TITLES} from '@/services/sync/statusText';
import {setSyncPreferences} from '@/services/sync/syncSettings';
import {changeSyncLocation, startSyncTask} from '@/tasks/syncTask';

const AFTER_DEBOUNCE_MS = 2000;

let directory, phone, task, statusText, networkType, networkListener;

beforeEach(async () => {
  jest.useFakeTimers();
  ({directory, phone} = await openDevicePair());
  await changeSyncLocation(phone.archive, {id: 'test', name: 'iCloud Drive'});
  networkType = 'wifi';
  const network = {
    getType: async () => networkType,
    subscribeToType(listener) {
      networkListener = listener;
      return () => {};
    },
  };
  task = startSyncTask(
    {
      archive: phone.archive,
      device: {network, syncProviders: [{openStore: () => phone.store}]},
    },
    {
      onMediaArrived: () => {},
      onStatus(status) {
        statusText = `${STATUS_TITLES[status.state]}: ${describeStatus(status, 'icloud')}`;
      },
    },
  );
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  task.stopTask();
  jest.useRealTimers();
});

async function captureItem() {
  await addDevelopedItem(phone.archive);
  await jest.advanceTimersByTimeAsync(AFTER_DEBOUNCE_MS);
}

async function setNetworkType(type) {
  networkType = type;
  networkListener(type);
  await jest.advanceTimersByTimeAsync(0);
}

test('a change is synced without being asked for', async () => {
  await captureItem();
  expect(directory.findPaths('records/')).toHaveLength(1);
  expect(statusText).toMatch(
    /^Up to date: Saved to iCloud Drive at \d\d:\d\d\.$/,
  );
});

test('the status is not Up to date while a change waits', async () => {
  await addDevelopedItem(phone.archive);
  expect(statusText).toMatch(/^Syncing:/);
});

test.each([
  ['full', 'iCloud Drive is full.'],
  ['offline', 'You are offline.'],
  [
    'signed out',
    'You are signed out of your cloud storage. Sign in, or reconnect it.',
  ],
  ['folder gone', 'Spolia’s folder in iCloud Drive is gone.'],
])(
  'a store that is %s pauses with its reason and a count',
  async (mode, message) => {
    phone.mode = mode;
    await captureItem();
    expect(statusText).toBe(
      `Syncing paused: ${message} 1 reference is only on this device.`,
    );
  },
);

test('a network event resumes a paused sync', async () => {
  await setNetworkType('none');
  await captureItem();
  await setNetworkType('wifi');
  expect(statusText).toMatch(/^Up to date/);
});

test('the timer resumes a sync once space has been freed', async () => {
  phone.mode = 'full';
  await captureItem();
  phone.mode = 'normal';
  await jest.advanceTimersByTimeAsync(30_000);
  expect(statusText).toMatch(/^Up to date/);
});

test('a reference that the cloud refuses after the write is only on this device', async () => {
  phone.store.getStatus = async paths => ({
    pauseReason: paths.length > 0 ? 'full' : null,
    pendingPaths: paths,
  });
  await captureItem();
  expect(statusText).toBe(
    'Syncing paused: iCloud Drive is full. 1 reference is only on this device.',
  );
});

test('files that the cloud is still uploading count as syncing', async () => {
  phone.store.getStatus = async paths => ({
    pauseReason: null,
    pendingPaths: paths,
  });
  await captureItem();
  expect(statusText).toBe('Syncing: Transferring 3 files…');
});

test('on mobile data a new reference waits for Wi-Fi', async () => {
  await setNetworkType('mobile');
  await captureItem();
  expect(statusText).toBe(
    'Waiting for Wi-Fi: 1 reference is only on this device.',
  );
});

test('mobile data is used once the user allows it', async () => {
  await setSyncPreferences(phone.archive, {allowsMobileData: true});
  await setNetworkType('mobile');
  await captureItem();
  expect(directory.findPaths('originals')).toHaveLength(1);
});

test('nothing is written after disconnecting', async () => {
  await changeSyncLocation(phone.archive, null);
  await captureItem();
  expect(directory.size).toBe(0);
});
