import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildRefund } from '@/dev/testing/fixtures/booking';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildAdmin, buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

async function readStoredCache() {
  await advanceTime(2000);
  return AsyncStorage.getItem('query-cache');
}

it('sends the token as a bearer header', async () => {
  await renderApp('/profile', { user: buildUser() });

  expect(backend.getRequests('getMe')[0].headers.Authorization).toBe('Bearer test-token');
});

it('leads to sign-in on a 401', async () => {
  backend.setError('getMe', 401, { code: 'unauthenticated', message: 'Sign in to continue' });

  await renderApp('/profile', { user: buildUser() });

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it.each([true, false])(
  "removes the user's token, data and files on sign-out when online is %s",
  async (isOnline) => {
    backend.setResponse('signOut');
    const device = await renderApp('/profile', { user: buildUser({ fullName: 'Arjun Nair' }) });
    device.cachedPaths.add('/payments/payment-1/receipt');
    expect(await readStoredCache()).toContain('Arjun Nair');
    device.setOnline(isOnline);

    await pressButton('Settings');
    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(await readStoredCache()).not.toContain('Arjun Nair');
    expect(await device.secureStorage.getItem('session')).toBeNull();
    expect(device.cachedPaths.size).toBe(0);
  },
);

it("never restores one account's cache for another", async () => {
  const device = await renderApp('/profile', {
    user: buildUser({ id: 'user-a', fullName: 'Arjun Nair' }),
  });
  await readStoredCache();
  screen.unmount();
  device.setOnline(false);

  await renderApp('/profile', { device, user: buildUser({ id: 'user-b' }) });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('Arjun Nair')).toBeNull();
});

it("keeps staff lists off the phone's disk", async () => {
  backend.setResponse('listRefunds', buildPage([buildRefund({ studentName: 'Imran Shaikh' })]));
  await renderApp('/admin/refunds', { user: buildAdmin() });
  await screen.findByText('Imran Shaikh');

  expect(await readStoredCache()).not.toContain('Imran Shaikh');
});

it.each([
  ['student', []],
  ['faculty', ['Faculty']],
  ['admin', ['Admin']],
])('shows a %s the staff tabs %j', async (role, expectedTabs) => {
  await renderApp('/', { user: buildUser({ role }) });

  expect(['Faculty', 'Admin'].filter((name) => screen.queryByRole('tab', { name }))).toEqual(
    expectedTabs,
  );
});

it('keeps a student out of an admin screen', async () => {
  await renderApp('/admin/refunds', { user: buildUser() });

  expect(await screen.findByText('For institute staff')).toBeOnTheScreen();
});
