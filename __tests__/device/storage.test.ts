import {storageCapabilities} from '@/device/storage';
import {isDiskFullError} from '@/utils/errors';

import {testContract} from '../contracts/contract';
import {
  databaseContract,
  fileStoreContract,
  preferencesContract,
} from '../contracts/storage';
import FileStreams from '../fakes/modules/file-streams';

describe('files', () =>
  testContract(fileStoreContract, () => storageCapabilities));
describe('database', () =>
  testContract(databaseContract, () => storageCapabilities));
describe('preferences', () =>
  testContract(preferencesContract, () => storageCapabilities));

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
