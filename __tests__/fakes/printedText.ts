/** What the fake recognisers find in any image that decodes. */

import sharp from 'sharp';

import type {TextLine} from '@/services/capabilities/ocr';
import {rotatePoint} from '@/services/ocr/layout';

import {toPath} from '../support/nodeFiles';

export const printedText = {lines: [] as TextLine[]};

function listCornerPoints({box: {x, y, width, height}, angle}: TextLine) {
  return [
    {x: 0, y: 0},
    {x: width, y: 0},
    {x: width, y: height},
    {x: 0, y: height},
  ]
    .map(corner => rotatePoint(corner, angle))
    .map(offset => ({x: x + offset.x, y: y + offset.y}));
}

export async function readPrintedLines(uri: string) {
  await sharp(toPath(uri)).metadata();
  return printedText.lines.map(line => ({
    text: line.text,
    cornerPoints: listCornerPoints(line),
  }));
}
