import {createDatabaseFiles} from '@/device/storage/databaseFiles';

import {createNodeFiles} from './nodeFiles';

export function createNodeDatabaseFiles(directory: string) {
  return createDatabaseFiles(createNodeFiles(directory), directory);
}
