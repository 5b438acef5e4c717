import {shareAsync} from 'expo-sharing';
import {BackHandler} from 'react-native';

import type {SystemCapabilities} from '@/services/capabilities/system';

import {permissions} from './permissions';

export const systemCapabilities: SystemCapabilities = {
  permissions,
  shareFile: (uri, mimeType) => shareAsync(uri, {mimeType}),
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
