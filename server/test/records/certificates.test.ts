import { describe, expect, it } from 'vitest';
import { createHold, createPaidBooking } from '../support/booking.ts';
import { runOverlapping } from '../support/concurrency.ts';
import { createAdmin, createBatch, createFaculty, createStudent } from '../support/factories.ts';
import { createCashBooking, requestCancellation, requestVoid } from '../support/front-desk.ts';
import {
  attachCertificate,
  changeStatus,
  createFinishedBooking,
  createIssuedCertificate,
  requestPdf,
} from '../support/records.ts';
import { listNotificationTitles, listRows } from '../support/rows.ts';
import { clock } from '../support/test-server.ts';

async function listCertificates(student) {
  const response = await student.api.get('/certificates').expect(200);
  return response.body.items;
}

function advanceBatch(user, batch, status) {
  return user.api.post(`/admin/batches/${batch.id}/certificates/advance`).send({ status });
}

describe('status', () => {
  it('is awaiting completion for a taken seat, and absent for a hold', async () => {
    const student = await createStudent();
    const { enrolment } = await createPaidBooking(student, await createBatch());
    await createHold(student, await createBatch());

    expect(await listCertificates(student)).toMatchObject([
      { enrolmentId: enrolment.id, status: 'awaiting_completion', pdfPath: null },
    ]);
  });

  it.each(['issued', 'collected'])(
    'acceptance check 10: a balance blocks %s before any other rule',
    async (status) => {
      const { enrolment } = await createPaidBooking(await createStudent(), await createBatch(), {
        paymentOption: 'minimum',
      });

      const response = await changeStatus(await createAdmin(), enrolment, status).expect(422);

      expect(response.body.message).toBe('Fee balance outstanding');
    },
  );

  it('cannot be issued before the last day of the course', async () => {
    const { enrolment } = await createPaidBooking(
      await createStudent(),
      await createBatch({ endDate: '2027-03-05' }),
    );

    const response = await changeStatus(await createAdmin(), enrolment, 'issued');

    expect(response.body.message).toBe('The course does not end until 5 Mar 2027');
  });

  it('cannot be collected before it is issued', async () => {
    const { admin, enrolment } = await createFinishedBooking();

    const response = await changeStatus(admin, enrolment, 'collected');

    expect(response.body.code).toBe('certificate_not_issued');
  });

  it('keeps the number and issue date when it is collected', async () => {
    const { admin, student, enrolment, credential } = await createIssuedCertificate();
    clock.advanceSeconds(86_400);

    await changeStatus(admin, enrolment, 'collected').expect(204);

    expect(await listCertificates(student)).toMatchObject([
      {
        certNo: credential.number,
        issuedAt: '2027-02-07T04:30:00.000Z',
        collectedAt: '2027-02-08T04:30:00.000Z',
      },
    ]);
  });

  it('notifies the student when it is issued', async () => {
    const { student } = await createIssuedCertificate();

    expect(await listNotificationTitles(student)).toContain('Your BST certificate is ready');
  });

  it('generates one certificate for two concurrent requests', async () => {
    const { admin, enrolment } = await createFinishedBooking();
    const issueCertificate = () => changeStatus(admin, enrolment, 'issued').expect(204);

    await runOverlapping('lock table credentials', [issueCertificate, issueCertificate]);

    expect(await listRows('credentials')).toHaveLength(1);
  });
});

describe('a whole batch', () => {
  it('reports who was skipped and why', async () => {
    const batch = await createBatch({ startDate: '2027-02-02' });
    await createPaidBooking(await createStudent(), batch);
    await createPaidBooking(await createStudent({ fullName: 'Tenzin' }), batch, {
      paymentOption: 'minimum',
    });
    clock.freezeAt('2027-02-07T10:00:00+05:30');

    const response = await advanceBatch(await createAdmin(), batch, 'issued');

    expect(response.body).toMatchObject({
      changedCount: 1,
      skipped: [{ studentName: 'Tenzin', reason: 'Fee balance outstanding' }],
    });
  });

  it('never moves a certificate back', async () => {
    const { admin, batch } = await createIssuedCertificate();

    const response = await advanceBatch(admin, batch, 'in_preparation');

    expect(response.body.skipped).toMatchObject([{ reason: 'Already issued' }]);
  });

  it.each([
    [{ search: 'safety' }, [{ courseCode: 'BST', seatsTaken: 1, issuedCount: 1 }]],
    [{ search: '%' }, []],
    [{ period: 'upcoming' }, []],
  ])('is filtered by %o', async (query, expectedItems) => {
    const { admin } = await createIssuedCertificate();

    const response = await admin.api.get('/admin/certificate-batches').query(query);

    expect(response.body.items).toMatchObject(expectedItems);
  });

  it('is paged by student name', async () => {
    const [admin, batch] = [await createAdmin(), await createBatch()];
    for (const fullName of ['Tenzin', 'Arjun Nair']) {
      await createPaidBooking(await createStudent({ fullName }), batch);
    }
    const path = `/admin/batches/${batch.id}/certificates`;
    const firstPage = await admin.api.get(path).query({ limit: 1 });

    const secondPage = await admin.api.get(path).query({ cursor: firstPage.body.nextCursor });

    expect(secondPage.body.items).toMatchObject([{ studentName: 'Tenzin' }]);
  });
});

it.each([
  ['another student', createStudent],
  ['faculty', createFaculty],
])('lets %s neither read nor change a certificate', async (_name, createUser) => {
  const { batch, enrolment } = await createIssuedCertificate();
  const user = await createUser();

  await requestPdf(user, enrolment).expect(404);
  await user.api.get(`/admin/batches/${batch.id}/certificates`).expect(403);
  await changeStatus(user, enrolment, 'collected').expect(403);
  await advanceBatch(user, batch, 'collected').expect(403);
  await attachCertificate(user, enrolment).expect(403);

  expect(await listRows('certificates')).toMatchObject([{ status: 'issued', fileKey: null }]);
});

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
