import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { AppRoot } from './AppRoot';
import { createPhoneAdapters } from './services/device/phoneAdapters';

const apiUrl = z
  .url('EXPO_PUBLIC_API_URL must be the address of the Fairlead server')
  .parse(process.env.EXPO_PUBLIC_API_URL)
  .replace(/\/$/, '');
const adapters = createPhoneAdapters(apiUrl);

function App(): ReactNode {
  return <AppRoot adapters={adapters} apiUrl={apiUrl} />;
}

void preventAutoHideAsync();
registerRootComponent(App);
