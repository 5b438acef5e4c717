import path from 'node:path';

import {openNodeDatabase} from '../../support/nodeDatabase';
import {sandboxDirectory} from '../phoneState';

export const defaultDatabaseDirectory = sandboxDirectory;

export const openDatabaseAsync = jest.fn(async (fileName, _options) => {
  const connection = openNodeDatabase(path.join(sandboxDirectory, fileName));
  return {
    execAsync: connection.execute,
    closeAsync: connection.close,
    prepareAsync: async source => ({
      async executeForRawResultAsync(parameters) {
        const rows = await connection.query(source, parameters);
        return {getAllAsync: async () => rows};
      },
      finalizeAsync: async () => {},
    }),
  };
});
