import * as Notifications from 'expo-notifications';
import { push } from '@/services/device/push';

jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission %j as %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await push.getPermission()).toBe(expectedPermission);
});

it('reports the tap that launched the app, and clears it', () => {
  const content = { data: { link: '/courses/course-1' } };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content } },
  });
  const onTap = jest.fn();

  push.subscribeToMessages({ onTap, onReceive: jest.fn() });

  expect(onTap).toHaveBeenCalledWith('/courses/course-1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
