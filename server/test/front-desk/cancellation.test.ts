import { describe, expect, it } from 'vitest';
import { addDaysToDate } from '../../src/formats/calendar.ts';
import { createHold, createPaidBooking, requestPayment } from '../support/booking.ts';
import { createAdmin, createBatch, createStudent, createStudents } from '../support/factories.ts';
import { joinWaitlist, requestCancellation, requestTransfer } from '../support/front-desk.ts';
import { getRow, listNotificationTitles, listRows } from '../support/rows.ts';
import { clock, gateway } from '../support/test-server.ts';

async function createBooking({
  daysNotice = 40,
  student: studentOverrides,
  ...bookingOverrides
} = {}) {
  const student = await createStudent(studentOverrides);
  const batch = await createBatch({
    fee: 1_000_000,
    startDate: addDaysToDate('2027-02-01', daysNotice),
  });
  return { student, batch, ...(await createPaidBooking(student, batch, bookingOverrides)) };
}

async function listRefundAmounts() {
  return (await listRows('refunds')).map((refund) => refund.amount);
}

async function cancelBatch(batch) {
  const admin = await createAdmin();
  await admin.api.post(`/admin/batches/${batch.id}/cancellation`).expect(204);
  return admin;
}

describe('cancelling a ₹10,000 enrolment', () => {
  it.each([
    [31, [750_000]],
    [30, [500_000]],
    [15, [500_000]],
    [14, [250_000]],
    [3, [250_000]],
    [2, []],
  ])('with %i days of notice refunds %j', async (daysNotice, expectedRefunds) => {
    const { student, enrolment } = await createBooking({ daysNotice });

    expect((await requestCancellation(student, enrolment)).status).toBe(204);
    expect(await listRefundAmounts()).toEqual(expectedRefunds);
  });

  it('leaves nothing owed when the charge exceeds what was paid', async () => {
    const { student, enrolment } = await createBooking({
      daysNotice: 20,
      paymentOption: 'minimum',
    });

    await requestCancellation(student, enrolment);

    expect(await getRow('enrolments', enrolment.id)).toMatchObject({
      balance: 0,
      cancellationCharge: 500_000,
      cancelReason: 'by_student',
    });
  });

  it('spreads the refund over its payments, newest first', async () => {
    const { student, enrolment } = await createBooking({ paymentOption: 'minimum' });
    await gateway.completeOrder(
      (await requestPayment(student, enrolment, 700_000)).body.gatewayRef,
    );

    await requestCancellation(student, enrolment);

    expect(await listRefundAmounts()).toEqual([700_000, 50_000]);
  });

  it('returns the coins', async () => {
    const { student, enrolment } = await createBooking({
      student: { coinBalance: 400 },
      coinsUsed: 400,
    });

    await requestCancellation(student, enrolment);

    expect((await getRow('users', student.id)).coinBalance).toBe(400);
  });

  it("takes the referral reward back up to the referrer's balance", async () => {
    const referrer = await createStudent();
    const { student, enrolment } = await createBooking({ student: { referredBy: referrer.id } });
    await createPaidBooking(referrer, await createBatch(), { coinsUsed: 70 });

    await requestCancellation(student, enrolment);

    expect(await listRows('coinTransactions', { reason: 'referral_reversal' })).toMatchObject([
      { delta: -30 },
    ]);
  });

  it('refuses a refund that the student was not shown', async () => {
    const { student, enrolment } = await createBooking({ daysNotice: 30 });

    expect(
      (await requestCancellation(student, enrolment, { expectedRefund: 750_000 })).body.code,
    ).toBe('refund_changed');
  });

  it('is too late for the student on the start date', async () => {
    const { student, enrolment } = await createBooking({ daysNotice: 1 });
    clock.advanceSeconds(86_400);

    expect((await requestCancellation(student, enrolment)).body.code).toBe('too_late');
  });

  it('lets the office waive the charge after the start', async () => {
    const { enrolment } = await createBooking({ daysNotice: 1 });
    clock.advanceSeconds(2 * 86_400);

    await requestCancellation(await createAdmin(), enrolment, {
      waiverReason: 'Recalled',
      expectedRefund: 1_000_000,
    });

    expect(await listRefundAmounts()).toEqual([1_000_000]);
  });

  it('does not let a student waive the charge', async () => {
    const { student, enrolment } = await createBooking();

    expect(
      (
        await requestCancellation(student, enrolment, {
          waiverReason: 'Please',
          expectedRefund: 1_000_000,
        })
      ).status,
    ).toBe(403);
  });

  it('follows a policy that the office edited', async () => {
    const [admin, { student, enrolment }] = await Promise.all([createAdmin(), createBooking()]);
    await admin.api
      .put('/admin/cancellation-policy')
      .send({ transferCharge: 0, tiers: [{ minDaysNotice: 0, chargePercent: 10 }] });

    await requestCancellation(student, enrolment);

    expect(await listRefundAmounts()).toEqual([900_000]);
  });
});

describe('cancelling a batch', () => {
  it('releases its holds', async () => {
    const batch = await createBatch();
    await createHold(await createStudent(), batch);

    await cancelBatch(batch);

    expect(await getRow('batches', batch.id)).toMatchObject({ status: 'cancelled', seatsHeld: 0 });
  });

  it('tells students, holders and the waitlist', async () => {
    const [students, batch] = await Promise.all([createStudents(3), createBatch({ capacity: 2 })]);
    await createPaidBooking(students[0], batch);
    await createHold(students[1], batch);
    await joinWaitlist(students[2], batch);

    await cancelBatch(batch);

    for (const student of students) {
      expect((await listNotificationTitles(student)).at(-1)).toMatch(/is cancelled$/);
    }
  });

  it('refunds in full at any notice', async () => {
    const { student, enrolment, batch } = await createBooking({ daysNotice: 1 });
    await cancelBatch(batch);

    await requestCancellation(student, enrolment);

    expect(await listRefundAmounts()).toEqual([1_000_000]);
  });

  it('transfers free of charge, even to a dearer batch', async () => {
    const { student, enrolment, batch } = await createBooking({ daysNotice: 1 });
    const target = await createBatch({ courseId: batch.courseId, fee: 1_200_000 });
    await cancelBatch(batch);

    await requestTransfer(student, enrolment, target);

    expect(await getRow('enrolments', enrolment.id)).toMatchObject({
      batchId: target.id,
      balance: 0,
    });
  });

  it('leaves on the roster only those who have yet to choose', async () => {
    const { student, enrolment, batch } = await createBooking();
    const undecidedStudent = await createStudent();
    await createPaidBooking(undecidedStudent, batch);
    const admin = await cancelBatch(batch);

    await requestCancellation(student, enrolment);

    expect((await admin.api.get(`/admin/batches/${batch.id}/roster`)).body.entries).toMatchObject([
      { userId: undecidedStudent.id },
    ]);
  });
});
