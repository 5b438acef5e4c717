const listeners = new Set<(event: {url: string}) => void>();

module.exports = {
  ...jest.requireActual('expo-linking'),
  createURL: path => `spolia://${path}`,
  resolveScheme: () => 'spolia',
  /** The link that launched the app. */
  getLinkingURL: jest.fn(() => null),
  addEventListener(_type, listener) {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  },
  /** Delivers a link to the running app. */
  emitUrl: url => listeners.forEach(listener => listener({url})),
};
