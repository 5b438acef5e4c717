/** The phone entry: hands the real capabilities to the app. */

import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {phoneDevice} from '@/device';
import {defineBackgroundSync} from '@/device/sync/backgroundSync';
import Root from '@/Root';
import {createServicesLoader} from '@/services/services';
import {syncInBackground} from '@/tasks/syncInBackground';

const loadServices = createServicesLoader(phoneDevice);

// Android can start this task without mounting the React tree.
defineBackgroundSync(async signal =>
  syncInBackground(await loadServices(), signal),
);

registerRootComponent(() => createElement(Root, {loadServices}));
