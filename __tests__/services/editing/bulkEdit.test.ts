import fc from 'fast-check';

import {FAULT_MODES, runWithEachFault} from '@/__tests__/support/faults';
import {
  addTestItem,
  openSampleServices,
  openTestServices,
} from '@/__tests__/support/testServices';
import {TERMS} from '@/constants/vocabulary';
import {getItem, getItems, updateItems} from '@/services/archive/items';
import {BATCH_SIZE} from '@/services/database/batches';
import {applyBulkEdit} from '@/services/editing/bulkEdit';
import {setTerm} from '@/services/editing/termEdits';
import {undoEdits} from '@/services/editing/undo';
import {listItemIds} from '@/services/search/timeline';
import {CancelledError} from '@/utils/cancellation';

function editItems(archive, ids, patch, options?) {
  return applyBulkEdit(
    ids,
    batch => updateItems(archive, batch, patch),
    options,
  );
}

async function readContent(archive, ids) {
  const items = await getItems(archive, ids);
  return items.map(({updatedAt, stamps, versionVector, ...content}) => content);
}

/** Edits one item in bulk, edits it again, then undoes the first edit. */
async function undoAfterLaterEdit(fields, bulkPatch, laterPatch) {
  const {archive} = await openTestServices();
  const {id} = await addTestItem(archive, fields);
  const {undoEntries} = await editItems(archive, [id], bulkPatch);
  await updateItems(archive, [id], laterPatch);
  await undoEdits(archive, undoEntries);
  return getItem(archive, id);
}

test('Undo restores every item exactly, after any edit', async () => {
  const {archive} = await openSampleServices(30);
  const ids = await listItemIds(archive, {});
  const expected = await readContent(archive, ids);
  const fieldPatches = fc.record(
    {
      rating: fc.integer({min: 0, max: 5}),
      favourite: fc.boolean(),
      title: fc.constantFrom(null, 'Town hall'),
      author: fc.constantFrom(null, 'Alvar Aalto'),
      year: fc.constantFrom(null, -447),
      placeName: fc.constantFrom('', 'Oslo'),
      projectIds: fc.constantFrom([], ['project']),
      deletedAt: fc.constant('2026-05-14T10:00:00.000Z'),
    },
    {requiredKeys: []},
  );

  await fc.assert(
    fc.asyncProperty(
      fieldPatches,
      fc.constantFrom(...TERMS),
      fc.boolean(),
      async (fields, term, isSelected) => {
        const {undoEntries} = await editItems(archive, ids, item => ({
          ...fields,
          ...setTerm(item, term.id, isSelected),
        }));
        await undoEdits(archive, undoEntries);
        expect(await readContent(archive, ids)).toEqual(expected);
      },
    ),
    {seed: 3, numRuns: 25},
  );
});

test('Undo keeps a field that was edited since', async () => {
  const item = await undoAfterLaterEdit(
    {year: 1950},
    {year: 1962, rating: 4},
    {rating: 2},
  );
  expect(item).toMatchObject({year: 1950, rating: 2});
});

test('Undo keeps a tag that was added since', async () => {
  const item = await undoAfterLaterEdit(
    {},
    stored => setTerm(stored, 'material.brick', true),
    stored => setTerm(stored, 'concept.light', true),
  );
  expect(item.tags).toEqual([{facet: 'concept', value: 'concept.light'}]);
});

test('Undo keeps a filing that was completed since', async () => {
  const item = await undoAfterLaterEdit(
    {},
    {type: 'element'},
    {category: 'element.roof'},
  );
  expect(item).toMatchObject({type: 'element', category: 'element.roof'});
});

test('a cancelled edit can undo the batches that it committed', async () => {
  const {archive} = await openSampleServices(BATCH_SIZE + 10);
  const ids = await listItemIds(archive, {});
  const controller = new AbortController();

  const {undoEntries, error} = await editItems(
    archive,
    ids,
    {title: 'Zumthor'},
    {
      signal: controller.signal,
      onProgress: ({completed}) => completed > 0 && controller.abort(),
    },
  );
  await undoEdits(archive, undoEntries);

  expect(error).toBeInstanceOf(CancelledError);
  expect(undoEntries).toHaveLength(BATCH_SIZE);
  expect((await getItems(archive, ids)).map(item => item.title)).not.toContain(
    'Zumthor',
  );
});

test.each(FAULT_MODES)(
  'an edit is saved or reported when a call fails %s',
  mode =>
    runWithEachFault(mode, {
      arrange: ({archive}) => addTestItem(archive),
      act: ({archive}, {id}) => editItems(archive, [id], {rating: 5}),
      assert: async ({archive}, {id}, outcome) => {
        const expectedRating = outcome.status === 'fulfilled' ? 5 : 0;
        expect((await getItem(archive, id)).rating).toBe(expectedRating);
      },
    }),
);
