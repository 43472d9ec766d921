import { expect, it } from 'vitest';
import { deliverBroadcastTask } from '../../src/modules/broadcasts/deliver-broadcast.ts';
import { createHold, createPaidBooking, postWithKey } from '../support/booking.ts';
import { runWithFailingInserts } from '../support/concurrency.ts';
import { createAdmin, createBatch, createCourse, createStudent } from '../support/factories.ts';
import { createStudentWithDevice, insertStudents, listPushes } from '../support/notifications.ts';
import { listNotificationTitles, listRows } from '../support/rows.ts';
import { context, runJobs } from '../support/test-server.ts';

const MESSAGE = { topic: 'general', title: 'Gate closed', body: 'Use gate 2.', audience: 'all' };

async function sendBroadcast(overrides = {}) {
  return postWithKey(await createAdmin(), '/admin/broadcasts', { ...MESSAGE, ...overrides });
}

it("acceptance check 11: a batch notification pushes the course link to a follower's device", async () => {
  const { courseId } = await createBatch();
  const follower = await createStudentWithDevice('follower-phone');
  await follower.api.put(`/courses/${courseId}/follow`).expect(204);
  await createStudentWithDevice('other-phone');

  await sendBroadcast({ topic: 'batch', audience: 'course', courseId });
  await runJobs();

  expect(listPushes()).toMatchObject([{ to: 'follower-phone', link: `/courses/${courseId}` }]);
});

it('reaches only the enrolled students of a batch', async () => {
  const [batch, enrolled] = [await createBatch(), await createStudent()];
  await createPaidBooking(enrolled, batch);
  await createHold(await createStudent(), batch);

  await sendBroadcast({ audience: 'batch', batchId: batch.id });
  await runJobs();

  expect(await listRows('notifications', { title: 'Gate closed' })).toMatchObject([
    { userId: enrolled.id },
  ]);
});

it("counts only opted-in users in an offer's preview", async () => {
  const admin = await createAdmin();
  await createStudent({ acceptsOffers: true });

  const response = await admin.api
    .post('/admin/broadcasts/preview')
    .send({ ...MESSAGE, topic: 'offer' });

  expect(response.body).toEqual({ recipientCount: 1 });
});

it.each([
  ['course', 'courseId'],
  ['batch', 'batchId'],
])('refuses the %s audience without its id', async (audience, field) => {
  expect((await sendBroadcast({ audience })).body.fieldErrors).toHaveProperty(field);
});

it('refuses an empty audience', async () => {
  const response = await sendBroadcast({ audience: 'course', courseId: (await createCourse()).id });

  expect(response.body.code).toBe('no_recipients');
});

it('sends once when the request is repeated', async () => {
  const admin = await createAdmin();
  const sendRequest = () =>
    admin.api.post('/admin/broadcasts').set('Idempotency-Key', 'same').send(MESSAGE).expect(204);

  await Promise.all([sendRequest(), sendRequest()]);
  await runJobs();

  expect(await listNotificationTitles(admin)).toEqual(['Gate closed']);
});

it('delivers once to each of 4,501 users when chunks fail and repeat', async () => {
  await insertStudents(4500);
  await sendBroadcast();
  const [{ id: broadcastId }] = await listRows('broadcasts');
  const runChunk = () => deliverBroadcastTask.run(context, { broadcastId });

  await runChunk();
  await expect(runWithFailingInserts('notifications', runChunk)).rejects.toThrow('injected_fault');
  await Promise.all([runChunk(), runChunk(), runJobs()]);

  const userIds = (await listRows('notifications')).map((row) => row.userId);
  expect([userIds.length, new Set(userIds).size]).toEqual([4501, 4501]);
});
