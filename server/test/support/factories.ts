import supertest from 'supertest';
import * as devFactories from '../../dev/factories.ts';
import { addDaysToDate } from '../../src/formats/calendar.ts';
import { context, database, serverUrl } from './test-server.ts';

export function createClient(token) {
  return supertest.agent(serverUrl).auth(token, { type: 'bearer' });
}

export async function createStudent(overrides = {}) {
  const user = await devFactories.createSignedInUser(context, overrides);
  return { ...user, api: createClient(user.token) };
}

export function createStudents(count) {
  return Promise.all(Array.from({ length: count }, () => createStudent()));
}

export function createFaculty(overrides = {}) {
  return createStudent({ role: 'faculty', fullName: 'Capt. Vikram Rao', ...overrides });
}

export function createAdmin(overrides = {}) {
  return createStudent({ role: 'admin', fullName: 'Meera Iyer', ...overrides });
}

export function createCourse(overrides = {}) {
  return devFactories.createCourse(context, overrides);
}

export async function createBatch({
  startDate = '2027-03-01',
  fee = 1_000_000,
  ...overrides
} = {}) {
  return database
    .insertInto('batches')
    .values({
      courseId: overrides.courseId ?? (await createCourse()).id,
      startDate,
      endDate: addDaysToDate(startDate, 4),
      fee,
      minPayment: Math.min(fee, 300_000),
      capacity: 24,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
