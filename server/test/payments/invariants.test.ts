import { expect, it } from 'vitest';
import { seedEmptyDatabase } from '../../dev/seed/seed.ts';
import { findInvariantViolations } from '../../src/modules/invariants/check-invariants.ts';
import { createPaidBooking } from '../support/booking.ts';
import { runCli } from '../support/cli.ts';
import { createAdmin, createBatch, createStudent } from '../support/factories.ts';
import { listNotificationTitles } from '../support/rows.ts';
import { context, pool, runJobs } from '../support/test-server.ts';

async function corruptBooking(statement) {
  await createPaidBooking(await createStudent(), await createBatch());
  await pool.query(statement);
}

it('finds no violation in the development seed', async () => {
  await seedEmptyDatabase(context);

  expect(await findInvariantViolations(context)).toEqual([]);
});

it.each([
  ['update batches set seats_taken = 2', 'seatsTaken of batch'],
  ['update batches set seats_held = 1', 'seatsHeld of batch'],
  ['update enrolments set paid = 100', 'paid of enrolment'],
  ['update enrolments set paid = 100', 'balance of enrolment'],
  ['update payments set applied_amount = 100', 'amount applied or queued for refund'],
  ['update users set coin_balance = 7', 'coinBalance of user'],
  ["update receipts set receipt_no = 'RC/26-27/000002'", 'sequence number of receipt'],
  ['update receipt_counters set last_sequence_number = 5', 'receipt counter'],
  ['update monthly_collections set amount = 1', 'collection of month'],
  ['delete from receipts', 'receipt count of payment'],
])('after "%s" names the %s', async (statement, expectedName) => {
  await corruptBooking(statement);

  expect(await findInvariantViolations(context)).toContainEqual(
    expect.stringContaining(expectedName),
  );
});

it('exits non-zero from the command line on a mismatch', async () => {
  await corruptBooking('update batches set seats_taken = 2');

  expect(await runCli('check-invariants')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('is 2, expected 1'),
  });
});

it('alerts the admins once a day', async () => {
  const admin = await createAdmin();
  await corruptBooking('update batches set seats_taken = 2');

  await runJobs();
  await runJobs();

  expect(await listNotificationTitles(admin)).toEqual(['The daily check of the books failed']);
});
