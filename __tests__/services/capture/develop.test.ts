import times from 'lodash/times';

import {
  listMediaNames,
  openCameraServices,
  runDevelopQueue,
  shootAndDevelop,
  shootPhoto,
  toCameraServices,
} from '@/__tests__/support/cameraServices';
import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {addTestItem, restartServices} from '@/__tests__/support/testServices';
import {getItem, purgeItems, trashItems} from '@/services/archive/items';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';
import {adjustItem, developItem} from '@/services/pictures/develop';
import {NO_ADJUSTMENTS} from '@/services/pictures/edits';
import {describeError, isDiskFullError} from '@/utils/errors';

const FADED = {look: 'faded', edits: null};
const SQUARE_MONO = {aspect: '1:1', fields: {look: 'mono-grain'}};

let services;
beforeEach(() => allowLoggedErrors(/failed to develop again/));

beforeEach(async () => {
  services = await openCameraServices();
});

const reloadItem = item => getItem(services.archive, item.id);
const getOriginalUri = item =>
  getMediaUri(services.archive.files, getOriginalFile(item));

describe('the develop queue', () => {
  test('survives a restart', async () => {
    const item = await shootPhoto(services, SQUARE_MONO);
    services = toCameraServices(await restartServices(services));
    await runDevelopQueue(services);
    expect(await reloadItem(item)).toMatchObject({
      originalName: item.fileName,
      thumbName: expect.any(String),
      height: 90,
    });
  });

  test('hashes the original and leaves it untouched', async () => {
    const {computeHash} = services.archive.files;
    const item = await shootPhoto(services, SQUARE_MONO);
    const hash = await computeHash(getOriginalUri(item));
    await runDevelopQueue(services);
    expect((await reloadItem(item)).contentHash).toBe(hash);
    expect(await computeHash(getOriginalUri(item))).toBe(hash);
  });

  test('continues past an undecodable file', async () => {
    const item = await shootPhoto(services);
    await addTestItem(services.archive, {importedAt: '2999-01-01T00:00:00Z'});
    await runDevelopQueue(services);
    expect((await reloadItem(item)).thumbName).not.toBeNull();
  });

  test('reports an undecodable file once across launches', async () => {
    await addTestItem(services.archive);
    expect(await runDevelopQueue(services)).toHaveLength(1);
    services = toCameraServices(await restartServices(services));
    expect(await runDevelopQueue(services)).toHaveLength(0);
  });

  test('does not describe a full disk as it does for an unsaved shot', async () => {
    await shootPhoto(services);
    services.device.images.renderJpeg = () =>
      Promise.reject(new Error('ENOSPC'));
    const [error] = await runDevelopQueue(services);
    expect(isDiskFullError(error)).toBe(false);
    expect(describeError(error)).toMatch(/original is safe/);
  });

  test('waits silently for an original that has not synced', async () => {
    const item = await shootPhoto(services);
    await services.archive.files.remove(getOriginalUri(item));
    expect(await runDevelopQueue(services)).toEqual([]);
  });

  test('loses to an adjustment made meanwhile', async () => {
    const queued = await shootPhoto(services, SQUARE_MONO);
    await adjustItem(services, queued, FADED);
    const adjusted = await reloadItem(queued);
    await developItem(services, queued);
    expect(await reloadItem(queued)).toEqual(adjusted);
    expect(await listMediaNames(services, 'developed')).toEqual([
      adjusted.fileName,
    ]);
  });

  test('leaves no file for an item deleted meanwhile', async () => {
    const {id} = await shootPhoto(services, SQUARE_MONO);
    const {renderPicture} = services.device;
    services.device.renderPicture = async (...args) => {
      await trashItems(services.archive, [id]);
      await purgeItems(services.archive, [id]);
      return renderPicture(...args);
    };
    await runDevelopQueue(services);
    expect(await listMediaNames(services, 'developed')).toEqual([]);
    expect(await listMediaNames(services, 'thumbnails')).toEqual([]);
  });
});

describe('adjusting', () => {
  test('is a user edit', async () => {
    const item = await shootAndDevelop(services);
    await adjustItem(services, item, FADED);
    const {stamps} = await reloadItem(item);
    expect(stamps.picture.rank).toBe('user');
  });

  test('back to nothing restores the original and removes the rest', async () => {
    const item = await shootAndDevelop(services, SQUARE_MONO);
    await adjustItem(services, item, NO_ADJUSTMENTS);
    const reverted = await reloadItem(item);
    expect(reverted).toMatchObject({
      ...NO_ADJUSTMENTS,
      fileName: item.originalName,
      originalName: null,
      width: 90,
      height: 120,
    });
    expect(await listMediaNames(services, 'developed')).toEqual([]);
    expect(await listMediaNames(services, 'thumbnails')).toEqual([
      reverted.thumbName,
    ]);
  });

  test('beside the queue decodes one picture at a time', async () => {
    const [item] = await Promise.all(
      times(3, () => shootPhoto(services, SQUARE_MONO)),
    );
    const {renderJpeg} = services.device.images;
    const concurrencies = [];
    let activeCount = 0;
    services.device.images.renderJpeg = (...args) => {
      concurrencies.push((activeCount += 1));
      return renderJpeg(...args).finally(() => (activeCount -= 1));
    };
    await Promise.all([
      runDevelopQueue(services),
      adjustItem(services, item, FADED),
    ]);
    expect(Math.max(...concurrencies)).toBe(1);
  });
});
