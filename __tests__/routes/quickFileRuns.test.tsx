import {screen, waitFor, within} from '@testing-library/react-native';

import {phoneDevice} from '@/device';
import {updateItems} from '@/services/archive/items';
import {createProject} from '@/services/archive/projects';

import {layOutPage, WALL_LABEL} from '../support/pages';
import {
  expectItems,
  findButton,
  launchApp,
  pressButtons,
  readItems,
} from '../support/routeSteps';

const CIVIC = {category: 'building.civic'};
const BRICK = {tags: [{value: 'material.brick'}]};
const TOWN_HALL = {title: 'Town Hall', author: 'Alvar Aalto', year: 1952};

let archive;

beforeEach(async () => {
  jest
    .spyOn(phoneDevice, 'recognizeText')
    .mockResolvedValue(layOutPage(WALL_LABEL));
  archive = await launchApp();
  await pressButtons(/^Capture/, 'Shutter', 'Building', 'Civic');
});

/** Returns once the banner is that of the new shot. */
async function takeRunShot() {
  const itemCount = (await readItems()).length;
  await pressButtons('Shutter');
  await waitFor(async () =>
    expect(await readItems()).toHaveLength(itemCount + 1),
  );
  await findButton('Last shot', {disabled: false});
}

async function updateFirstShot(fields) {
  await updateItems(archive, [(await readItems()).at(-1).id], fields);
}

test("a run repeats the kept shot's tags", async () => {
  await pressButtons('Add more', 'Brick', 'Done');
  await expectItems([BRICK]);
  await pressButtons('Keep', 'Shutter');
  await expectItems([BRICK, BRICK]);
});

test('a project added to the kept shot reaches earlier and later shots', async () => {
  const projectIds = [await createProject(archive, 'Study trip')];
  await pressButtons('Keep');
  await takeRunShot();
  await updateFirstShot({projectIds});
  await screen.findByText('Study trip');
  await takeRunShot();
  await expectItems(Array(3).fill({projectIds}));
});

test('refiling one shot of a run changes only that shot', async () => {
  await pressButtons('Keep');
  await takeRunShot();
  await pressButtons('Building · Civic', 'Element', 'Structure', 'Shutter');
  await expectItems([CIVIC, {category: 'element.structure'}, CIVIC]);
});

test('"Label for run" and "Use all" name every shot of the run', async () => {
  await pressButtons('Add more', 'Brick', 'Done', 'Keep');
  await takeRunShot();
  await takeRunShot();
  await pressButtons('Label for run');
  await screen.findByText(/on all 2 shots$/);
  await pressButtons('Use all');
  await expectItems([
    {category: 'graphic.label', title: null, tags: []},
    TOWN_HALL,
    TOWN_HALL,
  ]);
});

test('"Same as last" shows the title that it copies', async () => {
  await updateFirstShot({title: 'Villa Savoye'});
  await pressButtons('Shutter');
  const button = within(await findButton('Same as last'));
  expect(await button.findByText('Villa Savoye')).toBeOnTheScreen();
});

test('a label offers to replace what "Same as last" copied', async () => {
  const villa = {
    title: 'Villa Savoye',
    author: 'Le Corbusier',
    year: 1929,
    yearEnd: 1931,
  };
  await updateFirstShot(villa);
  await pressButtons(
    'Shutter',
    'Same as last',
    'Shutter',
    'Label for previous',
    'Replace',
  );
  await expectItems([{}, {...TOWN_HALL, yearEnd: null}, villa]);
  await pressButtons('Undo');
  await expectItems([{}, villa, villa]);
});

test('a label can be attached later, and unlinked', async () => {
  await pressButtons(
    'Shutter',
    'Later',
    'Last shot',
    'Attach as label',
    /^Photo, Civic/,
  );
  const [, subject] = await readItems();
  await expectItems([
    {category: 'graphic.label', labelForId: subject.id},
    CIVIC,
  ]);
  await pressButtons('Unlink label');
  await expectItems([{labelForId: null}, CIVIC]);
});
