import range from 'lodash/range';
import sharp from 'sharp';

import {
  drawPage,
  drawPlan,
  SHEET_SIZE,
  UNEVEN_LIGHT,
} from '@/__tests__/support/drawings';
import {drawFacade} from '@/__tests__/support/facades';
import {limitEdge, readRgbaImage} from '@/__tests__/support/nodeImages';
import {drawJpeg} from '@/__tests__/support/pixels';
import {createRandom} from '@/dev/sample/random';
import {
  analysePicture,
  ANALYSIS_EDGE,
} from '@/services/analysis/analysePicture';

const SKY = '#5b9bd8';

const drawBand = (fill, y = 0, height = 800) =>
  `<rect y="${y}" width="600" height="${height}" fill="${fill}"/>`;

async function analyseFile(bytes) {
  return analysePicture(
    await readRgbaImage(limitEdge(sharp(bytes), ANALYSIS_EDGE)),
  );
}

const analyseShapes = async shapes =>
  analyseFile(await drawJpeg(...SHEET_SIZE, shapes));

describe('colours', () => {
  test.each([
    ['brick', '#9c5541', 'red'],
    ['sooty brick', '#6e5047', 'brown'],
    ['weathered copper', '#8fb0a2', 'green'],
    ['moss', '#5f6b45', 'green'],
    ['oak', '#a07d55', 'brown'],
    ['ochre render', '#d9b65c', 'yellow'],
    ['red lead', '#e8792b', 'orange'],
    ['glazed tile', '#3d5f8f', 'blue'],
    ['concrete', '#9a9791', 'grey'],
    ['limewash', '#efeade', 'white'],
    ['charred timber', '#24211f', 'black'],
  ])('%s, %s, is %s', async (_material, fill, expected) => {
    expect((await analyseShapes(drawBand(fill))).colours).toEqual([expected]);
  });

  test('sky over the top 40% does not make a building blue', async () => {
    const {colours} = await analyseShapes(
      drawBand('#9c5541') + drawBand(SKY, 0, 320),
    );
    expect(colours).toEqual(['red']);
  });

  test('the same blue counts on a wall', async () => {
    const {colours} = await analyseShapes(
      drawBand('#9c5541') + drawBand(SKY, 300, 320),
    );
    expect(colours).toEqual(['red', 'blue']);
  });

  test('a picture of one pixel has its colour', () => {
    const image = {width: 1, height: 1, data: Uint8Array.of(40, 140, 40, 255)};
    expect(analysePicture(image)).toEqual({
      colours: ['green'],
      isDrawing: false,
    });
  });
});

describe('drawings', () => {
  const joints = range(20, 800, 70).map(
    position => `M${position} 0V800M0 ${position}H600`,
  );

  test.each([
    ['a plan', true, drawPlan(createRandom(1))],
    ['a page', true, drawPage(createRandom(2))],
    ['a plan in uneven light', true, drawPlan(createRandom(3)) + UNEVEN_LIGHT],
    ['a page in uneven light', true, drawPage(createRandom(4)) + UNEVEN_LIGHT],
    ['a blank wall', false, UNEVEN_LIGHT],
    [
      'white tiles with dark joints',
      false,
      `<path d="${joints.join('')}" stroke="#333" stroke-width="3"/>`,
    ],
  ])('%s: %s', async (_name, expected, shapes) => {
    expect((await analyseShapes(shapes)).isDrawing).toBe(expected);
  });

  test.each(range(6))('façade %i is no drawing', async seed => {
    expect((await analyseFile(await drawFacade(seed, 560))).isDrawing).toBe(
      false,
    );
  });
});
