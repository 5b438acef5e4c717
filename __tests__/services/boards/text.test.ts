import {parse as parseFont} from 'opentype.js';

import {listCaptionParts} from '@/services/boards/text/captionParts';
import {formatDateRange} from '@/services/boards/text/dateRange';
import {fitCaption} from '@/services/boards/text/fitCaption';
import {measureText} from '@/services/boards/text/measureText';
import {wrapText} from '@/services/boards/text/wrapText';

import {
  buildBoard,
  buildItem,
  readInterFile,
} from '../../support/boardFixtures';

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
  const parts = listCaptionParts(
    buildItem({
      category: 'building.public',
      author: 'Snøhetta',
      year: 2008,
      placeName: 'Oslo',
    }),
    buildBoard({showPlaces: true}),
  );
  const fitLines = (width: number, maxLineCount: number) =>
    fitCaption(parts, {fontSize: FONT.size, width, maxLineCount}).lines.map(
      spans => spans.map(span => span.text).join(''),
    );

  test.each([
    'Public · Snøhetta · 2008 · Oslo',
    'Public · Snøhetta · 2008',
    'Snøhetta · 2008',
    'Snøhetta',
  ])('shortens to "%s" when only that fits', expected => {
    expect(fitLines(getWidthFor(expected), 1)).toEqual([expected]);
  });

  test('wraps to one more line, without a stray dot, before it drops a part', () => {
    expect(fitLines(getWidthFor('Public · Snøhetta'), 3)).toEqual([
      'Public · Snøhetta',
      '2008 · Oslo',
    ]);
  });

  test('leaves out a name that it would have to cut', () => {
    expect(fitLines(getWidthFor('Public'), 3)).toEqual(['Public', '2008']);
  });
});

describe('wrapText', () => {
  test('breaks at spaces and at line breaks', () => {
    const lines = wrapText(
      'one two three\r\nfour',
      FONT,
      getWidthFor('three four'),
    );
    expect(lines).toEqual(['one two', 'three', 'four']);
  });

  test('breaks text without spaces between characters', () => {
    expect(wrapText('光の教会', FONT, 30)).toEqual(['光の教', '会']);
  });

  test('keeps one empty line between paragraphs', () => {
    expect(wrapText('\none\n\n\ntwo\n', FONT, 100)).toEqual(['one', '', 'two']);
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
