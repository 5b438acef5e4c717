import {readdirSync} from 'node:fs';
import path from 'node:path';

import {
  parseKotlinSignatures,
  parseSwiftSignatures,
  parseTypeScriptSignatures,
} from './support/nativeSignatures';
import {listLinkedPackages, PROJECT_ROOT, readFiles} from './support/project';

const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');

const PLATFORMS_BY_MODULE = {
  'bitmap-decoder': ['ios', 'android'],
  'camera-controls': ['ios', 'android'],
  'coordinated-files': ['ios'],
  'document-tree': ['android'],
  'file-streams': ['ios', 'android'],
  geocoder: ['android'],
  'icloud-drive': ['ios'],
  'incoming-shares': ['android'],
  'text-recognition': ['ios'],
};

const LANGUAGES = {
  ios: {filePattern: /\.swift$/, parseSignatures: parseSwiftSignatures},
  android: {filePattern: /\.kt$/, parseSignatures: parseKotlinSignatures},
};

function readSource(moduleName: string, filePattern: RegExp) {
  return Object.values(
    readFiles(path.join(MODULES_DIRECTORY, moduleName), filePattern),
  ).join('\n');
}

test('every local module is listed here', () => {
  expect(readdirSync(MODULES_DIRECTORY)).toEqual(
    Object.keys(PLATFORMS_BY_MODULE),
  );
});

describe.each(Object.entries(PLATFORMS_BY_MODULE))(
  '%s',
  (moduleName, platforms) => {
    test(`is autolinked on ${platforms.join(' and ')} only`, () => {
      const linkedPlatforms = Object.keys(LANGUAGES).filter(platform =>
        listLinkedPackages(platform).some(({name}) => name === moduleName),
      );
      expect(linkedPlatforms).toEqual(platforms);
    });

    test.each(platforms)(
      'has the functions that TypeScript declares on %s',
      platform => {
        const {filePattern, parseSignatures} = LANGUAGES[platform];
        expect(parseSignatures(readSource(moduleName, filePattern))).toEqual(
          parseTypeScriptSignatures(readSource(moduleName, /^index\.ts$/)),
        );
      },
    );

    test.each(platforms)(
      'registers the name that TypeScript requires on %s',
      platform => {
        const [, nativeName] = /\bName\("(\w+)"\)/.exec(
          readSource(moduleName, LANGUAGES[platform].filePattern),
        );
        expect(readSource(moduleName, /^index\.ts$/)).toContain(
          `'${nativeName}'`,
        );
      },
    );
  },
);
