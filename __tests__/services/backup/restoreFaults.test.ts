import {
  openExportServices,
  toExportServices,
} from '@/__tests__/support/exportServices';
import {
  expectConsistentArchive,
  FAULT_MODES,
  runWithEachFault,
} from '@/__tests__/support/faults';
import {allowLoggedErrors} from '@/__tests__/support/loggedErrors';
import {toUri} from '@/__tests__/support/nodeFiles';
import {purgeItems, trashItems} from '@/services/archive/items';
import {createProject, renameProject} from '@/services/archive/projects';
import {
  exportArchiveToDirectory,
  shareArchiveAsZip,
} from '@/services/backup/exportEverything';
import {
  restoreFromDirectory,
  restoreFromZip,
} from '@/services/backup/restore/restoreArchive';
import {recoverOrphanedFiles} from '@/services/intake/orphanedFiles';

import {
  addDevelopedItem,
  createExportedDirectory,
  takeSnapshot,
} from './testArchive';

beforeEach(() => allowLoggedErrors(/plain.jpg is kept/));

test.each(FAULT_MODES)(
  'after any call fails %s, restoring again completes the archive',
  async mode => {
    const source = await openExportServices();
    await addDevelopedItem(source, source.archive.createId());
    await shareArchiveAsZip(source);
    const zipUri = toUri(source.sharedPaths[0]);
    const expected = await takeSnapshot(source);

    await runWithEachFault(mode, {
      async arrange(services, injectInto) {
        const {archive, device} = toExportServices(services);
        return {archive, device: {streams: injectInto(device.streams)}};
      },
      act: (_services, faultyServices) =>
        restoreFromZip(faultyServices, zipUri),
      async assert(services, _faultyServices, outcome) {
        await expectConsistentArchive(services);
        if (outcome.status === 'rejected') {
          await restoreFromZip(toExportServices(services), zipUri);
        }
        expect(await takeSnapshot(services)).toEqual(expected);
      },
    });
  },
);

test('after any call fails, a second restore brings back and reverts the rest', () => {
  const options = {
    getChoices: async () => ({
      bringsBackDeleted: true,
      usesBackupVersion: true,
    }),
  };
  return runWithEachFault('permanently', {
    async arrange(testServices) {
      const services = toExportServices(testServices);
      const {archive} = services;
      await addDevelopedItem(services, 'purged');
      const projectId = await createProject(archive, 'Baths');
      const root = await services.device.externalFiles.pickDirectory('write');
      await exportArchiveToDirectory(services, root);
      await renameProject(archive, projectId, 'Mistake');
      await trashItems(archive, ['purged']);
      await purgeItems(archive, ['purged']);
      return root.uri;
    },
    act: (services, uri) =>
      restoreFromDirectory(toExportServices(services), uri, options),
    async assert(services, uri) {
      await expectConsistentArchive(services);
      await restoreFromDirectory(toExportServices(services), uri, options);
      expect((await takeSnapshot(services)).records).toMatchObject([
        {name: 'Baths'},
        {id: 'purged', deletedAt: null},
      ]);
    },
  });
});

test('a directory that cannot be read gets a clear message', async () => {
  const {root} = await createExportedDirectory();
  const target = await openExportServices();
  jest
    .spyOn(target.device.externalFiles, 'readFile')
    .mockRejectedValue(new Error('EIO'));
  await expect(restoreFromDirectory(target, root.uri)).rejects.toThrow(
    /could not read from that folder/,
  );
});

test('an original recovered after a crash gets its record from the next restore', async () => {
  const {source, root, directory} = await createExportedDirectory();
  const target = await openExportServices();
  const {files} = target.archive;
  await files.copy(
    toUri(`${directory}/originals/plain.jpg`),
    `${files.documentUri}/originals/plain.jpg`,
  );
  await recoverOrphanedFiles(target.archive, ['plain.jpg'], Infinity);
  await restoreFromDirectory(target, root.uri);
  expect(await takeSnapshot(target)).toEqual(await takeSnapshot(source));
});

test('Cancel leaves no file without its record', async () => {
  const {root} = await createExportedDirectory();
  const target = await openExportServices();
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  await expect(restoreFromDirectory(target, root.uri, options)).rejects.toThrow(
    /cancelled/,
  );
  expect(await takeSnapshot(target)).toEqual({records: [], hashes: {}});
});
