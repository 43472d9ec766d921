import readExcelFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import {
  buildQuestions,
  buildTestInput,
  createCourseTest,
  createEnrolledStudent,
  createTaughtBatch,
  downloadFile,
  getBody,
  startAttempt,
  submitAttempt,
} from '../support/assessments.ts';
import { createFaculty } from '../support/factories.ts';
import { listNotificationTitles, listRows } from '../support/rows.ts';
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

describe('results', () => {
  async function createClosedTest() {
    const { faculty, batch, student, test } = await createCourseTest();
    await submitAttempt(await createEnrolledStudent(batch, { fullName: '=Imran' }), test, [
      0,
      0,
      null,
    ]);
    await submitAttempt(await createEnrolledStudent(batch, { fullName: 'Zoë' }), test, [0, 1, 2]);
    clock.advanceSeconds(3 * 3600);
    return { faculty, absentee: student, path: `/faculty/tests/${test.id}` };
  }

  it('pages from the highest score down to the absentees', async () => {
    const { faculty, path } = await createClosedTest();

    const firstPage = await getBody(faculty, `${path}/results?limit=2`);
    const secondPage = await getBody(faculty, `${path}/results?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { scorePercent: 100 },
      { scorePercent: 33.33 },
      { status: 'absent' },
    ]);
  });

  it.each([
    [60, false],
    [61, true],
  ])(
    'marks a submission %i s after the deadline as synced late: %s',
    async (seconds, isSyncedLate) => {
      const { faculty, student, test } = await createCourseTest();
      const attempt = await startAttempt(student, test);
      clock.advanceSeconds(600 + seconds);

      await attempt.submit([0, 1, 2]);

      expect((await getBody(faculty, `/faculty/tests/${test.id}/results`)).items).toMatchObject([
        { isSyncedLate },
      ]);
    },
  );

  it('summarises the scores and each question', async () => {
    const { faculty, path } = await createClosedTest();

    expect(await getBody(faculty, `${path}/statistics`)).toMatchObject({
      candidateCount: 3,
      gradedCount: 2,
      passedCount: 1,
      averagePercent: 66.67,
      histogram: [0, 1, 0, 0, 1].map((count) => ({ count })),
      correctCounts: [2, 1, 1],
    });
  });

  it('regrades after a key correction', async () => {
    const { faculty, student, test } = await createCourseTest();
    await submitAttempt(student, test, [0, 0, null]);

    await faculty.api
      .patch(`/faculty/tests/${test.id}/key`)
      .send({ questionIndex: 1, correctIndex: 0 });

    expect((await getBody(student, `/tests/${test.id}`)).attempt).toMatchObject({
      correctCount: 2,
      passed: true,
    });
  });

  it('notifies the batch once when published twice', async () => {
    const { faculty, absentee, path } = await createClosedTest();

    await faculty.api.post(`${path}/results/publish`).expect(204);
    await faculty.api.post(`${path}/results/publish`).expect(204);

    expect(await listNotificationTitles(absentee)).toEqual([
      'Payment received',
      'Test results published',
    ]);
  });

  it('exports every candidate, with names as text', async () => {
    const { faculty, path } = await createClosedTest();

    const [sheet] = await readExcelFile(await downloadFile(faculty, `${path}/results/export`));

    expect(sheet.data.slice(1)).toEqual([
      ['Zoë', null, 'Passed', 3, 100, null],
      ['=Imran', null, 'Failed', 1, 33.33, null],
      ['Arjun Nair', null, 'Absent', null, null, null],
    ]);
  });
});
