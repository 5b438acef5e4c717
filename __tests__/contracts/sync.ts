import {expect} from 'expect';

import type {FileStore} from '@/services/capabilities/storage';
import type {
  NetworkType,
  SyncCapabilities,
  SyncStore,
} from '@/services/capabilities/sync';

import type {Contract} from './contract';

type StoreSubject = {
  store: SyncStore;
  files: FileStore;
  /** Signs out of the cloud, or removes the chosen directory. */
  revokeStore: () => unknown;
};

export const syncStoreContract: Contract<StoreSubject> = {
  async 'an available store has no pause reason'({store}) {
    expect(await store.getStatus([])).toEqual({
      pauseReason: null,
      pendingPaths: [],
    });
  },

  async 'a missing directory lists as empty'({store}) {
    expect(await store.listDirectory('missing/directory')).toEqual([]);
  },

  async 'a missing file reads as null or false'({store, files}) {
    expect(await store.getRecord('missing.json')).toBeNull();
    expect(
      await store.getFile('missing.jpg', `${files.cacheUri}/missing`),
    ).toBe(false);
  },

  async 'a listing gives directories, and file sizes in bytes'({store}) {
    await store.putRecord('listed/0/a.json', 'Łódź');
    expect(await store.listDirectory('listed')).toMatchObject([
      {name: '0', isDirectory: true},
    ]);
    expect(await store.listDirectory('listed/0')).toMatchObject([
      {name: 'a.json', isDirectory: false, size: 7},
    ]);
  },

  async 'a write replaces a longer file completely'({store}) {
    await store.putRecord('replaced.json', 'a much longer text');
    await store.putRecord('replaced.json', '安藤');
    expect(await store.getRecord('replaced.json')).toBe('安藤');
  },

  async 'a file comes back byte for byte'({store, files}) {
    await files.write(`${files.cacheUri}/sent`, Uint8Array.of(255, 216, 0));
    await store.putFile('media/originals/aa/a.jpg', `${files.cacheUri}/sent`);
    expect(
      await store.getFile(
        'media/originals/aa/a.jpg',
        `${files.cacheUri}/received`,
      ),
    ).toBe(true);
    expect([...(await files.readBytes(`${files.cacheUri}/received`))]).toEqual([
      255, 216, 0,
    ]);
  },

  async 'sending a missing file rejects'({store, files}) {
    await expect(
      store.putFile('media/originals/aa/b.jpg', `${files.cacheUri}/missing`),
    ).rejects.toThrow();
  },

  async 'removing a file twice is accepted'({store}) {
    await store.putRecord('removed/a.json', '');
    await store.removeFile('removed/a.json');
    await store.removeFile('removed/a.json');
    expect(await store.listDirectory('removed')).toEqual([]);
  },

  async 'a revoked store gives a pause reason'({store, revokeStore}) {
    await revokeStore();
    expect((await store.getStatus([])).pauseReason).toMatch(
      /^(signedOut|directoryGone)$/,
    );
  },
};

type NetworkSubject = {
  network: SyncCapabilities['network'];
  setNetworkType: (type: NetworkType) => unknown;
};

export const networkContract: Contract<NetworkSubject> = {
  async 'getType follows the connection'({network, setNetworkType}) {
    for (const type of ['wifi', 'mobile', 'none'] as const) {
      await setNetworkType(type);
      expect(await network.getType()).toBe(type);
    }
  },
};
