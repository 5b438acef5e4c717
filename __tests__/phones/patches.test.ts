import {readdirSync} from 'node:fs';

import packageJson from '@/package.json';
import {replaceText} from '@/plugins/replaceText';

import {PROJECT_ROOT} from './support/project';

const PATCHES = readdirSync(`${PROJECT_ROOT}/patches`).map(fileName =>
  fileName.replace('.patch', '').split('+'),
);

describe.each(PATCHES)('the patch to %s %s', (name, version) => {
  test('is for the pinned version', () => {
    expect(packageJson.dependencies[name]).toBe(version);
  });

  // A prebuilt library would not contain the patch.
  test.each(['ios', 'android'])('is compiled on %s', platform => {
    expect(packageJson.expo.autolinking[platform].buildFromSource).toContain(
      name,
    );
  });
});

test('a patch that does not apply fails the installation', () => {
  expect(packageJson.scripts.postinstall).toContain('--error-on-fail');
});

test('a plugin fails when its template has changed', () => {
  expect(() => replaceText('Main.kt', 'new text', {'old text': ''})).toThrow(
    'Main.kt does not contain "old text"',
  );
});
