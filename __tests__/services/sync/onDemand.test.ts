import {FAULT_MODES, runWithEachFault} from '@/__tests__/support/faults';
import {joinStore} from '@/__tests__/support/sync/joinStore';
import {createMemoryStore} from '@/__tests__/support/sync/memoryStore';
import {openDevicePair, syncInOrder} from '@/__tests__/support/sync/syncDevice';
import {
  addDevelopedItem,
  listAbsentMedia,
} from '@/__tests__/support/sync/testItems';
import {trashItems} from '@/services/archive/items';
import {untrashItems} from '@/services/archive/trash';
import {fetchOriginals} from '@/services/sync/fetchOriginals';
import {dropOriginals} from '@/services/sync/offloadedMedia';
import {getSyncFix} from '@/services/sync/statusText';
import {setSyncPreferences} from '@/services/sync/syncSettings';
import {attemptSync} from '@/services/sync/syncStatus';

let directory, phone, tablet, item;

beforeEach(async () => {
  ({directory, phone, tablet} = await openDevicePair());
  item = await addDevelopedItem(phone.archive);
  await setSyncPreferences(tablet.archive, {downloadsOnDemand: true});
  await syncInOrder(phone, tablet);
});

const getOriginalPath = () => directory.findPaths('originals')[0];
const fetchItem = (options?) =>
  fetchOriginals(tablet.getServices(), [item.id], options);

test('a sync brings the thumbnail, leaves the original and is up to date', async () => {
  expect(await attemptSync(tablet.getServices())).toMatchObject({
    state: 'upToDate',
  });
  expect(await listAbsentMedia(tablet.archive, item)).toEqual(['originals']);
});

test('an archive that will not fit gets the offer before it fills the device', async () => {
  await setSyncPreferences(tablet.archive, {downloadsOnDemand: false});
  tablet.archive.files.getFreeBytes = async () => 550 * 1024 * 1024 + 1;
  expect(getSyncFix(await attemptSync(tablet.getServices()))).toBe(
    'downloadOnDemand',
  );
});

describe('fetching an original', () => {
  test('puts it on the device', async () => {
    expect(await fetchItem()).toBeNull();
    expect(await listAbsentMedia(tablet.archive, item)).toEqual([]);
  });

  test('waits for a cloud that has only started its download', async () => {
    directory.placeholderPaths.add(getOriginalPath());
    tablet.beforeCall = name =>
      name === 'listDirectory' && directory.placeholderPaths.clear();
    expect(await fetchItem()).toBeNull();
  });

  test('uses mobile data only on request', async () => {
    tablet.networkType = 'mobile';
    expect(await fetchItem()).toBe('needsWifi');
    expect(await fetchItem({allowsMobileData: true})).toBeNull();
  });

  test('refuses a torn copy', async () => {
    directory.set(getOriginalPath(), 'torn');
    expect(await fetchItem()).toBe('notInStore');
  });
});

describe('dropping originals', () => {
  beforeEach(() => fetchItem());

  async function listDroppedMedia({archive, store}) {
    await dropOriginals(archive, store);
    return listAbsentMedia(archive, item);
  }

  test('removes one that was downloaded', async () => {
    expect(await listDroppedMedia(tablet)).toEqual(['originals']);
  });

  test('keeps one that this device added', async () => {
    expect(await listDroppedMedia(phone)).toEqual([]);
  });

  test('keeps one whose stored copy has the right size and other content', async () => {
    directory.set(
      getOriginalPath(),
      directory.get(getOriginalPath()).toUpperCase(),
    );
    expect(await listDroppedMedia(tablet)).toEqual([]);
  });

  test('keeps one that the cloud has not received', async () => {
    const getStatus = async paths => ({pauseReason: null, pendingPaths: paths});
    expect(
      await listDroppedMedia({...tablet, store: {...tablet.store, getStatus}}),
    ).toEqual([]);
  });

  test('keeps one that another device may be deleting for good', async () => {
    await trashItems(tablet.archive, [item.id]);
    await untrashItems(tablet.archive, [item.id]);
    expect(await listDroppedMedia(tablet)).toEqual([]);
  });

  test.each(FAULT_MODES)('loses nothing when a call fails %s', mode =>
    runWithEachFault(mode, {
      async arrange(services, injectInto) {
        const store = injectInto(
          createMemoryStore(directory, services.archive.files),
        );
        await joinStore(services, store);
        return store;
      },
      act: ({archive}, store) => dropOriginals(archive, store),
      assert: async services =>
        expect(await fetchOriginals(services, [item.id])).toBeNull(),
    }),
  );
});
