import {existsSync, readFileSync, writeFileSync} from 'node:fs';

import {storageCapabilities} from '@/device/storage';
import {isDiskFullError} from '@/utils/errors';

import {testContract} from '../contracts/contract';
import {databaseFilesContract} from '../contracts/databaseFiles';
import {
  databaseContract,
  fileStoreContract,
  preferencesContract,
} from '../contracts/storage';
import FileStreams from '../fakes/modules/file-streams';
import {openDatabaseAsync} from '../fakes/packages/expo-sqlite';

describe('files', () =>
  testContract(fileStoreContract, () => storageCapabilities));
describe('database', () =>
  testContract(databaseContract, () => storageCapabilities));
describe('preferences', () =>
  testContract(preferencesContract, () => storageCapabilities));

test('closing a database leaves FTS5’s statements to FTS5', async () => {
  await storageCapabilities.openDatabase('search.db');
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('search.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

describe('database files', () => {
  const {databaseFiles, openDatabase} = storageCapabilities;
  const {getPath} = databaseFiles;

  async function runStatement(fileName, statement, parameters = []) {
    const connection = await openDatabase(fileName);
    return connection.query(statement, parameters).finally(connection.close);
  }

  testContract(databaseFilesContract, () => ({databaseFiles, runStatement}));

  test('a damaged database moves with its write-ahead log', async () => {
    writeFileSync(getPath('a.db'), 'damaged');
    writeFileSync(getPath('a.db-wal'), 'log');
    await databaseFiles.move('a.db', 'b.db');
    expect(readFileSync(getPath('b.db-wal'), 'utf8')).toBe('log');
  });

  test('a move removes the destination’s old write-ahead log', async () => {
    writeFileSync(getPath('c.db'), 'snapshot');
    writeFileSync(getPath('d.db-wal'), 'old log');
    await databaseFiles.move('c.db', 'd.db');
    expect(existsSync(getPath('d.db-wal'))).toBe(false);
  });
});

describe('a write that a library rejects', () => {
  const {files} = storageCapabilities;
  const getWriteError = () =>
    files.write(`${files.cacheUri}/missing/a`, 'a').catch(error => error);

  test('means a full disk when no space is left', async () => {
    FileStreams.getFreeBytes.mockResolvedValueOnce(0);
    expect(isDiskFullError(await getWriteError())).toBe(true);
  });

  test('keeps its own error when space is left', async () => {
    expect(await getWriteError()).toMatchObject({code: 'ENOENT'});
  });
});
