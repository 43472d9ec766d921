import { expect, it } from 'vitest';
import { SIGNATURE_HEADER, signWebhook } from '../../dev/fakes/fake-gateway.ts';
import { createHold } from '../support/booking.ts';
import { runOverlapping, runWithFailingInserts } from '../support/concurrency.ts';
import { createAdmin, createBatch, createStudent } from '../support/factories.ts';
import { getRow, listNotificationTitles, listRows } from '../support/rows.ts';
import { api, gateway } from '../support/test-server.ts';

async function createOpenPayment() {
  const { payment } = await createHold(await createStudent(), await createBatch());
  return payment;
}

it('applies a success once when it arrives five times, twice concurrently', async () => {
  const [referrer, batch] = await Promise.all([createStudent(), createBatch()]);
  const student = await createStudent({ referredBy: referrer.id });
  const { payment } = await createHold(student, batch);
  const deliverSuccess = () => gateway.completeOrder(payment.gatewayRef);

  const statuses = await runOverlapping('select from batches for no key update', [
    deliverSuccess,
    deliverSuccess,
  ]);
  statuses.push(await deliverSuccess(), await deliverSuccess(), await deliverSuccess());

  expect(statuses).toEqual([204, 204, 204, 204, 204]);
  expect((await getRow('batches', batch.id)).seatsTaken).toBe(1);
  expect(await listRows('receipts')).toHaveLength(1);
  expect(await listNotificationTitles(student)).toEqual(['Payment received']);
  expect((await getRow('users', referrer.id)).coinBalance).toBe(100);
});

it('completes the booking on a resend after handling failed midway', async () => {
  const payment = await createOpenPayment();
  const firstStatus = await runWithFailingInserts('receipts', () =>
    gateway.completeOrder(payment.gatewayRef),
  );

  const secondStatus = await gateway.completeOrder(payment.gatewayRef);

  expect([firstStatus, secondStatus]).toEqual([500, 204]);
  expect(await listRows('batches')).toMatchObject([{ seatsTaken: 1, seatsHeld: 0 }]);
});

it.each([
  ['failure', 'success'],
  ['success', 'failure'],
])(
  'ends as succeeded after a %s event and then a %s event',
  async (firstOutcome, secondOutcome) => {
    const payment = await createOpenPayment();

    await gateway.completeOrder(payment.gatewayRef, firstOutcome);
    await gateway.completeOrder(payment.gatewayRef, secondOutcome);

    expect((await getRow('payments', payment.id)).status).toBe('succeeded');
  },
);

it.each(['failure', 'cancel'])('fails the payment but keeps the hold on %s', async (outcome) => {
  const payment = await createOpenPayment();

  await gateway.completeOrder(payment.gatewayRef, outcome);

  expect((await getRow('payments', payment.id)).status).toBe('failed');
  expect((await getRow('enrolments', payment.enrolmentId)).status).toBe('held');
});

it.each([
  ['a bad signature', (event) => ({ body: JSON.stringify(event), signature: 'forged' })],
  [
    'a re-serialised body',
    (event) => ({
      body: JSON.stringify(event, null, 1),
      signature: signWebhook(JSON.stringify(event)),
    }),
  ],
])('rejects %s with no change', async (_name, buildWebhook) => {
  const payment = await createOpenPayment();
  const { body, signature } = buildWebhook(
    await gateway.recordOutcome(payment.gatewayRef, 'success'),
  );

  const response = await api
    .post('/webhooks/payment-gateway')
    .type('json')
    .set(SIGNATURE_HEADER, signature)
    .send(body);

  expect(response.status).toBe(400);
  expect((await getRow('payments', payment.id)).status).toBe('created');
});

it.each([{ amount: 100 }, { gatewayRef: 'unknown' }])(
  'acknowledges a signed event with %o, applies nothing and alerts the admins',
  async (mismatch) => {
    const [admin, payment] = await Promise.all([createAdmin(), createOpenPayment()]);
    const event = await gateway.recordOutcome(payment.gatewayRef, 'success');

    expect(await gateway.deliverWebhook({ ...event, ...mismatch })).toBe(204);
    expect((await getRow('payments', payment.id)).status).toBe('created');
    expect(await listNotificationTitles(admin)).toEqual(['Check a payment with the gateway']);
  },
);
