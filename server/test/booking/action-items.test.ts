import { describe, expect, it } from 'vitest';
import { createHold, createPaidBooking } from '../support/booking.ts';
import { createAdmin, createBatch, createStudent } from '../support/factories.ts';
import { createCashBooking, joinWaitlist } from '../support/front-desk.ts';
import { uploadDocument } from '../support/records.ts';
import { clock, context } from '../support/test-server.ts';

async function listActionLabels(student) {
  const { body } = await student.api.get('/home');
  return body.actionItems.map((item) => item.badge.label);
}

describe("a student's action items", () => {
  it.each([
    [14, 1],
    [15, 0],
  ])('after %i minutes include %i holds', async (minutes, expectedCount) => {
    const student = await createStudent();
    await createHold(student, await createBatch());

    clock.advanceSeconds(minutes * 60);

    expect((await student.api.get('/home')).body.actionItems).toHaveLength(expectedCount);
  });

  it.each([
    { today: '2027-02-28', label: 'Balance due', overdueBalanceCount: 0 },
    { today: '2027-03-01', label: 'Overdue', overdueBalanceCount: 1 },
  ])(
    "show $label on $today, in step with the office's count",
    async ({ today, label, overdueBalanceCount }) => {
      const student = await createStudent();
      await createPaidBooking(student, await createBatch({ startDate: '2027-03-01' }), {
        paymentOption: 'minimum',
      });

      clock.freezeAt(`${today}T00:00:00+05:30`);

      expect((await student.api.get('/home')).body.actionItems).toMatchObject([
        { badge: { label } },
      ]);
      const admin = await createAdmin();
      expect((await admin.api.get('/admin/home')).body).toMatchObject({ overdueBalanceCount });
    },
  );

  it('show the offer that a larger capacity makes to the waitlist', async () => {
    const [admin, student, batch] = await Promise.all([
      createAdmin(),
      createStudent(),
      createBatch({ capacity: 1 }),
    ]);
    await createHold(await createStudent(), batch);
    await joinWaitlist(student, batch);

    await admin.api
      .put(`/admin/batches/${batch.id}`)
      .send({ ...batch, capacity: 2, facultyIds: [] });

    expect(await listActionLabels(student)).toEqual(['Seat offered']);
  });

  it('show a cancelled batch', async () => {
    const [admin, student, batch] = await Promise.all([
      createAdmin(),
      createStudent(),
      createBatch(),
    ]);
    await createPaidBooking(student, batch, { paymentOption: 'minimum' });

    await admin.api.post(`/admin/batches/${batch.id}/cancellation`);

    expect(await listActionLabels(student)).toEqual(['Batch cancelled']);
  });

  it('show a rejected document', async () => {
    const [admin, student] = await Promise.all([createAdmin(), createStudent()]);
    const document = await uploadDocument(student);

    await admin.api.post(`/admin/documents/${document.id}/reject`).send({ reason: 'Blurred' });

    expect(await listActionLabels(student)).toEqual(['Rejected']);
  });

  it('offer no online payment when there is no gateway', async () => {
    const student = await createStudent();
    await createCashBooking(await createAdmin(), student, await createBatch(), 300_000);
    context.paymentGateway = undefined;

    expect((await student.api.get('/home')).body.actionItems).toMatchObject([
      { buttonLabel: 'How to pay' },
    ]);
  });
});
