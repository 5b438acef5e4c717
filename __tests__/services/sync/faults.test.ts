import {FAULT_MODES, runWithEachFault} from '@/__tests__/support/faults';
import {
  createMemoryStore,
  MemoryDirectory,
} from '@/__tests__/support/sync/memoryStore';
import {openSyncDevice} from '@/__tests__/support/sync/syncDevice';
import {
  addDevelopedItem,
  listAllRecords,
} from '@/__tests__/support/sync/testItems';
import {purgeItems} from '@/services/archive/items';
import {serializeRecord} from '@/services/records/recordText';
import {setSyncLocation} from '@/services/sync/syncSettings';
import {attemptSync} from '@/services/sync/syncStatus';

const tabletDirectory = new MemoryDirectory();

beforeAll(async () => {
  const tablet = await openSyncDevice(tabletDirectory);
  await addDevelopedItem(tablet.archive, {id: 'item-received'});
  await tablet.runSync();
});

test.each(FAULT_MODES)(
  'a sync whose Nth call fails %s says so and loses nothing',
  mode =>
    runWithEachFault(mode, {
      async arrange({archive}, injectInto) {
        const directory = new MemoryDirectory();
        tabletDirectory.forEach((text, path) => directory.set(path, text));
        await addDevelopedItem(archive, {id: 'item-sent'});
        await addDevelopedItem(archive, {
          id: 'item-purged',
          deletedAt: '2026-05-14T10:00:00Z',
        });
        await purgeItems(archive, ['item-purged']);
        await setSyncLocation(archive, {id: 'test', name: 'Test'});
        const store = injectInto(createMemoryStore(directory, archive.files));
        const device = {
          syncProviders: [{openStore: () => store}],
          network: {getType: async () => 'wifi'},
        };
        return {directory, device};
      },

      act: ({archive}, {device}) => attemptSync({archive, device}),

      async assert({archive}, {directory, device}, outcome) {
        // A sync that reported success gets no second chance.
        if (outcome.value?.state !== 'upToDate') {
          expect(await attemptSync({archive, device})).toMatchObject({
            state: 'upToDate',
          });
        }
        const records = await listAllRecords(archive);
        const storedTexts = directory
          .findPaths('records/')
          .map(path => directory.get(path));
        expect(records.map(({id}) => id)).toEqual([
          'item-purged',
          'item-received',
          'item-sent',
        ]);
        expect(storedTexts.sort()).toEqual(records.map(serializeRecord).sort());
        expect(directory.findPaths('media/')).toHaveLength(4);
      },
    }),
);
