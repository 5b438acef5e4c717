import {FAULT_MODES, runWithEachFault} from '@/__tests__/support/faults';
import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {commitChanges} from '@/services/archive/commitChanges';
import {getItem, getItems, trashItems} from '@/services/archive/items';
import {insertRecord} from '@/services/archive/recordEdits';
import {
  countTrashedItems,
  deleteItemsNow,
  listTrashedItems,
  untrashItems,
} from '@/services/archive/trash';
import {purgeExpiredRecords} from '@/services/archive/trashExpiry';
import {listOrphanedFiles} from '@/services/intake/orphanedFiles';
import {getMediaDirectoryUri} from '@/services/media/mediaFiles';
import {listItemIds} from '@/services/search/timeline';

const DAY_MS = 86_400_000;
const FIRST_PAGE = {offset: 0, limit: 10};

async function listOriginalNames({files}) {
  const names = await files.listNames(getMediaDirectoryUri(files, 'originals'));
  return names.sort();
}

describe('a deleted item', () => {
  let nowMs;
  let archive;
  let item;

  beforeEach(async () => {
    nowMs = Date.parse('2026-05-14T10:00:00.000Z');
    ({archive} = await openTestServices({getTime: () => nowMs}));
    item = await addTestItem(archive);
    await trashItems(archive, [item.id]);
  });

  test('counts down its remaining days', async () => {
    nowMs += 10.5 * DAY_MS;
    expect(await listTrashedItems(archive, FIRST_PAGE)).toMatchObject([
      {item: {id: item.id}, remainingDays: 20},
    ]);
  });

  test('returns to the results when restored', async () => {
    await untrashItems(archive, [item.id]);
    expect(await listItemIds(archive, {})).toEqual([item.id]);
    expect(await countTrashedItems(archive)).toBe(0);
  });

  test('is kept until 30 days have passed', async () => {
    nowMs += 30 * DAY_MS - 1;
    await purgeExpiredRecords(archive);
    expect(await countTrashedItems(archive)).toBe(1);
  });

  async function purgeAfterDays(...dayCounts: number[]) {
    for (const dayCount of dayCounts) {
      nowMs += dayCount * DAY_MS;
      await purgeExpiredRecords(archive);
    }
  }

  test('is kept on the day that the clock jumps 40 days', async () => {
    await purgeAfterDays(40, 0.9);
    expect(await countTrashedItems(archive)).toBe(1);
  });

  test('gets a new day of grace when a corrected clock jumps again', async () => {
    await purgeAfterDays(40, -40, 45);
    expect(await countTrashedItems(archive)).toBe(1);
  });

  test('loses its record and files when it is still due a day later', async () => {
    await purgeAfterDays(30, 1);
    expect(await getItem(archive, item.id)).toBeNull();
    expect(await listOriginalNames(archive)).toEqual([]);
  });

  test('has 30 days from when this device saw the deletion', async () => {
    nowMs += 90 * DAY_MS;
    const syncedItem = {...(await getItem(archive, item.id)), id: 'synced'};
    await commitChanges(archive, 'sync', () => [
      {previous: null, next: syncedItem},
    ]);

    await purgeAfterDays(0, 1);

    expect(await listTrashedItems(archive, FIRST_PAGE)).toMatchObject([
      {item: {id: 'synced'}, remainingDays: 29},
    ]);
  });

  test('survives Delete now if it was restored first', async () => {
    await untrashItems(archive, [item.id]);
    await deleteItemsNow(archive, [item.id]);
    expect(await listItemIds(archive, {})).toEqual([item.id]);
  });

  test('leaves a file that another item names', async () => {
    await insertRecord(archive, {...item, id: 'copy'});
    await deleteItemsNow(archive, [item.id]);
    expect(await listOriginalNames(archive)).toEqual([item.fileName]);
  });
});

test.each(FAULT_MODES)(
  'emptying the trash leaves no stray file or revived item when a call fails %s',
  mode =>
    runWithEachFault(mode, {
      arrange: async ({archive}) => {
        const keptId = (await addTestItem(archive)).id;
        const trashedIds = [
          (await addTestItem(archive)).id,
          (await addTestItem(archive)).id,
        ];
        await trashItems(archive, trashedIds);
        return {keptId, trashedIds};
      },
      act: ({archive}, {trashedIds}) => deleteItemsNow(archive, trashedIds),
      assert: async ({archive}, {keptId, trashedIds}, outcome) => {
        // Launch recovers unknown originals, perhaps before the purge has run.
        expect(await listOrphanedFiles(archive)).toEqual([]);
        await purgeExpiredRecords(archive);

        const remainingItems = await getItems(archive, [keptId, ...trashedIds]);
        expect(await listOriginalNames(archive)).toEqual(
          remainingItems.map(item => item.fileName).sort(),
        );
        expect(await listItemIds(archive, {})).toEqual([keptId]);
        if (outcome.status === 'fulfilled')
          expect(remainingItems).toHaveLength(1);
      },
    }),
);
