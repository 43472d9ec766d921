import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/database/transaction.ts';
import { notifyUsers } from '../../src/modules/notifications/create-notification.ts';
import { sendPushTask } from '../../src/modules/notifications/push.ts';
import { createPaidBooking } from '../support/booking.ts';
import { createBatch, createStudent } from '../support/factories.ts';
import { createStudentWithDevice, insertStudents, listPushes } from '../support/notifications.ts';
import { listNotificationTitles, listRows } from '../support/rows.ts';
import { clock, context, outbox, runJobs } from '../support/test-server.ts';

function sendNotice(userIds, overrides = {}) {
  const content = {
    topic: 'general',
    title: 'Gate closed',
    body: 'Use gate 2.',
    link: '/news',
    ...overrides,
  };
  return runInTransaction(context, (transaction) => notifyUsers(transaction, userIds, content));
}

async function listInbox(student) {
  return (await student.api.get('/notifications').expect(200)).body.items;
}

async function rerunPushJob() {
  const notificationIds = (await listRows('notifications')).map((row) => row.id);
  await sendPushTask.run(context, { notificationIds });
}

describe('inbox', () => {
  it('pages through unread notifications before read ones', async () => {
    const student = await createStudent();
    await sendNotice([student.id], { title: 'Older' });
    await sendNotice([student.id], { title: 'Newer' });
    const [newer] = await listInbox(student);
    await student.api.post(`/notifications/${newer.id}/read`).expect(204);

    const { body: firstPage } = await student.api.get('/notifications?limit=1');
    const { body: secondPage } = await student.api.get(
      `/notifications?cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { title: 'Older' },
      { title: 'Newer' },
    ]);
  });

  it("marks all of one user's notifications read", async () => {
    const [reader, other] = [await createStudent(), await createStudent()];
    await sendNotice([reader.id, other.id]);

    await reader.api.post('/notifications/read').expect(204);

    expect((await reader.api.get('/home')).body.unreadCount).toBe(0);
    expect((await other.api.get('/home')).body.unreadCount).toBe(1);
  });

  it("answers 404 for another user's notification", async () => {
    const [owner, other] = [await createStudent(), await createStudent()];
    await sendNotice([owner.id]);
    const [{ id }] = await listInbox(owner);

    expect((await other.api.post(`/notifications/${id}/read`)).status).toBe(404);
  });

  it('notifies 10,000 users in one call', async () => {
    await sendNotice(await insertStudents(10_000));

    expect(await listRows('notifications')).toHaveLength(10_000);
  });
});

describe('offers', () => {
  it.each([
    { acceptsOffers: true, dob: '2009-02-01', expectedCount: 1 },
    { acceptsOffers: true, dob: '2009-02-02', expectedCount: 0 },
    { acceptsOffers: false, dob: '1996-04-12', expectedCount: 0 },
  ])(
    'sends $expectedCount on 1 Feb 2027 for dob $dob and opt-in $acceptsOffers',
    async ({ expectedCount, ...user }) => {
      const student = await createStudent(user);

      await sendNotice([student.id], { topic: 'offer' });

      expect(await listInbox(student)).toHaveLength(expectedCount);
    },
  );

  it('refuses the opt-in of a minor', async () => {
    const student = await createStudent({ dob: '2010-01-01' });

    const response = await student.api
      .patch('/me/notification-settings')
      .send({ acceptsOffers: true });

    expect(response.body.code).toBe('offers_need_adult');
  });
});

describe('push', () => {
  it('skips a topic that is turned off, which still reaches the inbox', async () => {
    const student = await createStudentWithDevice('phone');
    await student.api
      .patch('/me/notification-settings')
      .send({ notifyTopics: ['result'] })
      .expect(200);

    await sendNotice([student.id], { topic: 'batch' });
    await runJobs();

    expect(listPushes()).toEqual([]);
    expect(await listInbox(student)).toHaveLength(1);
  });

  it('stops after sign-out', async () => {
    const student = await createStudentWithDevice('phone');
    await sendNotice([student.id]);

    await student.api.post('/auth/sign-out').expect(204);
    await runJobs();

    expect(listPushes()).toEqual([]);
  });

  it('follows a token to the account that registered it last', async () => {
    const previousOwner = await createStudentWithDevice('phone');
    const currentOwner = await createStudentWithDevice('phone');

    await sendNotice([previousOwner.id], { title: 'Previous' });
    await sendNotice([currentOwner.id], { title: 'Current' });
    await runJobs();

    expect(listPushes()).toMatchObject([{ to: 'phone', title: 'Current' }]);
  });

  it('is not repeated when its job runs again', async () => {
    await sendNotice([(await createStudentWithDevice('phone')).id]);
    await runJobs();

    await rerunPushJob();

    expect(listPushes()).toHaveLength(1);
  });

  it('is sent by the retry after a failure, with the inbox intact', async () => {
    const student = await createStudentWithDevice('phone');
    context.pushSender = { send: () => Promise.reject(new Error('Vendor unavailable')) };
    await sendNotice([student.id]);
    await expect(runJobs()).rejects.toThrow('Vendor unavailable');

    context.pushSender = outbox.pushSender;
    await rerunPushJob();

    expect(listPushes()).toHaveLength(1);
    expect(await listInbox(student)).toHaveLength(1);
  });
});

describe('balance reminders', () => {
  it.each([
    ['minimum', ['Balance due in 7 days', 'Balance due in 3 days', 'Balance due tomorrow']],
    ['full', []],
  ])('after a %s payment, with two sweeps a day, are %j', async (paymentOption, expectedTitles) => {
    const student = await createStudent();
    await createPaidBooking(student, await createBatch({ startDate: '2027-03-01' }), {
      paymentOption,
    });

    for (let day = 20; day <= 28; day++) {
      clock.freezeAt(`2027-02-${day}T09:00:00+05:30`);
      await runJobs();
      await runJobs();
    }

    expect(await listNotificationTitles(student)).toEqual(['Payment received', ...expectedTitles]);
  });
});
