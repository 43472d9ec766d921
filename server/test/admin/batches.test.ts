import { describe, expect, it, vi } from 'vitest';
import { createHold, createPaidBooking, createPayment, requestHold } from '../support/booking.ts';
import { runOverlapping } from '../support/concurrency.ts';
import { createAdmin, createBatch, createFaculty, createStudent } from '../support/factories.ts';
import { getRow, listNotificationTitles, listRows } from '../support/rows.ts';
import { clock, gateway, pool } from '../support/test-server.ts';

function editBatch(admin, batch, changes) {
  return admin.api.put(`/admin/batches/${batch.id}`).send({ ...batch, facultyIds: [], ...changes });
}

async function requestAction(batch, action) {
  const admin = await createAdmin();
  return admin.api.post(`/admin/batches/${batch.id}/status`).send({ action });
}

function waitUntilBlocked() {
  const query =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return vi.waitUntil(async () => (await pool.query(query)).rowCount > 0, { timeout: 30_000 });
}

describe('a new batch', () => {
  it('is announced to followers, but not to those who unfollowed', async () => {
    const [admin, batch] = [await createAdmin(), await createBatch()];
    const [follower, formerFollower] = [await createStudent(), await createStudent()];
    await follower.api.put(`/courses/${batch.courseId}/follow`);
    await formerFollower.api.put(`/courses/${batch.courseId}/follow`);
    await formerFollower.api.delete(`/courses/${batch.courseId}/follow`);

    await admin.api
      .post('/admin/batches')
      .send({ ...batch, facultyIds: [] })
      .expect(200);

    expect(await listRows('notifications')).toMatchObject([
      { userId: follower.id, link: `/courses/${batch.courseId}` },
    ]);
  });
});

describe('editing a batch', () => {
  it('refuses a capacity below the seats taken and held', async () => {
    const batch = await createBatch();
    await createPaidBooking(await createStudent(), batch);
    await createHold(await createStudent(), batch);

    const response = await editBatch(await createAdmin(), batch, { capacity: 1 });

    expect(response.body.fieldErrors.capacity).toContain('at least 2');
  });

  it('reopens a full batch that gains a seat', async () => {
    const batch = await createBatch({ capacity: 1 });
    await createPaidBooking(await createStudent(), batch);

    await editBatch(await createAdmin(), batch, { capacity: 2 });

    expect(await getRow('batches', batch.id)).toMatchObject({ status: 'open' });
  });

  it('lets only one of a capacity cut and a concurrent booking have the last seat', async () => {
    const [admin, student, batch] = [
      await createAdmin(),
      await createStudent(),
      await createBatch({ capacity: 2 }),
    ];
    await createPaidBooking(await createStudent(), batch);

    const responses = await runOverlapping('select from batches for no key update', [
      () => requestHold(student, batch),
      () => editBatch(admin, batch, { capacity: 1 }),
    ]);

    expect(responses.map((response) => response.status)).toBeOneOf([
      [200, 422],
      [409, 204],
    ]);
  });

  it('tells students of a new venue once, however often it is saved', async () => {
    const [admin, batch] = [await createAdmin(), await createBatch({ venue: 'Belapur' })];
    await createPaidBooking(await createStudent(), batch);

    await editBatch(admin, batch, { venue: 'Panvel' });
    await editBatch(admin, batch, { venue: 'Panvel' });

    expect(await listRows('notifications', { topic: 'batch' })).toMatchObject([
      { body: 'Venue: Panvel (was Belapur).' },
    ]);
  });

  it('leaves booked students untouched by a fee change', async () => {
    const [student, batch] = [await createStudent(), await createBatch({ fee: 1_000_000 })];
    const { enrolment } = await createPaidBooking(student, batch);

    await editBatch(await createAdmin(), batch, { fee: 1_200_000 }).expect(204);

    expect(await getRow('enrolments', enrolment.id)).toMatchObject({ netFee: 1_000_000 });
    expect(await listNotificationTitles(student)).toEqual(['Payment received']);
  });

  it('records who changed the fee in the audit log', async () => {
    const admin = await createAdmin({ fullName: 'Meera Iyer' });

    await editBatch(admin, await createBatch({ fee: 1_000_000 }), { fee: 1_200_000 });

    expect((await admin.api.get('/admin/audit-events')).body.items).toMatchObject([
      { actorName: 'Meera Iyer', summary: expect.stringContaining('Fee: ₹12,000 (was ₹10,000).') },
    ]);
  });

  it('replaces the faculty', async () => {
    const [admin, batch, faculty] = [
      await createAdmin(),
      await createBatch(),
      await createFaculty(),
    ];
    await editBatch(admin, batch, { facultyIds: [admin.id] });

    await editBatch(admin, batch, { facultyIds: [faculty.id] });

    expect((await admin.api.get(`/admin/batches/${batch.id}`)).body.faculty).toMatchObject([
      { id: faculty.id },
    ]);
  });
});

describe('batch status', () => {
  it('stays closed through an edit', async () => {
    const batch = await createBatch();
    await requestAction(batch, 'close');

    await editBatch(await createAdmin(), batch, { capacity: 30 });

    expect(await getRow('batches', batch.id)).toMatchObject({ status: 'closed', capacity: 30 });
  });

  it('reopens as full when no seat is free', async () => {
    const batch = await createBatch({ capacity: 1 });
    await createPaidBooking(await createStudent(), batch);
    await requestAction(batch, 'close');

    await requestAction(batch, 'reopen');

    expect(await getRow('batches', batch.id)).toMatchObject({ status: 'full' });
  });

  it.each([
    ['complete', 'open'],
    ['reopen', 'cancelled'],
    ['close', 'completed'],
  ])('refuses to %s a future batch that is %s', async (action, status) => {
    expect((await requestAction(await createBatch({ status }), action)).status).toBe(422);
  });

  it.each([
    ['full', 'completed'],
    ['minimum', 'part_paid'],
  ])('on completion leaves a %s payment %s', async (paymentOption, status) => {
    const batch = await createBatch({ endDate: '2027-03-05' });
    const { enrolment } = await createPaidBooking(await createStudent(), batch, { paymentOption });
    clock.freezeAt('2027-03-05T17:00:00+05:30');

    await requestAction(batch, 'complete');

    expect(await getRow('enrolments', enrolment.id)).toMatchObject({ status });
  });

  it('completes an enrolment whose balance is paid during completion', async () => {
    const [student, batch] = [await createStudent(), await createBatch({ endDate: '2027-03-05' })];
    const { enrolment } = await createPaidBooking(student, batch, { paymentOption: 'minimum' });
    clock.freezeAt('2027-03-05T17:00:00+05:30');
    const payment = await createPayment(student, enrolment, 700_000);

    await runOverlapping('select from enrolments for no key update', [
      () => gateway.completeOrder(payment.gatewayRef),
      () => waitUntilBlocked().then(() => requestAction(batch, 'complete')),
    ]);

    expect(await getRow('enrolments', enrolment.id)).toMatchObject({ status: 'completed' });
  });
});
