import capitalize from 'lodash/capitalize';

import {
  fileStoreContract,
  preferencesContract,
} from '@/__tests__/contracts/storage';
import {
  appListingContract,
  permissionsContract,
} from '@/__tests__/contracts/system';

import {getCells, openApp, setDevControl} from './support/app';
import {testStandInContract} from './support/standIns';
import {expect, test} from './support/test';

testStandInContract('app listing', appListingContract);
testStandInContract('files', fileStoreContract);
testStandInContract('preferences', preferencesContract);
testStandInContract('permissions', permissionsContract, (device, page) => ({
  permissions: device.permissions,
  denyPermission: name =>
    setDevControl(page, `${capitalize(name)} permission`, 'denied'),
}));

test('?sample fills only an empty archive', async ({page}) => {
  await openApp(page, '/?sample=3');
  await openApp(page, '/?sample=5');
  await expect(getCells(page)).toHaveCount(3);
});
