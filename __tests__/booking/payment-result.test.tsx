import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import {
  buildEnrolment,
  buildPayment,
  buildRefund,
  buildSucceededPayment,
} from '@/dev/testing/fixtures/booking';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

const lapsedHold = buildEnrolment({
  status: 'cancelled',
  cancelReason: 'hold_expired',
  paid: 0,
  balance: 0,
});

function openResult(payment) {
  backend.setResponse('getPayment', payment);
  return renderApp('/payments/payment-1', { user: buildUser() });
}

it('polls until the payment succeeds and then shows the receipt number', async () => {
  await openResult(buildPayment({ status: 'created' }));
  await screen.findByText('Confirming your payment');

  backend.setResponse('getPayment', buildSucceededPayment({ receiptNo: 'RC/26-27/000123' }));
  await advanceTime(3000);

  expect(await screen.findByText('RC/26-27/000123')).toBeOnTheScreen();
});

it('leads from a confirmed seat back to the catalogue', async () => {
  await openResult(buildSucceededPayment({ purpose: 'course' }));

  await pressButton('Book another');

  expect(await screen.findByLabelText('Search by code or name')).toBeOnTheScreen();
});

it('reopens the same order while confirming', async () => {
  const device = await openResult(buildPayment({ checkoutUrl: 'https://gateway.test/order-1' }));

  await pressButton('Reopen payment page');

  expect(device.sharing.openUrl).toHaveBeenCalledWith('https://gateway.test/order-1');
});

it('retries a failed payment for the same amount', async () => {
  backend.setResponse('payEnrolment', buildPayment({ id: 'payment-2' }));
  await openResult(buildPayment({ status: 'failed', amount: 300_000 }));

  await pressButton('Retry');

  expect(backend.getRequests('payEnrolment')).toMatchObject([{ body: { amount: 300_000 } }]);
});

it("counts the hold down by the server's time when the phone's clock is wrong", async () => {
  jest.setSystemTime(new Date('2030-01-01T00:00:00Z'));
  await openResult(buildPayment({ status: 'failed' }));

  await advanceTime(5000);

  expect(screen.getByRole('timer')).toHaveAccessibleName(/^14:5\d left$/);
});

it('releases the seat after a confirmation', async () => {
  backend.setResponse('releaseHold');
  await openResult(buildPayment({ status: 'failed' }));

  await pressButton('Release seat');
  await pressButton('Release');

  expect(backend.getRequests('releaseHold')).toHaveLength(1);
});

it('offers to book again once the hold has lapsed', async () => {
  await openResult(buildPayment({ status: 'failed', enrolment: lapsedHold }));

  expect(await screen.findByRole('button', { name: 'Book again' })).toBeOnTheScreen();
});

it('shows a late payment as marked for refund, with no Retry', async () => {
  await openResult(
    buildSucceededPayment({
      appliedAmount: 0,
      enrolment: lapsedHold,
      refunds: [buildRefund({ amount: 300_000 })],
    }),
  );

  expect(await screen.findByText(/Refund of ₹3,000 is waiting/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
