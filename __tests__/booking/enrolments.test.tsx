import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import {
  buildEnrolment,
  buildPayment,
  buildSucceededPayment,
} from '@/dev/testing/fixtures/booking';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

function openProfile(enrolment = buildEnrolment()) {
  backend.setResponse('listEnrolments', buildPage([enrolment]));
  backend.setResponse('getEnrolment', enrolment);
  return renderApp('/profile', { user: buildUser() });
}

it('warns about an overdue balance', async () => {
  await openProfile(buildEnrolment({ isOverdue: true, balanceDueDate: '2027-02-28' }));

  expect(await screen.findByText(/Overdue: it was due on 28 Feb 2027/)).toBeOnTheScreen();
});

it('shows when to report, in Indian time', async () => {
  await openProfile();

  await pressButton(/Advanced Fire Fighting/);

  expect(await screen.findByText('Mon 1 Mar 2027, 8:30 am IST')).toBeOnTheScreen();
});

it('pays a part of the balance', async () => {
  backend.setResponse('payEnrolment', buildPayment());
  await openProfile();

  await pressButton('Pay balance');
  await typeText('Amount to pay now', '2,500.50');
  await pressButton('Pay');

  expect(backend.getRequests('payEnrolment')).toMatchObject([{ body: { amount: 250_050 } }]);
});

it('resumes an open order instead of offering another', async () => {
  await openProfile(
    buildEnrolment({ latestPayment: { id: 'payment-2', status: 'created', amount: 700_000 } }),
  );

  expect(await screen.findByRole('button', { name: 'Continue payment' })).toBeOnTheScreen();
});

it('shares a receipt', async () => {
  backend.setResponse('listReceipts', buildPage([buildSucceededPayment({ id: 'payment-1' })]));
  const device = await openProfile();

  await pressControl('tab', 'Receipts');
  await pressButton(/RC\/26-27\/000123/);
  await pressButton('Share');

  expect(device.sharing.shareFile).toHaveBeenCalledWith(
    'file:///payments/payment-1/receipt',
    'application/pdf',
  );
});
