import pull from 'lodash/pull';

import {usePermissionControls} from '@/dev/controls/systemControls';
import {useDevPanelStore} from '@/dev/panel/devPanelStore';
import {appListing} from '@/device/system/appListing';
import type {SystemCapabilities} from '@/services/capabilities/system';

import {readBlob} from '../storage/blobs';

const backListeners: (() => void)[] = [];

// Escape stands in for Android's back button.
addEventListener('keyup', event => {
  if (event.key === 'Escape') backListeners.at(-1)?.();
});

async function downloadFile(uri: string, mimeType: string): Promise<void> {
  // A copy, because the caller removes the file later.
  const content = (await readBlob(uri)).stream();
  const headers = {'Content-Type': mimeType};
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    await new Response(content, {headers}).blob(),
  );
  link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  link.click();
  URL.revokeObjectURL(link.href);
}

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
  subscribeToBackButton(listener) {
    backListeners.push(listener);
    return () => {
      pull(backListeners, listener);
    };
  },
};
