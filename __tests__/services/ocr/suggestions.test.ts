import fc from 'fast-check';

import {layOutPage, TITLE_PAGE, type PageRow} from '@/__tests__/support/pages';
import {suggestFields} from '@/services/ocr/suggestions';

const CURRENT_YEAR = 2026;

/** Lines of one size, separated by " / ", and the "title | author | year". */
const LABELS = {
  'Alvar Aalto (1898–1976), Town Hall, 1952': 'Town Hall | Alvar Aalto | 1952',
  'Alvar Aalto / Villa Mairea / 1939': 'Villa Mairea | Alvar Aalto | 1939',
  'Eileen Gray / Irish, 1878–1976 / Adjustable Table / 1927 / Gift of the designer':
    'Adjustable Table | Eileen Gray | 1927',
  'Barbara Hepworth 1903–1975 / Pelagos 1946 / Elm and strings on oak base':
    'Pelagos | Barbara Hepworth | 1946',
  'Church of the Light, 1989 / Tadao Ando (Japanese, born 1941) / Concrete':
    'Church of the Light | Tadao Ando | 1989',
  'Fig. 12. Jørn Utzon, Bagsværd Church, Copenhagen, 1968–76.':
    'Bagsværd Church | Jørn Utzon | 1968',
  'Ludwig Mies van der Rohe / Farnsworth House, c. 1951':
    'Farnsworth House | Ludwig Mies van der Rohe | 1951',
  'Oslo Opera House / Architect: Snøhetta / 2008':
    'Oslo Opera House | Snøhetta | 2008',
  'Kunsthal / Architect: OMA / 1992': 'Kunsthal | OMA | 1992',
  'Isamu Noguchi (1904–1988) / Sun, 1962': 'Sun | Isamu Noguchi | 1962',
  'Casa Gilardi / Arquitecto: Luis Barragán / 1976':
    'Casa Gilardi | Luis Barragán | 1976',
  'Skogskapellet / Gunnar Asplund, arkitekt / 1920':
    'Skogskapellet | Gunnar Asplund | 1920',
  'Herzog & de Meuron / Signal Box, Basel, 1994':
    'Signal Box | Herzog & de Meuron | 1994',
  'ROBIE HOUSE / Designed by Frank Lloyd Wright in 1909':
    'Robie House | Frank Lloyd Wright | 1909',
  'Le Corbusier (Charles-Édouard Jeanneret) / French, 1887–1965 / Villa Savoye, Poissy 1929–31':
    'Villa Savoye | Le Corbusier | 1929',
  'Title: Kimbell Art Museum / Architect: Louis I. Kahn / Date: 1972':
    'Kimbell Art Museum | Louis I. Kahn | 1972',
  'Barcelona Pavilion by Mies van der Rohe / Built 1929':
    'Barcelona Pavilion | Mies van der Rohe | 1929',
  '安藤忠雄 (1941–) / 光の教会 / 1989': '光の教会 | 安藤忠雄 | 1989',
  'Neues Museum / David Chipperfield Architects / 2009':
    'Neues Museum | David Chipperfield Architects | 2009',
};

function suggestForRows(rows: PageRow[]) {
  return suggestFields(layOutPage(rows), CURRENT_YEAR);
}

test.each(Object.entries(LABELS))('reads the label "%s"', (text, expected) => {
  const {best} = suggestForRows(text.split(' / ').map(line => [line, 30]));
  expect(Object.values(best).join(' | ')).toBe(expected);
});

test('joins the lines of a title and converts its capitals', () => {
  expect(suggestForRows(TITLE_PAGE).best).toEqual({
    title: 'Experiencing Architecture',
    author: 'Steen Eiler Rasmussen',
    year: 1962,
  });
});

test('takes the name below a lone "by"', () => {
  const {best} = suggestForRows([
    ['THE', 30],
    ['SEVEN LAMPS', 70],
    ['OF', 30],
    ['ARCHITECTURE', 70],
    ['BY', 20],
    ['JOHN RUSKIN, LL.D.', 40],
  ]);
  expect(best).toEqual({
    title: 'The Seven Lamps of Architecture',
    author: 'John Ruskin',
  });
});

const TITLE_ROWS: PageRow[] = [
  ['Small Country', 70],
  ['Homes', 70],
  ['', 40],
];

function suggestForByline(byline: string) {
  return suggestForRows([
    ...TITLE_ROWS,
    ...byline.split(' / ').map((text): PageRow => [text, 50]),
  ]);
}

test.each([
  'By / ~~ ;',
  'By / ary Nor#hend',
  'by ary Northend',
  'By MARY N0RTHEND',
  'By Mary NorTHend',
  'By Mary Northend and',
])(
  'the misread byline "%s" fills no author, and leaves the title whole',
  byline => {
    expect(suggestForByline(byline).best).toEqual({
      title: 'Small Country Homes',
    });
  },
);

test.each([
  'By Ruth Dean and / Peter Hall',
  'BY / RUTH DEAN / AND / PETER HALL',
  'By Ruth Dean, F.S.A. / and Peter Hall, Architect',
])('the byline "%s" names both authors', byline => {
  expect(suggestForByline(byline).best).toEqual({
    title: 'Small Country Homes',
    author: 'Ruth Dean and Peter Hall',
  });
});

test('nothing after "By" is offered as a title', () => {
  const {options} = suggestForByline('By Ruth Dean / of the Inner Temple');
  expect(options.title.join()).not.toContain('Temple');
});

test("a byline on the title's line ends the title", () => {
  const {best} = suggestForRows([
    ['OLD BARNS BY RUTH DEAN AND', 50],
    ['OLIVER COLEMAN', 50],
  ]);
  expect(best).toEqual({
    title: 'Old Barns',
    author: 'Ruth Dean and Oliver Coleman',
  });
});

test('a label that begins with its byline still has a title', () => {
  const {best} = suggestForRows([
    ['Designed by Eileen Gray', 40],
    ['Adjustable Table', 40],
  ]);
  expect(best).toEqual({title: 'Adjustable Table', author: 'Eileen Gray'});
});

test.each(['Ta', 'TTA', 'ee Ss a'])(
  'the noise "%s" counts as no text',
  text => {
    expect(suggestForRows([[text, 150]])).toEqual({
      lines: [],
      options: {title: [], author: [], year: []},
      best: {},
    });
  },
);

test.each([60, 300])('noise of size %d above a title is dropped', size => {
  const {options} = suggestForRows([
    ['Ta', size],
    ['Cottages', 60],
  ]);
  expect(options.title).toEqual(['Cottages']);
});

test('"Use all" leaves a lone word among noise', () => {
  const {best} = suggestForRows([
    ['Calley', 60],
    ['Wy', 30],
    ['AY', 30],
  ]);
  expect(best).toEqual({});
});

test('a misread title is offered, but "Use all" leaves it', () => {
  const {options, best} = suggestForRows([['SurErR-N ATURAL', 70]]);
  expect(options.title).toHaveLength(1);
  expect(best).toEqual({});
});

test('"Use all" does not guess between an author and half a title', () => {
  const {best} = suggestForRows([
    ['SMALL COUNTRY', 70],
    ['HOMES', 70],
  ]);
  expect(best).toEqual({});
});

test('does not take a larger author for the title', () => {
  const {best} = suggestForRows([
    ['Peter Zumthor', 70],
    ['Atmospheres', 60],
  ]);
  expect(best).toEqual({title: 'Atmospheres', author: 'Peter Zumthor'});
});

test('keeps a title line that looks like a name', () => {
  const {best} = suggestForRows([
    ['THE DEATH AND LIFE OF GREAT', 60],
    ['AMERICAN CITIES', 60],
    ['JANE JACOBS', 40],
  ]);
  expect(best).toEqual({
    title: 'The Death and Life of Great American Cities',
    author: 'Jane Jacobs',
  });
});

test('offers a title both with and without its subtitle', () => {
  const {options} = suggestForRows([
    ['Modern Architecture', 70],
    ['A Critical History', 40],
  ]);
  expect(options.title.slice(0, 2)).toEqual([
    'Modern Architecture',
    'Modern Architecture: A Critical History',
  ]);
});

test('offers the title before a printed colon', () => {
  const {options} = suggestForRows([['Atmospheres: Surrounding Objects', 60]]);
  expect(options.title).toContain('Atmospheres');
});

test.each(['FROM', 'UND', 'DELLA'])('a lone "%s" joins two lines', word => {
  const {best} = suggestForRows([
    ['SPACE', 80],
    [word, 40],
    ['FORM', 80],
  ]);
  expect(best.title).toBe(`Space ${word.toLowerCase()} Form`);
});

test.each([-10, 90, 180])('reads a page turned by %d degrees', degrees => {
  const lines = layOutPage(TITLE_PAGE, (degrees * Math.PI) / 180);
  expect(suggestFields(lines, CURRENT_YEAR)).toEqual(
    suggestForRows(TITLE_PAGE),
  );
});

test('keeps a year that belongs to the title', () => {
  const {best} = suggestForRows([['Modern Architecture since 1900', 60]]);
  expect(best.title).toBe('Modern Architecture since 1900');
});

test('reads a V between consonants as U', () => {
  const {best} = suggestForRows([['CIVIC ARCHITECTVRE', 60]]);
  expect(best.title).toBe('Civic Architecture');
});

test('offers no printer or publisher as the author', () => {
  const {options} = suggestForRows([
    ['Printed by William Clowes', 30],
    ['The Architectural Press', 30],
  ]);
  expect(options.author).toEqual([]);
});

test('the order in which lines are recognised does not matter', () => {
  const lines = layOutPage(TITLE_PAGE);
  fc.assert(
    fc.property(
      fc.shuffledSubarray(lines, {minLength: lines.length}),
      shuffled => {
        expect(suggestFields(shuffled, CURRENT_YEAR)).toEqual(
          suggestForRows(TITLE_PAGE),
        );
      },
    ),
    {seed: 5},
  );
});

test('for any lines, options are distinct and "Use all" takes only options', () => {
  const word = fc.oneof(
    fc.constantFrom(
      'by',
      'BY',
      'The',
      'Alvar',
      'AALTO,',
      '(1898–1976)',
      'ISBN',
      '1:',
      '&',
      'b.',
    ),
    fc.integer({min: 1300, max: 2100}).map(String),
    fc.string({unit: 'grapheme', maxLength: 6}),
  );
  const line = fc.record({
    text: fc.array(word, {maxLength: 8}).map(words => words.join(' ')),
    box: fc.record({
      x: fc.nat(900),
      y: fc.nat(900),
      width: fc.nat(900),
      height: fc.nat(90),
    }),
    angle: fc.double({min: -Math.PI, max: Math.PI, noNaN: true}),
  });
  fc.assert(
    fc.property(fc.array(line), lines => {
      const {options, best} = suggestFields(lines, CURRENT_YEAR);
      for (const [field, values] of Object.entries(options)) {
        expect(new Set<unknown>(values).size).toBe(values.length);
        expect(values).not.toContain('');
        expect([...values, undefined]).toContain(best[field]);
      }
    }),
    {seed: 5, numRuns: 300},
  );
});
