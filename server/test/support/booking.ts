import { randomUUID } from 'node:crypto';
import { gateway } from './test-server.ts';

/** Sends a POST with a new Idempotency-Key. */
export function postWithKey(user, path, body) {
  return user.api.post(path).set('Idempotency-Key', randomUUID()).send(body);
}

export function requestHold(student, batch, overrides = {}) {
  const coinsUsed = overrides.coinsUsed ?? 0;
  return postWithKey(student, '/enrolments', {
    batchId: batch.id,
    coinsUsed,
    paymentOption: 'full',
    expectedNetFee: batch.fee - coinsUsed * 100,
    ...overrides,
  });
}

export async function createHold(student, batch, overrides = {}) {
  const response = await requestHold(student, batch, overrides).expect(200);
  return response.body;
}

/** Books a seat and completes its first payment. */
export async function createPaidBooking(student, batch, overrides = {}) {
  const booking = await createHold(student, batch, overrides);
  await gateway.completeOrder(booking.payment.gatewayRef);
  return booking;
}

export function requestPayment(student, enrolment, amount) {
  return postWithKey(student, `/enrolments/${enrolment.id}/payments`, { amount });
}

export async function createPayment(student, enrolment, amount) {
  const response = await requestPayment(student, enrolment, amount).expect(200);
  return response.body;
}
