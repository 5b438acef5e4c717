import {databaseFilesContract} from '@/__tests__/contracts/databaseFiles';

import {testStandInContract} from './support/standIns';

async function runStatement([fileName, statement, parameters = []]) {
  const connection = await window.spolia.device.openDatabase(fileName);
  return connection.query(statement, parameters).finally(connection.close);
}

testStandInContract(
  'database files',
  databaseFilesContract,
  (device, page) => ({
    databaseFiles: device.databaseFiles,
    runStatement: (...args) => page.evaluate(runStatement, args),
  }),
);
