import { beforeEach, expect, it } from 'vitest';
import { createHold, createPaidBooking, requestHold } from '../support/booking.ts';
import { createBatch, createStudent, createStudents } from '../support/factories.ts';
import { joinWaitlist, leaveWaitlist, requestCancellation } from '../support/front-desk.ts';
import { getRow, listRows } from '../support/rows.ts';
import { clock, database, runJobs } from '../support/test-server.ts';

const OFFER_SECONDS = 12 * 3600;

let batch, holder, hold, firstStudent, secondStudent;

beforeEach(async () => {
  [holder, firstStudent, secondStudent] = await createStudents(3);
  batch = await createBatch({ capacity: 1, startDate: '2027-03-01' });
  hold = await createHold(holder, batch);
  await joinWaitlist(firstStudent, batch).expect(204);
  await joinWaitlist(secondStudent, batch).expect(204);
});

function releaseSeat() {
  return holder.api.post(`/enrolments/${hold.enrolment.id}/release`);
}

async function listStatuses() {
  const entries = await database
    .selectFrom('waitlistEntries')
    .select('status')
    .orderBy('id')
    .execute();
  return entries.map((entry) => entry.status);
}

it('keeps the position of a student who joins twice', async () => {
  await joinWaitlist(firstStudent, batch);

  expect((await secondStudent.api.get('/waitlist-entries')).body.items).toMatchObject([
    { position: 2 },
  ]);
});

it('cannot be joined while a seat is free', async () => {
  expect((await joinWaitlist(firstStudent, await createBatch())).body.code).toBe('seat_available');
});

it('offers a released seat to the first entry and keeps it from others', async () => {
  await releaseSeat();

  expect(await listStatuses()).toEqual(['offered', 'waiting']);
  expect((await requestHold(secondStudent, batch)).status).toBe(409);
});

it('turns an offer into a hold with no counter change', async () => {
  await releaseSeat();

  await createHold(firstStudent, batch);

  expect(await getRow('batches', batch.id)).toMatchObject({ seatsHeld: 1, seatsTaken: 0 });
});

it('offers the seat to the second student when the first books and cancels', async () => {
  await releaseSeat();
  const { enrolment } = await createPaidBooking(firstStudent, batch);

  await requestCancellation(firstStudent, enrolment);

  expect(await listStatuses()).toEqual(['used', 'offered']);
});

it('passes the offer on after 12 hours', async () => {
  await releaseSeat();

  clock.advanceSeconds(OFFER_SECONDS);
  await runJobs();

  expect(await listStatuses()).toEqual(['expired', 'offered']);
});

it('passes the offer on when its owner leaves', async () => {
  await releaseSeat();

  await leaveWaitlist(firstStudent, batch);

  expect(await listStatuses()).toEqual(['withdrawn', 'offered']);
});

it('lets anyone book after the last offer expired, while no job runs', async () => {
  await leaveWaitlist(secondStudent, batch);
  await releaseSeat();
  clock.advanceSeconds(OFFER_SECONDS);

  expect((await requestHold(await createStudent(), batch)).status).toBe(200);
});

it('ends an offer when booking ends', async () => {
  clock.freezeAt('2027-02-28T20:00:00+05:30');

  await runJobs();

  expect(await listRows('waitlistEntries', { status: 'offered' })).toMatchObject([
    { offerExpiresAt: new Date('2027-03-01T00:00:00+05:30') },
  ]);
});

it('makes no offer when a hold lapses in a closed batch', async () => {
  await database.updateTable('batches').set({ status: 'closed' }).execute();

  clock.advanceSeconds(15 * 60);
  await runJobs();

  expect(await listStatuses()).toEqual(['waiting', 'waiting']);
  expect(await getRow('batches', batch.id)).toMatchObject({ status: 'closed', seatsHeld: 0 });
});
