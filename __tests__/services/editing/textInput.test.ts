import fc from 'fast-check';

import {MAX_YEAR, MIN_YEAR} from '@/constants/limits';
import {
  formatInput,
  parseInput,
  parseKeywords,
  setInputValues,
} from '@/services/editing/textInput';
import {createBlankRecord} from '@/services/records/records';

const PROPERTY_OPTIONS = {seed: 3, numRuns: 300};
const LONG_PASTE = 'béton brut'.repeat(1000);

describe('a year', () => {
  test.each([
    ['1962', 1962],
    [' c. 1250', 1250],
    ['circa 1250', 1250],
    ['Ca.1250?', 1250],
    ['(1962)', 1962],
    ['1962.', 1962],
    ['１９６２', 1962],
    ['1962年', 1962],
    ['\u200e1962\u00a0', 1962],
    ['AD 125', 125],
    ['125 CE', 125],
    ['447 BC', -447],
    ['c. 447 b.c.e.', -447],
    ['-447', -447],
    ['−447', -447],
    ['–447', -447],
    ['9,500 BC', -9500],
    ['  ', null],
  ])('%j is read as %j', (input, expected) => {
    expect(parseInput('year', input)).toEqual({value: expected});
  });

  test.each([
    '1958–',
    '1958-06-12',
    '1960s',
    '12th century',
    '19.62',
    '-447 BC',
    'AD 447 BC',
    '1e3',
    'MCMLXII',
    '5 constructor',
  ])('%j asks for one year', input => {
    expect(parseInput('year', input).error).toMatch(/^Enter one year/);
  });

  test.each([
    ['1959–73', 1959, 1973],
    ['c. 1959 - 1973', 1959, 1973],
    ['1961/2', 1961, 1962],
    ['1998-04', 1998, 2004],
    ['1895–00', 1895, 1900],
    ['1163 to 1345', 1163, 1345],
    ['447–432 BC', -447, -432],
    ['27 BC–AD 14', -27, 14],
  ])('%j is read as a range', (input, year, yearEnd) => {
    expect(parseInput('year', input)).toEqual({value: {year, yearEnd}});
  });

  test.each(['1973–1959', '1973–59'])(
    '%j asks for the earlier year first',
    input => {
      expect(parseInput('year', input).error).toMatch(/earlier year first/);
    },
  );

  test('range is read back from the way it is shown', () => {
    const years = fc.oneof(
      fc.integer({min: -500, max: -1}),
      fc.integer({min: 1, max: MAX_YEAR}),
      fc.integer({min: 1890, max: 1920}),
    );
    fc.assert(
      fc.property(years, years, (year, yearEnd) => {
        fc.pre(year < yearEnd);
        const value = {year, yearEnd};
        expect(parseInput('year', formatInput(value))).toEqual({value});
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('of 0 is refused', () => {
    expect(parseInput('year', '0').error).toMatch(/no year 0/);
  });

  test.each(['19622', '9'.repeat(10_000)])(
    'out of range names the range',
    input => {
      expect(parseInput('year', input).error).toMatch(/99999 BC to 2200/);
    },
  );

  test('is read back from the way it is shown', () => {
    const years = fc
      .integer({min: MIN_YEAR, max: MAX_YEAR})
      .filter(year => year !== 0);
    fc.assert(
      fc.property(years, year => {
        expect(parseInput('year', formatInput(year))).toEqual({value: year});
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('text', () => {
  test('pasted from a document equals the same text typed cleanly', () => {
    const input = '\ufeff Luis\u00a0\r\n Barraga\u0301n\u200b\u0000 ';
    expect(parseInput('author', input)).toEqual({value: 'Luis Barragán'});
  });

  test('keeps its line breaks in a note', () => {
    expect(parseInput('note', 'one\r\n\r\ntwo\n')).toEqual({
      value: 'one\n\ntwo',
    });
  });

  test('of 10,000 characters fits a note', () => {
    expect(parseInput('note', LONG_PASTE)).toEqual({value: LONG_PASTE});
  });

  test('of 10,000 characters is refused as a title, not cut short', () => {
    expect(parseInput('title', LONG_PASTE)).toEqual({
      error: 'Use up to 200 characters. This has 10,000.',
    });
  });

  test('that was imported over the limit stays editable', () => {
    expect(
      parseInput('title', `${LONG_PASTE}!`, LONG_PASTE).error,
    ).toBeUndefined();
  });

  test('is measured in code points', () => {
    expect(parseInput('title', '𠮷'.repeat(200)).error).toBeUndefined();
  });

  test('is unchanged by being saved a second time', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), input => {
        const {value} = parseInput('title', input);
        expect(parseInput('title', formatInput(value))).toEqual({value});
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('keywords', () => {
  test('are split at commas, semicolons and line breaks', () => {
    const {value} = parseKeywords(' low sun,, thesis;縁側、庭\nrevisit ');
    expect(value.map(tag => tag.value)).toEqual([
      'low sun',
      'thesis',
      '縁側',
      '庭',
      'revisit',
    ]);
  });

  test('are refused together when one is too long', () => {
    expect(parseKeywords(`fine, ${LONG_PASTE}`).error).toMatch(/up to 64/);
  });

  test('are refused when a pasted passage would make hundreds', () => {
    expect(parseKeywords('word, '.repeat(1600)).error).toMatch(/up to 50/);
  });
});

test.each([
  ['Oslo', ''],
  [null, null],
])('clearing the place %j stores %j', (placeName, expected) => {
  const item = {...createBlankRecord('item', 'a'), placeName};
  expect(setInputValues(item, {placeName: null})).toEqual({
    placeName: expected,
  });
});
