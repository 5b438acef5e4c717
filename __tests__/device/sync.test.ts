import {rmSync} from 'node:fs';

import {Platform} from 'react-native';

import {files} from '@/device/storage/files';
import {syncCapabilities} from '@/device/sync';
import {defineBackgroundSync} from '@/device/sync/backgroundSync';
import {createDocumentTreeProvider} from '@/device/sync/documentTreeProvider';
import {createICloudProvider} from '@/device/sync/icloudProvider';

import {testContract} from '../contracts/contract';
import {networkContract, syncStoreContract} from '../contracts/sync';
import {
  coordinatedFiles,
  placeholderPaths,
} from '../fakes/modules/coordinated-files';
import {documentTree, getTreeDirectory} from '../fakes/modules/document-tree';
import {
  icloudAccount,
  icloudDrive,
  resetICloudAccount,
} from '../fakes/modules/icloud-drive';
import {
  BackgroundTaskResult,
  expireRunningTasks,
  runRegisteredTasks,
} from '../fakes/packages/expo-background-task';
import {setNetworkStateType} from '../fakes/packages/expo-network';

const {network, syncProvider, setBackgroundSyncEnabled} = syncCapabilities;

let store;

test('each platform has its own provider', () => {
  expect(syncProvider.kind).toBe(
    Platform.select({ios: 'icloud', android: 'directory'}),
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

describe('a document tree', () => {
  const provider = createDocumentTreeProvider(documentTree);
  let location;
  const revokeStore = () =>
    rmSync(getTreeDirectory(location.id), {recursive: true});

  beforeEach(async () => {
    location = await provider.chooseLocation();
    store = provider.openStore(location);
  });

  testContract(syncStoreContract, () => ({store, files, revokeStore}));

  test('a cancelled picker gives null', async () => {
    documentTree.pickTree.mockResolvedValueOnce(null);
    expect(await provider.chooseLocation()).toBeNull();
  });

  test('media are hidden from gallery apps', async () => {
    await files.write(`${files.cacheUri}/photo`, 'photo');
    await store.putFile('media/originals/aa/a.jpg', `${files.cacheUri}/photo`);
    expect(await store.getRecord('media/.nomedia')).toBe('');
  });

  test('a write to a removed tree pauses sync', async () => {
    revokeStore();
    await expect(store.putRecord('a.json', '')).rejects.toMatchObject({
      reason: 'directoryGone',
    });
  });

  test('a write without space pauses sync', async () => {
    documentTree.writeText.mockRejectedValueOnce(
      new Error('write failed: ENOSPC (No space left on device)'),
    );
    await expect(store.putRecord('a.json', '')).rejects.toMatchObject({
      reason: 'full',
    });
  });

  test('an incomplete listing pauses sync', async () => {
    documentTree.listDirectory.mockRejectedValueOnce(
      Object.assign(new Error(), {code: 'ERR_LISTING_INCOMPLETE'}),
    );
    await expect(store.listDirectory('records')).rejects.toMatchObject({
      reason: 'offline',
    });
  });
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

  test('does not run once it is disabled', async () => {
    await setBackgroundSyncEnabled(false);
    expect(await runRegisteredTasks()).toEqual([]);
  });

  test('is aborted when its time expires', async () => {
    runSync.mockImplementationOnce(
      signal =>
        new Promise(resolve => signal.addEventListener('abort', resolve)),
    );
    const results = runRegisteredTasks();
    expireRunningTasks();
    expect(await results).toEqual([BackgroundTaskResult.Success]);
  });

  test('reports a failure to the system', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    runSync.mockRejectedValueOnce(new Error('The database is locked'));
    expect(await runRegisteredTasks()).toEqual([BackgroundTaskResult.Failed]);
  });
});
