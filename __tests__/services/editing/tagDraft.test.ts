import {addTestItem, openTestServices} from '@/__tests__/support/testServices';
import {parseBulkInputs} from '@/services/editing/bulkInputs';
import {countLostCategories} from '@/services/editing/draftFiling';
import {summarizeSelection} from '@/services/editing/selectionSummary';
import {
  applyTagDraft,
  createTagDraft,
  getTagCoverage,
  getTermCoverage,
  listDraftKeywords,
  toggleDraftTerm,
} from '@/services/editing/tagDraft';
import {normalizeRecord} from '@/services/records/normalizeRecord';

const BRICK = {facet: 'material', value: 'material.brick'} as const;
const GLASS = {facet: 'material', value: 'material.glass'} as const;

let items;
let summary;

beforeAll(async () => {
  const {archive} = await openTestServices();
  items = [
    await addTestItem(archive, {
      type: 'building',
      category: 'building.civic',
      room: 'room.atrium',
      author: 'Alvar Aalto',
      year: 1952,
      tags: [BRICK, GLASS, {facet: 'keyword', value: 'Café'}],
    }),
    await addTestItem(archive, {
      type: 'building',
      category: 'building.office',
      author: 'Alvar Aalto',
      tags: [BRICK, {facet: 'keyword', value: 'cafe'}],
    }),
  ];
  await addTestItem(archive, {
    tags: [{facet: 'material', value: 'material.zinc'}],
  });
  summary = await summarizeSelection(
    archive,
    items.map(item => item.id),
  );
});

const toggleTerms = (...termIds) =>
  termIds.reduce(toggleDraftTerm, createTagDraft(summary));
const applyToItems = draft =>
  items.map(item => normalizeRecord({...item, ...applyTagDraft(draft, item)}));

test.each([
  ['material.brick', true],
  ['material.glass', 'mixed'],
  ['material.zinc', false],
  ['building', true],
  ['building.civic', 'mixed'],
  ['element', false],
])('the coverage of %s is %j', (termId, expected) => {
  expect(getTermCoverage(createTagDraft(summary), termId)).toBe(expected);
});

test('spellings of a keyword count as one', () => {
  const draft = createTagDraft(summary);
  expect(listDraftKeywords(draft)).toHaveLength(1);
  expect(getTagCoverage(draft, {facet: 'keyword', value: 'CAFE'})).toBe(true);
});

test('a tag on some items cycles through all, none and untouched', () => {
  const coverages = [1, 2, 3].map(tapCount =>
    getTermCoverage(
      toggleTerms(...Array(tapCount).fill(GLASS.value)),
      GLASS.value,
    ),
  );
  expect(coverages).toEqual([true, false, 'mixed']);
});

test('adding a tag leaves every other field untouched', () => {
  expect(applyToItems(toggleTerms(GLASS.value))).toEqual([
    normalizeRecord(items[0]),
    normalizeRecord({...items[1], tags: [...items[1].tags, GLASS]}),
  ]);
});

test('a new category keeps the room of each item', () => {
  expect(applyToItems(toggleTerms('building.public'))).toMatchObject([
    {category: 'building.public', room: 'room.atrium'},
    {category: 'building.public', room: null},
  ]);
});

test('a type that is chosen and then deselected changes nothing', () => {
  expect(
    applyToItems(toggleTerms('element', 'element.roof', 'element')),
  ).toEqual(items);
});

test('returning to the stored type keeps the stored categories', () => {
  expect(
    applyToItems(toggleTerms('element', 'element.roof', 'building')),
  ).toEqual(items);
});

test('deselecting the type that all items have makes them untagged', () => {
  expect(applyToItems(toggleTerms('building'))).toMatchObject([
    {status: 'untagged'},
    {status: 'untagged'},
  ]);
});

test('a blank field clears a shared value and keeps differing values', () => {
  expect(parseBulkInputs({author: '', year: ''}, summary).values).toEqual({
    author: null,
  });
});

test('an invalid field is reported by name', () => {
  expect(
    parseBulkInputs({title: 'Town hall', year: '1950s'}, summary).errors,
  ).toEqual({
    year: expect.stringMatching(/^Enter one year/),
  });
});

test('Buildings that become Elements keep their typologies', () => {
  expect(applyToItems(toggleTerms('element.roof'))).toMatchObject([
    {category: 'element.roof', typology: 'building.civic'},
    {category: 'element.roof', typology: 'building.office'},
  ]);
});

test.each([
  ['graphic', 2],
  ['room.lobby', 0],
  ['building.public', 0],
])('choosing %s costs %i categories', (termId, expected) => {
  expect(countLostCategories(toggleTerms(termId))).toBe(expected);
});
