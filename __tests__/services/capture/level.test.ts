import {
  createLevelDetector,
  getAttitude,
} from '@/services/intake/capture/level';

const SIN_3 = 0.052336;
const COS_3 = 0.99863;

function expectAttitude(gravity, {hold, roll, pitch}) {
  expect(getAttitude(gravity)).toEqual({
    hold,
    roll: expect.closeTo(roll),
    pitch: expect.closeTo(pitch),
  });
}

describe.each([
  {name: 'portrait', hold: 0, down: [0, -1], right: [1, 0]},
  {name: 'landscape, right edge down', hold: 90, down: [1, 0], right: [0, 1]},
  {name: 'upside down', hold: 180, down: [0, 1], right: [-1, 0]},
  {name: 'landscape, left edge down', hold: 270, down: [-1, 0], right: [0, -1]},
])('held in $name', ({hold, down, right}) => {
  /** From gravity's components as the user sees the screen. */
  const toGravity = (downward, rightward, z) => ({
    x: 9.81 * (down[0] * downward + right[0] * rightward),
    y: 9.81 * (down[1] * downward + right[1] * rightward),
    z: 9.81 * z,
  });

  test('a plumb device is level', () =>
    expectAttitude(toGravity(1, 0, 0), {hold, roll: 0, pitch: 0}));

  test.each([1, -1])('turning it gives a roll of sign %i', sign =>
    expectAttitude(toGravity(COS_3, sign * SIN_3, 0), {
      hold,
      roll: sign * 3,
      pitch: 0,
    }),
  );

  test.each([1, -1])('tipping it gives a pitch of sign %i', sign =>
    expectAttitude(toGravity(COS_3, 0, sign * SIN_3), {
      hold,
      roll: 0,
      pitch: sign * 3,
    }),
  );
});

describe('held flat over a page', () => {
  test('a horizontal device is level', () =>
    expectAttitude({x: 0, y: 0, z: -1}, {hold: 0, roll: 0, pitch: 0}));

  test('lowering its right edge is a roll', () =>
    expectAttitude({x: SIN_3, y: 0, z: -COS_3}, {hold: 0, roll: 3, pitch: 0}));

  test('raising its top edge is a pitch', () =>
    expectAttitude({x: 0, y: -SIN_3, z: -COS_3}, {hold: 0, roll: 0, pitch: 3}));
});

test('the tick comes on reaching 0.5°', () => {
  expect([3, 0.6, 0.5].filter(createLevelDetector())).toEqual([0.5]);
});

test('a trembling hand ticks once, and again only after a real tilt', () => {
  expect(
    [3, 0.4, 0.8, 0.3, -0.9, 0.2, -4, -0.1].filter(createLevelDetector()),
  ).toEqual([0.4, -0.1]);
});
