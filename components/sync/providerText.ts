/** The wording that differs between iCloud Drive and a chosen folder. */
export const PROVIDER_TEXT = {
  icloud: {
    introduction:
      'Spolia syncs through your own iCloud Drive. There is no Spolia account or server.',
    joiningAdvice:
      'Sign in to the same Apple Account on each device and set up sync there too.',
    connectLabel: 'Use iCloud Drive',
    changeLabel: 'Reconnect',
    restoreLabel: 'iCloud Drive',
  },
  directory: {
    introduction:
      'Spolia syncs through a folder that you choose. There is no Spolia account or server.',
    joiningAdvice:
      'Choose a folder that your cloud app keeps in sync, and the same one on each device. A folder that is only on this device is not a backup.',
    connectLabel: 'Choose folder',
    changeLabel: 'Change folder',
    restoreLabel: 'Sync folder',
  },
};
