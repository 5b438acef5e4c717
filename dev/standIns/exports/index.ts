import type {ExportCapabilities} from '@/services/capabilities/exports';

import {chooseFiles} from '../imports/chooseFiles';
import {writeBlob} from '../storage/blobs';
import {externalFiles} from './externalFiles';
import {streams} from './streams';

const rejectCall = () =>
  Promise.reject(new Error('The browser has no databaseFiles yet'));

export const exportCapabilities: ExportCapabilities = {
  databaseFiles: {
    getPath: fileName => fileName,
    getSize: rejectCall,
    move: rejectCall,
    remove: rejectCall,
  },
  streams,
  externalFiles,
  async pickZipFile(destinationUri) {
    const [file] = await chooseFiles({accept: '.zip'});
    if (file) await writeBlob(destinationUri, file);
    return file !== undefined;
  },
};
