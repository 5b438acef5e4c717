/** Shooting and developing over the real services, Skia included. */

import sharp from 'sharp';

import {getItem} from '@/services/archive/items';
import {capturePhoto} from '@/services/intake/capture/capturePhoto';
import {
  createTemporaryUri,
  getDisplayFile,
  getMediaDirectoryUri,
  getMediaUri,
} from '@/services/media/mediaFiles';
import {developTask} from '@/tasks/developTask';
import {runPendingSteps} from '@/tasks/taskRunner';

import {toImportServices} from './importTestFiles';
import {createTestPhoto} from './nodeImages';
import {renderPicture} from './nodeSkia';
import {decodePicture} from './pixels';
import {openTestServices, type TestServices} from './testServices';

export function toCameraServices(services: TestServices) {
  const {archive, device} = toImportServices(services);
  return {archive, device: {...device, renderPicture}};
}

export async function openCameraServices(options = {}) {
  return toCameraServices(await openTestServices(options));
}

/** Shoots `jpeg`, or a generated facade. */
export function shootPhoto({archive}, {jpeg = null, ...options} = {}) {
  async function takePhoto() {
    if (!jpeg) {
      return createTestPhoto(archive.files.cacheUri, {width: 90, height: 120});
    }
    const uri = createTemporaryUri(archive, '.jpg');
    await archive.files.write(uri, jpeg);
    const {autoOrient} = await sharp(jpeg).metadata();
    return {uri, ...autoOrient};
  }
  return capturePhoto(archive, {takePhoto}, options);
}

/** Returns the errors that the user would be shown. */
export async function runDevelopQueue(services) {
  const failures: unknown[] = [];
  await runPendingSteps(developTask, {
    ...services,
    showError: (_title, error) => failures.push(error),
  });
  return failures;
}

export async function shootAndDevelop(services, options = {}) {
  const {id} = await shootPhoto(services, options);
  expect(await runDevelopQueue(services)).toEqual([]);
  return getItem(services.archive, id);
}

export async function readDisplayedPicture({archive}, itemId: string) {
  const file = getDisplayFile(await getItem(archive, itemId));
  const uri = getMediaUri(archive.files, file);
  return decodePicture(await archive.files.readBytes(uri));
}

export function listMediaNames({archive: {files}}, directory) {
  return files.listNames(getMediaDirectoryUri(files, directory));
}
