import {
  parseDate,
  parseShift,
  parseTime,
  setCaptureDate,
  shiftCaptureTime,
} from '@/services/editing/dateInput';
import {setPosition} from '@/services/places/positionEdits';

describe('a date', () => {
  test.each([
    '18 October 2026',
    ' 18th oct. 2026',
    'Oct 18, 2026',
    '2026-10-18',
    '2026:10:18',
    '18.10.2026',
    '18/10/2026',
    '２０２６/10/18',
  ])('%j is 18 October 2026', input => {
    expect(parseDate(input)).toEqual({value: '2026-10-18'});
  });

  test.each([
    '',
    '30 February 2026',
    '18 Brumaire 2026',
    '18.13.2026',
    '0.10.2026',
    '18/10/26',
  ])('%j is refused', input => {
    expect(parseDate(input).error).toMatch(/^Enter a date/);
  });

  test('that could be read two ways says so', () => {
    expect(parseDate('3/4/2026').error).toMatch(/either way round/);
  });

  test('without a time keeps the time of day, and is no longer estimated', () => {
    expect(
      setCaptureDate(
        {capturedAt: '2026-05-14T11:42:07+02:00'},
        '1999-01-02',
        null,
      ),
    ).toEqual({
      capturedAt: '1999-01-02T11:42:07+02:00',
      isDateEstimated: false,
    });
  });
});

test.each([
  ['9:05', '09:05'],
  ['14.05', '14:05'],
  ['2pm', '14:00'],
  ['12:30 AM', '00:30'],
  ['24:00', undefined],
])('the time %j is %j', (input, expected) => {
  expect(parseTime(input).value).toBe(expected);
});

test.each([
  ['2', 120],
  ['−7 h', -420],
  ['+5:30', 330],
  ['5,5', 330],
  ['soon', undefined],
])('a shift of %j is %j minutes', (input, expected) => {
  expect(parseShift(input).value).toBe(expected);
});

test.each(['+02:00', 'Z', ''])('a shift keeps the offset %j', offset => {
  expect(
    shiftCaptureTime({capturedAt: `2026-01-01T03:00:09${offset}`}, -420),
  ).toEqual({capturedAt: `2025-12-31T20:00:09${offset}`});
});

describe('a new position', () => {
  const OSLO = {lat: 59.91, lng: 10.75, placeName: 'Oslo'};

  test.each([
    ['nearby keeps the place name', OSLO, {lat: 59.911, lng: 10.75}, 'Oslo'],
    ['far away drops the place name', OSLO, {lat: 41, lng: -8}, null],
    ['of null drops the place name', OSLO, null, null],
    [
      'keeps a name typed without one',
      {...OSLO, lat: null, lng: null},
      {lat: 41, lng: -8},
      'Oslo',
    ],
  ])('%s', (_name, item, position, expected) => {
    expect(setPosition(item, position).placeName).toBe(expected);
  });
});
