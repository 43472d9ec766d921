import { expect, it } from 'vitest';
import { MAX_CONCURRENT_BOOKINGS } from '../../src/modules/checkout/batch-queue.ts';
import { expireHolds } from '../../src/modules/enrolments/release-holds.ts';
import { createHold, requestHold } from '../support/booking.ts';
import { countStatuses, runOverlapping } from '../support/concurrency.ts';
import { createBatch, createStudent, createStudents } from '../support/factories.ts';
import { getRow, listRows } from '../support/rows.ts';
import { clock, context, gateway } from '../support/test-server.ts';

const LOCK_BATCHES = 'select from batches for no key update';
const LOCK_USERS = 'select from users for no key update';

it.each([
  { studentCount: 20, capacity: 2, seatsTaken: 1, expected: { 200: 1, 409: 19 } },
  { studentCount: 200, capacity: 24, seatsTaken: 0, expected: { 200: 24, 409: 176 } },
])(
  'oversells nothing when $studentCount students tap Pay together',
  async ({ studentCount, expected, ...seats }) => {
    const [students, batch] = await Promise.all([createStudents(studentCount), createBatch(seats)]);

    const responses = await runOverlapping(
      LOCK_BATCHES,
      students.map((student) => () => requestHold(student, batch)),
      MAX_CONCURRENT_BOOKINGS,
    );

    expect(countStatuses(responses)).toEqual(expected);
    expect(await listRows('enrolments')).toHaveLength(expected[200]);
  },
);

it('books once when Pay is tapped four times on a slow gateway', async () => {
  const [student, batch] = await Promise.all([createStudent({ coinBalance: 500 }), createBatch()]);
  gateway.faults.latencyMs = 300;
  const tapPay = () =>
    requestHold(student, batch, { coinsUsed: 100 }).set('Idempotency-Key', 'key-1');

  const responses = await runOverlapping(LOCK_USERS, Array(4).fill(tapPay));

  expect(responses.map((response) => response.body)).toEqual(Array(4).fill(responses[0].body));
  expect(gateway.createdOrderCount).toBe(1);
  expect((await getRow('users', student.id)).coinBalance).toBe(400);
});

it('refuses an idempotency key that is reused with another body', async () => {
  const student = await createStudent();
  await requestHold(student, await createBatch()).set('Idempotency-Key', 'key-1');

  const response = await requestHold(student, await createBatch()).set('Idempotency-Key', 'key-1');

  expect(response).toMatchObject({ status: 422, body: { code: 'idempotency_key_reused' } });
});

it('spends the same coins on only one of two concurrent bookings', async () => {
  const student = await createStudent({ coinBalance: 500 });
  const batches = await Promise.all([createBatch(), createBatch()]);

  const responses = await runOverlapping(
    LOCK_USERS,
    batches.map((batch) => () => requestHold(student, batch, { coinsUsed: 500 })),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 422: 1 });
  expect((await getRow('users', student.id)).coinBalance).toBe(0);
});

it('counts the seat once when a hold expires as its payment succeeds', async () => {
  const batch = await createBatch({ capacity: 1 });
  const { payment } = await createHold(await createStudent(), batch);
  clock.advanceSeconds(15 * 60);

  await runOverlapping(LOCK_USERS, [
    () => expireHolds(context),
    () => gateway.completeOrder(payment.gatewayRef),
  ]);

  expect(await getRow('batches', batch.id)).toMatchObject({ seatsTaken: 1, seatsHeld: 0 });
});
