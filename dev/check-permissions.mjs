// Fails if a release build would declare a permission other than those that the app uses.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const EXPECTED_PERMISSIONS = {
  android: [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  // expo-dev-launcher adds the local network key, and a build phase that strips it from a release.
  ios: [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
};

// Gradle merges these into the app's manifest, and introspection does not show them.
function listLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

function listAndroidPermissions(manifest) {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }
  return [...permissions];
}

const config = JSON.parse(execSync('expo config --type introspect --json', { encoding: 'utf8' }));
const { android, ios } = config._internal.modResults;
const declaredPermissions = {
  android: listAndroidPermissions(android.manifest.manifest),
  ios: Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
};

for (const [platform, permissions] of Object.entries(declaredPermissions)) {
  const actual = permissions.sort().join(', ');
  const expected = EXPECTED_PERMISSIONS[platform].join(', ');
  if (actual !== expected) {
    throw new Error(`The ${platform} build declares ${actual}; expected ${expected}`);
  }
  console.log(`${platform}: ${permissions.length} permissions, as expected`);
}
