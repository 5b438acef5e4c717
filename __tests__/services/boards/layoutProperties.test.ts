import fc from 'fast-check';

import {BOARD_FORMAT_IDS} from '@/constants/boardFormats';
import {layOutBoard} from '@/services/boards/layout/layOutBoard';
import {listPictures} from '@/services/boards/layout/page';
import {measureText} from '@/services/boards/text/measureText';

import {buildBoard, buildItem} from '../../support/boardFixtures';

const TOLERANCE = 1e-6;
const WORDS = [
  'Łódź',
  'Παρθενώνας',
  '光の教会',
  'WWWWWWWWWWWW',
  'a',
  '1962',
  '🏛️',
  '\n',
];

const createTextArbitrary = (maxWordCount: number) =>
  fc
    .array(fc.constantFrom(...WORDS), {maxLength: maxWordCount, size: 'max'})
    .map(words => words.join(' '));

const itemArbitrary = fc
  .record({
    width: fc.integer({min: 600, max: 6000}),
    height: fc.integer({min: 600, max: 6000}),
    type: fc.constantFrom(null, 'building', 'element', 'graphic'),
    title: fc.option(createTextArbitrary(12)),
    author: fc.option(createTextArbitrary(5)),
    placeName: fc.option(createTextArbitrary(3)),
    note: fc.option(createTextArbitrary(60), {freq: 2}),
  })
  .map(buildItem);

const inputArbitrary = fc.record({
  items: fc.array(itemArbitrary, {minLength: 1, maxLength: 48, size: 'max'}),
  options: fc.record({
    title: createTextArbitrary(10),
    showCaptions: fc.boolean(),
    showPlaces: fc.boolean(),
    showNotes: fc.boolean(),
    landscape: fc.boolean(),
    cropToFill: fc.boolean(),
  }),
});

const listFrames = page => [
  ...[...page.pictures, ...page.texts].map(({frame}) => frame),
  ...page.marks,
];

const areOverlapping = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > TOLERANCE &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > TOLERANCE;

const getKeptFraction = ({crop}) => crop.width * crop.height;

describe.each(BOARD_FORMAT_IDS)('%s', format => {
  /** `findViolations` returns the elements that break the property. */
  function assertProperty(findViolations) {
    fc.assert(
      fc.property(inputArbitrary, ({items, options}) => {
        const board = buildBoard({format, ...options});
        const layout = layOutBoard(board, items);
        expect(findViolations(layout, {board, items})).toEqual([]);
      }),
      {seed: 6, numRuns: 12},
    );
  }

  test('every item appears once, in order', () => {
    assertProperty((layout, {items}) => {
      const pictures = listPictures(layout);
      expect(pictures).toHaveLength(items.length);
      return pictures.filter(
        ({plate}, index) => plate.item.id !== items[index].id,
      );
    });
  });

  test('each plate is right of or below the one before it', () => {
    assertProperty(({pages}) =>
      pages.flatMap(({pictures}) =>
        pictures.slice(1).filter(({frame}, index) => {
          const {x, y, width, height} = pictures[index].frame;
          return frame.x < x + width && frame.y < y + height;
        }),
      ),
    );
  });

  test('nothing overlaps', () => {
    assertProperty(({pages}) =>
      pages
        .map(listFrames)
        .flatMap(frames =>
          frames.filter(a => frames.some(b => a !== b && areOverlapping(a, b))),
        ),
    );
  });

  test('nothing leaves the page', () => {
    assertProperty(({pages, format: {size}}) =>
      pages
        .flatMap(listFrames)
        .filter(
          ({x, y, width, height}) =>
            !(Math.min(x, y, width, height) > 0) ||
            x + width > size.width ||
            y + height > size.height,
        ),
    );
  });

  test('no text is wider than its frame', () => {
    const measureLine = ({spans, fontSize: size}) =>
      spans.reduce(
        (sum, {text, weight}) => sum + measureText(text, {weight, size}),
        0,
      );
    assertProperty(({pages}) =>
      pages
        .flatMap(page => page.texts)
        .filter(line => measureLine(line) > line.frame.width + TOLERANCE),
    );
  });

  test('no picture is distorted', () => {
    assertProperty(layout =>
      listPictures(layout).filter(({plate: {item}, frame, crop}) => {
        const croppedAspect =
          (item.width * crop.width) / (item.height * crop.height);
        return Math.abs(croppedAspect - frame.width / frame.height) > TOLERANCE;
      }),
    );
  });

  test('a crop keeps half of a photo, and all of a Graphic or panorama', () => {
    assertProperty((layout, {board}) =>
      listPictures(layout).filter(picture => {
        const {type, width, height} = picture.plate.item;
        const isWhole =
          !board.cropToFill || type === 'graphic' || width > 2 * height;
        return getKeptFraction(picture) < (isWhole ? 1 : 0.5) - TOLERANCE;
      }),
    );
  });
});
