/** Seeded random Boards, with every plate option. */

import fc from 'fast-check';

import {
  BOARD_FORMAT_IDS,
  PLATES_PER_PAGE_CHOICES,
} from '@/constants/boardFormats';
import {layOutBoard} from '@/services/boards/layout/layOutBoard';

import {buildBoard, buildItem} from './boardFixtures';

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
    credit: fc.option(createTextArbitrary(3), {freq: 2}),
    note: fc.option(createTextArbitrary(120), {freq: 2}),
  })
  .map(buildItem);

const fractionArbitrary = fc
  .integer({min: 0, max: 100})
  .map(percent => percent / 100);

const plateArbitrary = fc.record({
  item: itemArbitrary,
  largeRank: fractionArbitrary,
  isWhole: fc.constantFrom(false, false, true),
  isDrawing: fc.boolean(),
  cropPosition: fc.record({x: fractionArbitrary, y: fractionArbitrary}),
  caption: fc.oneof(fc.constant(''), createTextArbitrary(15)),
});

const inputArbitrary = fc.record({
  plates: fc
    .constantFrom(3, 8, 20, 48)
    .chain(maxLength =>
      fc.array(plateArbitrary, {minLength: 1, maxLength, size: 'max'}),
    ),
  largeShare: fc.constantFrom(0, 0.1, 0.3, 0.7),
  options: fc.record({
    title: createTextArbitrary(6),
    subtitle: createTextArbitrary(9),
    introduction: createTextArbitrary(150),
    platesPerPage: fc.constantFrom(null, ...PLATES_PER_PAGE_CHOICES),
    showCredits: fc.boolean(),
    showCaptions: fc.boolean(),
    showPlaces: fc.boolean(),
    showNotes: fc.boolean(),
    landscape: fc.boolean(),
    cropToFill: fc.boolean(),
  }),
});

function createCase(format, {plates, largeShare, options}) {
  const listIds = matches => plates.filter(matches).map(({item}) => item.id);
  const mapById = key =>
    Object.fromEntries(plates.map(plate => [plate.item.id, plate[key]]));
  const board = buildBoard({
    format,
    ...options,
    largeIds: listIds(plate => plate.largeRank < largeShare),
    wholeIds: listIds(plate => plate.isWhole),
    cropPositions: mapById('cropPosition'),
    captions: mapById('caption'),
  });
  const items = plates.map(({item}) => item);
  const drawingIds = listIds(plate => plate.isDrawing);
  return {
    board,
    items,
    drawingIds,
    layout: layOutBoard(board, items, drawingIds),
  };
}

export function sampleBoardCases(format, caseCount: number) {
  const seed = BOARD_FORMAT_IDS.indexOf(format);
  return fc
    .sample(inputArbitrary, {seed, numRuns: caseCount})
    .map(input => createCase(format, input));
}
