import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import appConfig from '@/app.json';
import { push } from '@/services/device/push';

jest.mock('expo-notifications', () => jest.requireActual('@/dev/testing/mocks/expo-notifications'));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await push.getPermission()).toBe(expectedPermission);
});

function launchByTap(request) {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const onTap = jest.fn();
  push.subscribeToMessages({ onTap, onReceive: jest.fn() });
  return onTap;
}

it.each([
  ['FCM', { content: { data: { link: '/news' } }, trigger: { type: 'push' } }],
  ['APNs', { content: { data: null }, trigger: { type: 'push', payload: { link: '/news' } } }],
])('reports the link of the %s push that launched the app', (_service, request) => {
  expect(launchByTap(request)).toHaveBeenCalledWith('/news');
});

it('clears the launching tap, so that it is not handled twice', () => {
  Notifications.clearLastNotificationResponse.mockClear();

  launchByTap({ content: {} });

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it("has created app.json's default channel by the time of the prompt, on Android only", async () => {
  const [, { defaultChannel }] = appConfig.expo.plugins.find(
    ([name]) => name === 'expo-notifications',
  );
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });

  await push.requestPermission();

  expect(channelIds).toEqual(Platform.select({ android: [defaultChannel], ios: [] }));
});
