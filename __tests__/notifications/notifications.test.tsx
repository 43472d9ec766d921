import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressControl, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildCourseDetail } from '@/dev/testing/fixtures/catalogue';
import { buildInstitute } from '@/dev/testing/fixtures/institute';
import { buildHome, buildNotification } from '@/dev/testing/fixtures/news';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestDevice } from '@/dev/testing/testDevice';
import { endSession } from '@/hooks/account/sessionLifecycle';

const COURSE_DESCRIPTION = 'Lead fire parties on board.';

function createDevice(pushState) {
  const device = createTestDevice();
  Object.assign(device.push, pushState);
  return device;
}

beforeEach(() => {
  backend.setResponse('getCourse', buildCourseDetail({ description: COURSE_DESCRIPTION }));
  backend.setResponse('listNotifications', buildPage([buildNotification()]));
  backend.setResponse('followCourse');
  backend.setResponse('registerPushToken');
});

describe('a tapped push', () => {
  it('acceptance check 11: opens Course detail', async () => {
    const device = await renderApp('/', { user: buildUser() });

    device.push.tapNotification('/courses/course-1');

    expect(await screen.findByText(COURSE_DESCRIPTION)).toBeOnTheScreen();
  });

  it('acceptance check 11: opens Course detail from a cold start, above Home', async () => {
    await renderApp('/', { device: createDevice({ launchLink: '/courses/course-1' }) });
    expect(await screen.findByText(COURSE_DESCRIPTION)).toBeOnTheScreen();

    await pressButton('Back');

    expect(await screen.findByText('No upcoming batches')).toBeOnTheScreen();
  });

  it('marks its inbox row read', async () => {
    backend.setResponse('markNotificationRead');

    await renderApp('/', {
      user: buildUser(),
      device: createDevice({ launchLink: '/courses/course-1' }),
    });

    expect(backend.getRequests('markNotificationRead')).toMatchObject([
      { path: '/notifications/notification-1/read' },
    ]);
  });

  it('marks nothing read when two unread rows have its link', async () => {
    const notifications = ['first', 'second'].map((id) => buildNotification({ id, link: '/news' }));
    backend.setResponse('listNotifications', buildPage(notifications));

    await renderApp('/', { user: buildUser(), device: createDevice({ launchLink: '/news' }) });

    expect(backend.getRequests('markNotificationRead')).toEqual([]);
  });

  it('opens its screen through sign-in', async () => {
    backend.setResponse('requestCode');
    backend.setResponse('verifyCode', { token: 'new-token', user: buildUser() });
    backend.setResponse('getMe', buildUser());
    await renderApp('/', { device: createDevice({ launchLink: '/settings' }) });

    await pressButton('Sign in');
    await typeText(/^Email/, 'arjun@example.com');
    await pressButton('Send code');
    await typeText('Six-digit code', '123456');

    expect(await screen.findByText('Send me offers')).toBeOnTheScreen();
  });

  it.each(['https://example.com', '//example.com', undefined])(
    'opens the inbox instead of the link %s',
    async (link) => {
      const device = await renderApp('/', { user: buildUser() });

      device.push.tapNotification(link);

      expect(await screen.findByText('New AFF batch')).toBeOnTheScreen();
    },
  );
});

describe('push registration', () => {
  it('waits for Follow before asking permission, then sends the token', async () => {
    const device = await renderApp('/courses/course-1', { user: buildUser() });
    expect(device.push.requestPermission).not.toHaveBeenCalled();

    await pressButton('Follow');
    await advanceTime(100);

    expect(backend.getRequests('registerPushToken')).toMatchObject([
      { body: { token: 'device-token' } },
    ]);
  });

  it('completes an offline sign-out when the connection returns', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const device = await renderApp('/', {
      user: buildUser(),
      device: createDevice({ permission: 'granted' }),
    });
    await advanceTime(100);
    device.setOnline(false);
    device.push.unregister.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await act(() => endSession(device));
    await advanceTime(100);

    device.setOnline(true);
    await advanceTime(100);

    expect(device.push.unregister).toHaveBeenCalledTimes(2);
    warn.mockRestore();
  });
});

describe('inbox', () => {
  it('shows the unread count on Home', async () => {
    backend.setResponse('getHome', buildHome({ unreadCount: 3 }));

    await renderApp('/', { user: buildUser() });

    expect(
      await screen.findByRole('button', { name: 'Notifications, 3 unread' }),
    ).toBeOnTheScreen();
  });

  it('opens a notification and marks it read, with permission denied', async () => {
    backend.setResponse('markNotificationRead');
    await renderApp('/notifications', {
      user: buildUser(),
      device: createDevice({ permission: 'blocked' }),
    });

    await pressButton(/New AFF batch/);

    expect(await screen.findByText(COURSE_DESCRIPTION)).toBeOnTheScreen();
    expect(backend.getRequests('markNotificationRead')).toMatchObject([
      { path: '/notifications/notification-1/read' },
    ]);
  });

  it('moves everything under Read after Mark all read', async () => {
    await renderApp('/notifications', { user: buildUser() });
    await screen.findByText('Unread');
    backend.setResponse('markAllNotificationsRead');
    backend.setResponse(
      'listNotifications',
      buildPage([buildNotification({ readAt: '2027-02-01T04:30:00Z' })]),
    );

    await pressButton('Mark all read');

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('turns one topic off', async () => {
    backend.setResponse('updateNotificationSettings', buildUser());
    await renderApp('/settings', { user: buildUser({ notifyTopics: ['batch', 'result'] }) });

    await pressControl('switch', /Results/);

    expect(backend.getRequests('updateNotificationSettings')[0].body).toEqual({
      notifyTopics: ['batch'],
    });
  });

  it('offers no phone alerts when the server cannot push', async () => {
    backend.setResponse(
      'getInstitute',
      buildInstitute({ capabilities: { onlinePayment: true, sms: true, push: false } }),
    );

    await renderApp('/settings', { user: buildUser() });

    expect(await screen.findByText('Send me offers')).toBeOnTheScreen();
    expect(screen.queryByText('Phone alerts')).toBeNull();
  });
});
