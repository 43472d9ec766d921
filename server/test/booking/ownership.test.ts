import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createPaidBooking } from '../support/booking.ts';
import { createBatch, createStudent } from '../support/factories.ts';
import { getRow } from '../support/rows.ts';

describe.each(['student', 'faculty'])("a %s cannot reach someone else's booking", (role) => {
  it.each([
    ['get', '/enrolments/{enrolmentId}'],
    ['post', '/enrolments/{enrolmentId}/release'],
    ['post', '/enrolments/{enrolmentId}/payments'],
    ['get', '/enrolments/{enrolmentId}/cancellation'],
    ['post', '/enrolments/{enrolmentId}/cancellation'],
    ['get', '/enrolments/{enrolmentId}/transfer'],
    ['post', '/enrolments/{enrolmentId}/transfer'],
    ['get', '/payments/{paymentId}'],
    ['get', '/payments/{paymentId}/receipt'],
  ])('%s %s', async (method, pathTemplate) => {
    const batch = await createBatch();
    const target = await createBatch({ courseId: batch.courseId });
    const { enrolment, payment } = await createPaidBooking(await createStudent(), batch, {
      paymentOption: 'minimum',
    });
    const [stranger, originalRow] = await Promise.all([
      createStudent({ role }),
      getRow('enrolments', enrolment.id),
    ]);
    const path = pathTemplate
      .replace('{enrolmentId}', enrolment.id)
      .replace('{paymentId}', payment.id);
    const body = {
      amount: 100_000,
      expectedRefund: 0,
      batchId: target.id,
      expectedAddedFee: 50_000,
    };

    const response = await stranger.api[method](path)
      .set('Idempotency-Key', randomUUID())
      .send(method === 'post' ? body : undefined);

    expect(response.body.message).toMatch(/^(Enrolment|Payment) not found$/);
    expect(await getRow('enrolments', enrolment.id)).toEqual(originalRow);
  });
});
