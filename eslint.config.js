const js = require('@eslint/js');
const {defineConfig, globalIgnores} = require('eslint/config');
const prettier = require('eslint-config-prettier');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const unusedImports = require('eslint-plugin-unused-imports');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** A layer imports only from the layers after it. */
const LAYERS = [
  'index.ts',
  'dev',
  'device',
  'Root.tsx',
  'app',
  'components',
  'hooks',
  'store',
  'tasks',
  'services',
  'utils',
  'constants',
];
const UI_LAYERS = LAYERS.slice(
  LAYERS.indexOf('Root.tsx'),
  LAYERS.indexOf('tasks'),
);
const PLAIN_LAYERS = LAYERS.slice(LAYERS.indexOf('tasks'));
const TEST_DIRECTORIES = ['__tests__', 'e2e', 'bench'];

/** The archive's core in `services/`. Each imports only from those after it. */
const CORE_SERVICES = [
  'archive',
  'search',
  'media',
  'database',
  'merge',
  'records',
  'capabilities',
];

const SERVICE_ZONES = CORE_SERVICES.map((name, index) => ({
  target: `services/${name}`,
  from: 'services',
  // The `Archive` handle is what every service is given.
  except: [...CORE_SERVICES.slice(index), 'archive/archive.ts'],
}));

/** Beside `database/`, the service folders that may import each schema file. */
const TABLE_OWNERS = {
  records: 'archive',
  search: 'search',
  analysis: 'search',
  media: 'media',
  places: 'places',
  sync: 'sync|media',
};

const TABLE_ZONES = Object.entries(TABLE_OWNERS).map(([schema, owners]) => ({
  target: [
    `services/!(database|${owners})/**`,
    '{app,components,hooks,store,tasks}/**',
  ],
  from: `services/database/schema/${schema}.ts`,
}));

const IMPORT_ZONES = [
  ...SERVICE_ZONES,
  ...TABLE_ZONES,
  ...LAYERS.map((target, index) => ({
    target,
    from: [...LAYERS.slice(0, index), ...TEST_DIRECTORIES],
  })),
  {target: 'index.ts', from: 'dev'},
  {target: 'device', from: [...UI_LAYERS, 'tasks']},
  {target: LAYERS.filter(layer => layer !== 'device'), from: 'modules'},
];

const DEVICE_LIBRARIES = {
  regex:
    '^(@react-native-(async-storage|ml-kit)/|@shopify/react-native-skia|' +
    'react-native-(maps|map-clustering|view-shot)|' +
    'expo-(?!(font|image|router|splash-screen|status-bar)($|/)))',
  allowTypeImports: true,
  message: 'Only device/ imports libraries that reach hardware or storage.',
};

const UI_LIBRARIES = {
  regex: '^(react|expo|nativewind|zustand)($|[-/])',
  allowTypeImports: true,
  message: 'This layer is plain TypeScript.',
};

const UNGUARDED_CONTROLS = {
  name: 'react-native',
  importNames: ['Pressable', 'TouchableOpacity'],
  message: 'Use components/common/Pressable, which counts a double tap once.',
};

const TEXT_OUTSIDE_APP_TEXT = {
  selector:
    ':matches(JSXFragment, JSXElement[openingElement.name.name!="AppText"])' +
    ' > JSXExpressionContainer > Literal',
  message: 'A phone renders text only inside AppText.',
};

const MISSING_IN_HERMES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'crypto'},
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
  },
].map(restriction => ({...restriction, message: 'Hermes lacks this.'}));

const toGlobs = layers =>
  layers.map(layer => (layer.includes('.') ? layer : `${layer}/**/*.{ts,tsx}`));

module.exports = defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  importPlugin.flatConfigs.typescript,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: {'unused-imports': unusedImports},
    settings: {
      react: {version: 'detect'},
      'import/resolver': {typescript: {project: 'tsconfig.json'}},
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@/',
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
      'import/order': [
        'error',
        {
          groups: [
            'builtin',
            'external',
            'internal',
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      'unused-imports/no-unused-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: toGlobs([...LAYERS, 'modules', 'plugins']),
    extends: [
      typescript.configs.recommendedTypeCheckedOnly,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {project: 'tsconfig.json', tsconfigRootDir: __dirname},
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // `async` without `await` turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: toGlobs(LAYERS.filter(layer => layer !== 'dev')),
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'document',
        'navigator',
        'process',
        'window',
      ],
    },
  },
  {
    files: toGlobs(UI_LAYERS),
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: [UNGUARDED_CONTROLS], patterns: [DEVICE_LIBRARIES]},
      ],
      'no-restricted-syntax': ['error', TEXT_OUTSIDE_APP_TEXT],
    },
  },
  {
    files: ['components/common/Pressable.tsx'],
    rules: {'no-restricted-imports': 'off'},
  },
  {
    files: toGlobs(PLAIN_LAYERS),
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEVICE_LIBRARIES, UI_LIBRARIES]},
      ],
    },
  },
  {
    files: ['**/*.js', ...toGlobs(TEST_DIRECTORIES)],
    languageOptions: {globals: globals.node},
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'react/prop-types': 'off',
    },
  },
  {
    // These are not type-checked, so nothing else finds a missing import.
    files: toGlobs(TEST_DIRECTORIES),
    languageOptions: {globals: {...globals.jest, ...globals.browser}},
    rules: {'no-undef': 'error'},
  },
  {
    files: toGlobs(['dev/server']),
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportExpression',
          message: "Metro's process cannot import TypeScript after start-up.",
        },
      ],
    },
  },
  {
    files: ['dev/public/*.js'],
    languageOptions: {globals: {...globals.serviceworker, ...globals.worker}},
  },
  prettier,
);
