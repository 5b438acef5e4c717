import {parse as parseFont} from 'opentype.js';

import {formatDateRange} from '@/services/boards/text/dateRange';
import {fitCaption} from '@/services/boards/text/fitCaption';
import {truncateText, wrapText} from '@/services/boards/text/fitText';
import {measureText} from '@/services/boards/text/measureText';

import {readInterFile} from '../../support/boardFixtures';

const FONT = {weight: 'regular', size: 10} as const;
const getWidthFor = (text: string) => measureText(text, FONT) + 0.01;

describe('measureText', () => {
  test.each([
    ['regular', '400Regular'],
    ['medium', '500Medium'],
  ])('matches every printable glyph of Inter %s', (weight, style) => {
    const font = parseFont(readInterFile(style));
    const mismatches = Object.keys(font.tables.cmap.glyphIndexMap)
      .map(codePoint => String.fromCodePoint(Number(codePoint)))
      .filter(character => !/\p{C}/u.test(character))
      .filter(
        character =>
          measureText(character, {weight, size: font.unitsPerEm}) !==
          font.charToGlyph(character).advanceWidth,
      );
    expect(mismatches).toEqual([]);
  });

  test('counts one em a character in a script that Inter lacks', () => {
    expect(measureText('光の教会', FONT)).toBe(40);
  });
});

describe('fitCaption', () => {
  const fields = {
    category: 'building.public',
    author: 'Snøhetta',
    year: 2008,
    placeName: 'Oslo',
  };

  test.each([
    'Public · Snøhetta · 2008 · Oslo',
    'Public · Snøhetta · 2008',
    'Snøhetta · 2008',
    'Snø…',
  ])('shortens to "%s" when only that fits', expected => {
    expect(fitCaption(fields, FONT, getWidthFor(expected))).toBe(expected);
  });

  test('leaves no dot or partial year before the ellipsis', () => {
    expect(fitCaption(fields, FONT, getWidthFor('Snøhetta · 20…'))).toBe(
      'Snøhetta…',
    );
  });

  test('truncates a place that is the only part', () => {
    const place = {
      category: null,
      author: null,
      year: null,
      placeName: 'Trondheim',
    };
    expect(fitCaption(place, FONT, getWidthFor('Trond…'))).toBe('Trond…');
  });
});

test('truncateText ends at a whole word', () => {
  expect(truncateText('Timber kitchen', FONT, getWidthFor('Timber kit…'))).toBe(
    'Timber…',
  );
});

describe('wrapText', () => {
  test('breaks at spaces and at line breaks', () => {
    const lines = wrapText(
      'one two three\r\nfour',
      FONT,
      getWidthFor('three four'),
      5,
    );
    expect(lines).toEqual(['one two', 'three', 'four']);
  });

  test('breaks text without spaces between characters', () => {
    expect(wrapText('光の教会', FONT, 30, 5)).toEqual(['光の教', '会']);
  });

  test('ends in an ellipsis at the line limit', () => {
    const lines = wrapText('wall '.repeat(2000), FONT, getWidthFor('wall…'), 2);
    expect(lines).toEqual(['wall', 'wall…']);
  });
});

test.each([
  [['2026-05-14T23:50:00-08:00'], '14 May 2026'],
  [['2026-05-16T09:00:00', '2026-05-04T09:00:00'], '4–16 May 2026'],
  [['2026-04-30T09:00:00', '2026-05-01T09:00:00'], 'April–May 2026'],
  [['2025-05-14T09:00:00', '2026-05-14T09:00:00'], 'May 2025 – May 2026'],
])('formatDateRange(%j) is "%s"', (timestamps, expected) => {
  expect(formatDateRange(timestamps)).toBe(expected);
});
