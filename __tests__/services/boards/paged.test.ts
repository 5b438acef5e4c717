import {MM} from '@/constants/boardFormats';
import {listTerms} from '@/constants/vocabulary';
import {layOutBoard} from '@/services/boards/layout/layOutBoard';

import {
  buildBoard,
  buildItem,
  buildItems,
  listLines,
} from '../../support/boardFixtures';

const PORTRAIT = {width: 3000, height: 4000};

const layOutPages = (items, fields = {}) =>
  layOutBoard(
    buildBoard({format: 'a4journal', title: 'Thresholds', ...fields}),
    items,
  ).pages;
const listPlateNumbers = pages =>
  pages.map(page => page.pictures.map(({plate}) => plate.number));

test('the cover has the title, subtitle, dates, introduction and first plate', () => {
  const [cover] = layOutPages(buildItems(2), {
    subtitle: 'Stage 2',
    introduction: 'Ways in.',
  });
  expect(listLines(cover)).toEqual([
    'Thresholds',
    'Stage 2',
    '14 May 2026',
    'Ways in.',
    '01',
    'Spolia',
  ]);
});

test('only two landscape photos in a row share a page', () => {
  const items = [{}, {}, {}, {}, PORTRAIT, {}].map(buildItem);
  expect(listPlateNumbers(layOutPages(items))).toEqual([
    [1],
    [2, 3],
    [4],
    [5],
    [6],
  ]);
});

test('a plate with its own page is whole', () => {
  const [, page] = layOutPages(buildItems(2));
  expect(page.pictures[0].crop).toMatchObject({
    width: expect.closeTo(1),
    height: expect.closeTo(1),
  });
});

test('a caption adds materials and concepts, but not keywords', () => {
  const terms = [listTerms('material')[0], listTerms('concept')[0]];
  const tags = [
    ...terms.map(({facet, id}) => ({facet, value: id})),
    {facet: 'keyword', value: 'client'},
  ];
  const [cover] = layOutPages([buildItem({tags})]);
  expect(listLines(cover)).toContain(`${terms[0].label} · ${terms[1].label}`);
});

test.each([true, false])('a note prints only with Notes on: %s', showNotes => {
  const [cover] = layOutPages([buildItem({note: 'Private'})], {showNotes});
  expect(listLines(cover).includes('Private')).toBe(showNotes);
});

test('a 250-word note under a portrait photo is whole, at the width of the page', () => {
  const note = 'threshold '.repeat(250);
  const [, page] = layOutPages([buildItem(), buildItem({...PORTRAIT, note})], {
    showNotes: true,
  });
  const noteLine = page.texts.find(({spans}) =>
    spans[0].text.startsWith('threshold'),
  );
  expect(
    listLines(page)
      .join(' ')
      .match(/threshold/g),
  ).toHaveLength(250);
  expect(noteLine.frame.width).toBeGreaterThan(165 * MM);
});

test('a 10,000-character note runs on to pages of its own', () => {
  const items = [buildItem({note: 'long note '.repeat(1000)}), buildItem()];
  expect(listPlateNumbers(layOutPages(items, {showNotes: true}))).toEqual([
    [1],
    [],
    [2],
  ]);
});

test.each([
  ['a3report', null, [[1], [2, 3, 4, 5], [6]]],
  ['slides', null, [[1], [2], [3], [4], [5], [6]]],
  ['slides', 2, [[1], [2, 3], [4, 5], [6]]],
  ['a4journal', 6, [[1], [2, 3, 4, 5, 6]]],
])(
  '%s with platesPerPage %s has the pages %j',
  (format, platesPerPage, expected) => {
    const pages = layOutPages(buildItems(6, PORTRAIT), {format, platesPerPage});
    expect(listPlateNumbers(pages)).toEqual(expected);
  },
);

test('the running foot has the page number, the title and the mark', () => {
  const [, page] = layOutPages(buildItems(2));
  expect(listLines(page)).toEqual(['02', '2', 'Thresholds', 'Spolia']);
});

test('margins mirror', () => {
  const pages = layOutPages(buildItems(3, PORTRAIT));
  expect(pages.map(page => page.pictures[0].frame.x)).toEqual([
    22 * MM,
    16 * MM,
    22 * MM,
  ]);
});

test('six plates have no list of plates', () => {
  expect(layOutPages(buildItems(6)).flatMap(listLines)).not.toContain(
    'List of plates',
  );
});

test('seven plates end in a list with their page numbers', () => {
  const lines = listLines(layOutPages(buildItems(7, {title: 'Stair'})).at(-1));
  expect(lines.join('|')).toMatch(
    /^List of plates\|01\|Stair\|1\|.*\|07\|Stair\|4\|/,
  );
});
