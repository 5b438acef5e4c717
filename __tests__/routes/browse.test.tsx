import {fireEvent, screen} from '@testing-library/react-native';

import {storageCapabilities} from '@/device/storage';
import {openArchive} from '@/services/archive/openArchive';

import {pressButton, renderPhoneApp} from '../support/renderPhoneApp';
import {addTestItem} from '../support/testServices';

beforeAll(async () => {
  const archive = await openArchive(storageCapabilities);
  const developed = {thumbName: 'thumb.jpg', contentHash: 'hash'};
  await addTestItem(archive, {...developed, type: 'element', title: 'Stair'});
  await addTestItem(archive, {...developed, title: 'Arcade', rating: 5});
  await archive.close();
});

async function openTab(name) {
  await renderPhoneApp();
  fireEvent.press(await screen.findByRole('tab', {name}));
}

test('a long press enters select mode with that item selected', async () => {
  await openTab('Time');
  fireEvent(
    await screen.findByRole('button', {name: /^Photo, Stair/}),
    'longPress',
  );

  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  await pressButton('Done');
});

test('a filter narrows the grid', async () => {
  await openTab('Time');
  await pressButton('Filter');
  await pressButton('4 stars');
  await pressButton('Done');

  await screen.findByText('1 reference');
  expect(screen.getAllByRole('button', {name: /^Photo,/})).toHaveLength(1);
  await pressButton(/^Remove filter/);
});

test('a new project is listed', async () => {
  await openTab('Project');
  await pressButton('New project');
  fireEvent.changeText(await screen.findByLabelText('Project name'), 'Baths');
  await pressButton('Create');

  expect(await screen.findByRole('button', {name: 'Baths'})).toBeOnTheScreen();
});

test('a tree node opens its grid', async () => {
  await openTab('Reference');
  await pressButton('Expand Element');
  await pressButton('Partially tagged');

  expect(
    await screen.findByRole('button', {name: /^Photo, Stair/}),
  ).toBeOnTheScreen();
});
