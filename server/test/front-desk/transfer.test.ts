import { beforeEach, expect, it } from 'vitest';
import { createPaidBooking } from '../support/booking.ts';
import { countStatuses, runOverlapping } from '../support/concurrency.ts';
import { createAdmin, createBatch, createStudent } from '../support/factories.ts';
import { requestTransfer } from '../support/front-desk.ts';
import { getRow } from '../support/rows.ts';
import { clock } from '../support/test-server.ts';

let student, source, enrolment;

beforeEach(async () => {
  student = await createStudent();
  source = await createBatch({ fee: 1_000_000, startDate: '2027-02-11' });
  ({ enrolment } = await createPaidBooking(student, source));
});

function createTarget(overrides = {}) {
  return createBatch({ courseId: source.courseId, startDate: '2027-06-01', ...overrides });
}

it('moves the seat', async () => {
  const target = await createTarget();

  await requestTransfer(student, enrolment, target);

  expect((await getRow('batches', source.id)).seatsTaken).toBe(0);
  expect((await getRow('batches', target.id)).seatsTaken).toBe(1);
});

it.each([
  [1_000_000, 50_000],
  [1_200_000, 250_000],
  [800_000, 50_000],
])('to a batch with the fee %i leaves a balance of %i', async (fee, balance) => {
  await requestTransfer(student, enrolment, await createTarget({ fee }));

  expect(await getRow('enrolments', enrolment.id)).toMatchObject({
    status: 'part_paid',
    paid: 1_000_000,
    balance,
  });
});

it('does not count an earlier transfer charge towards a fee increase', async () => {
  await requestTransfer(student, enrolment, await createTarget({ fee: 1_000_000 }));

  await requestTransfer(student, enrolment, await createTarget({ fee: 1_030_000 }));

  expect((await getRow('enrolments', enrolment.id)).grossFee).toBe(1_130_000);
});

it('keeps the cancellation share that applied on the day of the transfer', async () => {
  await requestTransfer(student, enrolment, await createTarget({ startDate: '2027-06-01' }));

  const { body } = await student.api.get(`/enrolments/${enrolment.id}/cancellation`);

  expect(body).toMatchObject({
    chargePercent: 75,
    enrolment: { batch: { startDate: '2027-06-01' } },
  });
});

it.each([
  ['2027-02-08T23:59:00+05:30', 204],
  ['2027-02-09T00:00:00+05:30', 422],
])('at %s out of a batch of 11 February gets %i', async (now, expectedStatus) => {
  clock.freezeAt(now);

  expect((await requestTransfer(student, enrolment, await createTarget())).status).toBe(
    expectedStatus,
  );
});

it('keeps the old seat when the target is full', async () => {
  const target = await createTarget({ capacity: 1, seatsTaken: 1, status: 'full' });

  expect((await requestTransfer(student, enrolment, target)).status).toBe(409);
  expect((await getRow('batches', source.id)).seatsTaken).toBe(1);
});

it('refuses a batch of another course', async () => {
  expect((await requestTransfer(student, enrolment, await createBatch())).body.code).toBe(
    'invalid_target',
  );
});

it('lets the office waive the charge', async () => {
  const target = await createTarget();

  await requestTransfer(await createAdmin(), enrolment, target, {
    waiverReason: 'Recalled',
    expectedAddedFee: 0,
  });

  expect(await getRow('enrolments', enrolment.id)).toMatchObject({
    batchId: target.id,
    status: 'paid',
  });
});

it('does not deadlock on two opposite transfers', async () => {
  const [otherStudent, target] = await Promise.all([createStudent(), createTarget()]);
  const otherBooking = await createPaidBooking(otherStudent, target);

  const responses = await runOverlapping('select from batches for no key update', [
    () => requestTransfer(student, enrolment, target),
    () => requestTransfer(otherStudent, otherBooking.enrolment, source),
  ]);

  expect(countStatuses(responses)).toEqual({ 204: 2 });
});
