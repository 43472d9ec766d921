import { getDocumentProxy } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { readPdfText } from '../support/pdf.ts';
import {
  attachCertificate,
  buildPdfBytes,
  changeStatus,
  createFinishedBooking,
  createIssuedCertificate,
  listStoredKeys,
  requestPdf,
} from '../support/records.ts';
import { listRows } from '../support/rows.ts';
import { api, database, runJobs } from '../support/test-server.ts';

describe('the PDF', () => {
  it('is generated with the holder, course and dates', async () => {
    const { student, enrolment } = await createIssuedCertificate({
      studentFields: { fullName: "Zoë D'Souza" },
    });

    const response = await requestPdf(student, enrolment);

    expect(await readPdfText(response.body)).toContain(
      "Zoë D'Souza has completed the course Basic Safety Training 2 Feb 2027 to 6 Feb 2027",
    );
  });

  it('fits the longest names on one page', async () => {
    await database
      .updateTable('institute')
      .set({ name: 'Maritime '.repeat(13) })
      .execute();
    const { student, enrolment } = await createIssuedCertificate({
      studentFields: { fullName: 'MOHAMMED '.repeat(11) },
      courseFields: { name: 'WATCHKEEPING '.repeat(15) },
    });

    const response = await requestPdf(student, enrolment);

    expect((await getDocumentProxy(new Uint8Array(response.body))).numPages).toBe(1);
  });

  it('is the attached file once there is one', async () => {
    const { admin, student, enrolment } = await createIssuedCertificate();
    const content = buildPdfBytes({ text: 'official' });

    await attachCertificate(admin, enrolment, content).expect(204);

    expect((await requestPdf(student, enrolment)).body).toEqual(content);
  });

  it('leaves storage when another attachment replaces it', async () => {
    const { admin, enrolment } = await createFinishedBooking();
    await attachCertificate(admin, enrolment).expect(204);

    await attachCertificate(admin, enrolment).expect(204);
    await runJobs();

    const [certificate] = await listRows('certificates');
    expect(await listStoredKeys()).toEqual([certificate.fileKey]);
  });

  it('is not attached or stored while there is a balance', async () => {
    const { admin, enrolment } = await createFinishedBooking({ paymentOption: 'minimum' });

    await attachCertificate(admin, enrolment).expect(422);

    expect(await listStoredKeys()).toEqual([]);
  });

  it('is gone, with its verification page, after a withdrawal', async () => {
    const { admin, student, enrolment, credential } = await createIssuedCertificate();

    await changeStatus(admin, enrolment, 'in_preparation').expect(204);

    expect((await requestPdf(student, enrolment)).status).toBe(404);
    expect((await api.get(`/verify/${credential.verificationToken}`)).status).toBe(404);
  });
});

it('verifies the holder, course, dates and number as text, and nothing else', async () => {
  const { credential } = await createIssuedCertificate({ courseFields: { name: '<b>Safety' } });

  const response = await api.get(`/verify/${credential.verificationToken}`).expect(200);

  const values = [...response.text.matchAll(/<dd>(.*)<\/dd>/g)].map((match) => match[1]);
  expect(values).toEqual([
    'Arjun Nair',
    '&lt;b&gt;Safety',
    '2 Feb 2027 to 6 Feb 2027',
    credential.number,
  ]);
});
