import {MM} from '@/constants/boardFormats';
import {listBoardNotices} from '@/services/boards/boardNotices';
import {layOutBoard} from '@/services/boards/layout/layOutBoard';
import {findTerms} from '@/services/search/termSearch';

import {
  buildBoard,
  buildItem,
  buildItems,
  listLines,
} from '../../support/boardFixtures';

const OPERA_HOUSE = {
  title: 'Opera House',
  category: 'building.public',
  year: 2008,
  placeName: 'Oslo',
  note: 'Private',
  credit: 'Studio archive',
  sourceText: 'Detail 4, p. 12',
};
const LONG_TITLE = 'Heydar Aliyev Centre by Zaha Hadid Architects';
const FOOTER_LINE_COUNT = 4;

const layOutPage = (fields, items = [buildItem(OPERA_HOUSE)]) =>
  layOutBoard(buildBoard(fields), items).pages[0];
const listCaptionLines = page => listLines(page).slice(0, -FOOTER_LINE_COUNT);

function listNotices(fields, items) {
  const board = buildBoard(fields);
  return listBoardNotices(layOutBoard(board, items), items.length);
}

describe('a poster', () => {
  test('has a footer of three lines and the mark', () => {
    const page = layOutPage({title: 'Thresholds'}, buildItems(12));
    expect(listLines(page).slice(-FOOTER_LINE_COUNT)).toEqual([
      'Thresholds',
      'Captions from archive tags · 14 May 2026',
      'Plates 1–12',
      'Spolia',
    ]);
  });

  test('of one plate with a blank title says "References" and "Plate 1"', () => {
    expect(listLines(layOutPage({title: '  '}))).toEqual(
      expect.arrayContaining(['References', 'Plate 1']),
    );
  });

  test('prints a title of 80 wide characters whole', () => {
    const title = '光'.repeat(80);
    expect(listLines(layOutPage({title}))).toContain(title);
  });

  test.each([
    [{showPlaces: true}, ['01', 'Opera House', 'Public · 2008 · Oslo']],
    [{showPlaces: false}, ['01', 'Opera House', 'Public · 2008']],
    [
      {showCaptions: false, showCredits: true},
      ['01', 'Studio archive · Detail 4, p. 12'],
    ],
    [{showCaptions: false, showNotes: true}, ['01']],
  ])('with %j has the caption %j', (fields, expected) => {
    expect(listCaptionLines(layOutPage(fields))).toEqual(expected);
  });

  test('has its subtitle on the second line of the footer', () => {
    expect(listLines(layOutPage({subtitle: 'Stage 2'})).at(-3)).toBe(
      'Stage 2 · 14 May 2026',
    );
  });

  test("prints a plate's own caption in place of its tags", () => {
    const item = buildItem(OPERA_HOUSE);
    const page = layOutPage({captions: {[item.id]: 'The roof'}}, [item]);
    expect(listCaptionLines(page)).toEqual(['01', 'The roof']);
  });

  test('captions an Element with its most exact term', () => {
    const {id, parentId} = findTerms('Spiral stair')[0];
    const item = buildItem({type: 'element', category: parentId, value: id});
    expect(listCaptionLines(layOutPage({}, [item]))).toEqual([
      '01',
      'Spiral stair',
    ]);
  });

  test('gives an untagged plate only its number', () => {
    expect(listCaptionLines(layOutPage({}, buildItems(1)))).toEqual(['01']);
  });

  test('outlines a Graphic', () => {
    const {rules} = layOutPage({}, [buildItem({type: 'graphic'}), buildItem()]);
    expect(rules.filter(rule => rule.color === '#CCCCCC')).toHaveLength(4);
  });

  test('turns to landscape', () => {
    const {format} = layOutBoard(buildBoard({landscape: true}), buildItems(1));
    expect(format.size).toEqual({width: 1000 * MM, height: 707 * MM});
  });

  test('names the plates under 150 ppi', () => {
    const items = [
      ...buildItems(10),
      ...buildItems(2, {width: 400, height: 300}),
    ];
    expect(listNotices({}, items)).toContainEqual(
      expect.stringMatching(/^Plates 11 and 12 .* 150 ppi/),
    );
  });
});

describe('a feed image', () => {
  test('has one caption line without a number, and one footer line', () => {
    expect(
      listLines(layOutPage({format: 'square', title: 'Thresholds'})),
    ).toEqual(['Opera House\u2002Public · 2008', 'Thresholds', 'Spolia']);
  });

  test('wraps a title that is wider than its plate', () => {
    const items = buildItems(4, {title: LONG_TITLE});
    const text = listLines(layOutPage({format: 'portrait'}, items)).join(' ');
    expect(text).toBe(
      `${items.map(item => item.title).join(' ')} References Spolia`,
    );
  });

  test('numbers its plates and lists titles that do not fit under them', () => {
    const items = buildItems(20, {title: 'Sydney Opera House'});
    const text = listLines(layOutPage({format: 'square'}, items)).join('\n');
    expect(text.match(/\d\d Sydney Opera House/g)).toHaveLength(20);
  });

  test('prints a title of 80 characters whole, on one line', () => {
    const title =
      'Harbour baths and public roofs: precedents for the second stage of client review';
    expect(listLines(layOutPage({format: 'portrait', title}))).toContain(title);
  });

  test('names the plates that lose over a quarter', () => {
    expect(listNotices({format: 'portrait'}, buildItems(1))).toEqual([
      expect.stringMatching(/^Plate 1 will be cropped by over a quarter/),
    ]);
  });

  test('has no captions where not even a list has room', () => {
    const page = layOutPage(
      {format: 'square'},
      buildItems(48, {title: LONG_TITLE}),
    );
    expect(listLines(page)).toEqual(['References', 'Spolia']);
  });

  test('names the text that has no room', () => {
    expect(
      listNotices({format: 'square'}, buildItems(48, {title: LONG_TITLE})),
    ).toContainEqual(expect.stringContaining('the title of all plates'));
  });
});

test.each(['b1', 'a4journal', 'story'])(
  'turning the mark off moves nothing else in %s',
  format => {
    const items = buildItems(3, OPERA_HOUSE);
    const fields = {format, title: 'W'.repeat(80)};
    const page = layOutPage(fields, items);
    expect(layOutPage({...fields, showMark: false}, items)).toEqual({
      ...page,
      marks: [],
      texts: page.texts.filter(({spans}) => spans[0].text !== 'Spolia'),
    });
  },
);

test('a Board past its limit says how many photos to remove', () => {
  expect(listNotices({}, buildItems(50))).toContainEqual(
    expect.stringContaining('Remove 2 photos'),
  );
});
