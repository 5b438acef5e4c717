import path from 'node:path';

import sortBy from 'lodash/sortBy';

import {
  addItemWithContent,
  openExportServices,
} from '@/__tests__/support/exportServices';
import {toPath} from '@/__tests__/support/nodeFiles';
import {purgeItems, trashItems, updateItems} from '@/services/archive/items';
import {createProject} from '@/services/archive/projects';
import {insertRecord} from '@/services/archive/recordEdits';
import {exportArchiveToDirectory} from '@/services/backup/exportEverything';
import {findRecords} from '@/services/database/recordRows';
import {getSettings} from '@/services/database/settingsRecord';
import {
  createTemporaryUri,
  getMediaUri,
  storeDerivedFile,
} from '@/services/media/mediaFiles';
import {RECORD_TYPES, createBlankRecord} from '@/services/records/records';

/** Its files are short texts, since neither export nor restore decodes them. */
export async function addDevelopedItem(services, id: string, fields = {}) {
  const {archive} = services;
  async function storeFile(directory) {
    const uri = createTemporaryUri(archive);
    await archive.files.write(uri, `${directory} ${id}`);
    return storeDerivedFile(archive.files, directory, id, uri);
  }
  const item = await addItemWithContent(
    services,
    Buffer.from(`originals ${id}`),
    {id, ...fields},
  );
  await updateItems(archive, [id], {
    thumbName: await storeFile('thumbnails'),
    ...(item.look && {
      originalName: item.fileName,
      fileName: await storeFile('developed'),
    }),
  });
}

/** A record of every type and state, with three items that have files. */
export async function openFilledServices() {
  const services = await openExportServices();
  const {archive} = services;
  const projectId = await createProject(archive, 'Łódź baths');
  await addDevelopedItem(services, 'adjusted', {
    look: 'mono-grain',
    projectIds: [projectId],
    note: '安藤忠雄\nSecond line',
  });
  await addDevelopedItem(services, 'plain', {title: 'Plain'});
  await addDevelopedItem(services, 'trashed');
  await addDevelopedItem(services, 'purged');
  await trashItems(archive, ['trashed', 'purged']);
  await purgeItems(archive, ['purged']);
  await insertRecord(archive, {
    ...(await getSettings(archive.db)),
    disabledFields: ['room', 'year'],
  });
  await insertRecord(archive, {
    ...createBlankRecord('board', 'board'),
    title: 'Thresholds',
    itemIds: ['plain', 'adjusted'],
  });
  return services;
}

/** Exports a filled archive. `directory` is the path that holds archive.jsonl. */
export async function createExportedDirectory() {
  const source = await openFilledServices();
  const root = await source.device.externalFiles.pickDirectory('write');
  const {directoryName} = await exportArchiveToDirectory(source, root);
  const directory = path.join(toPath(root.uri), directoryName);
  return {
    source,
    root,
    directory,
    recordsPath: path.join(directory, 'archive.jsonl'),
  };
}

/** Every record but the tombstones, and the hash of every media file. */
export async function takeSnapshot({archive: {db, files}}) {
  const records = await Promise.all(
    RECORD_TYPES.map(type => findRecords(db, type)),
  );
  const hashes = {};
  for (const directory of ['originals', 'developed', 'thumbnails']) {
    for (const name of await files.listNames(
      `${files.documentUri}/${directory}`,
    )) {
      hashes[`${directory}/${name}`] = await files.computeHash(
        getMediaUri(files, {directory, name}),
      );
    }
  }
  return {
    records: sortBy(
      records.flat().filter(({deleted}) => !deleted),
      'id',
    ),
    hashes,
  };
}
