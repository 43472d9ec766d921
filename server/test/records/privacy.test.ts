import { describe, expect, it } from 'vitest';
import { hashWithKey } from '../../src/hashing.ts';
import { findInvariantViolations } from '../../src/modules/invariants/check-invariants.ts';
import { postWithKey } from '../support/booking.ts';
import { runOverlapping } from '../support/concurrency.ts';
import { completeDeletion, createOpenRefund, requestDeletion } from '../support/deletion.ts';
import { createAdmin, createBatch, createStudent } from '../support/factories.ts';
import { requestCancellation, requestOfficeBooking } from '../support/front-desk.ts';
import { readPdfText } from '../support/pdf.ts';
import {
  attachCertificate,
  buildPdfBytes,
  changeStatus,
  createFinishedBooking,
  listStoredKeys,
  requestUpload,
  uploadDocument,
} from '../support/records.ts';
import { listRows } from '../support/rows.ts';
import { receiveCode, signUp } from '../support/sign-in.ts';
import { context, runJobs } from '../support/test-server.ts';
import { findTraces } from '../support/traces.ts';

const IDENTITY = {
  fullName: 'Ishaan Thottathil',
  email: 'ishaan.t@example.com',
  mobile: '+919876501234',
  indosNo: '19ZZ4321',
  cdcNo: 'KOL 778899',
};

async function eraseUser(admin, user) {
  await requestDeletion(user);
  await completeDeletion(admin, user).expect(204);
  await runJobs();
}

/** Puts the student's identity everywhere that the product lets it go. */
async function createOfficeNotes(admin, student) {
  const reason = `Asked for by ${IDENTITY.fullName}`;
  const { body: enrolment } = await requestOfficeBooking(admin, student, await createBatch(), {
    concession: 100_000,
    concessionReason: reason,
    expectedNetFee: 900_000,
    payment: { amount: 900_000, method: 'upi', reference: '9876501234@upi' },
  }).expect(200);
  await admin.api
    .post(`/admin/payments/${enrolment.latestPayment.id}/void`)
    .send({ reason })
    .expect(204);
  await requestCancellation(admin, enrolment, { waiverReason: reason });
}

async function createStudentWithRecords() {
  const booking = await createFinishedBooking({ studentFields: IDENTITY });
  const { admin, student, enrolment } = booking;
  const content = buildPdfBytes({ text: IDENTITY.fullName });
  const document = await uploadDocument(student, { content });
  await admin.api
    .post(`/admin/documents/${document.id}/reject`)
    .send({ reason: `Not ${IDENTITY.fullName}` })
    .expect(204);
  await changeStatus(admin, enrolment, 'issued').expect(204);
  await attachCertificate(admin, enrolment, content).expect(204);
  const refund = await createOpenRefund(student);
  await postWithKey(admin, `/admin/refunds/${refund.id}/manual-payout`, {
    method: 'upi',
    reference: '9876501234@upi',
  }).expect(200);
  await createOfficeNotes(admin, student);
  await receiveCode(IDENTITY.email);
  await receiveCode(IDENTITY.mobile);
  return booking;
}

describe('erasure', () => {
  it('leaves no trace in any text or JSON column, or any stored file', async () => {
    const { admin, student } = await createStudentWithRecords();
    const contactHashes = [IDENTITY.email, IDENTITY.mobile].map((contact) =>
      hashWithKey(context.config.secretKey, contact),
    );
    const terms = [
      'Ishaan',
      'Thottathil',
      '9876501234',
      '19ZZ4321',
      'KOL 778899',
      'DGS-4417',
      ...contactHashes,
    ];
    expect(await findTraces(terms)).toEqual(
      expect.arrayContaining([
        'credentials.holder_name',
        'rate_limits.key',
        'refunds.reference',
        'stored file',
      ]),
    );

    await eraseUser(admin, student);

    expect(await findTraces(terms)).toEqual([]);
  });

  it('changes nothing in the books but typed references', async () => {
    const { admin, student } = await createStudentWithRecords();
    const payments = await listRows('payments');

    await eraseUser(admin, student);

    expect(await listRows('payments')).toEqual(
      payments.map((payment) => ({ ...payment, reference: null })),
    );
    expect(await findInvariantViolations(context)).toEqual([]);
  });

  it('renders a receipt with its number and amount, but not the name', async () => {
    const { admin, student, payment } = await createFinishedBooking();

    await eraseUser(admin, student);

    const response = await admin.api.get(`/payments/${payment.id}/receipt`);
    expect(await readPdfText(response.body)).toMatch(
      /RC\/26-27\/000001 ₹10,000.*Name removed on request/,
    );
  });

  it("leaves another student's records alone", async () => {
    const { admin } = await createStudentWithRecords();
    const terms = [...Object.values(IDENTITY), '9876501234', 'DGS-4417'];
    const traces = await findTraces(terms);

    await eraseUser(admin, await createStudent());

    expect(await findTraces(terms)).toEqual(traces);
  });

  it('ends the sessions', async () => {
    const student = await createStudent();

    await eraseUser(await createAdmin(), student);

    expect((await student.api.get('/me')).status).toBe(401);
  });

  it('lets the same email address start a new account', async () => {
    const student = await createStudent({ coinBalance: 100 });
    await eraseUser(await createAdmin(), student);

    const { body } = await signUp(student.email);

    expect(body.user.id).not.toBe(student.id);
    expect(body.user.coinBalance).toBe(0);
  });

  it('keeps no file from an upload that overlaps it', async () => {
    const [admin, student] = [await createAdmin(), await createStudent()];
    await requestDeletion(student);

    await runOverlapping(`select from users where id = '${student.id}' for update`, [
      () => completeDeletion(admin, student).expect(204),
      () => requestUpload(student),
    ]);
    await runJobs();

    expect(await listStoredKeys()).toEqual([]);
  });
});

describe('the data download', () => {
  it("holds the user's records", async () => {
    const { student } = await createStudentWithRecords();

    const response = await student.api.get('/me/data').expect(200);

    expect(response.body).toMatchObject({
      profile: IDENTITY,
      documents: [{ type: 'passport', status: 'rejected' }],
      certificates: [{ certNo: 'DGS-4417' }],
      refunds: [{ amount: 1_000_000 }],
    });
  });

  it('holds no secret or storage key', async () => {
    const { student } = await createStudentWithRecords();

    const response = await student.api.get('/me/data').expect(200);

    expect(response.text).not.toMatch(/token|fileKey/i);
  });

  it("holds none of another user's records", async () => {
    const { student, enrolment } = await createStudentWithRecords();

    const response = await (await createStudent()).api.get('/me/data').expect(200);

    expect(response.text).not.toMatch(new RegExp(`${student.id}|${enrolment.id}|9876501234`));
  });
});
