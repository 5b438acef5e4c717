import {writeFileSync} from 'node:fs';
import path from 'node:path';

import {Directory} from 'expo-file-system';

import {exportCapabilities} from '@/device/exports';
import {storageCapabilities} from '@/device/storage';

import {testContract} from '../contracts/contract';
import {exportsContract} from '../contracts/exports';
import {documentTree} from '../fakes/modules/document-tree';
import {pickerSelection} from '../fakes/pickerState';
import {toUri} from '../support/nodeFiles';
import {createTemporaryDirectory} from '../support/temporaryDirectory';

testContract(exportsContract, () => ({
  ...exportCapabilities,
  ...storageCapabilities,
  async chooseEmptyDirectory() {
    jest
      .mocked(Directory.pickDirectoryAsync)
      .mockResolvedValueOnce(new Directory(toUri(createTemporaryDirectory())));
  },
  async chooseFile(content) {
    const filePath = path.join(createTemporaryDirectory(), 'archive.zip');
    writeFileSync(filePath, content);
    pickerSelection.push(filePath);
  },
  async cancelPicker() {
    documentTree.pickTree.mockResolvedValueOnce(null);
  },
}));
