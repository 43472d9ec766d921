import { beforeEach, describe, expect, it } from 'vitest';
import { listMissingDocumentLabels } from '../../src/modules/documents/checklist.ts';
import { createPaidBooking } from '../support/booking.ts';
import { countStatuses, runOverlapping } from '../support/concurrency.ts';
import {
  createAdmin,
  createBatch,
  createCourse,
  createFaculty,
  createStudent,
} from '../support/factories.ts';
import {
  changeStatus,
  createFinishedBooking,
  listStoredKeys,
  requestUpload,
  uploadDocument,
} from '../support/records.ts';
import { getRow, listRows } from '../support/rows.ts';
import { clock, context, runJobs } from '../support/test-server.ts';

let student;
let admin;

beforeEach(async () => {
  [student, admin] = await Promise.all([createStudent(), createAdmin()]);
});

function approveDocument(document, user = admin) {
  return user.api.post(`/admin/documents/${document.id}/approve`);
}

function rejectDocument(document, reason, user = admin) {
  return user.api.post(`/admin/documents/${document.id}/reject`).send({ reason });
}

async function getChecklist() {
  const response = await student.api.get('/documents').expect(200);
  return response.body.items;
}

async function getPassportItem() {
  return (await getChecklist()).find((item) => item.type === 'passport');
}

async function createBatchRequiring(requiredDocTypes) {
  return createBatch({ courseId: (await createCourse({ requiredDocTypes })).id });
}

describe('the checklist', () => {
  it('requires the union of what the active enrolments need', async () => {
    await createPaidBooking(student, await createBatchRequiring(['passport', 'coc']));
    await createPaidBooking(student, await createBatchRequiring(['passport', 'bst_certificate']));

    const requiredItems = (await getChecklist()).filter((item) => item.isRequired);

    expect(requiredItems.map((item) => item.type)).toEqual(['passport', 'coc', 'bst_certificate']);
  });

  it('does not ask for a certificate that the institute issued', async () => {
    const booking = await createFinishedBooking();
    student = booking.student;
    await changeStatus(admin, booking.enrolment, 'issued').expect(204);

    await createPaidBooking(student, await createBatchRequiring(['bst_certificate']));

    const { courseId } = await createBatchRequiring(['bst_certificate']);
    const labels = await listMissingDocumentLabels(context, [student.id], courseId);
    expect(labels.get(student.id)).toEqual([]);
    expect((await getChecklist()).filter((item) => item.isRequired)).toEqual([]);
  });

  it('puts a rejected type first', async () => {
    await rejectDocument(await uploadDocument(student, { type: 'sid' }), 'Blurred').expect(204);

    expect((await getChecklist())[0].type).toBe('sid');
  });

  it('shows a rejected page although another page is approved', async () => {
    const [frontPage, backPage] = [await uploadDocument(student), await uploadDocument(student)];
    clock.advanceSeconds(60);

    await rejectDocument(frontPage, 'Blurred').expect(204);
    await approveDocument(backPage).expect(204);

    expect(await getPassportItem()).toMatchObject({ status: 'rejected', rejectReason: 'Blurred' });
  });

  it('clears a rejection when a file is uploaded after it', async () => {
    await rejectDocument(await uploadDocument(student), 'Blurred').expect(204);

    await uploadDocument(student);

    expect(await getPassportItem()).toMatchObject({ status: 'pending', rejectReason: null });
  });

  it.each([
    ['2027-02-10T23:59:00+05:30', 'approved'],
    ['2027-02-11T00:00:00+05:30', 'expired'],
  ])('at %s shows a document valid until 10 February as %s', async (time, status) => {
    await approveDocument(await uploadDocument(student, { expiresOn: '2027-02-10' })).expect(204);

    clock.freezeAt(time);

    expect((await getPassportItem()).status).toBe(status);
  });

  it('refuses an expiry date in the past', async () => {
    const response = await requestUpload(student, { expiresOn: '2027-01-31' });

    expect(response.body.code).toBe('document_expired');
  });

  it('lists the missing documents of several users', async () => {
    const { courseId } = await createBatchRequiring(['passport']);
    await uploadDocument(student, { type: 'passport' });

    const labels = await listMissingDocumentLabels(context, [student.id, admin.id], courseId);

    expect(Object.fromEntries(labels)).toEqual({ [student.id]: [], [admin.id]: ['Passport'] });
  });

  it('warns at checkout about documents that are still to upload', async () => {
    const batch = await createBatchRequiring(['passport', 'medical_certificate']);
    await uploadDocument(student, { type: 'passport' });

    const response = await student.api.get(`/batches/${batch.id}/quote`);

    expect(response.body.warnings).toEqual([
      'After booking, upload these in your Profile: Medical certificate.',
    ]);
  });
});

describe('review', () => {
  it('queues pending documents oldest first', async () => {
    await uploadDocument(student, { type: 'cdc' });
    clock.advanceSeconds(2 * 86_400);
    await uploadDocument(student, { type: 'photo' });
    await approveDocument(await uploadDocument(student, { type: 'sid' }));

    const response = await admin.api.get('/admin/documents');

    expect(response.body.items).toMatchObject([
      { type: 'cdc', daysWaiting: 2 },
      { type: 'photo', daysWaiting: 0 },
    ]);
  });

  it('requires a reason to reject', async () => {
    const response = await rejectDocument(await uploadDocument(student), '  ');

    expect(response.body.fieldErrors).toEqual({ reason: 'Fill this in' });
  });

  it('notifies the student of the reason', async () => {
    await rejectDocument(await uploadDocument(student), 'Blurred');

    expect(await listRows('notifications', { userId: student.id })).toMatchObject([
      { title: 'Passport rejected', body: 'Blurred', link: '/profile?section=documents' },
    ]);
  });

  it('accepts one of two concurrent decisions', async () => {
    const document = await uploadDocument(student);

    const responses = await runOverlapping('select from documents for update', [
      () => approveDocument(document),
      () => rejectDocument(document, 'Blurred'),
    ]);

    expect(countStatuses(responses)).toEqual({ 204: 1, 422: 1 });
  });
});

describe('deletion', () => {
  it('removes the file of a rejected document', async () => {
    const document = await uploadDocument(student);
    await rejectDocument(document, 'Blurred');

    await student.api.delete(`/documents/${document.id}`).expect(204);
    await runJobs();

    expect(await listStoredKeys()).toEqual([]);
  });

  it('is refused for an approved document', async () => {
    const document = await uploadDocument(student);
    await approveDocument(document);

    const response = await student.api.delete(`/documents/${document.id}`);

    expect(response.body.code).toBe('document_approved');
  });
});

describe('access', () => {
  it('streams the file to an admin, marked as not to be cached', async () => {
    const document = await uploadDocument(student);

    const response = await admin.api.get(document.filePath).expect(200);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it.each([
    ['another student', createStudent],
    ['faculty', createFaculty],
  ])('lets %s neither read nor change a document', async (_name, createUser) => {
    const [document, user] = [await uploadDocument(student), await createUser()];

    await user.api.get(document.filePath).expect(404);
    await user.api.delete(`/documents/${document.id}`).expect(404);
    await user.api.get(`/admin/documents/${document.id}`).expect(403);
    await approveDocument(document, user).expect(403);
    await rejectDocument(document, 'Blurred', user).expect(403);

    expect((await getRow('documents', document.id)).status).toBe('pending');
  });
});
