/** Renders the app through the phone entry, over the fake native layer. */

import {readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {setImmediate} from 'node:timers/promises';

import {
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';

import {phoneDevice} from '@/device';
import '@/index';
import {routeContext} from '@/routeContext';
import {BACKGROUND_TASKS} from '@/tasks/backgroundTasks';

import {permissionStatuses, sandboxDirectory} from '../fakes/phoneState';
import {createNodeFiles} from './nodeFiles';
import {activeTags} from '../fakes/packages/expo-keep-awake';
import {allowLoggedErrors} from './loggedErrors';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));

// Only Metro has `require.context`.
jest.mock('@/routeContext', () => ({
  routeContext: jest
    .requireActual('expo-router/build/testing-library/require-context-ponyfill')
    .default(`${__dirname}/../../app`),
}));

let mockLoadServices;

// The entry keeps one loader for the life of the app, and a test needs a new one.
jest.mock('@/services/services', () => ({
  ...jest.requireActual('@/services/services'),
  createServicesLoader:
    () =>
    (...args) =>
      mockLoadServices(...args),
}));
const {createServicesLoader} = jest.requireActual('@/services/services');
mockLoadServices = createServicesLoader(phoneDevice);

export const loadPhoneServices = () => mockLoadServices();

function resetStores() {
  const directory = path.join(__dirname, '../../store');
  for (const fileName of readdirSync(directory)) {
    for (const store of Object.values(
      require(path.join(directory, fileName)),
    )) {
      store.setState?.(store.getInitialState(), true);
    }
  }
}

/** Removes everything that the app has stored, as a new install does. */
export async function resetPhone() {
  const {archive} = await loadPhoneServices();
  // A job that the last test started keeps the screen awake until it ends.
  await waitFor(() => expect(activeTags.size).toBe(0));
  allowLoggedErrors(/Database already closed/);
  await archive.close();
  for (const name of readdirSync(sandboxDirectory)) {
    rmSync(path.join(sandboxDirectory, name), {recursive: true});
  }
  createNodeFiles(sandboxDirectory);
  permissionStatuses.clear();
  resetStores();
  mockLoadServices = createServicesLoader(phoneDevice);
}

configure({asyncUtilTimeout: 15_000});

// Real I/O updates the app between steps, where `act` cannot wrap it.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// With a cold cache, transforming the routes would exceed a test's timeout.
routeContext.keys().forEach(key => routeContext(key));

// Unmounting stops each task, but not the step that is in progress.
const taskSpies = BACKGROUND_TASKS.flatMap(task => [
  jest.spyOn(task, 'listPendingKeys'),
  jest.spyOn(task, 'runStep'),
]);
const hasPendingFileCall = () =>
  process.getActiveResourcesInfo().some(name => /^(FS|Close)Req/.test(name));

afterEach(async () => {
  cleanup();
  await Promise.allSettled(
    taskSpies.flatMap(({mock}) => mock.results.map(({value}) => value)),
  );
  // A job that ended during the next test would write to that test's stores.
  do await setImmediate();
  while (hasPendingFileCall());
});

const PhoneApp = jest.mocked(registerRootComponent).mock.calls[0][0];

/** Opens the archive that the last test left, unless `resetPhone` came first. */
export async function renderPhoneApp() {
  render(<PhoneApp />);
  await screen.findByRole('heading', {name: 'Spolia'});
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
}
