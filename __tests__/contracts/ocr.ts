import {expect} from 'expect';

import {
  layOutPage,
  renderPageJpeg,
  type PageRow,
} from '@/__tests__/support/pages';
import type {OcrCapabilities, TextLine} from '@/services/capabilities/ocr';
import type {FileStore} from '@/services/capabilities/storage';

import type {Contract} from './contract';

type Subject = OcrCapabilities & {
  files: FileStore;
  /** Tells a fake recogniser what the next picture shows. */
  announceLines?: (lines: TextLine[]) => void;
};

const ROWS: PageRow[] = [
  ['TOWN HALL', 90],
  ['', 200],
  ['Completed 1952', 40],
];
const TILT_RADIANS = 0.1;
const TOLERANCE_PIXELS = 25;

async function recognizeRows(
  {files, recognizeText, announceLines}: Subject,
  rows: PageRow[],
) {
  const uri = `${files.cacheUri}/page.jpg`;
  await files.write(
    uri,
    new Uint8Array(await renderPageJpeg(rows, TILT_RADIANS)),
  );
  announceLines?.(layOutPage(rows, TILT_RADIANS));
  return recognizeText(uri);
}

export const recognizerContract: Contract<Subject> = {
  async 'each line of a tilted page has its text, corner, height and angle'(
    subject,
  ) {
    const lines = await recognizeRows(subject, ROWS);
    expect(lines).toHaveLength(2);
    for (const expected of layOutPage(ROWS, TILT_RADIANS)) {
      const {box, angle} = lines.find(line => line.text === expected.text);
      expect(
        Math.hypot(box.x - expected.box.x, box.y - expected.box.y),
      ).toBeLessThan(TOLERANCE_PIXELS);
      expect(box.height / expected.box.height).toBeCloseTo(1, 0);
      expect(angle).toBeCloseTo(TILT_RADIANS, 1);
    }
  },

  async 'a blank page gives no lines'(subject) {
    expect(await recognizeRows(subject, [])).toEqual([]);
  },

  async 'a file that is not an image is rejected'({files, recognizeText}) {
    const uri = `${files.cacheUri}/text.jpg`;
    await files.write(uri, 'plain text');
    await expect(recognizeText(uri)).rejects.toThrow();
  },
};
