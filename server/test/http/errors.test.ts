import { expect, it } from 'vitest';
import { createAdmin, createCourse, createStudent } from '../support/factories.ts';
import { signUp } from '../support/sign-in.ts';
import { api, context, logLines, pool } from '../support/test-server.ts';

it('answers malformed JSON with 400', async () => {
  const response = await api.post('/auth/verify').type('json').send('{"contact":');

  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
});

it('answers an oversized body with 413', async () => {
  const response = await api.post('/auth/verify').send({ contact: 'a'.repeat(200_000) });

  expect(response.status).toBe(413);
});

it('answers an unknown path with a JSON 404', async () => {
  expect(await api.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('answers a forged cursor with 400', async () => {
  const student = await createStudent();
  const cursor = Buffer.from('not-a-time\0not-an-id').toString('base64url');

  expect((await student.api.get('/enrolments').query({ cursor })).status).toBe(400);
});

it('answers a NUL character in text with 400', async () => {
  const [admin, course] = await Promise.all([createAdmin(), createCourse()]);

  const response = await admin.api.post('/admin/batches').send({
    courseId: course.id,
    startDate: '2027-03-01',
    endDate: '2027-03-01',
    fee: 0,
    minPayment: 0,
    capacity: 1,
    facultyIds: [],
    venue: 'Room\u00001',
  });

  expect(response.status).toBe(400);
});

it('logs no personal data during a sign-up', async () => {
  await signUp('zoe@example.com', { fullName: 'Zoe Pereira', mobile: '9123456789' });

  expect(logLines.join('')).toContain('verifyCode');
  expect(logLines.join('')).not.toMatch(/zoe|pereira|9123456789/i);
});

it('removes contacts from a logged error', async () => {
  context.mailSender = { send: () => Promise.reject(new Error('550 <zoe@example.com> rejected')) };

  await api.post('/auth/request-code').send({ contact: 'zoe@example.com' });

  expect(logLines.join('')).toContain('550 <[contact]> rejected');
});

it('recovers after its database connections are dropped', async () => {
  await Promise.all([api.get('/health'), api.get('/health'), api.get('/health')]);

  await pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);

  await expect.poll(async () => (await api.get('/health')).status, { timeout: 10_000 }).toBe(200);
});
