import { describe, expect, it } from 'vitest';
import { createPaidBooking } from '../support/booking.ts';
import { completeDeletion, createOpenRefund, requestDeletion } from '../support/deletion.ts';
import { createAdmin, createBatch, createFaculty, createStudent } from '../support/factories.ts';
import { getRow, listNotificationTitles } from '../support/rows.ts';
import { clock, runJobs } from '../support/test-server.ts';

async function listRequests() {
  const response = await (await createAdmin()).api.get('/admin/deletions').expect(200);
  return response.body.items;
}

describe('a deletion request', () => {
  it('counts down from 30 days, and a repeat does not restart it', async () => {
    const student = await createStudent();
    await requestDeletion(student);
    clock.advanceSeconds(12 * 86_400);

    await requestDeletion(student);

    expect(await listRequests()).toMatchObject([{ userId: student.id, daysLeft: 18 }]);
  });

  it('cannot be completed after it is withdrawn', async () => {
    const student = await createStudent();
    await requestDeletion(student);

    await student.api.delete('/me/deletion-request').expect(204);

    const response = await completeDeletion(await createAdmin(), student);
    expect(response.body.code).toBe('deletion_not_requested');
  });

  it.each([
    ['booking', async (student) => createPaidBooking(student, await createBatch())],
    ['refund', createOpenRefund],
  ])('waits for an open %s', async (kind, createBlocker) => {
    const student = await createStudent();
    await createBlocker(student);
    await requestDeletion(student);

    await completeDeletion(await createAdmin(), student).expect(422);

    expect(await listRequests()).toMatchObject([{ blockers: [{ kind }] }]);
  });

  it('alerts the admins at once, and again with five days left', async () => {
    const admin = await createAdmin();
    await requestDeletion(await createStudent());
    await runJobs();

    clock.advanceSeconds(25 * 86_400);
    await runJobs();

    expect(await listNotificationTitles(admin)).toEqual([
      'New account deletion request',
      'An account deletion is nearly due',
    ]);
  });

  it("needs another admin for an admin's account", async () => {
    const admin = await createAdmin();
    await requestDeletion(admin);

    expect((await completeDeletion(admin, admin)).body.code).toBe('own_account');
  });

  it.each([
    ['another student', createStudent],
    ['faculty', createFaculty],
  ])('cannot be completed by %s', async (_name, createUser) => {
    const student = await createStudent();
    await requestDeletion(student);

    await completeDeletion(await createUser(), student).expect(403);

    expect((await getRow('users', student.id)).erasedAt).toBeNull();
  });
});
