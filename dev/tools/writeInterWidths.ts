/** Rewrites assets/interWidths.json. Run it after updating the Inter package. */

import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {parse as parseFont, type Font} from 'opentype.js';

const OUTPUT_PATH = path.resolve(__dirname, '../../assets/interWidths.json');
const UNPRINTABLE = /[\p{Cc}\p{Co}\p{Cn}]/u;

function loadFont(style: string): Font {
  const fontPath = require.resolve(
    `@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
  );
  return parseFont(readFileSync(fontPath));
}

const regularFont = loadFont('400Regular');
const codePoints = Object.keys(regularFont.tables.cmap?.glyphIndexMap as object)
  .map(Number)
  .filter(codePoint => !UNPRINTABLE.test(String.fromCodePoint(codePoint)));

function listWidths(font: Font) {
  return codePoints.map(
    codePoint => font.charToGlyph(String.fromCodePoint(codePoint)).advanceWidth,
  );
}

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({
    unitsPerEm: regularFont.unitsPerEm,
    codePoints,
    regular: listWidths(regularFont),
    medium: listWidths(loadFont('500Medium')),
  }),
);
