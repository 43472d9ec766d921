// Exports the Android and iOS bundles, and fails if either holds development code or is too large.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|bench|__tests__|server)\//;

// Hermes ships no compiler for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

execSync(
  `expo export --platform android --platform ios --source-maps ${canCompileBytecode ? '' : '--no-bytecode'}`,
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.institute.example' },
  },
);

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

for (const [platform, { bundle }] of Object.entries(readJson('dist/metadata.json').fileMetadata)) {
  const { sources } = readJson(`dist/${bundle}.map`);
  const { size } = statSync(`dist/${bundle}`);
  console.log(`${platform}: ${(size / 1_000_000).toFixed(2)} MB, ${sources.length} modules`);

  if (!sources.some((source) => /^\/?AppRoot\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list AppRoot.tsx relative to the root`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
}
