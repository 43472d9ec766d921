import { expect, it } from 'vitest';
import { createHold } from '../support/booking.ts';
import { createBatch, createStudent } from '../support/factories.ts';
import { getRow } from '../support/rows.ts';
import { clock, gateway, runJobs } from '../support/test-server.ts';

const DAY_MINUTES = 24 * 60;

async function createOpenPayment() {
  const student = await createStudent();
  return { student, ...(await createHold(student, await createBatch())) };
}

async function runJobsAfter(minutes) {
  clock.advanceSeconds(minutes * 60);
  await runJobs();
}

it('confirms a booking by sweep when the webhook never arrives', async () => {
  const { enrolment, payment } = await createOpenPayment();
  await gateway.recordOutcome(payment.gatewayRef, 'success');

  await runJobsAfter(1);

  expect((await getRow('enrolments', enrolment.id)).status).toBe('paid');
});

it('confirms a booking by status poll when the webhook never arrives', async () => {
  const { student, payment } = await createOpenPayment();
  await gateway.recordOutcome(payment.gatewayRef, 'success');

  const { body } = await student.api.get(`/payments/${payment.id}`);

  expect(body).toMatchObject({ status: 'succeeded', enrolment: { status: 'paid' } });
});

it.each([
  [14, 'created'],
  [15, 'failed'],
])('after %i minutes an unsettled order is %s', async (minutes, status) => {
  const { payment } = await createOpenPayment();

  await runJobsAfter(minutes);

  expect((await getRow('payments', payment.id)).status).toBe(status);
});

it('finds a capture that the bank authorised two days after the failure', async () => {
  const { payment } = await createOpenPayment();
  await gateway.completeOrder(payment.gatewayRef, 'failure');
  await runJobsAfter(2 * DAY_MINUTES);
  await gateway.recordOutcome(payment.gatewayRef, 'success');

  await runJobsAfter(30);

  expect((await getRow('payments', payment.id)).status).toBe('succeeded');
});

it('stops checking a failed payment after three days', async () => {
  const { payment } = await createOpenPayment();

  await runJobsAfter(3 * DAY_MINUTES + 1);

  expect((await getRow('payments', payment.id)).nextCheckAt).toBeNull();
});

it('keeps checking through a gateway outage of more than three days', async () => {
  const { payment } = await createOpenPayment();
  await gateway.recordOutcome(payment.gatewayRef, 'success');
  gateway.faults.timeouts = ['getOrderStatus'];
  await runJobsAfter(4 * DAY_MINUTES);
  gateway.faults.timeouts = [];

  await runJobsAfter(30);

  expect((await getRow('payments', payment.id)).status).toBe('succeeded');
});
