import { expect, it } from 'vitest';
import { createPaidBooking } from '../support/booking.ts';
import { createBatch, createCourse } from '../support/factories.ts';
import { changeStatus, createFinishedBooking } from '../support/records.ts';
import { listRows } from '../support/rows.ts';
import { clock, database, runJobs } from '../support/test-server.ts';

/** Its last valid day is 5 February 2032. */
async function createRenewableCertificate() {
  const { admin, student, course, enrolment } = await createFinishedBooking();
  const refresher = await createCourse();
  await database
    .insertInto('courseRelations')
    .values({ courseId: course.id, kind: 'refresher', relatedCourseId: refresher.id })
    .execute();
  await changeStatus(admin, enrolment, 'issued').expect(204);
  return { student, refresher };
}

async function listRemindersSentBy(date) {
  clock.freezeAt(`${date}T09:00:00+05:30`);
  await runJobs();
  return listRows('notifications', { title: 'Renew your BST certificate' });
}

it('counts the validity from the end of the course', async () => {
  const { student } = await createRenewableCertificate();

  const response = await student.api.get('/certificates');

  expect(response.body.items).toMatchObject([
    { endDate: '2027-02-06', expiresOn: '2032-02-05', validity: 'valid' },
  ]);
});

it('reminds once each at 12, 6 and 3 months', async () => {
  await createRenewableCertificate();
  const dates = [
    '2031-02-04',
    '2031-02-05',
    '2031-08-04',
    '2031-08-05',
    '2031-11-05',
    '2032-03-01',
  ];

  const reminderCounts = [];
  for (const date of dates) {
    reminderCounts.push((await listRemindersSentBy(date)).length);
  }

  expect(reminderCounts).toEqual([0, 1, 1, 2, 3, 3]);
});

it('links the reminder to the refresher course', async () => {
  const { refresher } = await createRenewableCertificate();

  expect(await listRemindersSentBy('2031-02-05')).toMatchObject([
    { link: `/courses/${refresher.id}` },
  ]);
});

it('does not remind a student who has booked the refresher', async () => {
  const { student, refresher } = await createRenewableCertificate();

  await createPaidBooking(student, await createBatch({ courseId: refresher.id }));

  expect(await listRemindersSentBy('2031-02-05')).toEqual([]);
});
