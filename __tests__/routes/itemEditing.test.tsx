import {fireEvent, screen} from '@testing-library/react-native';

import {
  expectItems,
  fillField,
  findButton,
  findField,
  findHeading,
  launchApp,
  pressButtons,
  toggleSwitch,
} from '../support/routeSteps';

const LONG_PASTE = 'béton brut'.repeat(1000);
const TOWN_HALL = {
  type: 'building',
  category: 'building.office',
  title: 'Town hall',
  year: 1952,
};

const findPicture = name => screen.findByRole('img', {name});

async function openTownHall(...otherItems) {
  await launchApp({items: [...otherItems, TOWN_HALL]});
  await pressButtons(/^Photo, Town hall/);
}

test('Materials leaves detail when off, and returns with its values', async () => {
  async function toggleMaterials() {
    await pressButtons('Back', 'Settings');
    await toggleSwitch('Materials');
    await pressButtons('Back', /^Photo,/);
  }
  await openTownHall();
  await pressButtons('Add materials', 'Terrazzo');

  await toggleMaterials();
  await screen.findByText('Concepts');
  expect(screen.queryByText('Materials')).not.toBeOnTheScreen();

  await toggleMaterials();
  expect(await findButton('Terrazzo')).toBeSelected();
});

test('status follows the filing down and up', async () => {
  await openTownHall();
  await pressButtons('Change', 'Graphic');
  await findPicture(/Partially tagged$/);
  await pressButtons('Graphic');
  await findPicture(/Untagged$/);
  await pressButtons('Building', 'Civic');
  expect(await findPicture(/Civic/)).toBeOnTheScreen();
});

test('an unclear year keeps its text and message, and the stored year', async () => {
  await openTownHall();
  await fillField('Year', '1858');
  await findPicture(/1858/);
  await fillField('Year', '1858 or so');
  await pressButtons('Back', /^Photo,/);

  await findPicture(/1952/);
  expect(await findField('Year')).toHaveDisplayValue('1858 or so');
  expect(screen.getAllByText(/^Enter one year/)).not.toEqual([]);
  await expectItems([{year: 1952}]);
});

test('a 10,000-character paste is saved as a note and refused as a title', async () => {
  await openTownHall();
  await fillField('Title', LONG_PASTE);
  await fillField('Note', LONG_PASTE);

  await screen.findByText('Use up to 200 characters. This has 10,000.');
  await expectItems([{title: 'Town hall', note: LONG_PASTE}]);
});

test('a title completed from the archive fills the author and relates the two items', async () => {
  await openTownHall({title: 'Säynätsalo', author: 'Elissa Mäkiniemi'});
  await fillField('Title', 'sayn');
  await pressButtons('Säynätsalo');
  await findPicture(/Elissa Mäkiniemi/);
  await pressButtons(/^Photo, Säynätsalo/);
  expect(await findHeading('Säynätsalo')).toBeOnTheScreen();
});

test('Delete in detail shows the next item, and Undo brings it back', async () => {
  await openTownHall({title: 'Kiasma'});
  await pressButtons('Delete', 'Delete');
  await findHeading('Kiasma');
  await findButton('Next', {disabled: true});
  await findButton('Previous', {disabled: true});
  await pressButtons('Undo');
  expect(await findButton('Previous', {disabled: false})).toBeOnTheScreen();
});

test('a saved tag is removed only on request, with Undo', async () => {
  const tags = [{facet: 'material', value: 'material.timber'}];
  await launchApp({items: [{tags}]});
  await pressButtons(/^Photo,/, 'Timber', 'Remove');
  await expectItems([{tags: []}]);
  await pressButtons('Undo');
  await expectItems([{tags}]);
});

test('Show all opens the collection of a saved tag', async () => {
  await openTownHall();
  await pressButtons('Office', 'Show all');
  expect(await findButton('Select')).toBeOnTheScreen();
});

test('returning to a type brings its category back', async () => {
  await openTownHall();
  await pressButtons('Change', 'Element', 'Circulation', 'Ramp', 'Building');
  await expectItems([{category: 'building.office'}]);
  await pressButtons('Element');
  await expectItems([
    {value: 'element.circulation.ramp', typology: 'building.office'},
  ]);
});

test('a refused year gives way to one that is set by Tag', async () => {
  await openTownHall();
  await fillField('Year', '19622');
  await pressButtons('Back', 'Select', 'Select all', 'Tag');
  await fillField('Year', '1949');
  await pressButtons('Apply', 'Done', /^Photo,.*1949/);
  await findPicture(/1949/);
  expect(await findField('Year')).toHaveDisplayValue('1949');
});

test('a keyword is saved when its field loses the focus', async () => {
  await openTownHall();
  await fillField('Keywords', 'entasis');
  fireEvent(await findField('Keywords'), 'blur');
  await expectItems([{tags: [{value: 'entasis'}]}]);
});

test('a cleared title comes back with Undo', async () => {
  await openTownHall();
  await fillField('Title', '');
  fireEvent(await findField('Title'), 'blur');
  await expectItems([{title: null}]);
  await pressButtons('Undo');
  await expectItems([{title: 'Town hall'}]);
});

test('a position is copied from another reference', async () => {
  const place = {lat: 60.17, lng: 24.93, placeName: 'Helsinki'};
  await openTownHall({title: 'Kiasma', ...place});
  await pressButtons(
    'Position',
    'Copy from another reference',
    /^Photo, Kiasma/,
  );
  await expectItems([place, place]);
});
