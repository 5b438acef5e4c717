/** Draws the app icons and splash images from the mark. */

import path from 'node:path';

import sharp from 'sharp';

import {
  MARK_ARCH_PATH,
  MARK_KEYSTONE_PATH,
  MARK_VIEW_BOX,
} from '@/constants/mark';
import {PALETTES} from '@/constants/theme';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/images');
const IMAGE_SIZE = 1024;

function drawMark(markSize: number, {ink, accent} = PALETTES.light) {
  const offset = (IMAGE_SIZE - markSize) / 2;
  return sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
        <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}" viewBox="${MARK_VIEW_BOX}">
          <path d="${MARK_ARCH_PATH}" fill="${ink}"/>
          <path d="${MARK_KEYSTONE_PATH}" fill="${accent}"/>
        </svg>
      </svg>`),
  );
}

// Android masks the outer third of an adaptive icon and of a splash image.
const IMAGES = {
  icon: drawMark(640).flatten({background: PALETTES.light.paper}),
  'adaptive-icon': drawMark(420),
  'monochrome-icon': drawMark(420, {
    ...PALETTES.light,
    accent: PALETTES.light.ink,
  }),
  'splash-light': drawMark(620),
  'splash-dark': drawMark(620, PALETTES.dark),
};

for (const [name, image] of Object.entries(IMAGES)) {
  void image.toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}
