import {screen, waitFor} from '@testing-library/react-native';

import {subscribeToChanges} from '@/services/archive/archive';
import {listProjects} from '@/services/archive/projects';
import {useCameraStore} from '@/store/cameraStore';

import {countWatchers, emitLocation} from '../fakes/packages/expo-location';
import {allowLoggedErrors} from '../support/loggedErrors';
import {renderPhoneApp} from '../support/renderPhoneApp';
import {
  expectItems,
  findButton,
  launchApp,
  listFields,
  openLink,
  pressButtons,
  queryButton,
} from '../support/routeSteps';

const CIVIC = {status: 'filed', category: 'building.civic'};

async function launchCamera() {
  const archive = await launchApp();
  await pressButtons(/^Capture/);
  await waitFor(() => expect(countWatchers()).toBe(1));
  return archive;
}

test('shutter, Building and Civic file a shot without a keyboard', async () => {
  await launchCamera();
  await pressButtons('Shutter', 'Building');
  expect(listFields()).toHaveLength(0);
  await pressButtons('Civic', 'Close');

  await findButton(/^Photo, Civic/);
  await expectItems([CIVIC]);
});

test('"Add more" tags the shot with buttons only', async () => {
  await launchCamera();
  await pressButtons('Shutter', 'Building', 'Civic', 'Add more', 'Brick');
  expect(listFields()).toHaveLength(0);
  await expectItems([{tags: [{value: 'material.brick'}]}]);
});

test('thirty shots of one building take 33 taps', async () => {
  const taps = [
    'Shutter',
    'Building',
    'Civic',
    'Keep',
    ...Array(29).fill('Shutter'),
  ];
  await launchCamera();
  await pressButtons(...taps);

  expect(taps).toHaveLength(33);
  await expectItems(Array(30).fill(CIVIC));
});

test('tapping its chip ends a run, and "Same as last" remains', async () => {
  await launchCamera();
  await pressButtons(
    'Shutter',
    'Building',
    'Civic',
    'Keep',
    /^Keeping/,
    'Shutter',
    'Same as last',
  );
  await expectItems([CIVIC, CIVIC]);
});

test('moving away ends a run', async () => {
  await launchCamera();
  await pressButtons('Shutter', 'Building', 'Civic', 'Keep');
  await findButton(/^Keeping/);
  emitLocation(60.17, 24.94);
  emitLocation(59.91, 10.75);
  await waitFor(() => expect(queryButton(/^Keeping/)).not.toBeOnTheScreen());
});

test('Back in a reopened Quick File loses nothing', async () => {
  await launchCamera();
  await pressButtons(
    'Shutter',
    'Element',
    'Circulation',
    'Add more',
    'Stair',
    'Done',
  );
  await pressButtons('Element · Circulation · Stair', 'Graphic');
  await expectItems([{type: 'graphic'}]);
  await pressButtons('Back');
  await expectItems([{value: 'element.circulation.stair'}]);
});

test('a fix that arrives after the shutter is attached', async () => {
  await launchCamera();
  await pressButtons('Shutter', 'Later');
  await expectItems([{lat: null}]);
  emitLocation(60.17, 24.94);
  await expectItems([{lat: 60.17}]);
});

test('a shot that is saved after its screen has gone opens no sheet later', async () => {
  const archive = await launchCamera();
  // Android can destroy the views and keep the stores.
  const unsubscribe = subscribeToChanges(archive, () => {
    unsubscribe();
    screen.unmount();
  });
  await pressButtons('Shutter');
  await waitFor(() =>
    expect(useCameraStore.getState().lastShotId).not.toBeNull(),
  );

  await renderPhoneApp();
  await pressButtons(/^Capture/);
  expect(await findButton('Shutter', {disabled: false})).toBeOnTheScreen();
});

test('a link creates its project once, then matches it loosely', async () => {
  const {db} = await launchApp();
  await openLink('capture?project=Malm%C3%B6%20trip');
  await pressButtons('Create', 'Malmö trip', 'No project', 'Close');
  await findButton(/^Capture/);
  await openLink('capture?project=%20MALMO%20TRIP');
  await findButton('Malmö trip');
  await pressButtons('Shutter');

  const projects = await listProjects(db);
  expect(projects).toMatchObject([{name: 'Malmö trip'}]);
  await expectItems([{projectIds: [projects[0].id]}]);
});

test('a declined project still opens the camera', async () => {
  await launchApp();
  await openLink('capture?project=Unknown');
  await pressButtons('Cancel');
  expect(await findButton('Shutter', {disabled: false})).toBeOnTheScreen();
});

test('an invalid project name says why, and still opens the camera', async () => {
  allowLoggedErrors(/up to 60 characters/);
  await launchApp();
  await openLink(`capture?project=${'a'.repeat(61)}`);
  await screen.findByText(/up to 60 characters/);
  expect(await findButton('Shutter', {disabled: false})).toBeOnTheScreen();
});
