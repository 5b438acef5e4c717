/** The phone entry: hands the real capabilities to the app. */

import {registerRootComponent} from 'expo';
import {createElement} from 'react';

import {phoneDevice} from '@/device';
import Root from '@/Root';
import {createServicesLoader} from '@/services/services';

const loadServices = createServicesLoader(phoneDevice);

registerRootComponent(() => createElement(Root, {loadServices}));
