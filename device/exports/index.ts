import type {ExportCapabilities} from '@/services/capabilities/exports';

import {chosenTrees} from '../storage/chosenTrees';
import {pickZipFile} from './pickZipFile';
import {streams} from './streams';

export const exportCapabilities: ExportCapabilities = {
  streams,
  externalFiles: {
    pickDirectory: () => chosenTrees.pickTree(),
    listDirectory: (...args) => chosenTrees.listDirectory(...args),
    readFile: (...args) => chosenTrees.copyFromTree(...args),
    writeFile: (...args) => chosenTrees.copyToTree(...args),
  },
  pickZipFile,
};
