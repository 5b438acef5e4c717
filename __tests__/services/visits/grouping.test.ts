import fc from 'fast-check';

import {groupSegment, splitSegments} from '@/services/visits/groupVisits';
import {toLocalTimestamp} from '@/utils/dates';

const START_MS = Date.parse('2026-05-14T10:00:00Z');
const METERS_PER_DEGREE = 111_195;
const PROPERTY_OPTIONS = {seed: 17, numRuns: 200};

/** Each shot is `[minutes after 10:00, metres north or null, isDateEstimated]`. */
const toPoints = shots =>
  shots.map(([minutes, meters = null, isDateEstimated = false], index) => ({
    id: String(index),
    capturedAt: toLocalTimestamp(START_MS + minutes * 60_000, 0),
    isDateEstimated,
    lat: meters === null ? null : 60 + meters / METERS_PER_DEGREE,
    lng: meters === null ? null : 25,
  }));

const groupPoints = points => splitSegments(points).flatMap(groupSegment);

// prettier-ignore
test.each([
  ['20 idle minutes end a visit', [[0], [19], [39]], '01 2'],
  ['250 m end a visit', [[0, 0], [5, 240], [10, 260], [15, 270]], '01 23'],
  ['a return on the same day continues it', [[0, 0], [5, 10], [120, 90]], '012'],
  ['a return continues it past another visit', [[0, 0], [60, 900], [65, 910], [120, 50], [125, 0]], '034 12'],
  ['a return to 150 m starts a new one', [[0, 0], [120, 150]], '0 1'],
  ['a return on the next day starts a new one', [[0, 0], [1440, 0]], '0 1'],
  ['a visit continues over midnight', [[835, 0], [845, 0]], '01'],
  ['a stray fix does not split it', [[0, 0], [5, 3000], [10, 20]], '012'],
  ['a coarse fix just outside does not split it', [[0, 0], [5, 60], [10, 270], [15, 120]], '0123'],
  ['one photo at lunch is apart', [[0, 0], [5, 10], [70, 900], [85, 0]], '013 2'],
  ['a return can start without a position', [[0, 0], [120], [121, 10]], '012'],
  ['a stale first fix does not split it', [[0, 3000], [1, 0], [5, 20]], '012'],
  ['a coarse last fix does not split it', [[0, 0], [5, 20], [6, 700]], '012'],
  ['one photo of the next building is apart', [[0, 0], [5, 20], [15, 700]], '01 2'],
  ['a photo without a position joins by time', [[0, 0], [15], [30, 200]], '012'],
  ['an estimated time joins no visit', [[0], [1, null, true], [2]], '02'],
])('%s', (_name, shots, expected) => {
  const visits = groupPoints(toPoints(shots));
  expect(visits.map(ids => ids.join('')).join(' ')).toBe(expected);
});

const pointLists = fc
  .array(
    fc.tuple(
      fc.oneof(fc.nat(60), fc.nat(3000)),
      fc.option(fc.nat(900)),
      fc.constantFrom(false, false, false, true),
    ),
    {maxLength: 60, size: 'max'},
  )
  .map(toPoints);

test('every photo with a known time is in exactly one group', () => {
  fc.assert(
    fc.property(pointLists, points => {
      const expectedIds = points
        .filter(point => !point.isDateEstimated)
        .map(point => point.id);
      expect(groupPoints(points).flat().sort()).toEqual(expectedIds.sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test('the order of import does not matter', () => {
  const orderPairs = pointLists.chain(points =>
    fc.tuple(
      fc.constant(points),
      fc.shuffledSubarray(points, {minLength: points.length}),
    ),
  );
  fc.assert(
    fc.property(orderPairs, ([points, shuffled]) => {
      expect(groupPoints(shuffled)).toEqual(groupPoints(points));
    }),
    PROPERTY_OPTIONS,
  );
});
