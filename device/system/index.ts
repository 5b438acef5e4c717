import {shareAsync} from 'expo-sharing';
import {Appearance, BackHandler} from 'react-native';

import type {SystemCapabilities} from '@/services/capabilities/system';

import {appListing} from './appListing';
import {openLink} from './openLink';
import {permissions} from './permissions';

export const systemCapabilities: SystemCapabilities = {
  appListing,
  permissions,
  setColorScheme: scheme =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  shareFile: (uri, mimeType) => shareAsync(uri, {mimeType}),
  openLink,
  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
