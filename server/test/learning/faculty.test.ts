import { describe, expect, it } from 'vitest';
import {
  buildQuestions,
  buildTestInput,
  createCourseTest,
  createTaughtBatch,
  getBody,
  startAttempt,
  submitAttempt,
} from '../support/assessments.ts';
import { createFaculty } from '../support/factories.ts';
import { listRows } from '../support/rows.ts';
import { clock } from '../support/test-server.ts';

function updateTest(faculty, test, changes) {
  return faculty.api.put(`/faculty/tests/${test.id}`).send({ ...test, ...changes });
}

describe('faculty of another batch', () => {
  it.each([
    ['get', ''],
    ['put', ''],
    ['delete', ''],
    ['post', '/copies'],
    ['patch', '/key'],
    ['get', '/questions/export'],
    ['get', '/statistics'],
    ['get', '/results'],
    ['get', '/results/export'],
    ['post', '/results/publish'],
  ])('cannot %s /faculty/tests/{testId}%s', async (method, suffix) => {
    const { test } = await createCourseTest();
    const outsider = await createFaculty();
    const { id: batchId } = await createTaughtBatch(outsider);
    const storedTests = await listRows('tests');

    await outsider.api[method](`/faculty/tests/${test.id}${suffix}`)
      .send({ ...buildTestInput({ batchId }), questionIndex: 0, correctIndex: 1 })
      .expect(404);

    expect(await listRows('tests')).toEqual(storedTests);
  });

  it('cannot read the batch or add a test to it', async () => {
    const { batch } = await createCourseTest();
    const { faculty: outsider, test: ownTest } = await createCourseTest();

    await outsider.api.get(`/faculty/batches/${batch.id}`).expect(404);
    await outsider.api
      .post('/faculty/tests')
      .send(buildTestInput({ batchId: batch.id }))
      .expect(404);
    await outsider.api
      .post(`/faculty/tests/${ownTest.id}/copies`)
      .send({ batchId: batch.id })
      .expect(404);
  });

  it('lists only their own batches', async () => {
    await createCourseTest();
    const { faculty, batch } = await createCourseTest();

    expect((await getBody(faculty, '/faculty/batches')).items).toMatchObject([{ id: batch.id }]);
  });
});

describe('editing', () => {
  it('shows a batch with its students and tests', async () => {
    const { faculty, batch, student, test } = await createCourseTest();

    expect(await getBody(faculty, `/faculty/batches/${batch.id}`)).toMatchObject({
      students: [{ id: student.id }],
      tests: [{ id: test.id, state: 'open', attemptCount: 0 }],
    });
  });

  it.each([
    ['questions', { questions: [] }],
    ['questions', { questions: buildQuestions(1001) }],
    [
      'questions.0.correctIndex',
      { questions: [{ text: 'Q', options: ['a', 'b'], correctIndex: 2 }] },
    ],
    ['closesAt', { closesAt: '2027-02-01T09:00:00+05:30' }],
  ])('names the invalid field %s', async (field, changes) => {
    const { faculty, test } = await createCourseTest();

    const { body } = await updateTest(faculty, test, changes).expect(400);

    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  it.each([
    ['questions', buildQuestions(4)],
    ['durationMin', 5],
    ['isDraft', true],
    ['closesAt', '2027-02-01T10:05:00+05:30'],
  ])('locks %s during an attempt', async (field, value) => {
    const { faculty, student, test } = await createCourseTest();
    await startAttempt(student, test);

    expect((await updateTest(faculty, test, { [field]: value })).body.code).toBe('test_locked');
  });

  it('turns on showAnswers after an attempt', async () => {
    const { faculty, student, test } = await createCourseTest();
    await submitAttempt(student, test, [0, 1, 2]);

    await updateTest(faculty, test, { showAnswers: true }).expect(200);

    expect((await getBody(student, `/tests/${test.id}`)).review).toHaveLength(3);
  });

  it('does not reopen a graded attempt when the closing time is extended', async () => {
    const { faculty, student, test } = await createCourseTest();
    const attempt = await startAttempt(student, test);
    clock.advanceSeconds(3 * 3600);

    await updateTest(faculty, test, { closesAt: '2027-02-02T12:00:00+05:30' }).expect(200);

    await attempt.submit([0, 1, 2]).expect(422);
  });

  it('copies a test to another batch as a draft', async () => {
    const { faculty, test } = await createCourseTest();
    const { id: batchId } = await createTaughtBatch(faculty);

    const { body } = await faculty.api.post(`/faculty/tests/${test.id}/copies`).send({ batchId });

    expect(body).toMatchObject({ batchId, isDraft: true, questions: test.questions });
  });

  it('deletes a test that nobody has started', async () => {
    const { faculty, test } = await createCourseTest();

    await faculty.api.delete(`/faculty/tests/${test.id}`);

    expect(await listRows('tests')).toEqual([]);
  });

  it('refuses to delete an attempted test', async () => {
    const { faculty, student, test } = await createCourseTest();
    await startAttempt(student, test);

    await faculty.api.delete(`/faculty/tests/${test.id}`).expect(422);
  });
});
