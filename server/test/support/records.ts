import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { createPaidBooking } from './booking.ts';
import { createAdmin, createBatch, createCourse, createStudent } from './factories.ts';
import { listRows } from './rows.ts';
import { clock, storageDirectory } from './test-server.ts';

/** Has a PDF's header and trailer around `text`, and is padded to `byteCount`. */
export function buildPdfBytes({ byteCount = 1000, text = '' } = {}) {
  const trailer = '\n%%EOF\n';
  return Buffer.from(`%PDF-1.4\n${text}`.padEnd(byteCount - trailer.length) + trailer);
}

export async function listStoredKeys() {
  return existsSync(storageDirectory) ? readdir(storageDirectory) : [];
}

export function requestUpload(
  student,
  { content = buildPdfBytes({ text: randomUUID() }), fileName = 'scan.pdf', ...fields } = {},
) {
  return student.api
    .post('/documents')
    .field({ type: 'passport', ...fields })
    .attach('file', content, fileName);
}

export async function uploadDocument(student, options) {
  const response = await requestUpload(student, options).expect(200);
  return response.body;
}

export function changeStatus(admin, enrolment, status) {
  return admin.api.put(`/admin/certificates/${enrolment.id}/status`).send({ status });
}

export function attachCertificate(admin, enrolment, content = buildPdfBytes()) {
  return admin.api
    .post(`/admin/certificates/${enrolment.id}/pdf`)
    .field('certNo', 'DGS-4417')
    .attach('file', content, 'official.pdf');
}

/** Books a BST batch of 2 to 6 February 2027, and moves the clock to the day after it. */
export async function createFinishedBooking({
  paymentOption = 'full',
  studentFields = {},
  courseFields = {},
} = {}) {
  const student = await createStudent(studentFields);
  const course = await createCourse({
    code: 'BST',
    name: 'Basic Safety Training',
    validityYears: 5,
    ...courseFields,
  });
  const batch = await createBatch({ courseId: course.id, startDate: '2027-02-02' });
  const booking = await createPaidBooking(student, batch, { paymentOption });
  clock.freezeAt('2027-02-07T10:00:00+05:30');
  return { ...booking, student, course, batch, admin: await createAdmin() };
}

export async function createIssuedCertificate(options) {
  const booking = await createFinishedBooking(options);
  await changeStatus(booking.admin, booking.enrolment, 'issued').expect(204);
  const [credential] = await listRows('credentials');
  return { ...booking, credential };
}

export function requestPdf(user, enrolment) {
  return user.api.get(`/certificates/${enrolment.id}/pdf`);
}
