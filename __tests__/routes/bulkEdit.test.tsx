import {screen, waitFor} from '@testing-library/react-native';
import omit from 'lodash/omit';

import {listProjects} from '@/services/archive/projects';

import {allowLoggedErrors} from '../support/loggedErrors';
import {
  expectCellCount,
  expectItems,
  fillField,
  findField,
  launchApp,
  listButtonNames,
  pressButtons,
  readItems,
} from '../support/routeSteps';

async function selectAllSamples(sample: number) {
  const archive = await launchApp({sample});
  await pressButtons('Select', 'Select all');
  return archive;
}

test('one Undo reverts filing, tags, author and year for a selection', async () => {
  await selectAllSamples(3);
  const expected = (await readItems()).map(item =>
    omit(item, 'updatedAt', 'stamps', 'versionVector'),
  );

  await pressButtons('Tag', 'Graphic', 'Sketch', 'Terrazzo');
  await fillField('Author', 'Iktinos');
  await fillField('Year', '447 BC');
  await fillField('Keywords', 'study trip');
  await pressButtons('Apply');
  await waitFor(() =>
    expect(listButtonNames(/Sketch · Iktinos · 447 BC/)).toHaveLength(3),
  );
  for (const {tags} of await readItems())
    expect(JSON.stringify(tags)).toMatch(/terrazzo.*study trip/);

  await pressButtons('Undo');
  await screen.findByText('Undone');
  await expectItems(expected);
});

test('an unclear year is neither applied nor discarded unasked', async () => {
  await selectAllSamples(1);
  await pressButtons('Tag');
  await fillField('Year', '1960s');
  await pressButtons('Apply', 'Close', 'Keep editing');

  expect(await findField('Year')).toHaveDisplayValue('1960s');
  expect(screen.getByText(/^Enter one year/)).toBeOnTheScreen();
});

test('the Tag form keeps its input when the edit fails', async () => {
  allowLoggedErrors(/disk I\/O error/);
  const {db} = await selectAllSamples(1);
  await db.run(`CREATE TRIGGER failWrite BEFORE INSERT ON changeQueue
    BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`);
  await pressButtons('Tag');
  await fillField('Title', 'Parthenon');
  await pressButtons('Apply');

  await screen.findByText('Nothing was changed', {includeHiddenElements: true});
  expect(await findField('Title')).toHaveDisplayValue('Parthenon');
});

test('a selection goes into a new project', async () => {
  const {db} = await selectAllSamples(2);
  await pressButtons('Project', 'New project');
  await fillField('Project name', 'Athens');
  await pressButtons('Create');

  await screen.findByText('Undo');
  const {id} = (await listProjects(db)).find(({name}) => name === 'Athens');
  await expectItems(Array(2).fill({projectIds: expect.arrayContaining([id])}));
});

test('a selection is rated with one tap', async () => {
  await selectAllSamples(2);
  await pressButtons('Rate', '4 stars');
  await expectItems([{rating: 4}, {rating: 4}]);
});

async function selectItems(items) {
  await launchApp({items});
  await pressButtons('Select', 'Select all');
  await screen.findByText(`${items.length} selected`);
}

test('rating a selection with the rating that it has keeps it', async () => {
  await selectItems([{rating: 4}, {rating: 4}]);
  await pressButtons('Rate');
  await screen.findByRole('button', {name: '4 stars', selected: true});
  await pressButtons('4 stars');
  await screen.findByText('Nothing needed changing');
  await expectItems([{rating: 4}, {rating: 4}]);
});

test('a selection stays selected, and joins a second project beside the first', async () => {
  await selectItems([{}]);
  for (const name of ['Athens', 'Thesis']) {
    await pressButtons('Project', 'New project');
    await fillField('Project name', name);
    await pressButtons('Create');
  }
  await expectItems([{projectIds: [expect.any(String), expect.any(String)]}]);
});

test('the bar counts the selected items that a search hides', async () => {
  await selectItems([{title: 'Kiasma'}, {}, {}]);
  await fillField(/^Search/, 'kiasma');
  await expectCellCount(1);
  expect(await screen.findByText('2 out of view')).toBeOnTheScreen();
});

test('the Tag form says before Apply how many lose their category', async () => {
  await selectItems([
    {type: 'element', category: 'element.roof'},
    {type: 'building', category: 'building.civic'},
  ]);
  await pressButtons('Tag', 'Building');
  expect(
    screen.getByText('1 reference will lose its category.'),
  ).toBeOnTheScreen();
});

test('an unknown word in Jump to tag becomes a keyword', async () => {
  await selectItems([{}]);
  await pressButtons('Tag');
  await fillField('Jump to tag', 'engawa study');
  await pressButtons('Add as keyword', 'Apply');
  await expectItems([{tags: [{facet: 'keyword', value: 'engawa study'}]}]);
});

test('a selection is shifted by hours', async () => {
  await selectItems([{capturedAt: '2026-05-14T23:00:00'}]);
  await pressButtons('More', 'Correct the date', 'Shift by hours');
  await fillField('Hours', '7');
  await pressButtons('Apply');
  await expectItems([{capturedAt: '2026-05-15T06:00:00'}]);
});

test('closing the date form asks before discarding typed text', async () => {
  await selectItems([{}]);
  await pressButtons('More', 'Correct the date');
  await fillField('Date', '3 May 2019');
  await pressButtons('Close', 'Keep editing');
  expect(await findField('Date')).toHaveDisplayValue('3 May 2019');
});
