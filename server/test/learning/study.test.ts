import { readdir } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { renderPdf } from '../../src/pdf/document.ts';
import { downloadFile, getBody } from '../support/assessments.ts';
import { createHold, createPaidBooking } from '../support/booking.ts';
import { createAdmin, createBatch, createStudent } from '../support/factories.ts';
import { readPdfText } from '../support/pdf.ts';
import { runJobs, storageDirectory } from '../support/test-server.ts';

const FIELDS = { subject: 'Navigation', topic: 'Lights', kind: 'note', title: 'Sidelights' };

function createPdf(text) {
  return renderPdf({ title: text }, (document) => document.text(text));
}

async function createStudyItem(overrides = {}) {
  const admin = await createAdmin();
  const pdf = await createPdf('First edition');
  const { body: item } = await admin.api
    .post('/admin/study-items')
    .field({ ...FIELDS, ...overrides })
    .attach('file', pdf, 'note.pdf')
    .expect(200);
  return { admin, item };
}

it('lets any student read an open item', async () => {
  const { item } = await createStudyItem();

  expect(await readPdfText(await downloadFile(await createStudent(), item.pdfPath))).toBe(
    'First edition',
  );
});

it.each([
  [
    'a booking of another course',
    403,
    async (student) => createPaidBooking(student, await createBatch()),
  ],
  ['a hold', 403, createHold],
  ['a paid booking', 200, createPaidBooking],
])('answers a student with %s with %i for an enrolled-only file', async (_, status, bookSeat) => {
  const [student, batch] = [await createStudent(), await createBatch()];
  const { item } = await createStudyItem({ enrolledOnlyCourseId: batch.courseId });
  await bookSeat(student, batch);

  await student.api.get(item.pdfPath).expect(status);
  expect((await getBody(student, '/study-items')).items).toMatchObject([
    { isLocked: status === 403 },
  ]);
});

it('serves a replaced PDF from a new path and removes the old file', async () => {
  const { admin, item } = await createStudyItem();
  const pdf = await createPdf('Second edition');

  const { body } = await admin.api
    .put(`/admin/study-items/${item.id}/file`)
    .attach('file', pdf, 'note.pdf');
  await runJobs();

  expect(body.pdfPath).not.toBe(item.pdfPath);
  expect(await readPdfText(await downloadFile(admin, body.pdfPath))).toBe('Second edition');
  expect(await readdir(storageDirectory)).toHaveLength(1);
});

it('opens an item to everyone when its course is cleared', async () => {
  const { admin, item } = await createStudyItem({
    enrolledOnlyCourseId: (await createBatch()).courseId,
  });

  await admin.api.put(`/admin/study-items/${item.id}`).send(FIELDS).expect(200);

  await (await createStudent()).api.get(item.pdfPath).expect(200);
});

it('files an item under the existing spelling of its subject and topic', async () => {
  await createStudyItem();

  const { item } = await createStudyItem({ subject: ' navigation', topic: 'LIGHTS' });

  expect(item).toMatchObject({ subject: 'Navigation', topic: 'Lights' });
});

it('removes the file of a deleted item', async () => {
  const { admin, item } = await createStudyItem();

  await admin.api.delete(`/admin/study-items/${item.id}`).expect(204);
  await runJobs();

  expect(await readdir(storageDirectory)).toEqual([]);
});

it('refuses a ZIP named as a PDF', async () => {
  const admin = await createAdmin();
  const zip = Buffer.from('PK\x05\x06'.padEnd(22, '\0'));

  await admin.api
    .post('/admin/study-items')
    .field(FIELDS)
    .attach('file', zip, 'note.pdf')
    .expect(415);
});
