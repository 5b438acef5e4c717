import orderBy from 'lodash/orderBy';
import range from 'lodash/range';

import {openSampleServices} from '@/__tests__/support/testServices';
import {getItems, updateItems} from '@/services/archive/items';
import {
  listSectionPage,
  loadGridResults,
  PAGE_SIZE,
} from '@/services/browse/gridItems';
import {SORT_IDS} from '@/services/search/sorts';
import {listItemIds, listItemIdsAround} from '@/services/search/timeline';

let archive;
let allIds;

beforeAll(async () => {
  ({archive} = await openSampleServices(200));
  // One month of more than a page, all with the same capture time.
  const ids = await listItemIds(archive, {});
  await updateItems(archive, ids.slice(30, 130), {
    capturedAt: '2026-02-10T09:00:00',
  });
  allIds = await listItemIds(archive, {});
});

test('results are listed newest first', async () => {
  const times = (await getItems(archive, allIds)).map(item => item.capturedAt);
  expect(times).toHaveLength(200);
  expect(times).toEqual([...times].sort().reverse());
});

test.each(SORT_IDS)(
  'the pages of the %s sort hold every result once, in order',
  async sort => {
    const {sections} = await loadGridResults(archive, {sort});
    const pages = await Promise.all(
      sections.flatMap(({section, itemCount}) =>
        range(Math.ceil(itemCount / PAGE_SIZE)).map(pageIndex =>
          listSectionPage(archive, {sort}, section, pageIndex),
        ),
      ),
    );
    expect(pages.flat().map(item => item.id)).toEqual(
      await listItemIds(archive, {sort}),
    );
  },
);

test.each([
  ['added', item => item.importedAt],
  ['year', item => item.year ?? -Infinity],
  ['rating', item => item.rating],
])('the %s sort is descending, then newest first', async (sort, getKey) => {
  const expectedItems = orderBy(
    await getItems(archive, allIds),
    getKey,
    'desc',
  );
  expect(await listItemIds(archive, {sort})).toEqual(
    expectedItems.map(item => item.id),
  );
});

test('the leading items are the newest matches across months', async () => {
  const query = {text: 'element'};
  const {leadingItems} = await loadGridResults(archive, query);
  expect(leadingItems).toHaveLength(PAGE_SIZE);
  expect(leadingItems.map(item => item.id)).toEqual(
    await listItemIds(archive, query, PAGE_SIZE),
  );
});

describe('listItemIdsAround', () => {
  test.each([0, 1, 29, 80, 199])('centres on result %i', async index => {
    expect(await listItemIdsAround(archive, {}, allIds[index], 3)).toEqual(
      allIds.slice(Math.max(0, index - 3), index + 4),
    );
  });

  test('keeps an item that does not match between the matches', async () => {
    const query = {type: 'graphic'} as const;
    const matchIds = await listItemIds(archive, query);
    const itemId = allIds.slice(100).find(id => !matchIds.includes(id));
    expect(await listItemIdsAround(archive, query, itemId, 200)).toEqual(
      allIds.filter(id => id === itemId || matchIds.includes(id)),
    );
  });

  test('follows the sort', async () => {
    const ids = await listItemIds(archive, {sort: 'year'});
    expect(
      await listItemIdsAround(archive, {sort: 'year'}, ids[100], 90),
    ).toEqual(ids.slice(10, 191));
  });

  test('gives an unknown item no neighbours', async () => {
    expect(await listItemIdsAround(archive, {}, 'absent', 3)).toEqual([
      'absent',
    ]);
  });
});
