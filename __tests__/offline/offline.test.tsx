import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildEnrolment, buildQuote } from '@/dev/testing/fixtures/booking';
import { buildCourseSummary } from '@/dev/testing/fixtures/catalogue';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp, restartApp } from '@/dev/testing/renderApp';

it.each(['/courses', '/profile'])(
  'shows %s from the cache after an offline cold start',
  async (path) => {
    backend.setResponse('listCourses', buildPage([buildCourseSummary()]));
    backend.setResponse('listEnrolments', buildPage([buildEnrolment()]));
    const device = await renderApp(path, { user: buildUser() });
    await screen.findByText('Advanced Fire Fighting');
    device.setOnline(false);
    jest.setSystemTime(new Date('2027-08-01T00:00:00Z'));

    await restartApp(path, device);

    expect(await screen.findByText('Advanced Fire Fighting')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 1 Feb 2027, 10:00 am IST')).toBeOnTheScreen();
  },
);

it('disables Pay with a notice while offline', async () => {
  backend.setResponse('getQuote', buildQuote());
  const device = await renderApp('/checkout/batch-1', { user: buildUser() });
  await screen.findByText('Course fee');

  device.setOnline(false);

  expect(screen.getByRole('button', { name: 'Pay ₹10,000' })).toBeDisabled();
  expect(screen.getAllByText("You're offline")).not.toEqual([]);
});

it('shows a spinner while a slow request is under 15 seconds old', async () => {
  backend.setTimeout('listCourses');
  await renderApp('/courses');

  await advanceTime(14_000);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('offers a working Retry after 15 seconds', async () => {
  backend.setTimeout('listCourses');
  await renderApp('/courses');
  await advanceTime(15_000);
  backend.setResponse('listCourses', buildPage([buildCourseSummary({ code: 'AFF' })]));

  await pressButton('Retry');

  expect(await screen.findByText('AFF')).toBeOnTheScreen();
});

it('opens a receipt offline once it has been opened', async () => {
  const device = await renderApp('/payments/payment-1/receipt', { user: buildUser() });
  device.setOnline(false);

  await restartApp('/payments/payment-1/receipt', device);

  expect(await screen.findByText('PDF file:///payments/payment-1/receipt')).toBeOnTheScreen();
});
