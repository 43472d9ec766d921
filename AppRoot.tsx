import './global.css';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders, type AppEnvironment } from './components/AppProviders';

const routes = require.context('./app');

export function AppRoot(environment: AppEnvironment): ReactNode {
  return (
    <AppProviders {...environment}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
