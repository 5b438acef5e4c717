import fc from 'fast-check';
import range from 'lodash/range';
import sum from 'lodash/sum';

import {parseCollectionParams} from '@/services/browse/collectionParams';
import {chooseColumnCount} from '@/services/browse/compareLayout';
import {PAGE_SIZE} from '@/services/browse/gridItems';
import {
  buildGridLayout,
  findRowIndex,
  placeYearLabels,
} from '@/services/browse/gridRows';
import {justifyRows} from '@/services/browse/justifyRows';
import {setSelected, toggleRange} from '@/services/browse/selection';

function createResults(itemCounts, showsWholePictures = false) {
  const itemCount = sum(itemCounts);
  const ratios = [1.5, 0.66, 0, 9, 1, 0.1, 1.33];
  return {
    query: {},
    itemCount,
    sections: itemCounts.map((count, index) => ({
      section: `${2026 - index}-05`,
      itemCount: count,
    })),
    aspectRatios: showsWholePictures
      ? range(itemCount).map(index => ratios[index % ratios.length])
      : null,
  };
}

describe('grid rows', () => {
  function assertForAnyLayout(check) {
    const itemCounts = fc.array(fc.integer({min: 1, max: 160}), {maxLength: 4});
    fc.assert(
      fc.property(
        itemCounts,
        fc.constantFrom(3, 4, 6, 8),
        fc.boolean(),
        (counts, columnCount, showsWholePictures) => {
          const {rows} = buildGridLayout(
            createResults(counts, showsWholePictures),
            columnCount,
          );
          check({
            rows,
            cellRows: rows.filter(row => row.kind === 'cells'),
            itemCount: sum(counts),
          });
        },
      ),
      {seed: 1, numRuns: 30},
    );
  }

  const listItemIndexes = row =>
    range(row.itemIndex, row.itemIndex + row.itemCount);

  test('hold every item once, in order', () => {
    assertForAnyLayout(({cellRows, itemCount}) => {
      expect(cellRows.flatMap(listItemIndexes)).toEqual(range(itemCount));
    });
  });

  test('never span two pages', () => {
    assertForAnyLayout(({cellRows}) => {
      expect(
        cellRows.filter(
          row => (row.sectionOffset % PAGE_SIZE) + row.itemCount > PAGE_SIZE,
        ),
      ).toEqual([]);
    });
  });

  test('are found by item index', () => {
    assertForAnyLayout(({rows, cellRows, itemCount}) => {
      expect(
        range(itemCount).map(index => rows[findRowIndex(rows, index)]),
      ).toEqual(cellRows.flatMap(row => Array(row.itemCount).fill(row)));
    });
  });
});

test('a year label that would overlap the one above is omitted', () => {
  const layout = buildGridLayout(createResults([300, 3, 300]), 3);
  expect(placeYearLabels(layout, 500, 26).map(({year}) => year)).toEqual([
    '2026',
    '2025',
  ]);
});

describe('whole pictures', () => {
  test('three pictures fill the width of a tablet', () => {
    expect(justifyRows([1.5, 0.5, 1], 6)).toMatchObject([
      {cells: {length: 3}, width: 3},
    ]);
  });

  test('one portrait is not enlarged to the full width', () => {
    expect(justifyRows([0.5], 6)[0].width).toBeGreaterThan(2);
  });

  test('the last row is as full as the others', () => {
    const rows = justifyRows(Array(7).fill(1.5), 6);
    expect(rows.map(row => row.cells.length)).toEqual([2, 3, 2]);
  });
});

test.each([
  ['two landscapes on a phone', [1.5, 1.5], {width: 390, height: 844}, 1],
  ['two landscapes on a tablet', [1.5, 1.5], {width: 1180, height: 760}, 2],
  [
    'four portraits on a phone',
    [0.7, 0.7, 0.7, 0.7],
    {width: 390, height: 844},
    2,
  ],
])(
  'Compare chooses the columns for %s',
  (_name, aspectRatios, area, columnCount) => {
    expect(chooseColumnCount(aspectRatios, area)).toBe(columnCount);
  },
);

describe('selection', () => {
  const RESULT_IDS = ['a', 'b', 'c', 'd'];

  test('selecting all keeps the order of earlier taps', () => {
    expect([...setSelected(new Set(['c', 'a']), RESULT_IDS, true)]).toEqual([
      'c',
      'a',
      'b',
      'd',
    ]);
  });

  test('a backward range is selected in the order dragged', () => {
    expect([...toggleRange(new Set(), RESULT_IDS, 2, 0)]).toEqual([
      'c',
      'b',
      'a',
    ]);
  });

  test('a range that starts on a selected item deselects', () => {
    expect([...toggleRange(new Set(RESULT_IDS), RESULT_IDS, 1, 2)]).toEqual([
      'a',
      'd',
    ]);
  });
});

describe('collection links', () => {
  test('a valid scope is parsed', () => {
    expect(
      parseCollectionParams({title: 'Oslo', scope: '{"placeName":"Oslo"}'}),
    ).toEqual({
      title: 'Oslo',
      scope: {placeName: 'Oslo'},
    });
  });

  test.each([
    ['missing', undefined],
    ['not JSON', '{'],
    ['not an object', 'null'],
    ['of the wrong type', '{"minRating":"4"}'],
    ['unknown', '{"colour":"red"}'],
    [
      'too large',
      JSON.stringify({
        areas: Array(501).fill({south: 0, west: 0, north: 1, east: 1}),
      }),
    ],
  ])('a scope that is %s is refused', (_description, scope) => {
    expect(parseCollectionParams({title: 'Oslo', scope})).toBeNull();
  });
});
