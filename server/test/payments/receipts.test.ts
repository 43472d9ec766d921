import { expect, it } from 'vitest';
import { createHold, createPaidBooking } from '../support/booking.ts';
import { runOverlapping, runWithFailingInserts } from '../support/concurrency.ts';
import { createBatch, createStudent, createStudents } from '../support/factories.ts';
import { readPdfText } from '../support/pdf.ts';
import { listRows } from '../support/rows.ts';
import { clock, database, gateway } from '../support/test-server.ts';

async function getReceiptText(student, payment) {
  const response = await student.api.get(`/payments/${payment.id}/receipt`).expect(200);
  return readPdfText(response.body);
}

it.each(["Zoë D'Souza", '₹3,000', '₹7,000', '1 Mar 2027', 'RC/26-27/000001'])(
  'prints %s',
  async (expectedText) => {
    const student = await createStudent({ fullName: "Zoë D'Souza" });
    const batch = await createBatch({
      startDate: '2027-03-01',
      fee: 1_000_000,
      minPayment: 300_000,
    });
    const { payment } = await createPaidBooking(student, batch, { paymentOption: 'minimum' });

    expect(await getReceiptText(student, payment)).toContain(expectedText);
  },
);

it('keeps its content after the student, institute and course are renamed', async () => {
  const student = await createStudent();
  const { payment } = await createPaidBooking(student, await createBatch());
  const originalText = await getReceiptText(student, payment);

  await database.updateTable('users').set({ fullName: 'Renamed' }).execute();
  await database.updateTable('institute').set({ name: 'Renamed' }).execute();
  await database.updateTable('courses').set({ name: 'Renamed' }).execute();

  expect(await getReceiptText(student, payment)).toBe(originalText);
});

it('does not exist for an unpaid order', async () => {
  const student = await createStudent();
  const { payment } = await createHold(student, await createBatch());

  expect((await student.api.get(`/payments/${payment.id}/receipt`)).status).toBe(404);
});

it('numbers without gaps through a failure, a rollback and 20 concurrent successes', async () => {
  const students = await createStudents(23);
  const holds = await Promise.all(
    students.map(async (student) => createHold(student, await createBatch())),
  );
  const [succeeded, failed, rolledBack, ...concurrent] = holds.map(
    (hold) => hold.payment.gatewayRef,
  );

  await gateway.completeOrder(succeeded);
  await gateway.completeOrder(failed, 'failure');
  await runWithFailingInserts('receipts', () => gateway.completeOrder(rolledBack));
  await runOverlapping(
    'select from receipt_counters for update',
    concurrent.map((gatewayRef) => () => gateway.completeOrder(gatewayRef)),
  );

  const numbers = (await listRows('receipts')).map((receipt) =>
    Number(receipt.receiptNo.slice(-6)),
  );
  expect(numbers.toSorted((left, right) => left - right)).toEqual(
    Array.from({ length: 21 }, (_, index) => index + 1),
  );
});

it('starts a new series at midnight in India on 1 April', async () => {
  const student = await createStudent();
  for (const now of ['2027-03-31T18:29:00Z', '2027-03-31T18:31:00Z']) {
    clock.freezeAt(now);
    await createPaidBooking(student, await createBatch({ startDate: '2027-05-01' }));
  }

  const { body } = await student.api.get('/receipts');

  expect(body.items.map((payment) => payment.receiptNo)).toEqual([
    'RC/27-28/000001',
    'RC/26-27/000001',
  ]);
});
