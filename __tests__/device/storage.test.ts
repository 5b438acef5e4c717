import {storageCapabilities} from '@/device/storage';

import {testContract} from '../contracts/contract';
import {
  databaseContract,
  fileStoreContract,
  preferencesContract,
} from '../contracts/storage';

describe('files', () =>
  testContract(fileStoreContract, () => storageCapabilities));
describe('database', () =>
  testContract(databaseContract, () => storageCapabilities));
describe('preferences', () =>
  testContract(preferencesContract, () => storageCapabilities));
