import { describe, expect, it } from 'vitest';
import { createHold, createPaidBooking, requestHold } from '../support/booking.ts';
import { createBatch, createStudent } from '../support/factories.ts';
import { clock, runJobs } from '../support/test-server.ts';

async function getLedger(student) {
  const { body } = await student.api.get('/coin-transactions');
  return body.items.map(({ delta, reason }) => [delta, reason]);
}

async function createReferral() {
  const referrer = await createStudent();
  return { referrer, friend: await createStudent({ referredBy: referrer.id }) };
}

describe('the referral reward', () => {
  it('is granted for the first paid course only', async () => {
    const { referrer, friend } = await createReferral();

    await createPaidBooking(friend, await createBatch());
    await createPaidBooking(friend, await createBatch());

    expect(await getLedger(referrer)).toEqual([[100, 'referral']]);
  });

  it('is not granted for a part payment', async () => {
    const { referrer, friend } = await createReferral();

    await createPaidBooking(friend, await createBatch(), { paymentOption: 'minimum' });

    expect(await getLedger(referrer)).toEqual([]);
  });

  it('is not granted for a free course', async () => {
    const { referrer, friend } = await createReferral();

    await createHold(friend, await createBatch({ fee: 0 }));

    expect(await getLedger(referrer)).toEqual([]);
  });
});

describe('redeemed coins', () => {
  it('come back when the hold lapses', async () => {
    const student = await createStudent({ coinBalance: 500 });
    await createHold(student, await createBatch(), { coinsUsed: 300 });

    clock.advanceSeconds(15 * 60);
    await runJobs();

    expect(await getLedger(student)).toEqual([
      [300, 'refund'],
      [-300, 'redeem'],
      [500, 'referral'],
    ]);
  });

  it('come back once when the hold is released twice', async () => {
    const student = await createStudent({ coinBalance: 500 });
    const { enrolment } = await createHold(student, await createBatch(), { coinsUsed: 300 });

    await student.api.post(`/enrolments/${enrolment.id}/release`);
    await student.api.post(`/enrolments/${enrolment.id}/release`);

    expect((await student.api.get('/me')).body.coinBalance).toBe(500);
  });

  it('cannot exceed half of the fee', async () => {
    const student = await createStudent({ coinBalance: 8000 });

    const { body } = await requestHold(student, await createBatch({ fee: 1_000_000 }), {
      coinsUsed: 5001,
    });

    expect(body.code).toBe('too_many_coins');
  });
});
