import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScreenStackItem} from 'react-native-screens';

import {
  expectCellCount,
  fillField,
  findButton,
  findHeading,
  launchApp,
  listButtonNames,
  openLink,
  openTab,
  pressButtons,
  queryButton,
  TABLET_SIZE,
} from '../support/routeSteps';

test('a long press enters select mode with that item selected', async () => {
  await launchApp({items: [{title: 'Stair'}, {title: 'Arcade'}]});
  fireEvent(await findButton(/^Photo, Stair/), 'longPress');
  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});

test('a minimum rating of 4 keeps two of the items rated 2, 4 and 5', async () => {
  await launchApp({items: [2, 4, 5].map(rating => ({rating}))});
  await pressButtons('Filter', '4 stars', 'Done');
  await screen.findByLabelText('2 references');
  await expectCellCount(2);

  await pressButtons('Remove filter: 4 stars and up');
  await expectCellCount(3);
});

test('an item with only a type is listed under it as partially tagged', async () => {
  await launchApp({items: [{type: 'element'}, {}]});
  await openTab('Reference');
  await pressButtons('Expand Element');
  expect(await findButton('Partially tagged')).toHaveTextContent(/1/);
  await pressButtons('Partially tagged');

  await findHeading('Element · Partially tagged');
  await waitFor(() =>
    expect(listButtonNames(/^Photo,/)).toEqual(['Photo, Partially tagged']),
  );
});

test('a search with no match can be cleared in every mode of a tablet', async () => {
  await launchApp({sample: 2, size: TABLET_SIZE});
  for (const mode of ['Time', 'Reference', 'Project', 'Place']) {
    await openTab(mode);
    await fillField('Search', 'zzz');
    await findHeading('No references match');
    await pressButtons('Clear filters');
    await waitFor(() =>
      expect(screen.queryByText('No references match')).not.toBeOnTheScreen(),
    );
  }
});

test('an alias offers a chip that jumps to its tag', async () => {
  await launchApp({items: [{type: 'building', category: 'building.civic'}]});
  await fillField('Search', 'town hall');
  await pressButtons('Civic');
  await findHeading('Civic');
  await expectCellCount(1);

  await pressButtons('Back');
  expect(await findButton('Collapse Building')).toBeOnTheScreen();
});

test('a project is created, renamed and deleted', async () => {
  await launchApp({sample: 1});
  await openTab('Project');

  await pressButtons('New project');
  await fillField('Project name', 'THESIS');
  await pressButtons('Create');
  await screen.findByText('There is already a project called “Thesis”.');
  await fillField('Project name', 'Boat house');
  await pressButtons('Create', 'Boat house', 'Edit project', 'Rename');
  await fillField('Project name', 'Boat shed');
  await pressButtons('Save');
  await findHeading('Boat shed');

  await pressButtons('Edit project', 'Delete project', 'Delete');
  await findButton('Thesis');
  await waitFor(() => expect(queryButton(/^Boat/)).not.toBeOnTheScreen());
});

test('the back swipe starts only at the edge of a screen', async () => {
  await launchApp();
  const {props} = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(props.fullScreenSwipeEnabled).toBe(false);
});

test('a collection link with an invalid scope says so', async () => {
  await launchApp();
  await openLink('collection?title=Stairs&scope=%7B');
  expect(await findHeading('This link does not work')).toBeOnTheScreen();
});

test('deleting a project can be undone', async () => {
  await launchApp();
  await openTab('Project');
  await pressButtons('New project');
  await fillField('Project name', 'Boat house');
  await pressButtons(
    'Create',
    'Boat house',
    'Edit project',
    'Delete project',
    'Delete',
  );
  await screen.findByText('Project deleted');
  await waitFor(() => expect(queryButton('Boat house')).toBeNull());

  await pressButtons('Undo');

  expect(await findButton('Boat house')).toBeOnTheScreen();
});
