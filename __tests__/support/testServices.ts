/** The real services over a real SQLite and real files, for tests and benchmarks. */

import {randomUUID} from 'node:crypto';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import once from 'lodash/once';

import {fillSampleArchive} from '@/dev/sample/sampleArchive';
import type {Archive} from '@/services/archive/archive';
import {DATABASE_NAME, openArchive} from '@/services/archive/openArchive';
import {deleteLocalValues} from '@/services/database/localValues';
import {addItem} from '@/services/intake/addItem';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import type {Item} from '@/services/records/records';

import {openNodeDatabase} from './nodeDatabase';
import {createNodeDatabaseFiles} from './nodeDatabaseFiles';
import {createNodeFiles} from './nodeFiles';
import {createNodeImages, rasterizeSvg} from './nodeImages';
import {createTemporaryDirectory} from './temporaryDirectory';

export function createTestDevice(rootDirectory = createTemporaryDirectory()) {
  const files = createNodeFiles(rootDirectory);
  return {
    rootDirectory,
    files,
    databaseFiles: createNodeDatabaseFiles(rootDirectory),
    images: createNodeImages(files.cacheUri),
    createId: (): string => randomUUID(),
    openDatabase: async (fileName: string) =>
      openNodeDatabase(path.join(rootDirectory, fileName)),
  };
}

export type TestServices = Awaited<ReturnType<typeof openTestServices>>;

// Running every migration takes longer than most tests.
const createTemplateDatabase = once(async () => {
  const device = createTestDevice();
  const archive = await openArchive(device);
  await deleteLocalValues(archive.db, ['deviceId']);
  await archive.close();
  return readFileSync(path.join(device.rootDirectory, DATABASE_NAME));
});

export async function openTestServices({
  device = createTestDevice(),
  getTime = () => Date.now(),
} = {}) {
  const databasePath = path.join(device.rootDirectory, DATABASE_NAME);
  if (!existsSync(databasePath)) {
    writeFileSync(databasePath, await createTemplateDatabase());
  }
  return {device, archive: await openArchive(device, getTime)};
}

/** Closes the archive and opens it again, as a new launch does. */
export async function restartServices({archive, device}: TestServices) {
  await archive.close();
  return openTestServices({device, getTime: archive.getTime});
}

/** Sample items share `pictureCount` real JPEG files. */
export async function openSampleServices(
  itemCount: number,
  {seed = 1, pictureCount = 2} = {},
) {
  const services = await openTestServices();
  await fillSampleArchive(services, {
    itemCount,
    seed,
    pictureCount,
    rasterizeSvg: svg => rasterizeSvg(services.device.files.cacheUri, svg),
  });
  return services;
}

/** Adds an item whose file is unique text, for tests that never decode it. */
export async function addTestItem(
  archive: Archive,
  fields: Partial<Item> = {},
) {
  const uri = createTemporaryUri(archive);
  await archive.files.write(uri, uri);
  return addItem(
    archive,
    {uri, extension: 'jpg'},
    {
      kind: 'photo',
      source: 'camera',
      capturedAt: '2026-05-14T11:42:00+02:00',
      width: 400,
      height: 300,
      ...fields,
    },
  );
}
