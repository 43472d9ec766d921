const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A directory imports only from those listed after it.
const LAYERS = ['dev', 'app', 'components', 'hooks', 'store', 'services', 'utils', 'constants'];

const BUNDLE_SIZE_MESSAGE = 'Import the single module: the barrel adds megabytes to the bundle.';

const RESTRICTED_PACKAGES = [
  { name: 'lucide-react-native', allowTypeImports: true, message: BUNDLE_SIZE_MESSAGE },
  { name: '@expo-google-fonts/lexend', message: BUNDLE_SIZE_MESSAGE },
  { name: 'date-fns', message: BUNDLE_SIZE_MESSAGE },
  { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmDialog or showToast.' },
];

// Node and Chromium have these, so no test would fail. `lib` in tsconfig.json excludes newer methods.
const HERMES_MESSAGE =
  'Hermes lacks this, or differs by platform. See utils/dates and utils/money.';

const RESTRICTED_PROPERTIES = [
  'toLocaleString',
  'toLocaleDateString',
  'toLocaleTimeString',
  'toSorted',
  'groupBy',
  'fromAsync',
].map((property) => ({ property, message: HERMES_MESSAGE }));

const IMPORT_ORDER = {
  groups: [['builtin', 'external'], 'internal', 'parent', ['sibling', 'index']],
  pathGroups: [{ pattern: '@/**', group: 'internal' }],
  pathGroupsExcludedImportTypes: [],
  alphabetize: { order: 'asc', caseInsensitive: true },
};

const layerRules = LAYERS.slice(1).map((layer, index) => {
  const upwardImports = {
    regex: `^(@|\\.\\.)(/\\.\\.)*/(${LAYERS.slice(0, index + 1).join('|')})/(?!api/generated$)`,
    message: 'A directory imports only from lower layers; see LAYERS.',
  };
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    rules: {
      'no-restricted-globals': ['error', { name: 'Intl', message: HERMES_MESSAGE }],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: RESTRICTED_PACKAGES, patterns: [upwardImports] },
      ],
    },
  };
});

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/generated', '**/.expo', 'test-results', '**/*-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // TypeScript makes these checks, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', IMPORT_ORDER],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-params': ['error', 5],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**', 'bench/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  layerRules,
]);
