import { expect, it } from 'vitest';
import { runCli } from '../support/cli.ts';
import { runOverlapping } from '../support/concurrency.ts';
import { createAdmin, createStudent } from '../support/factories.ts';
import { listRows } from '../support/rows.ts';
import { signIn } from '../support/sign-in.ts';

function setRole(admin, user, role) {
  return admin.api.put(`/admin/users/${user.id}/role`).send({ role });
}

it('creates a first admin who can sign in', async () => {
  await runCli('create-admin', ['Meera@Example.com', 'Meera Iyer']);

  expect((await signIn('meera@example.com')).body.user).toMatchObject({
    role: 'admin',
    fullName: 'Meera Iyer',
  });
});

it('applies a new role to the next request', async () => {
  const student = await createStudent();

  await setRole(await createAdmin(), student, 'admin');

  expect((await student.api.get('/admin/home')).status).toBe(200);
});

it('refuses to remove the last admin', async () => {
  const admin = await createAdmin();

  expect((await setRole(admin, admin, 'faculty')).body.code).toBe('last_admin');
});

it('keeps one admin when two remove each other at once', async () => {
  const [first, second] = [await createAdmin(), await createAdmin()];

  await runOverlapping('lock table audit_events', [
    () => setRole(first, second, 'student'),
    () => setRole(second, first, 'student'),
  ]);

  expect(await listRows('users', { role: 'admin' })).toHaveLength(1);
});

it.each([
  ['tandel', 1],
  ['ROHAN@example.com', 1],
  ['91234 56789', 0],
  ['%', 0],
])('searching %s finds %i users, ignoring an unverified mobile', async (search, expectedCount) => {
  const admin = await createAdmin();
  await createStudent({
    fullName: 'Rohan Tandel',
    email: 'rohan@example.com',
    mobile: '+919123456789',
  });

  expect((await admin.api.get('/admin/users').query({ search })).body.items).toHaveLength(
    expectedCount,
  );
});

it('filters the audit log by the user whose record changed', async () => {
  const [admin, student] = [await createAdmin(), await createStudent()];
  await setRole(admin, student, 'faculty');
  await setRole(admin, await createStudent(), 'admin');

  const response = await admin.api.get('/admin/audit-events').query({ subjectUserId: student.id });

  expect(response.body.items).toMatchObject([
    { summary: 'Changed the role from student to faculty' },
  ]);
});

it.each([
  ['accounts', 1],
  ['money', 0],
])('lists under the %s area %i role changes', async (area, expectedCount) => {
  const admin = await createAdmin();
  await setRole(admin, await createStudent(), 'faculty');

  const response = await admin.api.get('/admin/audit-events').query({ area });

  expect(response.body.items).toHaveLength(expectedCount);
});
