import { beforeEach, describe, expect, it } from 'vitest';
import { createPaidBooking, requestHold } from '../support/booking.ts';
import { countStatuses, runOverlapping } from '../support/concurrency.ts';
import { createAdmin, createBatch, createStudent } from '../support/factories.ts';
import {
  createCashBooking,
  requestCancellation,
  requestOfficeBooking,
  requestOfficePayment,
  requestVoid,
} from '../support/front-desk.ts';
import { readPdfText } from '../support/pdf.ts';
import { getRow } from '../support/rows.ts';
import { database } from '../support/test-server.ts';

let admin, student, batch;

beforeEach(async () => {
  [admin, student, batch] = await Promise.all([
    createAdmin(),
    createStudent(),
    createBatch({ fee: 1_000_000 }),
  ]);
});

describe('an office booking', () => {
  it('confirms a seat with nothing paid yet', async () => {
    const { body } = await requestOfficeBooking(admin, student, batch);

    expect(body).toMatchObject({ status: 'confirmed', balance: 1_000_000 });
    expect(await getRow('batches', batch.id)).toMatchObject({ seatsTaken: 1, seatsHeld: 0 });
  });

  it('continues the online receipt series', async () => {
    await createPaidBooking(await createStudent(), batch);

    await createCashBooking(admin, student, batch);

    expect((await student.api.get('/receipts')).body.items).toMatchObject([
      { receiptNo: 'RC/26-27/000002' },
    ]);
  });

  it.each([
    ['closed', 200],
    ['cancelled', 422],
  ])('on a %s batch gets %i', async (status, expectedStatus) => {
    expect((await requestOfficeBooking(admin, student, await createBatch({ status }))).status).toBe(
      expectedStatus,
    );
  });

  it('adds a concession to the member discount', async () => {
    const member = await createStudent({ memberUntil: '2027-12-31' });

    const { body } = await requestOfficeBooking(admin, member, batch, {
      concession: 50_000,
      concessionReason: 'Alumnus',
      expectedNetFee: 850_000,
    });

    expect(body).toMatchObject({ discount: 150_000, netFee: 850_000 });
  });

  it.each([
    [{ concession: 50_000, expectedNetFee: 950_000 }, 'concessionReason'],
    [{ payment: { amount: 1_000_000, method: 'upi' } }, 'payment.reference'],
  ])('with %j needs %s', async (overrides, field) => {
    const { body } = await requestOfficeBooking(admin, student, batch, overrides);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  it('racing an online booking for the last seat gives one seat', async () => {
    const [otherStudent, lastSeatBatch] = await Promise.all([
      createStudent(),
      createBatch({ capacity: 1 }),
    ]);

    const responses = await runOverlapping('select from batches for no key update', [
      () => requestOfficeBooking(admin, student, lastSeatBatch),
      () => requestHold(otherStudent, lastSeatBatch),
    ]);

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });

  it('is cleared by a later payment at the counter', async () => {
    const { id } = await createCashBooking(admin, student, batch, 300_000);

    await requestOfficePayment(admin, student.id, { kind: 'enrolment', id }, 700_000);

    expect((await getRow('enrolments', id)).status).toBe('paid');
  });
});

describe('a void', () => {
  it('recomputes the paid amount and the status', async () => {
    const enrolment = await createCashBooking(admin, student, batch);

    await requestVoid(admin, enrolment.latestPayment);

    expect(await getRow('enrolments', enrolment.id)).toMatchObject({
      status: 'confirmed',
      paid: 0,
    });
  });

  it('stamps the receipt and keeps its number', async () => {
    const { latestPayment } = await createCashBooking(admin, student, batch);

    await requestVoid(admin, latestPayment);

    const { body } = await student.api.get(`/payments/${latestPayment.id}/receipt`);
    expect(await readPdfText(body)).toMatch(/RC\/26-27\/000001.*VOID/);
  });

  it('takes the referral reward back for good', async () => {
    const friend = await createStudent({ referredBy: student.id });
    const enrolment = await createCashBooking(admin, friend, batch);

    await requestVoid(admin, enrolment.latestPayment);
    await requestOfficePayment(
      admin,
      friend.id,
      { kind: 'enrolment', id: enrolment.id },
      batch.fee,
    ).expect(200);

    expect((await getRow('users', student.id)).coinBalance).toBe(0);
  });

  it.each([null, '2027-03-31'])('restores a membership expiry of %s', async (memberUntil) => {
    await database
      .updateTable('membershipPlan')
      .set({ isOnSale: true, price: 20_000, validityMonths: 1 })
      .execute();
    const member = await createStudent({ memberUntil });
    const { body: payment } = await requestOfficePayment(
      admin,
      member.id,
      { kind: 'membership' },
      20_000,
    );

    await requestVoid(admin, payment).expect(204);

    expect((await getRow('users', member.id)).memberUntil).toBe(memberUntil);
  });

  it('is refused a second time', async () => {
    const { latestPayment } = await createCashBooking(admin, student, batch);
    await requestVoid(admin, latestPayment);

    expect((await requestVoid(admin, latestPayment)).body.code).toBe('already_void');
  });

  it('is refused after a refund', async () => {
    const enrolment = await createCashBooking(admin, student, batch);
    await requestCancellation(student, enrolment);

    expect((await requestVoid(admin, enrolment.latestPayment)).body.code).toBe('has_refund');
  });

  it('is refused for an online payment', async () => {
    const { payment } = await createPaidBooking(student, batch);

    expect((await requestVoid(admin, payment)).body.code).toBe('paid_online');
  });
});
