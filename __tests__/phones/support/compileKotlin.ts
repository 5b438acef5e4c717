import {spawnSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {createTemporaryDirectory} from '@/__tests__/support/temporaryDirectory';

import {PROJECT_ROOT, readFiles} from './project';

const LIBRARY_SOURCES = [
  'expo-modules-core/android/src/main/java',
  'expo-modules-core/android/src/withoutCompose',
  'expo-camera/android/src/main/java/expo/modules/camera/ExpoCameraView.kt',
].map(source => path.join('node_modules', source));

// A single short run is over before the optimizing JIT compiler pays off.
const JAVA_OPTS = '-Xmx1g -XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

const ERROR_LINE = /^(.+\.kt):(\d+):\d+: error: (.*)$/gm;

/** Kotlin allows one package in a file. */
function writePlatformDeclarations() {
  const outputDirectory = createTemporaryDirectory();
  Object.values(readFiles(path.join(__dirname, '../kotlin'), /\.txt$/))
    .flatMap(text => text.split(/^(?=package )/m))
    .forEach((source, index) =>
      writeFileSync(path.join(outputDirectory, `Package${index}.kt`), source),
    );
  return outputDirectory;
}

/**
 * The errors in `sourcePaths`, which are relative to the project. The libraries
 * use platform types that are not declared here, so their errors are left out.
 */
export function listKotlinErrors(sourcePaths: string[]) {
  const {stderr, error} = spawnSync(
    'kotlinc',
    [
      ...['-nowarn', '-d', createTemporaryDirectory()],
      ...[...sourcePaths, ...LIBRARY_SOURCES, writePlatformDeclarations()],
    ],
    {
      cwd: PROJECT_ROOT,
      env: {...process.env, JAVA_OPTS},
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  if (error) throw error;
  return [...stderr.matchAll(ERROR_LINE)]
    .map(([, file, line, message]) => ({file, line: Number(line), message}))
    .filter(({file}) => sourcePaths.some(source => file.startsWith(source)));
}
