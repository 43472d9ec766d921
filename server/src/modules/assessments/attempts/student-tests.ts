import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../../database/generated/tables.ts';
import { fetchPage, type Page, type PageQuery } from '../../../database/paging.ts';
import type { DatabaseScope } from '../../../database/transaction.ts';
import { NotFoundError } from '../../../errors.ts';
import { SEAT_TAKEN_STATUSES } from '../../enrolments/enrolments.ts';
import type { TestSummary } from '../schemas.ts';
import { listQuestionsWithKey, selectTest, TEST_SUMMARY_COLUMNS } from '../tests.ts';
import { listAttempts, orderQuestions, type Attempt } from './attempt-views.ts';
import type { StudentTest, StudentTestDetail } from './schemas.ts';

type TestRow = TestSummary & { courseCode: string | null };
type TestWithAttempt = Omit<StudentTest, 'attempt'> & { attempt: Attempt | null };

/** A test is visible to its batch or its Olympiad's entrants, and to anyone who has attempted it. */
export function isVisibleTo(userId: string): RawBuilder<boolean> {
  return sql`not tests.is_draft and (
    tests.batch_id = any(array(
      select batch_id from enrolments where user_id = ${userId} and status = any(${SEAT_TAKEN_STATUSES})))
    or tests.olympiad_id = any(array(select olympiad_id from olympiad_entries where user_id = ${userId}))
    or tests.id = any(array(select test_id from attempts where user_id = ${userId})))`;
}

function selectVisibleTests(
  scope: DatabaseScope,
  userId: string,
): SelectQueryBuilder<DB, 'tests', TestRow> {
  return scope.database
    .selectFrom('tests')
    .select(TEST_SUMMARY_COLUMNS)
    .select((eb) =>
      eb
        .selectFrom('batches')
        .innerJoin('courses', 'courses.id', 'batches.courseId')
        .select('code')
        .whereRef('batches.id', '=', 'tests.batchId')
        .as('courseCode'),
    )
    .where(isVisibleTo(userId));
}

function getState(test: TestRow, attempt: Attempt | undefined, now: Date): StudentTest['state'] {
  if (attempt) {
    return attempt.submittedAt ? 'submitted' : 'in_progress';
  }
  if (now < test.opensAt) {
    return 'upcoming';
  }
  return now < test.closesAt ? 'open' : 'missed';
}

async function attachAttempts(
  scope: DatabaseScope,
  userId: string,
  tests: TestRow[],
): Promise<TestWithAttempt[]> {
  if (tests.length === 0) {
    return [];
  }
  const testIds = tests.map((test) => test.id);
  const attempts = await listAttempts(scope, userId, 'tests.id', testIds);
  return tests.map((test) => {
    const attempt = attempts.find(({ testId }) => testId === test.id);
    return { ...test, attempt: attempt ?? null, state: getState(test, attempt, scope.clock.now()) };
  });
}

/** Latest closing time first, which puts every test that can still be taken above the closed ones. */
export async function listStudentTests(
  scope: DatabaseScope,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<StudentTest>> {
  const page = await fetchPage(
    selectVisibleTests(scope, userId),
    { columns: ['closesAt', 'id'], direction: 'desc' },
    pageQuery,
  );
  return { ...page, items: await attachAttempts(scope, userId, page.items) };
}

/** The tests that the user can start or resume now, soonest to close first. */
export async function listOpenTests(scope: DatabaseScope, userId: string): Promise<StudentTest[]> {
  const now = scope.clock.now();
  const rows = await selectVisibleTests(scope, userId)
    .where('opensAt', '<=', now)
    .where('closesAt', '>', now)
    .orderBy('closesAt')
    .execute();
  const tests = await attachAttempts(scope, userId, rows);
  return tests.filter((test) => test.state !== 'submitted');
}

export async function getStudentTest(
  scope: DatabaseScope,
  userId: string,
  testId: string,
): Promise<TestWithAttempt> {
  const rows = await selectVisibleTests(scope, userId).where('id', '=', testId).execute();
  const [test] = await attachAttempts(scope, userId, rows);
  if (!test) {
    throw new NotFoundError('Test');
  }
  return test;
}

export async function getStudentTestDetail(
  scope: DatabaseScope,
  userId: string,
  testId: string,
): Promise<StudentTestDetail> {
  const test = await getStudentTest(scope, userId, testId);
  const { attempt } = test;
  if (!test.showAnswers || !attempt || attempt.scorePercent === null) {
    return { ...test, review: [] };
  }
  const questions = listQuestionsWithKey(await selectTest(scope, testId).executeTakeFirstOrThrow());
  const review = orderQuestions(questions, attempt).map((question) => ({
    ...question,
    answer: attempt.answers[question.questionIndex] ?? null,
  }));
  return { ...test, review };
}
