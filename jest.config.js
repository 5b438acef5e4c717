const moduleNameMapper = {
  '\\.css$': '<rootDir>/__tests__/support/emptyModule.ts',
  '^@/(.*)$': '<rootDir>/$1',
};

const COMMON_SETUP = '<rootDir>/__tests__/support/setupCommon.ts';

/** Dependencies that are published only as ES modules or as source. */
const ESM_PACKAGES = 'd3-|internmap|kdbush|supercluster|@shopify|@borewit';
const NATIVE_PACKAGES =
  '@?react-native|@?expo|@gorhom|nativewind|standard-navigation';

// Node needs no other transform, and native async functions run much faster.
const NODE_BABEL_OPTIONS = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: [
    '@babel/plugin-transform-dynamic-import',
    '@babel/plugin-transform-modules-commonjs',
  ],
};

function createNodeProject(name) {
  return {
    displayName: name,
    testMatch: [`<rootDir>/__tests__/${name}/**/*.test.ts`],
    testEnvironment: 'node',
    // Global look-ups are slow inside Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', NODE_BABEL_OPTIONS],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES}|expo/)`],
    moduleNameMapper,
    setupFilesAfterEnv: [
      COMMON_SETUP,
      '<rootDir>/__tests__/support/setupNode.ts',
    ],
  };
}

/** Android repeats only the screens that differ between the platforms. */
const ROUTE_TESTS = {
  ios: '*',
  android: '{boards,export,import,place,shareIn,sync}',
};

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/__tests__/device/**/*.test.{ts,tsx}',
      `<rootDir>/__tests__/routes/${ROUTE_TESTS[platform]}.test.tsx`,
    ],
    transform: {
      '\\.mjs$': 'babel-jest',
      '\\.[jt]sx?$': [
        '<rootDir>/__tests__/support/sharedTransformer.js',
        {caller: {name: 'metro', bundler: 'jest', platform}},
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGES}|${NATIVE_PACKAGES})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper,
    setupFilesAfterEnv: [
      COMMON_SETUP,
      '<rootDir>/__tests__/support/setupPhone.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves a core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/__tests__/support/sequencer.js',
  projects: [
    ...['services', 'files', 'phones'].map(createNodeProject),
    ...['ios', 'android'].map(createPhoneProject),
  ],
};
