import { screen } from '@testing-library/react-native';
import { backend } from '@/dev/testing/backend';
import { buildEnrolment } from '@/dev/testing/fixtures/booking';
import { buildInstitute } from '@/dev/testing/fixtures/institute';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildAdmin, buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

beforeEach(() => {
  backend.setResponse(
    'getInstitute',
    buildInstitute({ capabilities: { onlinePayment: false, sms: false, push: false } }),
  );
});

it.each(['/profile', '/enrolments/enrolment-1', '/enrolments/enrolment-1/pay', '/membership'])(
  'sends the student from %s to the office when there is no gateway',
  async (path) => {
    backend.setResponse('listEnrolments', buildPage([buildEnrolment()]));
    backend.setResponse('getEnrolment', buildEnrolment());
    backend.setResponse('getMembershipPlan', {
      isOnSale: true,
      price: 199_900,
      discountPercent: 10,
      validityMonths: 12,
    });

    await renderApp(path, { user: buildUser() });

    expect(await screen.findByText(/^Contact the office to pay/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Pay|Buy)/ })).toBeNull();
  },
);

it('does not ask to verify a mobile number when there is no SMS', async () => {
  await renderApp('/settings', { user: buildUser({ isMobileVerified: false }) });
  await screen.findByText('Mobile number');

  expect(screen.queryByRole('button', { name: /Mobile number/ })).toBeNull();
  expect(screen.queryByText('Not verified')).toBeNull();
});

it('tells the clerk that a walk-in needs an email address when there is no SMS', async () => {
  await renderApp('/admin/students/new', { user: buildAdmin() });

  expect(await screen.findByText('The student needs it to sign in')).toBeOnTheScreen();
});
