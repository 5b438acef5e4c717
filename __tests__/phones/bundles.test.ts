import {availableParallelism} from 'node:os';
import path from 'node:path';
import {runInNewContext} from 'node:vm';

import {createTemporaryDirectory} from '@/__tests__/support/temporaryDirectory';
import {FONT_FAMILIES} from '@/constants/theme';

import {readFiles, runCommand} from './support/project';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEV_ONLY_SOURCE =
  /^\/?(dev|__tests__|e2e|bench)\/|node_modules\/(tesseract|libheif|canvaskit|hash-wasm|pdfjs|react-native-web\/)/;
const COMPILED_CSS_SOURCE = /react-native-css-interop\/\.cache\//;

let outputDirectory;

beforeAll(() => {
  outputDirectory = createTemporaryDirectory();
  runCommand([
    ...['npx', 'expo', 'export', '--source-maps'],
    ...['--max-workers', String(availableParallelism())],
    ...['--output-dir', outputDirectory],
  ]);
}, 1_800_000);

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  let bytecode;
  let sourceMap;

  beforeAll(() => {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    [bytecode] = Object.values(readFiles(directory, /\.hbc$/));
    sourceMap = JSON.parse(
      Object.values(readFiles(directory, /\.hbc\.map$/))[0],
    );
  });

  function readCompiledCss() {
    const index = sourceMap.sources.findIndex(sourcePath =>
      COMPILED_CSS_SOURCE.test(sourcePath),
    );
    // The module is one object literal.
    return runInNewContext(sourceMap.sourcesContent[index]);
  }

  test('compiles to Hermes bytecode', () => {
    expect(Buffer.from(bytecode.slice(0, 8), 'latin1').toString('hex')).toBe(
      HERMES_MAGIC_NUMBER,
    );
  });

  test('holds the phone capabilities and the routes', () => {
    expect(sourceMap.sources).toEqual(
      expect.arrayContaining(['/device/index.ts', '/app/capture/index.tsx']),
    );
  });

  test('holds nothing from dev/', () => {
    expect(
      sourceMap.sources.filter(sourcePath => DEV_ONLY_SOURCE.test(sourcePath)),
    ).toEqual([]);
  });

  test.each(Object.entries(FONT_FAMILIES))(
    'compiles font-%s to %s',
    (name, fontFamily) => {
      const rule = readCompiledCss().rules[`font-${name}`];
      expect(JSON.stringify(rule)).toContain(`"fontFamily":"${fontFamily}"`);
    },
  );
});
