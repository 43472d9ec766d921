import { postWithKey } from './booking.ts';

export function requestOfficeBooking(admin, student, batch, overrides = {}) {
  const body = { userId: student.id, batchId: batch.id, expectedNetFee: batch.fee, ...overrides };
  return postWithKey(admin, '/admin/enrolments', body);
}

/** Returns the enrolment; its `latestPayment` is the cash payment. */
export async function createCashBooking(admin, student, batch, amount = batch.fee) {
  const response = await requestOfficeBooking(admin, student, batch, {
    payment: { amount, method: 'cash' },
  }).expect(200);
  return response.body;
}

export function requestOfficePayment(admin, userId, purchase, amount) {
  return postWithKey(admin, '/admin/payments', {
    userId,
    purchase,
    payment: { amount, method: 'cash' },
  });
}

export function requestVoid(admin, payment) {
  return admin.api.post(`/admin/payments/${payment.id}/void`).send({ reason: 'Wrong student' });
}

/** Confirms the refund that the preview shows, unless `overrides` says otherwise. */
export async function requestCancellation(actor, enrolment, overrides = {}) {
  const path = `/enrolments/${enrolment.id}/cancellation`;
  const { body: preview } = await actor.api.get(path);
  return postWithKey(actor, path, { expectedRefund: preview.refund ?? 0, ...overrides });
}

/** Confirms the cost that the preview shows, unless `overrides` says otherwise. */
export async function requestTransfer(actor, enrolment, batch, overrides = {}) {
  const path = `/enrolments/${enrolment.id}/transfer`;
  const { transferCharge = 0, options = [] } = (await actor.api.get(path)).body;
  const feeIncrease = options.find((option) => option.batch.id === batch.id)?.feeIncrease ?? 0;
  return postWithKey(actor, path, {
    batchId: batch.id,
    expectedAddedFee: transferCharge + feeIncrease,
    ...overrides,
  });
}

export function joinWaitlist(student, batch) {
  return student.api.put(`/batches/${batch.id}/waitlist-entry`);
}

export function leaveWaitlist(student, batch) {
  return student.api.delete(`/batches/${batch.id}/waitlist-entry`);
}
