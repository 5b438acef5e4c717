import {
  listMediaNames,
  openCameraServices,
  runDevelopQueue,
  shootAndDevelop,
  shootPhoto,
  toCameraServices,
} from '@/__tests__/support/cameraServices';
import {FAULT_MODES, runWithEachFault} from '@/__tests__/support/faults';
import {getItem} from '@/services/archive/items';
import {findRecords} from '@/services/database/recordRows';
import {
  recoverOrphanedFiles,
  listOrphanedFiles,
} from '@/services/intake/orphanedFiles';
import {getOriginalFile} from '@/services/media/mediaFiles';
import {adjustItem} from '@/services/pictures/develop';

const SHOT_FIELDS = {
  look: 'faded',
  type: 'building',
  category: 'building.civic',
  lat: 60.17,
  lng: 24.94,
};
const SHOT_OPTIONS = {aspect: '1:1', fields: SHOT_FIELDS};

describe.each(FAULT_MODES)('when a call fails %s', mode => {
  test('a restart has every saved shot and every original, filed and developed', () =>
    runWithEachFault(mode, {
      arrange: async () => ({savedIds: []}),
      async act(services, {savedIds}) {
        savedIds.push((await shootPhoto(services, SHOT_OPTIONS)).id);
        await runDevelopQueue(toCameraServices(services));
      },
      async assert(services, {savedIds}) {
        const {archive} = services;
        const originalNames = await listMediaNames(services, 'originals');

        await recoverOrphanedFiles(
          archive,
          await listOrphanedFiles(archive),
          Infinity,
        );
        await runDevelopQueue(toCameraServices(services));

        const items = await findRecords(archive.db, 'item');
        expect(items.map(({id}) => id)).toEqual(
          expect.arrayContaining(savedIds),
        );
        expect(items.map(item => getOriginalFile(item).name)).toEqual(
          originalNames,
        );
        expect(items.map(({thumbName}) => thumbName)).not.toContain(null);
        expect(items).toMatchObject(items.map(() => SHOT_FIELDS));
      },
    }));

  test('an adjustment is saved whole or not at all', () =>
    runWithEachFault(mode, {
      arrange: services =>
        shootAndDevelop(toCameraServices(services), SHOT_OPTIONS),
      act: (services, item) =>
        adjustItem(toCameraServices(services), item, {
          look: 'mono-grain',
          edits: null,
        }),
      async assert({archive}, {id}, outcome) {
        const {look, height} = await getItem(archive, id);
        const allowedStates = [{look: 'mono-grain', height: 120}];
        if (outcome.status === 'rejected')
          allowedStates.push({look: 'faded', height: 90});
        expect(allowedStates).toContainEqual({look, height});
      },
    }));
});

describe('on a full device', () => {
  async function expectNothingSaved(services) {
    const {db, files} = services.archive;
    expect(await findRecords(db, 'item')).toEqual([]);
    expect(await listMediaNames(services, 'originals')).toEqual([]);
    expect((await files.listNames(files.cacheUri)).join()).not.toContain(
      '.jpg',
    );
  }

  test('the shutter refuses and saves nothing', async () => {
    const services = await openCameraServices();
    services.archive.files.getFreeBytes = async () => 1000;
    await expect(shootPhoto(services)).rejects.toThrow('Not enough space');
    await expectNothingSaved(services);
  });

  test('a row that does not fit leaves no file behind', async () => {
    const services = await openCameraServices();
    services.archive.runTransaction = () =>
      Promise.reject(new Error('database or disk is full'));
    await expect(shootPhoto(services)).rejects.toThrow('disk is full');
    await expectNothingSaved(services);
  });
});
