import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  expectCellCount,
  expectItems,
  fillField,
  findButton,
  findField,
  findHeading,
  launchApp,
  openTab,
  pressButtons,
  queryButton,
  TABLET_SIZE,
  toggleSwitch,
} from '../support/routeSteps';
import {addTestItem} from '../support/testServices';

const TIMBER = {facet: 'material', value: 'material.timber'};
const BRICK = {facet: 'material', value: 'material.brick'};
const STAIR = {
  type: 'element',
  category: 'element.circulation',
  value: 'element.circulation.stair',
};
const ITEMS = [
  {
    ...STAIR,
    tags: [TIMBER],
    title: 'Villa Mairea',
    author: 'Alvar Aalto',
    year: 1939,
  },
  {
    ...STAIR,
    tags: [BRICK],
    title: 'Town Hall',
    author: 'Alvar Aalto',
    year: 1952,
  },
  {tags: [TIMBER, BRICK], title: 'Muuratsalo', author: 'A. Aalto'},
];

async function saveSearch(text) {
  await fillField('Search', text);
  await pressButtons('Save search', 'Save');
  await screen.findByText('Search saved in Reference');
  await fillField('Search', '');
}

async function openAuthor(name) {
  await openTab('Reference');
  await pressButtons('Expand Authors', name);
  await findHeading(name);
}

test('a line shows how the words were read', async () => {
  await launchApp({items: ITEMS});
  await fillField('Search', 'wood stairs');
  expect(await screen.findByText('Timber · Stair')).toBeOnTheScreen();
});

test('a misspelt word offers the word in the archive', async () => {
  await launchApp({items: ITEMS});
  await fillField('Search', 'muratsalo');
  await pressButtons('Did you mean Muuratsalo?');
  await expectCellCount(1);
});

test('an empty search field offers a recent search', async () => {
  await launchApp({items: ITEMS});
  await fillField('Search', 'stairs');
  await fillField('Search', '');
  fireEvent(await findField('Search'), 'focus');
  await pressButtons('stairs');
  await expectCellCount(2);
});

test('each choice shows its count', async () => {
  await launchApp({items: ITEMS});
  await pressButtons('Filter', 'Timber');
  await waitFor(() => expect(queryButton('Brick')).toHaveTextContent('Brick1'));
});

test('Not excludes the next choice', async () => {
  await launchApp({items: ITEMS});
  await pressButtons(
    'Filter',
    'Category',
    'Stair',
    'Not',
    'Not Brick',
    'Show 1 reference',
  );
  expect(await findButton('Remove filter: Not Brick')).toBeOnTheScreen();
});

test('sorting by year heads the results with their years', async () => {
  await launchApp({items: ITEMS});
  await pressButtons('Filter');
  await findButton('Date added');
  fireEvent.press(screen.getAllByRole('button', {name: 'Year'}).at(-1));
  await pressButtons('Done');
  expect(await findHeading('1939')).toBeOnTheScreen();
});

test('Whole pictures shows titles', async () => {
  await launchApp({items: ITEMS});
  await pressButtons('Filter');
  await toggleSwitch('Whole pictures');
  await pressButtons('Done');
  expect(
    await screen.findByText('Alvar Aalto · 1939', {hidden: true}),
  ).toBeOnTheScreen();
});

test('a saved search in the sidebar counts later matches', async () => {
  const archive = await launchApp({items: ITEMS, size: TABLET_SIZE});
  await saveSearch('wood stairs');
  await addTestItem(archive, {...ITEMS[0], thumbName: 'thumb.jpg'});
  await waitFor(() =>
    expect(queryButton('Wood stairs')).toHaveTextContent(/2$/),
  );
});

test('a deleted saved search comes back with Undo', async () => {
  await launchApp({items: ITEMS});
  await saveSearch('brick');
  await openTab('Reference');
  await pressButtons(
    'Brick',
    'Edit saved search',
    'Delete saved search',
    'Undo',
  );
  expect(await findButton('Brick')).toBeOnTheScreen();
});

test('a common tag narrows a collection', async () => {
  await launchApp({items: ITEMS});
  await openAuthor('Alvar Aalto');
  await pressButtons('Brick');
  await expectCellCount(1);
});

test('a search inside a collection does not reach Browse', async () => {
  await launchApp({items: ITEMS, size: TABLET_SIZE});
  await openAuthor('Alvar Aalto');
  await fillField('Search this collection', 'wood');
  await expectCellCount(1);
  await openTab('Time');
  await expectCellCount(3);
});

test('Compare shows each selected reference', async () => {
  await launchApp({items: ITEMS});
  await pressButtons(
    'Select',
    /^Photo, Villa/,
    /^Photo, Town/,
    'More',
    'Compare',
  );
  await findHeading('Compare');
  expect(await screen.findAllByText(/^Alvar Aalto · 19/)).toHaveLength(2);
});

describe('renaming an author to another author', () => {
  beforeEach(async () => {
    await launchApp({items: ITEMS});
    await openAuthor('A. Aalto');
    await pressButtons('Rename');
    await fillField('Name', 'alvar aalto');
    await pressButtons('Save');
    await findHeading('Alvar Aalto');
  });

  test('shows the references of both', () => expectCellCount(3));

  test('is reverted by Undo', async () => {
    await pressButtons('Undo');
    await findHeading('A. Aalto');
    await expectItems([{author: 'A. Aalto'}, {}, {}]);
  });
});
