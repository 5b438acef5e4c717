import times from 'lodash/times';

import {BOARD_FORMATS, MM} from '@/constants/boardFormats';
import {createRandom} from '@/dev/sample/random';
import {arrangePlates} from '@/services/boards/layout/arrangePlates';
import {
  createBlockSolver,
  getArea,
  getCoverage,
} from '@/services/boards/layout/block';
import {findArrangement} from '@/services/boards/layout/findArrangement';
import {layOutBoard} from '@/services/boards/layout/layOutBoard';
import {getPictureArea, listPictures} from '@/services/boards/layout/page';
import {scoreBlock} from '@/services/boards/layout/scoreBlock';

import {buildBoard, buildItem, buildItems} from '../../support/boardFixtures';

const SPACE = {
  area: {x: 0, y: 0, width: 627, height: 850},
  gutter: 12,
  captionBand: 13,
};

function pickCells(count: number) {
  const random = createRandom(count);
  return times(count, () => ({
    aspect: random.pickOne([4 / 3, 3 / 4, 3 / 2, 1, 16 / 9]),
    isLarge: false,
    sharpArea: Infinity,
  }));
}

function listAllArrangements(count: number): string[] {
  if (count === 1) return ['r'];
  return listAllArrangements(count - 1).flatMap(tail =>
    ['b', 'c', 'r'].map(step => step + tail),
  );
}

function getPictureBounds(layout) {
  const frames = listPictures(layout).map(({frame}) => frame);
  return [
    Math.min(...frames.map(({x}) => x)),
    Math.min(...frames.map(({y}) => y)),
    Math.max(...frames.map(({x, width}) => x + width)),
    Math.max(...frames.map(({y, height}) => y + height)),
  ].map(Math.round);
}

test.each([
  ['b1', 627 * MM, 850 * MM],
  ['a1', 526 * MM, 712 * MM],
  ['a2', 372 * MM, 500 * MM],
  ['a4journal', 172 * MM, 252 * MM],
  ['a3report', 384 * MM, 257 * MM],
  ['square', 952, 888],
  ['portrait', 952, 1158],
  ['story', 952, 1200],
])('%s has its designed picture area', (format, width, height) => {
  expect(getPictureArea(BOARD_FORMATS[format])).toMatchObject({
    width: expect.closeTo(width),
    height: expect.closeTo(height),
  });
});

test.each([2, 5, 8])('%d pictures get the best of all arrangements', count => {
  const cells = pickCells(count);
  const solveBlock = createBlockSolver(cells, SPACE);
  const getScore = arrangement =>
    scoreBlock(solveBlock(arrangement), SPACE.area);
  expect(getScore(findArrangement(cells, SPACE))).toBe(
    Math.max(...listAllArrangements(count).map(getScore)),
  );
});

describe.each([12, 24, 48])('%d pictures', count => {
  const cells = pickCells(count);
  const block = createBlockSolver(cells, SPACE)(findArrangement(cells, SPACE));

  test('cover at least 97% of the area uncropped', () => {
    expect(getCoverage(block, SPACE.area)).toBeGreaterThan(0.97);
  });

  test('differ in area by at most 6 times', () => {
    const areas = arrangePlates(cells, SPACE).map(({frame}) => getArea(frame));
    expect(Math.max(...areas) / Math.min(...areas)).toBeLessThanOrEqual(6);
  });
});

test.each([1, 2, 3, 5, 12, 48])(
  '%d cropped photos touch all four edges',
  count => {
    const layout = layOutBoard(
      buildBoard({format: 'portrait'}),
      buildItems(count),
    );
    expect(getPictureBounds(layout)).toEqual([64, 64, 1016, 1222]);
  },
);

test('a block that a crop of half cannot fill is centred', () => {
  const items = [buildItem({width: 2000, height: 1000})];
  const layout = layOutBoard(buildBoard({format: 'portrait'}), items);
  expect(getPictureBounds(layout)).toEqual([64, 167, 1016, 1119]);
});

test('a photo is not halved to gain a little beside a large Graphic', () => {
  const items = [
    buildItem({width: 1600, height: 900}),
    buildItem({width: 600, height: 1000, type: 'graphic'}),
  ];
  const [photo] = listPictures(layOutBoard(buildBoard(), items));
  expect(photo.crop.height).toBeCloseTo(1);
});

test.each([
  [10_000, 1],
  [1, 10_000],
  [0, 0],
])('48 items of %d × %d pixels all get a frame', (width, height) => {
  const layout = layOutBoard(
    buildBoard({format: 'a2'}),
    buildItems(48, {width, height}),
  );
  const framed = listPictures(layout).filter(
    ({frame}) => frame.width > 0 && frame.height > 0,
  );
  expect(framed).toHaveLength(48);
});

test.each([7, 11, 20])(
  'the largest of %d pictures gives way when it is soft',
  count => {
    const findLargestIndex = cells => {
      const areas = arrangePlates(cells, SPACE).map(({frame}) =>
        getArea(frame),
      );
      return areas.indexOf(Math.max(...areas));
    };
    const cells = pickCells(count);
    const index = findLargestIndex(cells);
    const softCell = {...cells[index], sharpArea: 5000};
    expect(findLargestIndex(cells.with(index, softCell))).not.toBe(index);
  },
);

test.each([0, 1, 5, 9, 10])(
  '11 photos with a large one at index %d touch all four edges',
  index => {
    const items = buildItems(11);
    const board = buildBoard({format: 'portrait', largeIds: [items[index].id]});
    expect(getPictureBounds(layOutBoard(board, items))).toEqual([
      64, 64, 1016, 1222,
    ]);
  },
);

test('a crop position of 1 keeps the right edge', () => {
  const item = buildItem();
  const board = buildBoard({
    format: 'portrait',
    cropPositions: {[item.id]: {x: 1, y: 0.5}},
  });
  const [{crop}] = listPictures(layOutBoard(board, [item]));
  expect([crop.x, crop.x + crop.width]).toEqual([
    expect.closeTo(0.38),
    expect.closeTo(1),
  ]);
});
