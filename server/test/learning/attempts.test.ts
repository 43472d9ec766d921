import { describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../src/database/transaction.ts';
import { listOpenTests } from '../../src/modules/assessments/attempts/student-tests.ts';
import { updateTest } from '../../src/modules/assessments/authoring/edit-tests.ts';
import { testInputSchema } from '../../src/modules/assessments/authoring/schemas.ts';
import {
  buildQuestions,
  createCourseTest,
  createEnrolledStudent,
  getBody,
  startAttempt,
  submitAttempt,
} from '../support/assessments.ts';
import { createHold } from '../support/booking.ts';
import { runOverlapping } from '../support/concurrency.ts';
import { createFaculty, createStudent } from '../support/factories.ts';
import { getRow } from '../support/rows.ts';
import { clock, context, pool } from '../support/test-server.ts';

async function countBlockedQueries() {
  const { rowCount } = await pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

describe('starting an attempt', () => {
  it.each([
    ['10:00', '2027-02-01T04:40:00.000Z'],
    ['11:55', '2027-02-01T06:30:00.000Z'],
  ])('at %s sets the earlier of 10 minutes and the closing time', async (time, deadlineAt) => {
    const { student, test } = await createCourseTest();
    clock.freezeAt(`2027-02-01T${time}:00+05:30`);

    expect(await startAttempt(student, test)).toMatchObject({
      deadlineAt,
      answers: [null, null, null],
      revision: 0,
    });
  });

  it.each([
    ['09:59', 'test_not_open'],
    ['12:00', 'test_closed'],
  ])('is refused at %s', async (time, code) => {
    const { student, test } = await createCourseTest();
    clock.freezeAt(`2027-02-01T${time}:00+05:30`);

    expect(await student.api.post(`/tests/${test.id}/attempts`)).toMatchObject({
      status: 422,
      body: { code },
    });
  });

  it('resumes at minute 12 with the saved answers and no new timer', async () => {
    const { student, test } = await createCourseTest();
    const { id, deadlineAt, save } = await startAttempt(student, test);
    await save([0, 1, null]);
    clock.advanceSeconds(12 * 60);

    expect(await startAttempt(student, test)).toMatchObject({
      id,
      deadlineAt,
      answers: [0, 1, null],
    });
  });

  it('creates one attempt from two concurrent starts', async () => {
    const { student, test } = await createCourseTest();
    const start = () => startAttempt(student, test);

    const [first, second] = await runOverlapping('select from tests for update', [start, start]);

    expect(second.id).toBe(first.id);
  });

  it('gives the new questions when it overlaps an edit', async () => {
    const { faculty, student, test } = await createCourseTest({ questions: buildQuestions(3) });
    const input = testInputSchema.parse({ ...test, questions: buildQuestions(5) });
    let pendingAttempt;

    await runInTransaction(context, async (transaction) => {
      await updateTest(transaction, faculty, test.id, input);
      pendingAttempt = startAttempt(student, test);
      await vi.waitUntil(countBlockedQueries, { timeout: 30_000 });
    });

    expect((await pendingAttempt).questions).toHaveLength(5);
  });

  it('says "Already attempted" after submission', async () => {
    const { student, test } = await createCourseTest();
    await submitAttempt(student, test, [0, 1, 2]);

    expect(await student.api.post(`/tests/${test.id}/attempts`)).toMatchObject({
      status: 422,
      body: { message: 'Already attempted' },
    });
  });

  it('keeps one shuffled order for the whole attempt', async () => {
    const { student, test } = await createCourseTest({
      shuffleQuestions: true,
      questions: buildQuestions(50),
    });

    const { questions } = await startAttempt(student, test);

    const order = questions.map((question) => question.questionIndex);
    expect(order).not.toEqual([...order.keys()]);
    expect(questions.map(({ text }) => text)).toEqual(
      order.map((index) => test.questions[index].text),
    );
    expect((await startAttempt(student, test)).questions).toEqual(questions);
  });
});

describe('saving answers', () => {
  it.each(['save', 'submit'])(
    'keeps the newer answers when a delayed %s arrives',
    async (operation) => {
      const { student, test } = await createCourseTest();
      const attempt = await startAttempt(student, test);
      await attempt.save([0, 1, null], { revision: 2 });

      const { body } = await attempt[operation]([2, null, 2], { revision: 1 });

      expect(body).toMatchObject({ answers: [0, 1, null], revision: 2 });
    },
  );

  it.each([
    [1, [0, 1, 2]],
    [3, [2, 1, 2]],
  ])('merges revision %i from a second phone with revision 2', async (revision, expected) => {
    const { student, test } = await createCourseTest();
    const attempt = await startAttempt(student, test);
    await attempt.save([0, 1, null], { revision: 2 });

    const { body } = await attempt.save([2, null, 2], { revision, shouldMerge: true });

    expect(body.answers).toEqual(expected);
  });

  it.each([[[0, 1]], [[0, 1, 2, 0]], [[0, 1, 3]], [[0, 1, -1]]])(
    'refuses the answers %j and stays open',
    async (answers) => {
      const { student, test } = await createCourseTest();
      const attempt = await startAttempt(student, test);

      await attempt.submit(answers).expect(400);

      expect((await getRow('attempts', attempt.id)).submittedAt).toBeNull();
    },
  );

  it('reveals no key or score during the attempt, even with showAnswers', async () => {
    const { student, test } = await createCourseTest({ showAnswers: true });
    const attempt = await startAttempt(student, test);

    const bodies = [
      attempt,
      (await attempt.save([0, 1, 2])).body,
      await getBody(student, '/tests'),
      await getBody(student, `/tests/${test.id}`),
    ];

    expect(JSON.stringify(bodies)).not.toMatch(
      /correctIndex|answerKey|"(correctCount|scorePercent|passed)":[^n]/,
    );
  });
});

describe('access', () => {
  it.each([
    ['a student outside the batch', createStudent],
    ['faculty of another batch', createFaculty],
  ])('hides the test from %s', async (_, createOutsider) => {
    const { test } = await createCourseTest();
    const outsider = await createOutsider();

    await outsider.api.get(`/tests/${test.id}`).expect(404);
    await outsider.api.post(`/tests/${test.id}/attempts`).expect(404);
    expect((await getBody(outsider, '/tests')).items).toEqual([]);
  });

  it('hides the test from a student who only holds a seat', async () => {
    const { batch, test } = await createCourseTest();
    const student = await createStudent();
    await createHold(student, batch);

    await student.api.post(`/tests/${test.id}/attempts`).expect(404);
  });

  it('hides a draft from its batch', async () => {
    const { student, test } = await createCourseTest({ isDraft: true });

    await student.api.post(`/tests/${test.id}/attempts`).expect(404);
  });

  it("lets no classmate or faculty member write another student's attempt", async () => {
    const { batch, student, test } = await createCourseTest();
    const { id } = await startAttempt(student, test);
    const body = { answers: [0, 1, 2], revision: 1 };

    for (const user of [await createEnrolledStudent(batch), await createFaculty()]) {
      await user.api.put(`/attempts/${id}/answers`).send(body).expect(404);
      await user.api.post(`/attempts/${id}/submit`).send(body).expect(404);
    }

    expect((await getRow('attempts', id)).answers).toEqual([null, null, null]);
  });
});

it('lists a test as open until it is submitted', async () => {
  const { student, test } = await createCourseTest();
  expect(await listOpenTests(context, student.id)).toMatchObject([{ id: test.id }]);

  await submitAttempt(student, test, [0, 1, 2]);

  expect(await listOpenTests(context, student.id)).toEqual([]);
});
