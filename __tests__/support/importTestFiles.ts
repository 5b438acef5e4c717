/** Runs the real import on files in a temporary directory. */

import {mkdirSync, readdirSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {getItems} from '@/services/archive/items';
import type {IncomingFile} from '@/services/capabilities/imports';
import {importFiles} from '@/services/intake/import/importFiles';
import {listImportedItemIds} from '@/services/intake/import/outcomes';

import {toPath, toUri} from './nodeFiles';
import {createTestPhoto} from './nodeImages';
import {createTemporaryDirectory} from './temporaryDirectory';
import type {TestServices} from './testServices';

/** Writes each content under its relative name, and returns the paths. */
export function writeTestFiles(
  contents: Record<string, Uint8Array | string>,
  directory = createTemporaryDirectory(),
): string[] {
  return Object.entries(contents).map(([name, content]) => {
    const filePath = path.join(directory, name);
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, content);
    return filePath;
  });
}

export function toIncomingFile(filePath: string): IncomingFile {
  return {
    name: path.basename(filePath),
    uri: toUri(filePath),
    size: statSync(filePath).size,
    isTemporary: false,
  };
}

/** Node has no video decoder, so every video gets a generated frame. */
export function toImportServices({archive, device}: TestServices) {
  const extractFrame = async () => ({
    ...(await createTestPhoto(device.files.cacheUri, {width: 36, height: 64})),
    durationSec: 2,
  });
  return {archive, device: {videos: {extractFrame}, ...device}};
}

/** Returns the summary. `filePaths` may name directories. */
export function runTestImport(
  services: TestServices,
  filePaths: string[],
  options = {},
) {
  const sources = filePaths.map(filePath =>
    statSync(filePath).isDirectory()
      ? {directory: toIncomingFile(filePath)}
      : toIncomingFile(filePath),
  );
  return importFiles(toImportServices(services), sources, {
    origin: 'import',
    ...options,
  });
}

/** Returns the items that were added or restored. */
export async function importTestFiles(
  services: TestServices,
  filePaths: string[],
  options = {},
) {
  const summary = await runTestImport(services, filePaths, options);
  return getItems(services.archive, listImportedItemIds(summary));
}

/** Every file in the app's document and cache directories. */
export function listAppFiles({device: {files}}: TestServices): string[] {
  return [files.documentUri, files.cacheUri]
    .flatMap(uri =>
      readdirSync(toPath(uri), {recursive: true, withFileTypes: true}),
    )
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}
