/** The wording that differs between iCloud Drive and a chosen folder. */
export const PROVIDER_TEXT = {
  icloud: {
    name: 'iCloud Drive',
    devices: 'Works between iPhones and iPads only.',
    joiningAdvice:
      'Sign in to the same Apple Account on each device and set up sync there too.',
    connectLabel: 'Use iCloud Drive',
    reconnectLabel: 'Reconnect',
    changeLabel: 'Reconnect',
  },
  directory: {
    name: 'Sync folder',
    devices: 'Works between iPhone, iPad and Android.',
    joiningAdvice:
      'Choose the same folder on each device, one that an app such as Nextcloud or Syncthing keeps in sync. A folder that is only on this device is not a backup.',
    connectLabel: 'Choose folder',
    reconnectLabel: 'Choose folder',
    changeLabel: 'Change folder',
  },
};
