import {readFileSync} from 'node:fs';
import path from 'node:path';

import {unzipSync} from 'fflate';

import {updateItems} from '@/services/archive/items';
import {createProject, listProjects} from '@/services/archive/projects';
import {insertRecord} from '@/services/archive/recordEdits';
import {findRecords} from '@/services/database/recordRows';
import {getProjectContent, sendProject} from '@/services/export/sendProject';
import {undoImport} from '@/services/intake/import/undoImport';
import {isActiveRecord} from '@/services/records/records';

import {
  addPhoto,
  buildBoard,
  openBoardServices,
} from '../../support/boardFixtures';
import {
  openExportServices,
  SERRALVES_FIELDS,
  toExportServices,
} from '../../support/exportServices';
import {importTestFiles, runTestImport} from '../../support/importTestFiles';
import {rasterizeSvg} from '../../support/nodeImages';

const BOARD_TITLE = 'Thresholds';
const PLAN_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="700">
  <rect width="900" height="700" fill="white"/>
  <path d="M100 100H800V600H100ZM450 100V600M100 350H800" fill="none" stroke="black" stroke-width="8"/>
</svg>`;

let sender;
let itemIds: string[];
beforeEach(async () => {
  sender = toExportServices(await openBoardServices());
  const projectIds = [await createProject(sender.archive, 'Kiln house')];
  itemIds = [];
  for (const fields of [
    {title: 'First', note: 'Private note', projectIds},
    {title: 'Second', projectIds},
    {title: 'Private outsider'},
  ]) {
    itemIds.push((await addPhoto(sender, {...SERRALVES_FIELDS, ...fields})).id);
  }
  await insertRecord(
    sender.archive,
    buildBoard({
      format: 'a4journal',
      title: BOARD_TITLE,
      subtitle: '12 Private Walk',
      itemIds: [...itemIds].reverse(),
      largeIds: [itemIds[1]],
      showNotes: true,
      showPlaces: true,
    }),
  );
});

async function readOnlyProject({archive}) {
  const projects = await listProjects(archive.db);
  expect(projects).toHaveLength(1);
  return getProjectContent(archive, projects[0].id);
}

/** Returns the path of the ZIP. */
async function sendOnlyProject(services = sender, options = {}) {
  await sendProject(services, {
    ...(await readOnlyProject(services)),
    shareLocation: false,
    ...options,
  });
  return services.sharedPaths.at(-1);
}

const countRecords = async ({archive}) => ({
  items: (await findRecords(archive.db, 'item')).length,
  boards: (await findRecords(archive.db, 'board')).length,
});

test('the ZIP holds the pictures, a PDF of each Board and a manifest', async () => {
  const zipPath = await sendOnlyProject();
  expect(path.basename(zipPath)).toBe('kiln-house.zip');
  expect(Object.keys(unzipSync(readFileSync(zipPath))).sort()).toEqual([
    '2026-05-14-siza-first.jpg',
    '2026-05-14-siza-second.jpg',
    'Boards/thresholds-journal.pdf',
    'spolia-project.json',
  ]);
});

test('by default, no note, address, place or outside plate goes out', async () => {
  const printToPdf = jest.spyOn(sender.device.printer, 'printToPdf');
  const zipText = readFileSync(await sendOnlyProject(), 'latin1');
  expect(
    /Private|Porto/.exec(zipText + printToPdf.mock.calls[0][0])?.[0],
  ).toBeUndefined();
});

test('notes and location go out when asked for', async () => {
  const zipPath = await sendOnlyProject(sender, {
    shareLocation: true,
    includesNotes: true,
  });
  expect(
    await importTestFiles(await openExportServices(), [zipPath]),
  ).toContainEqual(
    expect.objectContaining({
      note: 'Private note',
      placeName: 'Porto, Portugal',
    }),
  );
});

test('a drawing that has not been analysed yet prints uncropped', async () => {
  const {archive, device} = sender;
  const {project} = await readOnlyProject(sender);
  const drawing = await addPhoto(
    sender,
    {projectIds: [project.id]},
    await rasterizeSvg(device.files.cacheUri, PLAN_SVG),
  );
  await insertRecord(
    archive,
    buildBoard({itemIds: [drawing.id], cropToFill: true}),
  );
  const renderJpeg = jest.spyOn(device.images, 'renderJpeg');

  await sendOnlyProject();

  expect(renderJpeg).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({crop: {x: 0, y: 0, width: 900, height: 700}}),
  );
});

test('another archive imports it as a project with its Board', async () => {
  const receiver = await openExportServices();
  const items = await importTestFiles(receiver, [await sendOnlyProject()]);
  const findId = title => items.find(item => item.title === title).id;
  expect(await readOnlyProject(receiver)).toMatchObject({
    project: {name: 'Kiln house'},
    boards: [
      {
        title: BOARD_TITLE,
        itemIds: ['Second', 'First'].map(findId),
        largeIds: [findId('Second')],
      },
    ],
  });
});

test('a project sent again after an edit makes no doubles', async () => {
  const receiver = await openExportServices();
  await runTestImport(receiver, [await sendOnlyProject()]);
  await updateItems(sender.archive, itemIds, {rating: 1});
  await runTestImport(receiver, [await sendOnlyProject()]);
  expect(await countRecords(receiver)).toEqual({items: 2, boards: 1});
});

test('a project sent back makes no doubles', async () => {
  const receiver = toExportServices(await openBoardServices());
  await runTestImport(receiver, [await sendOnlyProject()]);
  await runTestImport(sender, [await sendOnlyProject(receiver)]);
  expect(await countRecords(sender)).toEqual({items: 3, boards: 1});
});

test('Undo removes a received project with its references and Board', async () => {
  const receiver = await openExportServices();
  const {archive} = receiver;
  await undoImport(
    archive,
    await runTestImport(receiver, [await sendOnlyProject()]),
  );
  for (const type of ['item', 'project', 'board']) {
    expect(
      (await findRecords(archive.db, type)).filter(isActiveRecord),
    ).toEqual([]);
  }
});

test('Undo leaves an existing project as it was', async () => {
  const zipPath = await sendOnlyProject();
  await updateItems(sender.archive, [itemIds[0]], {projectIds: []});
  await undoImport(sender.archive, await runTestImport(sender, [zipPath]));
  expect((await readOnlyProject(sender)).itemIds).toEqual([itemIds[1]]);
  expect(await findRecords(sender.archive.db, 'board')).toMatchObject([
    {deletedAt: null},
  ]);
});
