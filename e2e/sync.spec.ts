import {networkContract, syncStoreContract} from '@/__tests__/contracts/sync';

import {
  captureAndFile,
  getButton,
  getCells,
  openApp,
  pressButtons,
  setDevControl,
} from './support/app';
import {readItemColumns} from './support/database';
import {getField} from './support/itemDetail';
import {getBrowserDevice} from './support/standIns';
import {
  getSyncStatus,
  removeSyncDirectory,
  selectSyncDirectory,
  setUpSync,
  syncNow,
  test,
} from './support/sync';
import {expect} from './support/test';

async function setTitle(page, title: string) {
  await getCells(page).click();
  await getField(page, 'Title').fill(title);
  await pressButtons(page, 'Back');
  await expect(getCells(page)).toHaveAccessibleName(new RegExp(title));
}

test('capture works offline, and sync is up to date after reconnecting', async ({
  page,
  directoryName,
}) => {
  await openApp(page);
  await setUpSync(page, directoryName);
  await pressButtons(page, 'Back');

  await setDevControl(page, 'Sync mode', 'offline');
  await captureAndFile(page, 'Building', 'Civic');
  await expect(getCells(page)).toHaveAccessibleName(/^Photo, Civic/);
  await pressButtons(page, 'Settings');
  await expect(getSyncStatus(page)).toHaveAccessibleName(
    'Syncing paused You are offline. 1 reference is only on this device.',
  );

  await setDevControl(page, 'Sync mode', 'normal');
  await expect(getSyncStatus(page)).toContainText('Up to date');
});

test('a second device restores the archive, and an edit that lost comes back', async ({
  page: phone,
  secondPage: tablet,
  directoryName,
}) => {
  await Promise.all([openApp(phone, '/?sample=1'), openApp(tablet)]);
  await setUpSync(phone, directoryName);
  await expect(getSyncStatus(phone)).toContainText('Up to date');
  await pressButtons(phone, 'Back');

  await selectSyncDirectory(tablet, directoryName);
  await pressButtons(tablet, 'Restore my archive', 'Sync folder');
  await tablet.getByText('Up to date').waitFor();
  await pressButtons(tablet, 'Back');
  await expect(getCells(tablet).locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );

  await setDevControl(phone, 'Sync mode', 'offline');
  await setTitle(phone, 'Typed on the phone');
  await setTitle(tablet, 'Typed on the tablet');
  await syncNow(tablet);
  await setDevControl(phone, 'Sync mode', 'normal');
  await pressButtons(phone, /^Photo, Typed on the tablet/);
  await expect(phone.getByText('Also edited on another device')).toBeVisible();

  await pressButtons(phone, 'Use replaced');
  await expect(getField(phone, 'Title')).toHaveValue('Typed on the phone');
  await pressButtons(phone, 'Back');
  await syncNow(phone);
  await syncNow(tablet);
  await expect(getCells(tablet)).toHaveAccessibleName(/Typed on the phone/);
});

test('a restore waits in Recently deleted until its original has arrived', async ({
  page,
  directoryName,
}) => {
  await openApp(page, '/?sample=1');
  await pressButtons(page, 'Select', 'Select all', 'Delete');
  await pressButtons(page.getByRole('dialog'), 'Delete');
  await setUpSync(page, directoryName);
  await expect(getSyncStatus(page)).toContainText('Up to date');

  await setDevControl(page, 'Network', 'mobile');
  const {files} = await getBrowserDevice(page);
  const [[name]] = await readItemColumns(
    page,
    'ifnull(originalName, fileName)',
  );
  await files.remove(`${files.documentUri}/originals/${name}`);
  await pressButtons(page, 'Recently deleted', 'Restore all');
  await expect(page.getByText('Waiting for original')).toBeVisible();

  await setDevControl(page, 'Network', 'wifi');
  await expect(page.getByRole('heading', {name: 'Nothing here'})).toBeVisible();
  expect(await readItemColumns(page, 'deletedAt')).toEqual([[null]]);
});

test('a full folder pauses sync until Retry', async ({page, directoryName}) => {
  await openApp(page);
  await setUpSync(page, directoryName);
  await setDevControl(page, 'Sync mode', 'full');
  await page.reload();
  await expect(getSyncStatus(page)).toContainText('The sync folder is full.');

  await setDevControl(page, 'Sync mode', 'slow');
  await pressButtons(page, 'Retry');
  await expect(getSyncStatus(page)).toContainText('Up to date');
});

test('Browse says once that ten references are only on this device', async ({
  page,
}) => {
  const reminder = page.getByText('10 references are only on this device.');
  await openApp(page, '/?sample=10');
  await expect(reminder).toBeVisible();
  await pressButtons(page, 'Dismiss');
  await expect(reminder).toBeHidden();

  await page.reload();
  await expect(getCells(page)).toHaveCount(10);
  await expect(getButton(page, 'Dismiss')).toBeHidden();
});

test('the sync stand-ins meet their contracts', async ({
  page,
  directoryName,
}) => {
  await openApp(page);
  await selectSyncDirectory(page, directoryName);
  const device = await getBrowserDevice(page);
  const location = await page.evaluate(() =>
    window.spolia.device.syncProviders[0].chooseLocation(),
  );
  const callStore = (name, args) =>
    page.evaluate(
      call =>
        window.spolia.device.syncProviders[0]
          .openStore(call.location)
          [call.name](...call.args),
      {location, name, args},
    );
  const subject = {
    ...device,
    store: new Proxy(
      {},
      {
        get:
          (_, name) =>
          (...args) =>
            callStore(name, args),
      },
    ),
    revokeStore: () => removeSyncDirectory(directoryName),
    setNetworkType: type =>
      type === 'none'
        ? setDevControl(page, 'Sync mode', 'offline')
        : setDevControl(page, 'Network', type),
  };

  for (const [name, runTest] of Object.entries({
    ...syncStoreContract,
    ...networkContract,
  })) {
    await test.step(name, () => runTest(subject));
  }
});
