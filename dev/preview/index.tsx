import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { AppRoot } from '@/AppRoot';
import { browserAdapters } from './browserAdapters';

// End-to-end tests point one build at several servers through localStorage.
const apiUrl =
  localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';

function PreviewApp(): ReactNode {
  return <AppRoot adapters={browserAdapters} apiUrl={apiUrl} />;
}

registerRootComponent(PreviewApp);
