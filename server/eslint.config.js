import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

// A module imports only from the layers listed after its own.
const MODULE_LAYERS = [
  ['home'],
  [
    'checkout',
    'office-bookings',
    'batch-management',
    'reports',
    'erasure',
    'booking-changes',
    'invariants',
  ],
  ['settlement', 'imports', 'institute-settings'],
  ['olympiads', 'memberships'],
  ['certificates', 'documents', 'study', 'assessments', 'broadcasts'],
  ['enrolments'],
  ['payments', 'coins', 'waitlist'],
  ['catalogue', 'posts', 'auth', 'credentials'],
  ['notifications'],
  ['users'],
  ['institute'],
  ['audit'],
];

const DEV_IMPORTS = { regex: '/(dev|test|bench)/', message: 'src/ must work without this folder.' };

const layerRules = MODULE_LAYERS.map((modules, layerIndex) => {
  const forbiddenModules = MODULE_LAYERS.slice(0, layerIndex + 1).flat();
  const upwardImports = {
    regex: `^(\\.\\./)+(${forbiddenModules.join('|')})/`,
    message: 'A module imports only from lower layers; see MODULE_LAYERS.',
  };
  return {
    files: modules.map((moduleName) => `src/modules/${moduleName}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, upwardImports] }] },
  };
});

export default defineConfig(
  { ignores: ['**/dist', '.data', '**/generated'] },
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { eqeqeq: 'error', 'max-params': ['error', 4] } },
  {
    files: ['{src,dev,bench}/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  { files: ['src/**'], rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] } },
  layerRules,
);
