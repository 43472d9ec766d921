import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { AppRoot } from './AppRoot';
import { excludeDocumentsFromBackup } from './services/device/backup';
import { createPhoneAdapters } from './services/device/phoneAdapters';

// Both platforms refuse cleartext HTTP in a release build, which would look like being offline.
const apiUrl = z
  .url({
    protocol: __DEV__ ? /^https?$/ : /^https$/,
    error: 'EXPO_PUBLIC_API_URL must be the address of the server, with https in a release build',
  })
  .parse(process.env.EXPO_PUBLIC_API_URL)
  .replace(/\/$/, '');
const adapters = createPhoneAdapters(apiUrl);

function App(): ReactNode {
  return <AppRoot adapters={adapters} apiUrl={apiUrl} />;
}

void preventAutoHideAsync();
excludeDocumentsFromBackup().catch((error: unknown) =>
  console.warn('Could not exclude the document directory from backups', error),
);
registerRootComponent(App);
