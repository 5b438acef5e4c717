import fc from 'fast-check';
import uniq from 'lodash/uniq';

import {findYears} from '@/services/ocr/years';

const CURRENT_YEAR = 2026;

test.each([
  ['1399 2027 12345 1400 2026', [1400, 2026]],
  ['Aalto (1898–1976), Town Hall, 1952', [1898, 1976, 1952]],
  ['ISBN 978-0-7148-1962-4 1987', [1987]],
  ['ISBN 0 7148 1962 X\n1987', [1987]],
  ['978-3-7643-1999-0', []],
  ['Site plan 1:2000, 1964', [1964]],
  ['Scale 1 / 1500', []],
  ['Opened 5/1/2000', [2000]],
  ['Volume 1: 1929', [1929]],
])('the years in %j are %j', (text, expected) => {
  expect(findYears(text, CURRENT_YEAR).years).toEqual(expected);
});

test.each([
  ['Aalto (1898–1976), Town Hall, 1952', 1952],
  ['Aalto, Kuortane 1898 - Helsinki 1976\nStool, 1933', 1933],
  ['Siza, b. 1933\nLeça pools, 1966', 1966],
  ['Terragni\nItalian, 1904–1943\nCasa del Fascio, 1936', 1936],
  ['Gaudí (1852–1926), Sagrada Família, 1882–1926', 1882],
  ['Town Hall (1949–1952)', 1949],
  ['Oak, 1500 × 2000 mm, 1971', 1971],
  ['Accession 1985.12, drawn 1931', 1931],
  ['Drawn 14.05.1962', 1962],
  ['Alvar Aalto (1898–1976)', undefined],
])('the work in %j dates from %j', (text, expected) => {
  expect(findYears(text, CURRENT_YEAR).workYear).toBe(expected);
});

test('plain numbers give every year in range, in reading order', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.nat(2500), fc.nat(99_999))), numbers => {
      const expected = uniq(
        numbers.filter(value => value >= 1400 && value <= CURRENT_YEAR),
      );
      expect(findYears(numbers.join(', '), CURRENT_YEAR).years).toEqual(
        expected,
      );
    }),
    {seed: 5},
  );
});
