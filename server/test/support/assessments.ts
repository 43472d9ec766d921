import { createPaidBooking } from './booking.ts';
import { createBatch, createFaculty, createStudent } from './factories.ts';
import { database } from './test-server.ts';

/** Open from 10:00 to 12:00 on the tests' start date. The key is A, B, C. */
export function buildTestInput(overrides = {}) {
  return {
    title: 'Fire theory',
    durationMin: 10,
    passPercent: 60,
    opensAt: '2027-02-01T10:00:00+05:30',
    closesAt: '2027-02-01T12:00:00+05:30',
    showAnswers: false,
    questions: buildQuestions(3),
    ...overrides,
  };
}

export function buildQuestions(count) {
  return Array.from({ length: count }, (_, index) => ({
    text: `Which agent suits fire ${index + 1}?`,
    options: ['Water', 'Foam', 'Powder'],
    correctIndex: index % 3,
  }));
}

export async function createTaughtBatch(faculty) {
  const batch = await createBatch();
  await database
    .insertInto('batchFaculty')
    .values({ batchId: batch.id, userId: faculty.id })
    .execute();
  return batch;
}

export async function createEnrolledStudent(batch, overrides = {}) {
  const student = await createStudent(overrides);
  await createPaidBooking(student, batch);
  return student;
}

export async function createCourseTest(overrides = {}) {
  const faculty = await createFaculty();
  const batch = await createTaughtBatch(faculty);
  const input = buildTestInput({ batchId: batch.id, ...overrides });
  const { body: test } = await faculty.api.post('/faculty/tests').send(input).expect(200);
  return { faculty, batch, test, student: await createEnrolledStudent(batch) };
}

/** Returns the attempt, with `save` and `submit` requests of its student. */
export async function startAttempt(student, test) {
  const { body: attempt } = await student.api.post(`/tests/${test.id}/attempts`).expect(200);
  return {
    ...attempt,
    save: (answers, overrides) =>
      student.api
        .put(`/attempts/${attempt.id}/answers`)
        .send({ answers, revision: 1, ...overrides }),
    submit: (answers, overrides) =>
      student.api
        .post(`/attempts/${attempt.id}/submit`)
        .send({ answers, revision: 1, ...overrides }),
  };
}

export async function submitAttempt(student, test, answers) {
  const attempt = await startAttempt(student, test);
  return (await attempt.submit(answers).expect(200)).body;
}

export async function getBody(user, path) {
  return (await user.api.get(path).expect(200)).body;
}

export async function downloadFile(user, path) {
  return (await user.api.get(path).responseType('blob').expect(200)).body;
}
