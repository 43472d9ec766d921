// A zone far from India exposes any date that depends on the phone's zone.
process.env.TZ = 'America/Los_Angeles';

const ESM_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  '@shopify/flash-list',
  'marked',
  'github-slugger',
];

// Unlike babel.config.js, this compiles no worklets and loads a package on its first use.
function createTransformer(platform) {
  const presetOptions = {
    jsxImportSource: 'nativewind',
    lazyImports: true,
    reanimated: false,
    worklets: false,
  };
  return [
    'babel-jest',
    {
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
      configFile: false,
      inputSourceMap: false,
      presets: [['babel-preset-expo', presetOptions]],
    },
  ];
}

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/__tests__'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      '\\.[jt]sx?$': createTransformer(platform),
      '\\.mjs$': createTransformer(platform),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: { '^@expo/ui/jetpack-compose$': '<rootDir>/dev/testing/mocks/expo-ui.ts' },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  // Each test file leaks about 30 MB, and a worker with a large heap is too slow to exit.
  workerIdleMemoryLimit: '800MB',
  reporters: [['summary', { summaryThreshold: 0 }]],
  // With a cold cache, the routes are compiled inside the first test.
  testTimeout: 180_000,
};
