import pull from 'lodash/pull';

import {usePermissionControls} from '@/dev/controls/systemControls';
import {useDevPanelStore} from '@/dev/panel/devPanelStore';
import {openLink} from '@/device/system/openLink';
import type {SystemCapabilities} from '@/services/capabilities/system';

import {appListing} from './appListing';
import {downloadFile} from './downloadFile';

const backListeners: (() => void)[] = [];

// Escape stands in for Android's back button.
addEventListener('keyup', event => {
  if (event.key === 'Escape') backListeners.at(-1)?.();
});

export const systemCapabilities: SystemCapabilities = {
  appListing,
  permissions: {
    getStatus: async name => usePermissionControls.getState()[name],
    async request(name) {
      if (usePermissionControls.getState()[name] === 'denied') return 'denied';
      usePermissionControls.setState({[name]: 'granted'});
      return 'granted';
    },
    openSettings: async () => useDevPanelStore.setState({isOpen: true}),
  },
  setColorScheme(scheme) {
    document.body.style.colorScheme =
      scheme === 'system' ? 'light dark' : scheme;
  },
  shareFile: downloadFile,
  openLink,
  subscribeToBackButton(listener) {
    backListeners.push(listener);
    return () => {
      pull(backListeners, listener);
    };
  },
};
