/** The text of the Privacy page. Keep it in step with docs/privacy.md. */

export const PRIVACY_SUMMARY =
  'Spolia has no account, server, adverts or analytics. Its makers cannot see your archive and collect nothing. Text is read on this device.';

export const PRIVACY_SECTIONS = {
  'What leaves this device': {
    'Your sync folder':
      'If you set up sync, your photos, videos, tags, notes and locations are copied to your iCloud Drive or to the folder you chose. Whoever provides that storage holds them.',
    'Place names':
      'To name a place, its coordinates are rounded to about a kilometre and given to this device’s geocoder, which asks Apple or Google. Switching off the Place field stops this.',
    'Map tiles':
      'The street map loads the area you look at from Apple, or from Google in Android builds that use Google Maps. Google’s libraries in those builds also collect usage data. The outline map loads nothing.',
    'What you share':
      'Exports and Boards go only where you send them. Shared photos carry location only if you switch that on. Export everything always includes it.',
    'Places in keywords and titles':
      'With location off, shared photos also lose keywords that name a place your archive knows, and keywords and titles that look like an address. A place that Spolia cannot recognise still goes, and so does a town inside a longer title. Boards print titles as their preview shows them.',
    'Device backups':
      'An iPhone or iPad includes the archive in its own backups. Android’s cloud backup leaves it out.',
  },
  Licences: {
    Inter: '© 2020 The Inter Project Authors. SIL Open Font License 1.1.',
    'Space Mono':
      '© 2016 The Space Mono Project Authors. SIL Open Font License 1.1.',
    Ionicons: '© Ionic. MIT License.',
    'Outline map':
      'Made with Natural Earth, which is in the public domain, as packaged in world-atlas. © 2013–2019 Michael Bostock. ISC License.',
  },
};
