/** What the fake recognisers find in any image that decodes. */

import sharp from 'sharp';

import type {TextLine} from '@/services/capabilities/reading';

import {toPath} from '../support/nodeFiles';

export const printedText = {lines: [] as TextLine[]};

export async function readPrintedLines(uri: string) {
  await sharp(toPath(uri)).metadata();
  return printedText.lines;
}
