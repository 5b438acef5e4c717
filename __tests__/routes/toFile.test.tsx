import {fireEvent, screen} from '@testing-library/react-native';

import {allowLoggedErrors} from '../support/loggedErrors';
import {
  expectItems,
  fillField,
  findButton,
  findHeading,
  openTab,
  expectCellCount,
  launchApp,
  openLink,
  pressButtons,
} from '../support/routeSteps';

test('To file steps through unfiled items and keeps a skipped one', async () => {
  await launchApp({
    items: [1, 2, 3].map(day => ({
      type: 'graphic',
      capturedAt: `2026-05-0${day}T10:00:00`,
    })),
  });
  await openLink('to-file');

  await pressButtons('Building', 'Civic');
  await screen.findByText('2 of 3');
  await pressButtons('Skip');
  await screen.findByText('3 of 3');
  await pressButtons('Plan');

  await screen.findByText(/1 reference will wait/);
  await expectItems([
    {category: 'building.civic'},
    {category: null},
    {category: 'graphic.plan'},
  ]);
});

const createVisit = (day, size, fields = {}) =>
  Array.from({length: size}, (_, index) => ({
    capturedAt: `2026-05-0${day}T10:0${index}:00`,
    ...fields,
  }));

const TWO_SINGLES = [...createVisit(1, 1), ...createVisit(2, 1)];
const CIVIC = {category: 'building.civic'};
const UNFILED = {category: null};

async function openToFile(items) {
  const archive = await launchApp({items});
  await openLink('to-file');
  await screen.findByText(/1 of \d+$/);
  return archive;
}

describe('a visit', () => {
  test('is filed with two taps, apart from what was already filed', async () => {
    const roof = {type: 'element', category: 'element.roof'};
    await openToFile([...createVisit(1, 1, roof), ...createVisit(1, 2)]);
    await pressButtons('Building', 'Civic');
    await findHeading('Nothing left to file');
    await expectItems([CIVIC, CIVIC, roof]);
  });

  test('offers a photo that was left out next', async () => {
    await openToFile(createVisit(1, 3));
    await pressButtons('Photo 1', 'Building', 'Civic');
    await screen.findByText('2 of 2');
    await expectItems([CIVIC, CIVIC, UNFILED]);
  });

  test('can be split, joined again and taken one by one', async () => {
    await openToFile(createVisit(1, 5));
    await pressButtons('Split', 'Photo 3');
    await findHeading('File all 2 as');
    await pressButtons('Skip', 'Join with previous');
    await findHeading('File all 5 as');
    await pressButtons('One by one');
    expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
  });

  test('takes the author, year and typology of the work it is named after', async () => {
    const work = {
      title: 'Opera House',
      author: 'Jørn Utzon',
      year: 1959,
      yearEnd: 1973,
    };
    await openToFile([
      {...work, type: 'building', category: 'building.public'},
      ...createVisit(1, 2),
    ]);
    await pressButtons('Name this visit');
    await fillField('Title', 'ope');
    await pressButtons('Opera House', 'Apply');
    const named = {...work, typology: 'building.public'};
    await expectItems([named, named, work]);
  });
});

describe('a single photo', () => {
  test('gets an Element’s value, which Same as last repeats', async () => {
    await openToFile(TWO_SINGLES);
    await pressButtons('Element', 'Circulation', 'Ramp', 'Same as last');
    await expectItems(Array(2).fill({value: 'element.circulation.ramp'}));
  });

  test('takes a tap that follows the last photo’s at once', async () => {
    await openToFile(TWO_SINGLES.map(item => ({...item, type: 'building'})));
    fireEvent.press(await findButton('Civic'));
    fireEvent.press(screen.getByRole('button', {name: 'Office'}));
    await expectItems([CIVIC, {category: 'building.office'}]);
  });

  test('stays on screen when its write fails', async () => {
    allowLoggedErrors(/disk I\/O error/);
    const {db} = await openToFile(
      TWO_SINGLES.map(item => ({...item, type: 'building'})),
    );
    await db.run(`CREATE TRIGGER failWrite BEFORE INSERT ON changeQueue
      BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`);
    await pressButtons('Civic');
    await screen.findByText('Nothing was filed');
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('leaves the queue when deleted, and returns with Undo', async () => {
    await openToFile(TWO_SINGLES);
    await pressButtons('Delete', 'Delete');
    await screen.findByText('1 of 1');
    await pressButtons('Undo');
    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });
});

test('To file shows the search that limits it, and then offers the rest', async () => {
  await launchApp({items: [...TWO_SINGLES, {title: 'Kiasma'}]});
  await fillField(/^Search/, 'kiasma');
  await expectCellCount(1);
  await openTab('Reference');
  await pressButtons('To file');
  await screen.findByText('Only “kiasma”');
  await pressButtons('Building', 'Civic', 'File the rest');
  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});
