/** Rewrites assets/interWidths.json. Run it after updating the Inter package. */

import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {create as parseFont, type Font} from 'fontkit';

const OUTPUT_PATH = path.resolve(__dirname, '../../assets/interWidths.json');
const UNPRINTABLE = /[\p{Cc}\p{Co}\p{Cn}]/u;

function openFont(style: string): Font {
  const fontPath = require.resolve(
    `@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
  );
  return parseFont(readFileSync(fontPath)) as Font;
}

const regularFont = openFont('400Regular');
const codePoints = regularFont.characterSet.filter(
  codePoint => !UNPRINTABLE.test(String.fromCodePoint(codePoint)),
);

function listWidths(font: Font): number[] {
  return codePoints.map(
    codePoint => font.glyphForCodePoint(codePoint).advanceWidth,
  );
}

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({
    unitsPerEm: regularFont.unitsPerEm,
    codePoints,
    regular: listWidths(regularFont),
    medium: listWidths(openFont('500Medium')),
  }),
);
