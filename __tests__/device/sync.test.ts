import {AppState, Platform} from 'react-native';

import {files} from '@/device/storage/files';
import {syncCapabilities} from '@/device/sync';
import {defineBackgroundSync} from '@/device/sync/backgroundSync';
import {createICloudProvider} from '@/device/sync/icloudProvider';

import {testContract} from '../contracts/contract';
import {networkContract, syncStoreContract} from '../contracts/sync';
import {
  coordinatedFiles,
  placeholderPaths,
} from '../fakes/modules/coordinated-files';
import {
  icloudAccount,
  icloudDrive,
  resetICloudAccount,
} from '../fakes/modules/icloud-drive';
import {
  BackgroundTaskResult,
  runRegisteredTasks,
} from '../fakes/packages/expo-background-task';
import {setNetworkStateType} from '../fakes/packages/expo-network';
import {allowLoggedErrors} from '../support/loggedErrors';

const {network, syncProviders, setBackgroundSyncEnabled} = syncCapabilities;

let store;

test('iOS offers iCloud Drive first, and both platforms a directory', () => {
  expect(syncProviders.map(provider => provider.kind)).toEqual(
    Platform.select({ios: ['icloud', 'directory'], android: ['directory']}),
  );
});

describe('iCloud Drive', () => {
  const provider = createICloudProvider(icloudDrive, coordinatedFiles);
  const revokeStore = () => (icloudAccount.identityToken = null);

  beforeEach(async () => {
    resetICloudAccount();
    store = provider.openStore(await provider.chooseLocation());
  });

  testContract(syncStoreContract, () => ({store, files, revokeStore}));

  test('setting up while signed out says what to do', async () => {
    revokeStore();
    await expect(provider.chooseLocation()).rejects.toThrow(
      /^Sign in to iCloud/,
    );
  });

  test('a write after signing out pauses sync', async () => {
    revokeStore();
    await expect(store.putRecord('a.json', '')).rejects.toMatchObject({
      reason: 'signedOut',
    });
  });

  test('another account counts as signed out', async () => {
    icloudAccount.identityToken = 'second-account';
    expect(await store.getStatus([])).toMatchObject({pauseReason: 'signedOut'});
  });

  test('reading a placeholder starts its download', async () => {
    await store.putRecord('a.json', '{}');
    placeholderPaths.add(
      `${icloudAccount.containerDirectory}/Documents/a.json`,
    );
    expect(await store.getRecord('a.json')).toBeNull();
    expect(await store.getRecord('a.json')).toBe('{}');
  });

  test('an evicted file becomes a placeholder', async () => {
    await store.putRecord('media/a.jpg', 'photo');
    await store.evictFile('media/a.jpg');
    expect(placeholderPaths).toContain(
      `${icloudAccount.containerDirectory}/Documents/media/a.jpg`,
    );
  });

  test.each([
    ['pending', null],
    ['quotaExceeded', 'full'],
    ['serverUnavailable', 'offline'],
  ])(
    'the upload state %s gives the pause reason %s',
    async (uploadState, pauseReason) => {
      await store.putRecord('a.json', '{}');
      icloudAccount.uploadState = uploadState;
      expect(await store.getStatus(['a.json', 'removed.json'])).toEqual({
        pauseReason,
        pendingPaths: ['a.json'],
      });
    },
  );
});

describe('network', () => {
  const STATE_TYPES = {wifi: 'WIFI', mobile: 'CELLULAR', none: 'NONE'};

  testContract(networkContract, () => ({
    network,
    setNetworkType: type => setNetworkStateType(STATE_TYPES[type]),
  }));

  test('a subscriber hears changes until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = network.subscribeToType(listener);
    setNetworkStateType('ETHERNET');
    unsubscribe();
    setNetworkStateType('NONE');
    expect(listener.mock.calls).toEqual([['wifi']]);
  });
});

describe('background sync', () => {
  const runSync = jest.fn();

  beforeEach(() => {
    defineBackgroundSync(runSync);
    return setBackgroundSyncEnabled(true);
  });

  afterEach(() => jest.useRealTimers());

  /** The signal of a sync that has run for nine minutes without finishing. */
  function runLongSync(appState: string) {
    jest.useFakeTimers();
    AppState.currentState = appState;
    runSync.mockReturnValueOnce(new Promise(() => {}));
    runRegisteredTasks();
    jest.advanceTimersByTime(9 * 60_000);
    return runSync.mock.lastCall[0];
  }

  test('does not run once it is disabled', async () => {
    await setBackgroundSyncEnabled(false);
    expect(await runRegisteredTasks()).toEqual([]);
  });

  test('is aborted by its own timeout', () => {
    expect(runLongSync('background').aborted).toBe(true);
  });

  test('continues past the timeout once the user has opened the app', () => {
    expect(runLongSync('active').aborted).toBe(false);
  });

  test('reports a failure to the system', async () => {
    allowLoggedErrors(/Background sync failed/);
    runSync.mockRejectedValueOnce(new Error('The database is locked'));
    expect(await runRegisteredTasks()).toEqual([BackgroundTaskResult.Failed]);
  });
});
