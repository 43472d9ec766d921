import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildDeletionRequest } from '@/dev/testing/fixtures/records';
import { buildAdmin, buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

async function openSetting(name, user = buildUser()) {
  const device = await renderApp('/settings', { user });
  await advanceTime(1000);
  await pressButton(name);
  return device;
}

describe('the profile', () => {
  it('shows the new name after saving', async () => {
    await openSetting(/Edit profile/);
    await typeText('Full name', 'Arjun K Nair');
    backend.setResponse('updateProfile', async ({ body }) => {
      backend.setResponse('getMe', buildUser(body));
      return buildUser(body);
    });

    await pressButton('Save profile');

    expect(await screen.findByText('Arjun K Nair')).toBeOnTheScreen();
  });

  it('takes a new email address with the code that was sent to it', async () => {
    backend.setResponse('requestCode');
    backend.setResponse('linkContact', buildUser());
    await openSetting(/Email address/);

    await typeText('Email address', 'new@example.com');
    await pressButton('Send code');
    await typeText('Six-digit code', '004217');

    expect(backend.getRequests('linkContact')[0].body).toEqual({
      contact: 'new@example.com',
      code: '004217',
    });
  });

  it('refuses a mobile number as the email address', async () => {
    await openSetting(/Email address/);

    await typeText('Email address', '9123456789');
    await pressButton('Send code');

    expect(await screen.findByText('Enter an email address')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  it("hands the user's data to the share sheet", async () => {
    const device = await openSetting(/Download my data/);

    expect(device.sharing.shareFile).toHaveBeenCalledWith('file:///me/data', 'application/json');
  });

  it('requests deletion only after a confirmation', async () => {
    backend.setResponse('requestDeletion');
    await openSetting('Delete my account');
    expect(backend.getRequests('requestDeletion')).toHaveLength(0);

    await pressButton('Request deletion');

    expect(backend.getRequests('requestDeletion')).toHaveLength(1);
  });

  it('withdraws a deletion request', async () => {
    backend.setResponse('withdrawDeletionRequest');

    await openSetting(
      'Withdraw request',
      buildUser({ deletionRequestedAt: '2027-01-30T04:30:00.000Z' }),
    );

    expect(await screen.findByText('Request withdrawn')).toBeOnTheScreen();
  });
});

describe('the deletion handler', () => {
  function openRequest(overrides = {}) {
    backend.setResponse('listDeletionRequests', buildPage([buildDeletionRequest(overrides)]));
    return renderApp('/admin/deletions', { user: buildAdmin() });
  }

  it.each([
    [9, '9 days left'],
    [0, 'Due today'],
    [-1, '1 day overdue'],
  ])('shows %i days left as "%s"', async (daysLeft, label) => {
    await openRequest({ daysLeft });

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it('lists what to settle in place of the Erase button', async () => {
    await openRequest({
      blockers: [{ kind: 'refund', id: 'refund-1', description: 'Refund of ₹3,000 not yet paid' }],
    });

    expect(await screen.findByText('Refund of ₹3,000 not yet paid')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Erase/ })).toBeNull();
  });

  it('erases an account after a confirmation', async () => {
    backend.setResponse('completeDeletion');
    await openRequest({ userId: 'user-7' });

    await pressButton('Erase account of Arjun Nair');
    await pressButton('Erase for good');

    expect(backend.getRequests('completeDeletion')[0].path).toBe(
      '/admin/deletions/user-7/complete',
    );
  });
});
