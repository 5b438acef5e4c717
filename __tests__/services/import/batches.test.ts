import {FREE_SPACE_MARGIN_BYTES} from '@/constants/limits';
import {getItem, trashItems} from '@/services/archive/items';

import {createMarkerJpeg, createXmp} from '../../support/importFixtures';
import {
  importTestFiles,
  listAppFiles,
  runTestImport,
  toIncomingFile,
  writeTestFiles,
} from '../../support/importTestFiles';
import {toUri} from '../../support/nodeFiles';
import {addTestItem, openTestServices} from '../../support/testServices';

const XMP = createXmp({'dc:subject': ['plan']});

let services;
let paths: string[];
beforeEach(async () => {
  services = await openTestServices();
  paths = [];
  for (const seed of [1, 2, 3, 4]) {
    const content = await createMarkerJpeg(seed, XMP);
    paths.push(...writeTestFiles({[`${seed}.jpg`]: content}));
  }
});

async function listStatuses(filePaths: string[]) {
  const {outcomes} = await runTestImport(services, filePaths);
  return outcomes.map(outcome => outcome.status);
}

function limitSpaceToFiles(fileCount: number) {
  const availableBytes = toIncomingFile(paths[0]).size * (fileCount + 0.5);
  services.archive.files.getFreeBytes = async () =>
    FREE_SPACE_MARGIN_BYTES + availableBytes;
}

test('a duplicate is skipped by content, whatever its name', async () => {
  const [copyPath] = writeTestFiles({'b.png': await createMarkerJpeg(1, XMP)});
  expect(await listStatuses([paths[0], copyPath])).toEqual([
    'added',
    'skipped',
  ]);
});

test('concurrent imports of one file add it once', async () => {
  const runs = [listStatuses([paths[0]]), listStatuses([paths[0]])];
  expect((await Promise.all(runs)).flat().sort()).toEqual(['added', 'skipped']);
});

test('a duplicate within one import leaves no file', async () => {
  await runTestImport(services, [paths[0], paths[0]]);
  expect(listAppFiles(services)).toHaveLength(2);
});

test('a duplicate in the trash is restored', async () => {
  const [{id}] = await importTestFiles(services, [paths[0]]);
  await trashItems(services.archive, [id]);

  expect(await listStatuses([paths[0]])).toEqual(['restored']);
  expect((await getItem(services.archive, id)).deletedAt).toBeNull();
});

test.each([
  ['takes the metadata that it lacks', {}, 'graphic'],
  ['keeps the filing that the user gave it', {type: 'element'}, 'element'],
])(
  'an original recovered after a crash %s',
  async (_name, fields, expected) => {
    const {archive} = services;
    const contentHash = await archive.files.computeHash(toUri(paths[0]));
    const {id} = await addTestItem(archive, {contentHash, ...fields});

    await runTestImport(services, [paths[0]]);

    expect((await getItem(archive, id)).type).toBe(expected);
  },
);

test('cancelling stops after the current file', async () => {
  const controller = new AbortController();
  const summary = await runTestImport(services, paths, {
    signal: controller.signal,
    onProgress: ({completed}) => completed === 1 && controller.abort(),
  });
  expect(summary).toMatchObject({
    outcomes: [{status: 'added'}],
    stopReason: 'cancelled',
    remainingCount: 3,
  });
});

test('nothing is copied when the files do not all fit', async () => {
  limitSpaceToFiles(3);
  const summary = await runTestImport(services, paths);

  expect(summary).toMatchObject({stopReason: 'noSpace', remainingCount: 4});
  expect(listAppFiles(services)).toEqual([]);
});

test('a repeated import needs space only for the remaining files', async () => {
  await runTestImport(services, paths.slice(0, 2));
  limitSpaceToFiles(2);
  const statuses = await listStatuses(paths);
  expect(statuses).toEqual(['skipped', 'skipped', 'added', 'added']);
});

test('a disk that fills up stops the import and keeps no partial copy', async () => {
  const {files} = services.archive;
  files.copy = async (_sourceUri, destinationUri) => {
    await files.write(destinationUri, 'partial');
    throw new Error('ENOSPC');
  };
  const summary = await runTestImport(services, paths);

  expect(summary).toMatchObject({stopReason: 'noSpace', remainingCount: 1});
  expect(listAppFiles(services)).toEqual([]);
});
