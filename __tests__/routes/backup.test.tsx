import {screen} from '@testing-library/react-native';
import {shareAsync} from 'expo-sharing';

import {purgeItems, trashItems, updateItems} from '@/services/archive/items';
import {shareArchiveAsZip} from '@/services/backup/exportEverything';
import {saveSnapshot} from '@/services/backup/recovery/snapshot';

import {pickerSelection} from '../fakes/pickerState';
import {zeroOpenItemsPage} from '../support/damageDatabase';
import {allowLoggedErrors} from '../support/loggedErrors';
import {toPath} from '../support/nodeFiles';
import {loadPhoneServices} from '../support/renderPhoneApp';
import {
  expectCellCount,
  expectItems,
  findHeading,
  launchApp,
  pressButtons,
  readItems,
} from '../support/routeSteps';

/** The backup is what the next file picker returns. */
async function launchWithBackup(sample: number) {
  const archive = await launchApp({sample});
  await shareArchiveAsZip(await loadPhoneServices());
  pickerSelection.push(toPath(jest.mocked(shareAsync).mock.lastCall[0]));
  return {archive, ids: (await readItems()).map(({id}) => id)};
}

test('a restore offers to bring back what was deleted for good', async () => {
  const {archive, ids} = await launchWithBackup(2);
  await trashItems(archive, ids);
  await purgeItems(archive, ids);

  await pressButtons('Settings', 'Restore my archive', 'ZIP');
  await findHeading('2 references deleted since this backup');
  await pressButtons('Bring them back');
  await findHeading('2 references restored');
  await pressButtons('Done');

  await expectCellCount(2);
});

test('using the version in a backup can be undone', async () => {
  const {archive, ids} = await launchWithBackup(1);
  const [{author}] = await readItems();
  await updateItems(archive, ids, {author: 'Mistake'});

  await pressButtons('Settings', 'Restore my archive', 'ZIP');
  await findHeading('1 reference changed since this backup');
  await pressButtons("Use the backup's version");
  await expectItems([{author}]);
  await pressButtons('Undo');

  await expectItems([{author: 'Mistake'}]);
});

test('Storage shows the last backup and checks the archive', async () => {
  await launchWithBackup(2);
  await pressButtons('Settings', 'Storage');
  await screen.findByText(/^Last backup: /);
  await pressButtons('Check archive');
  expect(await screen.findByText('Intact: 2 references.')).toBeOnTheScreen();
});

test('damage that a running app meets leads to Recover', async () => {
  allowLoggedErrors(/malformed|closed/i);
  await launchApp({sample: 2});
  const services = await loadPhoneServices();
  await saveSnapshot(services);
  await zeroOpenItemsPage(services);
  await expect(shareArchiveAsZip(services)).rejects.toThrow();
  await pressButtons('Recover');

  await findHeading(/^2 references.* recovered$/);
  await pressButtons('Continue');
  await expectCellCount(2);
});
