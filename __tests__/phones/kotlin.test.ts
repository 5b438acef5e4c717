import {readFileSync} from 'node:fs';
import path from 'node:path';

import {listKotlinErrors} from './support/compileKotlin';
import {PROJECT_ROOT, runCommand} from './support/project';

const PLANTED_FILE = '__tests__/phones/kotlin/PlantedErrorsModule.kt';

let errors;

beforeAll(() => {
  errors = listKotlinErrors(['modules', PLANTED_FILE]);
}, 600_000);

test('our modules have no type errors', () => {
  expect(errors.filter(({file}) => file !== PLANTED_FILE)).toEqual([]);
});

test('the type check reports each planted error', () => {
  const expectedLines = readFileSync(
    path.join(PROJECT_ROOT, PLANTED_FILE),
    'utf8',
  )
    .split('\n')
    .flatMap((text, index) => (text.includes('// Planted') ? index + 1 : []));
  const reportedLines = errors
    .filter(({file}) => file === PLANTED_FILE)
    .map(({line}) => line);
  expect(new Set(reportedLines)).toEqual(new Set(expectedLines));
});

test('our modules pass ktlint', () => {
  expect(() => runCommand(['ktlint', 'modules/**/*.kt'])).not.toThrow();
});
