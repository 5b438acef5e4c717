/** A sample archive after seeded edits of every kind that the index follows. */

import fc from 'fast-check';

import {openSampleServices} from '@/__tests__/support/testServices';
import {OPTIONAL_FIELDS} from '@/constants/fields';
import {purgeItems, trashItems, updateItems} from '@/services/archive/items';
import {
  deleteProject,
  listProjects,
  renameProject,
} from '@/services/archive/projects';
import {insertRecord} from '@/services/archive/recordEdits';
import {createBlankRecord} from '@/services/records/records';
import {listItemIds} from '@/services/search/timeline';

import {setColours, setDisabledFields} from '../browse/support';

const ITEM_COUNT = 40;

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
    typology: fc.constantFrom(null, 'building.residential'),
    title: fc.constantFrom(null, 'Can Lis', 'CAN LIS'),
    placeName: fc.constantFrom(null, '', 'Porto Petro'),
    kind: fc.constantFrom('photo', 'video'),
    author: fc.constantFrom(null, 'Jørn Utzon', 'jorn utzon'),
    note: fc.constantFrom(null, 'Timber harbour'),
    rating: fc.integer({min: 0, max: 5}),
    capturedAt: fc.constantFrom(
      '2019-12-31T23:59:59',
      '2026-05-01T00:00:00',
      '2026-05-20T08:00:00',
    ),
    deletedAt: fc.constant(null),
  },
  {requiredKeys: [], noNullPrototype: true},
);

const OPERATIONS = {
  edit: (archive, {ids, patch}) => updateItems(archive, ids, patch),
  move: (archive, {ids, project}) =>
    updateItems(archive, ids, {projectIds: project ? [project.id] : []}),
  addToProject: (archive, {ids, project}) =>
    project &&
    updateItems(archive, ids, item => ({
      projectIds: [...item.projectIds, project.id],
    })),
  setYears: (archive, {ids}) =>
    updateItems(archive, ids, {year: 1959, yearEnd: 1973}),
  analyse: (archive, {ids, colours}) => setColours(archive, ids, colours),
  addBoard: (archive, {ids}) =>
    insertRecord(archive, {
      ...createBlankRecord('board', archive.createId()),
      itemIds: ids,
    }),
  trash: (archive, {ids}) => trashItems(archive, ids),
  purge: (archive, {ids}) => purgeItems(archive, ids),
  switchFields: (archive, {fields}) => setDisabledFields(archive, fields),
  rename: (archive, {project}) =>
    project && renameProject(archive, project.id, `Renamed ${project.id}`),
  deleteProject: (archive, {project}) =>
    project && deleteProject(archive, project.id),
};

const steps = fc.record({
  name: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'analyse',
    ...Object.keys(OPERATIONS),
  ),
  itemIndexes: fc.uniqueArray(fc.nat(ITEM_COUNT - 1), {maxLength: 8}),
  projectIndex: fc.nat(4),
  patch: patches,
  colours: fc.subarray(['red', 'green', 'white']),
  fields: fc.subarray(OPTIONAL_FIELDS),
});

export async function openEditedArchive(seed) {
  const {archive} = await openSampleServices(ITEM_COUNT, {
    seed,
    pictureCount: 1,
  });
  const itemIds = await listItemIds(archive, {});
  for (const step of fc.sample(steps, {seed, numRuns: 40})) {
    await OPERATIONS[step.name](archive, {
      ...step,
      ids: step.itemIndexes.map(index => itemIds[index]),
      project: (await listProjects(archive.db))[step.projectIndex],
    });
  }
  return archive;
}
