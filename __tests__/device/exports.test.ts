import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {exportCapabilities} from '@/device/exports';
import {storageCapabilities} from '@/device/storage';

import {testContract} from '../contracts/contract';
import {exportsContract} from '../contracts/exports';
import {directorySelection, pickerSelection} from '../fakes/pickerState';
import {createTemporaryDirectory} from '../support/temporaryDirectory';

afterEach(() => {
  directorySelection.length = 0;
});

testContract(exportsContract, () => ({
  ...exportCapabilities,
  ...storageCapabilities,
  async chooseEmptyDirectory() {
    directorySelection.push(createTemporaryDirectory());
  },
  async chooseFile(content) {
    const filePath = path.join(createTemporaryDirectory(), 'archive.zip');
    writeFileSync(filePath, content);
    pickerSelection.push(filePath);
  },
  async cancelPicker() {
    directorySelection.push(null);
  },
}));
