import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppProviders, type AppEnvironment } from '@/components/AppProviders';
import type { User } from '@/services/api/generated';
import { saveSession } from '@/services/sessionStorage';
import { advanceTime } from './actions';
import { backend } from './backend';
import { setDefaultResponses } from './defaultResponses';
import { createTestDevice, type TestDevice } from './testDevice';

interface RenderOptions {
  /** Signed in with the token `test-token`. A visitor when left out. */
  user?: User;
  device?: TestDevice;
}

/** Without `path`, the router asks the platform for the link that launched the app. */
export function TestRoot({ path, ...environment }: AppEnvironment & { path?: string }): ReactNode {
  return (
    <AppProviders {...environment}>
      <ExpoRoot context={getMockContext('./app')} location={path} />
    </AppProviders>
  );
}

/** Starts the whole app, with its real router, at `path`. */
export async function renderApp(
  path: string,
  { user, device = createTestDevice() }: RenderOptions = {},
): Promise<TestDevice> {
  setDefaultResponses();
  if (user) {
    backend.setDefaultResponse('getMe', user);
    await saveSession(device.secureStorage, {
      token: 'test-token',
      userId: user.id,
      role: user.role,
    });
  }
  render(<TestRoot adapters={device} apiUrl="https://api.test" path={path} />);
  await advanceTime(0);
  await advanceTime(0);
  return device;
}

/** Kills the app and starts it again at `path`, with what it stored on `device`. */
export async function restartApp(path: string, device: TestDevice): Promise<void> {
  // The query cache is written at most once a second.
  await advanceTime(2000);
  screen.unmount();
  await renderApp(path, { device });
}
