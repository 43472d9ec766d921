import { createStudent } from './factories.ts';
import { outbox, pool } from './test-server.ts';

export async function createStudentWithDevice(token, overrides = {}) {
  const student = await createStudent(overrides);
  await student.api.put('/me/push-token').send({ token }).expect(204);
  return student;
}

export function listPushes() {
  return outbox.messages.filter((message) => message.channel === 'push');
}

/** Inserts `count` students in one statement and returns their ids. */
export async function insertStudents(count) {
  const { rows } = await pool.query(
    `insert into users (full_name, referral_code, created_at)
     select 'Arjun Nair', lpad(number::text, 6, '0'), now() from generate_series(1, $1) as number
     returning id`,
    [count],
  );
  return rows.map((row) => row.id);
}
