import fc from 'fast-check';
import countBy from 'lodash/countBy';

import {
  openSampleServices,
  openTestServices,
} from '@/__tests__/support/testServices';
import {OPTIONAL_FIELDS} from '@/constants/fields';
import {commitChanges} from '@/services/archive/commitChanges';
import {purgeItems, trashItems, updateItems} from '@/services/archive/items';
import {
  deleteProject,
  listProjects,
  renameProject,
} from '@/services/archive/projects';
import {loadGridResults} from '@/services/browse/gridItems';
import {listProjectSummaries} from '@/services/browse/projectSummaries';
import {loadReferenceTree} from '@/services/browse/referenceTree';
import {findRecords} from '@/services/database/recordRows';
import {RECORD_TYPES} from '@/services/records/records';
import {countItemsByMonth, listItemIds} from '@/services/search/timeline';

import {loadReferenceModel} from './referenceModel';
import {ALL_NODE_IDS, setDisabledFields} from './support';

const ITEM_COUNT = 40;
const QUERIES = [
  {},
  {minRating: 3},
  ...['a', 'har', 'timber', 'jorn 19', 'element st', 'renamed'].map(text => ({
    text,
  })),
];

const patches = fc.record(
  {
    type: fc.constantFrom(null, 'building', 'element'),
    category: fc.constantFrom(null, 'building.civic', 'element.openings'),
    value: fc.constantFrom(null, 'element.openings.window'),
    room: fc.constantFrom(null, 'room.atrium'),
    tags: fc.subarray([
      {facet: 'material', value: 'material.timber'},
      {facet: 'concept', value: 'concept.light'},
      {facet: 'keyword', value: 'Harbour'},
    ]),
    author: fc.constantFrom(null, 'Jørn Utzon', 'jorn utzon'),
    note: fc.constantFrom(null, 'Timber harbour'),
    rating: fc.integer({min: 0, max: 5}),
    capturedAt: fc.constantFrom('2019-12-31T23:59:59', '2026-05-01T00:00:00'),
    deletedAt: fc.constant(null),
  },
  {requiredKeys: [], noNullPrototype: true},
);

const OPERATIONS = {
  edit: (archive, {ids, patch}) => updateItems(archive, ids, patch),
  move: (archive, {ids, project}) =>
    updateItems(archive, ids, {projectIds: project ? [project.id] : []}),
  trash: (archive, {ids}) => trashItems(archive, ids),
  purge: (archive, {ids}) => purgeItems(archive, ids),
  switchFields: (archive, {fields}) => setDisabledFields(archive, fields),
  rename: (archive, {project}) =>
    project && renameProject(archive, project.id, `Renamed ${project.id}`),
  deleteProject: (archive, {project}) =>
    project && deleteProject(archive, project.id),
};

const steps = fc.record({
  name: fc.constantFrom('edit', 'edit', ...Object.keys(OPERATIONS)),
  itemIndexes: fc.uniqueArray(fc.nat(ITEM_COUNT - 1), {maxLength: 8}),
  projectIndex: fc.nat(4),
  patch: patches,
  fields: fc.subarray(OPTIONAL_FIELDS),
});

async function openEditedArchive(seed) {
  const {archive} = await openSampleServices(ITEM_COUNT, {
    seed,
    pictureCount: 1,
  });
  const itemIds = await listItemIds(archive, {});
  for (const step of fc.sample(steps, {seed, numRuns: 30})) {
    await OPERATIONS[step.name](archive, {
      ...step,
      ids: step.itemIndexes.map(index => itemIds[index]),
      project: (await listProjects(archive.db))[step.projectIndex],
    });
  }
  return archive;
}

async function rebuildArchive(source) {
  const {archive} = await openTestServices();
  for (const type of RECORD_TYPES) {
    const records = await findRecords(source.db, type);
    await commitChanges(archive, 'restore', () =>
      records.map(next => ({previous: null, next})),
    );
  }
  return archive;
}

function readScreens(archive, query) {
  return Promise.all([
    loadGridResults(archive, query),
    loadReferenceTree(archive, query, ALL_NODE_IDS),
    listProjectSummaries(archive, query),
  ]);
}

describe.each([1, 2, 3, 4])('after random edits with seed %i', seed => {
  let archive;

  beforeAll(async () => {
    archive = await openEditedArchive(seed);
  });

  test('search and counts equal those of a rebuilt archive', async () => {
    const rebuiltArchive = await rebuildArchive(archive);
    for (const query of QUERIES) {
      expect(await readScreens(archive, query)).toEqual(
        await readScreens(rebuiltArchive, query),
      );
    }
  });

  test('search and month counts equal a scan of the records', async () => {
    const findItems = await loadReferenceModel(archive);
    for (const query of QUERIES) {
      const expectedItems = findItems(query);
      const months = await countItemsByMonth(archive, query);
      expect(new Set(await listItemIds(archive, query))).toEqual(
        new Set(expectedItems.map(item => item.id)),
      );
      expect(
        Object.fromEntries(months.map(row => [row.month, row.itemCount])),
      ).toEqual(countBy(expectedItems, item => item.capturedAt.slice(0, 7)));
    }
  });
});
