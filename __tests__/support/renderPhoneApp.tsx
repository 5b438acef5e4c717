/** Renders the app through the phone entry, over the fake native layer. */

import {
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {registerRootComponent} from 'expo';

import '@/index';
import {routeContext} from '@/routeContext';
import * as develop from '@/services/pictures/develop';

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

configure({asyncUtilTimeout: 30_000});

// Real I/O updates the app between steps, where `act` cannot wrap it.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// With a cold cache, transforming the routes would exceed a test's timeout.
routeContext.keys().forEach(key => routeContext(key));

// Unmounting stops the develop queue, but not the item that is in progress.
const developItem = jest.spyOn(develop, 'developItem');
afterEach(async () => {
  cleanup();
  await Promise.allSettled(developItem.mock.results.map(({value}) => value));
});

const PhoneApp = jest.mocked(registerRootComponent).mock.calls[0][0];

/** The tests of one file share one archive. */
export async function renderPhoneApp() {
  render(<PhoneApp />);
  await screen.findByRole('heading', {name: 'Spolia'});
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
}
