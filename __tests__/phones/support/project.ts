import {execFileSync} from 'node:child_process';
import {cpSync, readdirSync, readFileSync, symlinkSync} from 'node:fs';
import path from 'node:path';

import memoize from 'lodash/memoize';

import {createTemporaryDirectory} from '@/__tests__/support/temporaryDirectory';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'constants',
  'index.ts',
  'modules',
  'package.json',
  'plugins',
];

export function runCommand(
  command: string[],
  {cwd = PROJECT_ROOT, env = {}} = {},
) {
  return execFileSync(command[0], command.slice(1), {
    cwd,
    env: {...process.env, NODE_ENV: 'production', CI: '1', ...env},
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Prebuilds a copy, so that a developer's own ios/ and android/ are kept. */
export function runPrebuild(platform: string, env = {}) {
  const directory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  const repeatPrebuild = () =>
    runCommand(
      ['npx', 'expo', 'prebuild', '--no-install', '--platform', platform],
      {cwd: directory, env},
    );
  repeatPrebuild();

  const outputDirectory = path.join(directory, platform);
  return {
    repeatPrebuild,
    readFile: (name: string) =>
      readFileSync(path.join(outputDirectory, name), 'utf8'),
    readAllFiles: () => readFiles(outputDirectory),
  };
}

/** The text of each file under `directory` that matches, by relative path. */
export function readFiles(
  directory: string,
  namePattern = /./,
): Record<string, string> {
  const filePaths = readdirSync(directory, {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile() && namePattern.test(entry.name))
    .map(entry => path.join(entry.parentPath, entry.name));
  return Object.fromEntries(
    filePaths.map(filePath => [
      path.relative(directory, filePath),
      readFileSync(filePath, 'latin1'),
    ]),
  );
}

/** The native packages that autolinking finds, with their source directories. */
export const listLinkedPackages = memoize((platform: string) => {
  const runAutolinking = (command: string) =>
    JSON.parse(
      runCommand([
        'npx',
        'expo-modules-autolinking',
        command,
        '--platform',
        platform,
        '--json',
      ]),
    );
  const expoModules = runAutolinking('resolve').modules.map(module => ({
    name: module.packageName,
    androidDirectories: module.projects?.map(project => project.sourceDir),
  }));
  const reactNativeModules = Object.values(
    runAutolinking('react-native-config').dependencies,
  ).map(({name, platforms}) => ({
    name,
    androidDirectories: [platforms.android?.sourceDir],
  }));
  return [...expoModules, ...reactNativeModules];
});
