import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import {phoneDevice} from '@/device';

import {installSkia} from '../fakes/packages/@shopify+react-native-skia';
import {shootPhoto} from '../support/cameraServices';
import {allowLoggedErrors} from '../support/loggedErrors';
import {drawJpeg} from '../support/pixels';
import {
  launchApp,
  openLink,
  pressButtons,
  readItems,
} from '../support/routeSteps';
import {photographFacade} from '../support/tiltedPhotos';

const getSliderValue = label =>
  screen.getByLabelText(label).props['aria-valuenow'];
const queryGrid = () =>
  screen.queryByTestId('alignment-grid', {includeHiddenElements: true});
const expectStoredItem = fields =>
  waitFor(async () => expect(await readItems()).toMatchObject([fields]));

async function launchWithPhoto(jpeg) {
  const {id} = await shootPhoto({archive: await launchApp()}, {jpeg});
  await expectStoredItem({thumbName: expect.any(String)});
  return id;
}

async function openAdjust(jpeg) {
  await openLink(`adjust/${await launchWithPhoto(jpeg)}`);
  await screen.findByLabelText('Preview');
}

beforeAll(installSkia);

test('Auto sets both sliders, and Save stores them', async () => {
  await openAdjust(await photographFacade());
  await pressButtons('Auto');
  await screen.findByText('Straightened');
  expect(['Straighten verticals', 'Horizon'].map(getSliderValue)).toEqual([
    40, 3,
  ]);
  await pressButtons('Save');
  await waitForElementToBeRemoved(() => screen.queryByLabelText('Preview'));
  await expectStoredItem({
    edits: {perspective: expect.closeTo(0.4), horizon: expect.closeTo(3, 1)},
  });
});

test('Auto says when it finds no verticals', async () => {
  await openAdjust(await drawJpeg(80, 60, ''));
  await pressButtons('Straighten more', 'Auto');
  await screen.findByText('No clear verticals found. Nothing was changed.');
  expect(getSliderValue('Straighten verticals')).toBe(5);
});

test('a grid shows while a slider is held', async () => {
  await openAdjust(await drawJpeg(80, 60, ''));
  fireEvent(screen.getByLabelText('Horizon'), 'slidingStart');
  expect(queryGrid()).not.toBeNull();
  fireEvent(screen.getByLabelText('Horizon'), 'slidingComplete');
  expect(queryGrid()).toBeNull();
});

test('with no free space Adjust says so, and Retry opens it', async () => {
  allowLoggedErrors(/Preview was not rendered/);
  const id = await launchWithPhoto(await drawJpeg(80, 60, ''));
  const write = jest
    .spyOn(phoneDevice.files, 'write')
    .mockRejectedValue(new Error('ENOSPC'));
  await openLink(`adjust/${id}`);
  await screen.findByText('Not enough space');
  expect(screen.queryByText('Opening')).toBeNull();
  write.mockRestore();
  await pressButtons('Retry');
  await screen.findByLabelText('Preview');
});

test('Straighten in select mode can be undone', async () => {
  await launchWithPhoto(await photographFacade());
  await pressButtons('Select', /^Photo,/, 'More', 'Straighten');
  await screen.findByText('Straightened 1 photo');
  await expectStoredItem({originalName: expect.any(String)});
  await pressButtons('Undo');
  await screen.findByText('Undone');
  await expectStoredItem({edits: null, originalName: null});
});
