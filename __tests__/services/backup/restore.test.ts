import {readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {
  listCacheFiles,
  openExportServices,
} from '@/__tests__/support/exportServices';
import {writeTestFiles} from '@/__tests__/support/importTestFiles';
import {toUri} from '@/__tests__/support/nodeFiles';
import {getItem, purgeItems, updateItems} from '@/services/archive/items';
import {restoreFromDirectory} from '@/services/backup/restore/restoreArchive';
import {createRestoreSummary} from '@/services/backup/restore/restoreSummary';
import {NotABackupError} from '@/services/backup/restore/sources';
import {listMediaFiles} from '@/services/media/mediaFiles';
import {upgradeRecord} from '@/services/records/upgradeRecord';

import {createExportedDirectory, takeSnapshot} from './testArchive';

async function restoreWithEditedRecords(editText) {
  const {source, root, recordsPath} = await createExportedDirectory();
  writeFileSync(recordsPath, editText(readFileSync(recordsPath, 'utf8')));
  const target = await openExportServices();
  const error = await restoreFromDirectory(target, root.uri).then(
    () => null,
    reason => reason,
  );
  return {source, target, error};
}

// Users keep their exports for years: add a fixture, and never edit this one.
test('an archive in format 1 restores', async () => {
  const text = readFileSync(
    path.join(__dirname, 'format-1/archive.jsonl'),
    'utf8',
  );
  const records = text
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  const mediaFiles = records
    .filter(({record}) => record === 'item')
    .flatMap(item =>
      listMediaFiles(item).map(({directory, name}) => [
        `${directory}/${name}`,
        `${directory} ${item.id}`,
      ]),
    );
  const [recordsPath] = writeTestFiles({
    'archive.jsonl': text,
    ...Object.fromEntries(mediaFiles),
  });
  const target = await openExportServices();
  await restoreFromDirectory(target, toUri(path.dirname(recordsPath)));
  expect((await takeSnapshot(target)).records).toEqual(
    expect.arrayContaining(
      records.filter(({deleted}) => !deleted).map(upgradeRecord),
    ),
  );
});

test('restoring twice changes nothing', async () => {
  const {source, root} = await createExportedDirectory();
  const target = await openExportServices();
  await restoreFromDirectory(target, root.uri);
  expect(await restoreFromDirectory(target, root.uri)).toEqual(
    createRestoreSummary(),
  );
  expect(await takeSnapshot(target)).toEqual(await takeSnapshot(source));
});

test('a later edit or deletion on this device holds by default', async () => {
  const {source, root} = await createExportedDirectory();
  await updateItems(source.archive, ['plain'], {title: 'Later'});
  await purgeItems(source.archive, ['trashed']);
  const expected = await takeSnapshot(source);
  await restoreFromDirectory(source, root.uri);
  expect(await takeSnapshot(source)).toEqual(expected);
});

test.each([
  ['damaged', filePath => writeFileSync(filePath, 'other bytes')],
  ['missing', rmSync],
])(
  'a %s original is named, and the rest are restored',
  async (_name, damageFile) => {
    const {root, directory} = await createExportedDirectory();
    damageFile(path.join(directory, 'originals/plain.jpg'));
    const target = await openExportServices();
    expect(await restoreFromDirectory(target, root.uri)).toMatchObject({
      restored: {item: 1},
      trashed: {item: 1},
      skipped: [{name: 'Plain · 14 May 2026 · 11:42'}],
    });
    expect(await getItem(target.archive, 'plain')).toBeNull();
  },
);

test('an item with a damaged developed file is queued for developing', async () => {
  const {root, directory} = await createExportedDirectory();
  for (const name of readdirSync(path.join(directory, 'developed'))) {
    writeFileSync(path.join(directory, 'developed', name), 'other bytes');
  }
  const target = await openExportServices();
  await restoreFromDirectory(target, root.uri);
  expect(await getItem(target.archive, 'adjusted')).toMatchObject({
    fileName: 'adjusted.jpg',
    originalName: null,
    thumbName: null,
    look: 'mono-grain',
  });
});

test.each([
  ['a byte order mark', text => `\ufeff${text}`],
  ['CRLF', text => text.replaceAll('\n', '\r\n')],
  ['CR', text => text.replaceAll('\n', '\r')],
  ['no final newline', text => text.trim()],
  ['repeated lines', text => text + text],
  [
    'blank lines longer than a chunk',
    text => text.replaceAll('\n', `\n${' '.repeat(260_000)}\n`),
  ],
])('archive.jsonl with %s restores the same', async (_name, editText) => {
  const {source, target} = await restoreWithEditedRecords(editText);
  expect(await takeSnapshot(target)).toEqual(await takeSnapshot(source));
});

test.each([
  ['a truncated last line', text => text.slice(0, -20), /Line 7 .* is damaged/],
  [
    'an invalid value',
    text => text.replace('"rating":4', '"rating":9'),
    /Line 3 .* “rating” is missing or invalid/,
  ],
  [
    'a path out of the archive',
    text => text.replace('"plain.jpg"', '"../spolia.db"'),
    /Line 4 .* outside the archive/,
  ],
  [
    'a newer format',
    text => `${text}{"record":"sketch","version":3}`,
    /newer version/,
  ],
  ['UTF-16', text => Buffer.from(`\ufeff${text}`, 'utf16le'), /not UTF-8/],
  ['no records', () => '', /is empty/],
])(
  'archive.jsonl with %s gets a message and changes nothing',
  async (_name, editText, expected) => {
    const {target, error} = await restoreWithEditedRecords(editText);
    expect(error.message).toMatch(expected);
    expect(await takeSnapshot(target)).toEqual({records: [], hashes: {}});
    expect(listCacheFiles(target)).toEqual([]);
  },
);

test.each([
  [{'photo.jpg': ''}, /no archive.jsonl/],
  [
    {
      'photo.jpg': '',
      'spolia-archive-1/archive.jsonl': '',
      'spolia-archive-2/archive.jsonl': '',
    },
    /several archives/,
  ],
])('a directory of %j gets a message', async (contents, expected) => {
  const [photoPath] = writeTestFiles(contents);
  await expect(
    restoreFromDirectory(
      await openExportServices(),
      toUri(path.dirname(photoPath)),
    ),
  ).rejects.toThrow(expected);
});

test.each([
  [{'photo.jpg': ''}, true],
  [{'photo.jpg': '', 'thumbnails/a.jpg': ''}, false],
])('a directory of %j is left to Import: %s', async (contents, expected) => {
  const [photoPath] = writeTestFiles(contents);
  const error = await restoreFromDirectory(
    await openExportServices(),
    toUri(path.dirname(photoPath)),
  ).catch(reason => reason);
  expect(error instanceof NotABackupError).toBe(expected);
});
