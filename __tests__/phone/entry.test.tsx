import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLastNotificationResponse } from 'expo-notifications';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';
import { advanceTime, pressButton } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { setDefaultResponses } from '@/dev/testing/defaultResponses';
import {
  buildEnrolment,
  buildPayment,
  buildQuote,
  buildSucceededPayment,
} from '@/dev/testing/fixtures/booking';
import { buildUser } from '@/dev/testing/fixtures/users';
import { secureStorage } from '@/services/device/secureStorage';
import { saveSession } from '@/services/sessionStorage';

// Jest has no `require.context`, so this is AppRoot with the routes read from the disk.
jest.mock('@/AppRoot', () => ({ AppRoot: jest.requireActual('@/dev/testing/renderApp').TestRoot }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => jest.requireActual('@/dev/testing/mocks/expo-secure-store'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-notifications', () => jest.requireActual('@/dev/testing/mocks/expo-notifications'));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: {} },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const expoLinking = jest.requireMock('expo-linking');
const getLinkingURL = jest.spyOn(expoLinking, 'getLinkingURL');
const addUrlListener = jest.spyOn(expoLinking, 'addEventListener');

const HOME_TEXT = 'No upcoming batches';

function loadEntryPoint(apiUrl) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  jest.requireActual('@/index');
}

async function launchApp(url = null) {
  const user = buildUser();
  setDefaultResponses();
  backend.setResponse('getMe', user);
  await saveSession(secureStorage, { token: 'test-token', userId: user.id, role: user.role });
  // expo-router reads the first on iOS and the second on Android.
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);

  loadEntryPoint('https://api.test/');
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
  await advanceTime(0);
  await advanceTime(0);
}

describe("index.tsx, with the phone's own adapters", () => {
  it('starts on Home', async () => {
    await launchApp();

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });

  it('hides the splash screen', async () => {
    hideSplashScreen.mockClear();

    await launchApp();

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('opens the screen of the push that launched it', async () => {
    getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { content: { data: { link: '/settings' } } } },
    });

    await launchApp();

    expect(await screen.findByText('Send me offers')).toBeOnTheScreen();
  });

  it('refuses a cleartext API address in a release build', () => {
    const devFlag = jest.replaceProperty(globalThis, '__DEV__', false);

    jest.isolateModules(() => {
      expect(() => loadEntryPoint('http://api.test')).toThrow('with https in a release build');
    });

    devFlag.restore();
  });
});

describe('the return from the gateway', () => {
  const RETURN_URL = 'fairlead://payments/payment-1';

  async function leaveForGateway() {
    const payment = buildPayment({ status: 'created' });
    backend.setResponse('getQuote', buildQuote());
    backend.setResponse('bookSeat', { enrolment: buildEnrolment(), payment });
    backend.setResponse('getPayment', payment);
    await launchApp('fairlead://checkout/batch-1');
    await pressButton('Pay ₹10,000');
    await screen.findByText('Confirming your payment');
  }

  it('shows the result after the system has killed the app', async () => {
    backend.setResponse('getPayment', buildSucceededPayment({ receiptNo: 'RC/26-27/000123' }));

    await launchApp(RETURN_URL);

    expect(await screen.findByText('RC/26-27/000123')).toBeOnTheScreen();
  });

  it('stacks no second result screen on the first', async () => {
    await leaveForGateway();
    const [, openUrl] = addUrlListener.mock.lastCall;

    await act(() => openUrl({ url: RETURN_URL }));
    await pressButton('Back');

    expect(await screen.findByText(HOME_TEXT)).toBeOnTheScreen();
  });

  it('asks for the result as soon as the app is in the foreground', async () => {
    AppState.addEventListener.mockClear();
    await leaveForGateway();
    const [, changeAppState] = AppState.addEventListener.mock.calls[0];
    act(() => changeAppState('background'));
    const requestCount = backend.getRequests('getPayment').length;

    act(() => changeAppState('active'));
    await advanceTime(0);

    expect(backend.getRequests('getPayment')).toHaveLength(requestCount + 1);
  });
});
