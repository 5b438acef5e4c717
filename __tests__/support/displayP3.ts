/** One colour in Display P3 files, whose stored numbers are 184, 56, 41. */

import {readFileSync} from 'node:fs';
import path from 'node:path';

import {expect} from 'expect';
import sharp from 'sharp';

const SRGB_RED = [200, 40, 30];

export function drawDisplayP3Red({width = 64, height = 64} = {}) {
  const background = `rgb(${SRGB_RED.join()})`;
  return sharp({
    create: {width, height, channels: 3, background},
  }).withIccProfile('p3');
}

/** Generated once, because sharp has no HEIC encoder. */
export function readDisplayP3Heic(): Buffer {
  return readFileSync(path.join(__dirname, 'displayP3Red.heic'));
}

/** Reads the stored numbers as Skia on a phone does: without any profile. */
export async function expectSrgbRed(content: Buffer) {
  const pixels = await sharp(content, {ignoreIcc: true}).raw().toBuffer();
  expect([...pixels.subarray(0, 3)]).toEqual(
    SRGB_RED.map(value => expect.closeTo(value, -1)),
  );
}
