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
    'With location off':
      'Shared photos leave without coordinates, their Place, keywords that name that place, and the names of the file and folder they came from. Everything else goes as you wrote it. Boards print what their preview shows.',
    Addresses:
      'A title or keyword that may be an address could be a client’s home or a famous building. Spolia lists it before sharing, leaves it out unless you switch it on, and remembers your answer. “Ask about addresses again” in Settings forgets your answers.',
    Links:
      'A link in Source is only stored. It opens in your browser when you tap it.',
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
