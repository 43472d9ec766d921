import readExcelFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import {
  buildQuestions,
  createCourseTest,
  createEnrolledStudent,
  downloadFile,
  getBody,
  startAttempt,
  submitAttempt,
} from '../support/assessments.ts';
import { listNotificationTitles, listRows } from '../support/rows.ts';
import { clock, runJobs } from '../support/test-server.ts';

describe('grading', () => {
  it.each([
    [66, true],
    [67, false],
  ])('compares 2 of 3 with a pass mark of %i before rounding', async (passPercent, passed) => {
    const { student, test } = await createCourseTest({ passPercent });

    expect(await submitAttempt(student, test, [0, 1, null])).toMatchObject({
      scorePercent: 66.67,
      passed,
    });
  });

  it('answers a repeated submission with the first result', async () => {
    const { student, test } = await createCourseTest();
    const attempt = await startAttempt(student, test);
    await attempt.submit([0, null, null]);

    expect((await attempt.submit([0, 1, 2], { revision: 9 })).body.correctCount).toBe(1);
  });

  it.each([
    ['12:00:00', 200],
    ['12:00:01', 422],
  ])('answers a queued submission at %s with %i', async (time, status) => {
    const { student, test } = await createCourseTest();
    const attempt = await startAttempt(student, test);
    clock.freezeAt(`2027-02-01T${time}+05:30`);

    expect((await attempt.submit([0, 1, 2])).status).toBe(status);
  });

  it('grades the saved answers once the test has closed', async () => {
    const { student, test } = await createCourseTest();
    await (await startAttempt(student, test)).save([0, 1, null]);
    clock.advanceSeconds(3 * 3600);

    expect(await getBody(student, `/tests/${test.id}`)).toMatchObject({
      state: 'submitted',
      attempt: { correctCount: 2, isClosedByServer: true },
    });
  });

  it.each([
    [60, false],
    [121, true],
  ])('after %i minutes, the sweep closes the attempt: %s', async (minutes, isClosedByServer) => {
    const { student, test } = await createCourseTest();
    await startAttempt(student, test);
    clock.advanceSeconds(minutes * 60);

    await runJobs();

    expect(await listRows('attempts')).toMatchObject([{ isClosedByServer }]);
  });

  it.each([
    [false, []],
    [true, [{ correctIndex: 0, answer: 2 }]],
  ])('reviews the answers if showAnswers is %s', async (showAnswers, review) => {
    const { student, test } = await createCourseTest({ showAnswers, questions: buildQuestions(1) });
    await submitAttempt(student, test, [2]);

    expect(await getBody(student, `/tests/${test.id}`)).toMatchObject({ review });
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
