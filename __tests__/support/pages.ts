/** Generated pages and labels, as recognised lines and as pictures. */

import escape from 'lodash/escape';
import sharp from 'sharp';

import type {TextLine} from '@/services/capabilities/ocr';
import {rotatePoint} from '@/services/ocr/layout';

const PAGE = {width: 1200, height: 1600, margin: 140};

/** Text with its type size. An empty text leaves a gap. */
export type PageRow = [text: string, size: number];

export const TITLE_PAGE: PageRow[] = [
  ['EXPERIENCING', 84],
  ['ARCHITECTURE', 84],
  ['', 60],
  ['by Steen Eiler Rasmussen', 48],
  ['', 400],
  ['Second edition, 1962', 36],
];

export const WALL_LABEL: PageRow[] = [
  ['', 260],
  ['Alvar Aalto (1898–1976)', 56],
  ['Town Hall, 1952', 56],
  ['', 30],
  ['Brick, timber and copper', 40],
];

/** `angle` turns the page about its top left corner, in clockwise radians. */
export function layOutPage(rows: PageRow[], angle = 0): TextLine[] {
  let nextY = PAGE.margin;
  return rows.flatMap(([text, size]) => {
    const box = {
      ...rotatePoint({x: PAGE.margin, y: nextY}, angle),
      width: text.length * size * 0.55,
      height: size,
    };
    nextY += size * 1.4;
    return text ? [{text, box, angle}] : [];
  });
}

export function renderPageJpeg(rows: PageRow[], angle = 0): Promise<Buffer> {
  const elements = layOutPage(rows).map(
    ({text, box}) =>
      `<text x="${box.x}" y="${box.y + box.height * 0.8}" font-size="${box.height}">${escape(text)}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE.width}" height="${PAGE.height}" font-family="sans-serif"><g transform="rotate(${(angle * 180) / Math.PI})">${elements.join('')}</g></svg>`;
  return sharp(Buffer.from(svg))
    .flatten({background: '#f4efe4'})
    .jpeg()
    .toBuffer();
}
