import type {ExportCapabilities} from '@/services/capabilities/exports';

import {chooseFiles} from '../imports/chooseFiles';
import {writeBlob} from '../storage/blobs';
import {externalFiles} from './externalFiles';
import {streams} from './streams';

export const exportCapabilities: ExportCapabilities = {
  streams,
  externalFiles,
  async pickZipFile(destinationUri) {
    const [file] = await chooseFiles({accept: '.zip'});
    if (file) await writeBlob(destinationUri, file);
    return file !== undefined;
  },
};
