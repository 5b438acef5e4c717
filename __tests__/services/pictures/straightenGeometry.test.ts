import fc from 'fast-check';
import chunk from 'lodash/chunk';

import {
  NO_EDITS,
  normalizeEdits,
  rotateClockwise,
  setPerspective,
} from '@/services/pictures/edits';
import {getCorrectedSize, getTransform} from '@/services/pictures/geometry';

const SOURCE = {width: 4000, height: 3000, focalLength: 26};
const STRAIGHTENED = {
  ...NO_EDITS,
  horizon: 3,
  perspective: 0.4,
  focalLength: 26,
};
const PROPERTY_OPTIONS = {seed: 21, numRuns: 200};

const anySource = fc.record({
  width: fc.integer({min: 400, max: 4096}),
  height: fc.integer({min: 400, max: 4096}),
});
const anyEdits = fc.record({
  rotation: fc.constantFrom(0, 90, 180, 270),
  perspectiveRotation: fc.constantFrom(0, 90, 180, 270),
  horizon: fc.integer({min: -150, max: 150}).map(tenths => tenths / 10),
  perspective: fc.integer({min: -100, max: 100}).map(percent => percent / 100),
  focalLength: fc.constantFrom(undefined, 13, 26, 120),
  crop: fc.constant(null),
});

function mapPoint(matrix, [x, y]) {
  const [outX, outY, depth] = chunk(matrix, 3).map(
    row => row[0] * x + row[1] * y + row[2],
  );
  return [outX / depth, outY / depth];
}

/** The adjugate, which inverts a homography. */
function invertMatrix([a, b, c, d, e, f, g, h, i]) {
  // prettier-ignore
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
}

/** The source pixels at the result's corners, clockwise from the top left. */
function listSourceCorners(source, edits) {
  const {width, height} = getCorrectedSize(source, edits);
  const inverse = invertMatrix(getTransform(source, edits));
  // prettier-ignore
  const corners = [[0, 0], [width, 0], [width, height], [0, height]];
  return corners.map(corner =>
    mapPoint(inverse, corner).map(value => Math.round(value) + 0),
  );
}

test.each([
  [1, 3000, [1000, 3000, 4000, 0]],
  [0.2, 3800, [200, 3800, 4000, 0]],
  [-0.5, 3500, [0, 4000, 3500, 500]],
])(
  'a perspective of %d from release 1.0.0 keeps its size and corners',
  (perspective, width, cornerXs) => {
    const edits = {...NO_EDITS, perspective};
    expect(getCorrectedSize(SOURCE, edits)).toEqual({width, height: 3000});
    expect(listSourceCorners(SOURCE, edits)).toEqual(
      cornerXs.map((x, index) => [x, index < 2 ? 0 : 3000]),
    );
  },
);

test('the result has no empty corner', () => {
  const property = fc.property(anySource, anyEdits, (source, edits) =>
    listSourceCorners(source, edits).every(
      ([x, y]) => x >= 0 && x <= source.width && y >= 0 && y <= source.height,
    ),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the result has no more pixels than its source', () => {
  const property = fc.property(anySource, anyEdits, (source, edits) => {
    const {width, height} = getCorrectedSize(source, edits);
    return (width - 1) * (height - 1) <= source.width * source.height;
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([1, -6, 15])(
  'a horizon of %d° keeps the largest rectangle',
  horizon => {
    const angle = (Math.abs(horizon) * Math.PI) / 180;
    const getSide = (along, across) =>
      (along * Math.cos(angle) - across * Math.sin(angle)) /
      Math.cos(2 * angle);
    expect(getCorrectedSize(SOURCE, {...NO_EDITS, horizon})).toEqual({
      width: Math.ceil(getSide(4000, 3000)),
      height: Math.ceil(getSide(3000, 4000)),
    });
  },
);

test('the crop of a tilted panorama is centred', () => {
  const [topLeft, , bottomRight] = listSourceCorners(
    {width: 4000, height: 500},
    {...NO_EDITS, horizon: 10},
  );
  expect((topLeft[0] + bottomRight[0]) / 2).toBeCloseTo(2000, -1);
});

describe('Rotate', () => {
  test('keeps both sliders', () => {
    expect(rotateClockwise(STRAIGHTENED)).toMatchObject({
      horizon: 3,
      perspective: 0.4,
    });
  });

  test('turns the straightened picture without distorting it', () => {
    const [first, second, third, fourth] = listSourceCorners(
      SOURCE,
      STRAIGHTENED,
    );
    expect(listSourceCorners(SOURCE, rotateClockwise(STRAIGHTENED))).toEqual([
      fourth,
      first,
      second,
      third,
    ]);
  });

  test('four times changes nothing', () => {
    const edits = [1, 2, 3, 4].reduce(rotateClockwise, STRAIGHTENED);
    expect(normalizeEdits(edits)).toStrictEqual(STRAIGHTENED);
  });

  test('makes the slider act on the new verticals', () => {
    const edits = setPerspective(SOURCE, rotateClockwise(NO_EDITS), 0.4);
    const [, , bottomRight, bottomLeft] = listSourceCorners(SOURCE, edits);
    expect([...bottomRight, ...bottomLeft]).toEqual([4000, 0, 4000, 3000]);
  });
});
