import { describe, expect, it } from 'vitest';
import { changeStatus } from '../support/records.ts';
import { createHold, createPaidBooking } from '../support/booking.ts';
import { uploadDocument } from '../support/records.ts';
import { createAdmin, createBatch, createCourse, createStudent } from '../support/factories.ts';
import {
  createCashBooking,
  joinWaitlist,
  requestCancellation,
  requestVoid,
} from '../support/front-desk.ts';

async function listActionLabels(student) {
  const { body } = await student.api.get('/home');
  return body.actionItems.map((item) => item.badge.label);
}

describe('an issued certificate', () => {
  it.each([
    ['void', (admin, enrolment) => requestVoid(admin, enrolment.latestPayment)],
    ['cancellation', requestCancellation],
  ])('blocks a %s', async (_name, requestChange) => {
    const admin = await createAdmin();
    const enrolment = await createCashBooking(
      admin,
      await createStudent(),
      await createBatch({ startDate: '2027-01-04' }),
    );
    await changeStatus(admin, enrolment, 'issued').expect(204);

    expect((await requestChange(admin, enrolment)).body.code).toBe('certificate_issued');
  });
});

it('flags missing documents on the roster', async () => {
  const [admin, course] = await Promise.all([
    createAdmin(),
    createCourse({ requiredDocTypes: ['passport'] }),
  ]);
  const batch = await createBatch({ courseId: course.id });
  await createPaidBooking(await createStudent(), batch);

  expect((await admin.api.get(`/admin/batches/${batch.id}/roster`)).body.entries).toMatchObject([
    { missingDocuments: ['Passport'] },
  ]);
});

it('counts pending documents on the Admin home', async () => {
  const admin = await createAdmin();
  await uploadDocument(await createStudent());

  expect((await admin.api.get('/admin/home')).body.documentCount).toBe(1);
});

describe("Home's action card", () => {
  it('shows the offer that a larger capacity makes to the waitlist', async () => {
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

  it('shows a cancelled batch', async () => {
    const [admin, student, batch] = await Promise.all([
      createAdmin(),
      createStudent(),
      createBatch(),
    ]);
    await createPaidBooking(student, batch, { paymentOption: 'minimum' });

    await admin.api.post(`/admin/batches/${batch.id}/cancellation`);

    expect(await listActionLabels(student)).toEqual(['Batch cancelled']);
  });

  it('shows a rejected document', async () => {
    const [admin, student] = await Promise.all([createAdmin(), createStudent()]);
    const document = await uploadDocument(student);

    await admin.api.post(`/admin/documents/${document.id}/reject`).send({ reason: 'Blurred' });

    expect(await listActionLabels(student)).toEqual(['Rejected']);
  });
});
