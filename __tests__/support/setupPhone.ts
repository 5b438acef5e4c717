/**
 * Replaces the native layer with the fakes in `fakes/packages` and
 * `fakes/modules`. A file is named after its module, with "+" for "/".
 */

import 'react-native-gesture-handler/jestSetup';

import {readdirSync} from 'node:fs';
import path from 'node:path';

function registerFakes(directoryName: string, modulePrefix: string) {
  const directory = path.join(__dirname, '../fakes', directoryName);
  for (const fileName of readdirSync(directory)) {
    const moduleName = path.parse(fileName).name.replaceAll('+', '/');
    jest.doMock(modulePrefix + moduleName, () =>
      jest.requireActual(path.join(directory, fileName)),
    );
  }
}

registerFakes('packages', '');
registerFakes('modules', '@/modules/');
