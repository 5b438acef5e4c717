import {availableParallelism} from 'node:os';

import {createTemporaryDirectory} from '@/__tests__/support/temporaryDirectory';

import {readFiles, runCommand} from './support/project';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEV_ONLY_SOURCE =
  /^\/?(dev|__tests__|e2e|bench)\/|node_modules\/(tesseract|libheif|canvaskit|hash-wasm|react-native-web\/)/;

describe.each(['ios', 'android'])('the %s release bundle', platform => {
  let bytecode;
  let sourcePaths;

  beforeAll(() => {
    const outputDirectory = createTemporaryDirectory();
    runCommand([
      'npx',
      'expo',
      'export',
      '--source-maps',
      '--max-workers',
      String(availableParallelism()),
      '--platform',
      platform,
      '--output-dir',
      outputDirectory,
    ]);
    [bytecode] = Object.values(readFiles(outputDirectory, /\.hbc$/));
    const [sourceMap] = Object.values(
      readFiles(outputDirectory, /\.hbc\.map$/),
    );
    sourcePaths = JSON.parse(sourceMap).sources;
  }, 900_000);

  test('compiles to Hermes bytecode', () => {
    expect(Buffer.from(bytecode.slice(0, 8), 'latin1').toString('hex')).toBe(
      HERMES_MAGIC_NUMBER,
    );
  });

  test('holds the phone capabilities and the routes', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining(['/device/index.ts', '/app/capture/index.tsx']),
    );
  });

  test('holds nothing from dev/', () => {
    expect(
      sourcePaths.filter(sourcePath => DEV_ONLY_SOURCE.test(sourcePath)),
    ).toEqual([]);
  });
});
