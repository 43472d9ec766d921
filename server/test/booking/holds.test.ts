import { describe, expect, it } from 'vitest';
import { createHold, createPaidBooking, createPayment, requestHold } from '../support/booking.ts';
import { createBatch, createStudent } from '../support/factories.ts';
import { getRow, listRows } from '../support/rows.ts';
import { clock, context, database, gateway, runJobs } from '../support/test-server.ts';

const HOLD_SECONDS = 15 * 60;

describe('holding a seat', () => {
  it('makes the batch full on its last seat', async () => {
    const batch = await createBatch({ capacity: 2, seatsTaken: 1 });

    await createHold(await createStudent(), batch);

    expect(await getRow('batches', batch.id)).toMatchObject({ seatsHeld: 1, status: 'full' });
  });

  it('confirms a zero fee without the gateway', async () => {
    const batch = await createBatch({ fee: 0 });

    const booking = await createHold(await createStudent(), batch);

    expect(booking).toMatchObject({ enrolment: { status: 'paid' }, payment: null });
    expect(await getRow('batches', batch.id)).toMatchObject({ seatsTaken: 1, seatsHeld: 0 });
  });

  it('refuses a price that the student did not see', async () => {
    const batch = await createBatch({ fee: 1_200_000 });

    const { body } = await requestHold(await createStudent(), batch, { expectedNetFee: 1_000_000 });

    expect(body).toMatchObject({
      code: 'price_changed',
      message: expect.stringContaining('₹12,000'),
    });
  });

  it.each([{ status: 'closed' }, { startDate: '2027-02-01' }])(
    'refuses a batch with %o',
    async (overrides) => {
      const response = await requestHold(await createStudent(), await createBatch(overrides));

      expect(response).toMatchObject({ status: 422, body: { code: 'batch_closed' } });
    },
  );

  it('refuses a second seat in the same batch', async () => {
    const [student, batch] = await Promise.all([createStudent(), createBatch()]);
    await createHold(student, batch);

    expect((await requestHold(student, batch)).body.code).toBe('already_enrolled');
  });

  it('refuses a sixth hold', async () => {
    const student = await createStudent();
    for (let count = 0; count < 5; count += 1) {
      await createHold(student, await createBatch());
    }

    expect((await requestHold(student, await createBatch())).body.code).toBe('too_many_holds');
  });

  it('holds nothing when the server has no gateway', async () => {
    context.paymentGateway = undefined;

    const { body } = await requestHold(await createStudent(), await createBatch());

    expect(body.code).toBe('online_payment_unavailable');
    expect(await listRows('enrolments')).toEqual([]);
  });

  it('keeps the hold for a retry when createOrder times out', async () => {
    const student = await createStudent();
    gateway.faults.timeouts = ['createOrder'];
    const { enrolment, payment } = await createHold(student, await createBatch());
    gateway.faults.timeouts = [];

    const retry = await createPayment(student, enrolment, payment.amount);

    expect(payment).toMatchObject({ status: 'failed', checkoutUrl: null });
    expect(retry.checkoutUrl).toContain(retry.gatewayRef);
  });
});

describe('ending a hold', () => {
  it.each([
    [HOLD_SECONDS - 1, 'held', 'full'],
    [HOLD_SECONDS, 'cancelled', 'open'],
  ])(
    'after %i seconds the enrolment is %s and the batch %s',
    async (seconds, enrolmentStatus, batchStatus) => {
      const batch = await createBatch({ capacity: 1 });
      const { enrolment } = await createHold(await createStudent(), batch);

      clock.advanceSeconds(seconds);
      await runJobs();

      expect((await getRow('enrolments', enrolment.id)).status).toBe(enrolmentStatus);
      expect((await getRow('batches', batch.id)).status).toBe(batchStatus);
    },
  );

  it('lets another student book an expired seat while no job runs', async () => {
    const batch = await createBatch({ capacity: 1 });
    await createHold(await createStudent(), batch);
    clock.advanceSeconds(HOLD_SECONDS);

    expect((await requestHold(await createStudent(), batch)).status).toBe(200);
  });

  it('is not extended by a retry', async () => {
    const student = await createStudent();
    const { enrolment, payment } = await createHold(student, await createBatch());
    clock.advanceSeconds(600);

    await createPayment(student, enrolment, payment.amount);

    const { body } = await student.api.get(`/enrolments/${enrolment.id}`);
    expect(body.holdExpiresAt).toBe(enrolment.holdExpiresAt);
  });

  it('leaves a batch that the office closed closed', async () => {
    const batch = await createBatch({ capacity: 1 });
    await createHold(await createStudent(), batch);
    await database.updateTable('batches').set({ status: 'closed' }).execute();

    clock.advanceSeconds(HOLD_SECONDS);
    await runJobs();

    expect(await getRow('batches', batch.id)).toMatchObject({ seatsHeld: 0, status: 'closed' });
  });

  it('frees the seat at once on release', async () => {
    const [student, batch] = await Promise.all([createStudent(), createBatch({ capacity: 1 })]);
    const { enrolment } = await createHold(student, batch);

    await student.api.post(`/enrolments/${enrolment.id}/release`);

    expect(await getRow('batches', batch.id)).toMatchObject({ seatsHeld: 0, status: 'open' });
  });

  it('refuses to release a paid seat', async () => {
    const student = await createStudent();
    const { enrolment } = await createPaidBooking(student, await createBatch());

    expect((await student.api.post(`/enrolments/${enrolment.id}/release`)).body.code).toBe(
      'seat_confirmed',
    );
  });

  it('removes an unpaid expired hold from the enrolment list', async () => {
    const student = await createStudent();
    await createHold(student, await createBatch());
    clock.advanceSeconds(HOLD_SECONDS);

    expect((await student.api.get('/enrolments')).body.items).toEqual([]);
  });
});

describe('repeating a request whose process died before it stored the order', () => {
  it('keeps the hold and fails its payment, so that Retry is offered', async () => {
    const [student, batch] = [await createStudent(), await createBatch()];
    await requestHold(student, batch).set('Idempotency-Key', 'first-tap');
    await database.updateTable('payments').set({ gatewayRef: null, checkoutUrl: null }).execute();
    clock.advanceSeconds(11);

    const response = await requestHold(student, batch).set('Idempotency-Key', 'first-tap');

    expect(response.body).toMatchObject({
      enrolment: { status: 'held' },
      payment: { status: 'failed' },
    });
  });
});
