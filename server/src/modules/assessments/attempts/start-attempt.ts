import { sql } from 'kysely';
import { isConstraintViolation } from '../../../database/constraints.ts';
import type { DatabaseScope } from '../../../database/transaction.ts';
import { BusinessRuleError, NotFoundError } from '../../../errors.ts';
import { formatInstant } from '../../../formats/calendar.ts';
import type { QuestionContent } from '../schemas.ts';
import { selectTest } from '../tests.ts';
import { ATTEMPT_COLUMNS, orderQuestions, toAttempt, type AttemptRow } from './attempt-views.ts';
import type { StartedAttempt } from './schemas.ts';
import { getStudentTest, isVisibleTo } from './student-tests.ts';

export function createAlreadyAttemptedError(): BusinessRuleError {
  return new BusinessRuleError('already_attempted', 'Already attempted');
}

/** Starts the user's one attempt at a test, or resumes it. */
export async function startAttempt(
  scope: DatabaseScope,
  userId: string,
  testId: string,
): Promise<StartedAttempt> {
  try {
    return (
      (await insertAttempt(scope, userId, testId)) ?? (await resumeAttempt(scope, userId, testId))
    );
  } catch (error) {
    // The office voided the entry's payment while the attempt was starting.
    throw isConstraintViolation(error, 'attempts_olympiad_entry')
      ? new NotFoundError('Test')
      : error;
  }
}

// One statement, because a whole Olympiad starts together. FOR KEY SHARE does not make entrants
// wait for each other, only for an edit of the test, whose questions they then receive.
async function insertAttempt(
  scope: DatabaseScope,
  userId: string,
  testId: string,
): Promise<StartedAttempt | undefined> {
  const now = sql`${scope.clock.now()}::timestamptz`;
  const { rows } = await sql<AttemptRow & { questions: QuestionContent[] }>`
    with open_test as (
      select * from tests
      where id = ${testId} and opens_at <= ${now} and ${now} < closes_at and ${isVisibleTo(userId)}
      for key share
    ), new_attempt as (
      insert into attempts (test_id, user_id, olympiad_id, started_at, deadline_at, answers, question_order)
      select id, ${userId}, olympiad_id, ${now},
        least(${now} + make_interval(mins => duration_min), closes_at),
        array_fill(null::smallint, array[question_count]),
        array(
          select question_index from generate_series(0, question_count - 1) as question_index
          order by case when shuffle_questions then random() else question_index end)
      from open_test
      on conflict on constraint attempts_one_per_test do nothing
      returning *
    )
    select ${ATTEMPT_COLUMNS}, tests.questions
    from new_attempt as attempts, open_test as tests`.execute(scope.database);

  const [row] = rows;
  if (!row) {
    return undefined;
  }
  const attempt = toAttempt(row, scope.clock.now());
  return { ...attempt, questions: orderQuestions(row.questions, attempt) };
}

async function resumeAttempt(
  scope: DatabaseScope,
  userId: string,
  testId: string,
): Promise<StartedAttempt> {
  const { attempt, state, opensAt, closesAt } = await getStudentTest(scope, userId, testId);
  if (state === 'submitted') {
    throw createAlreadyAttemptedError();
  }
  if (state === 'missed') {
    throw new BusinessRuleError('test_closed', `This test closed on ${formatInstant(closesAt)}`);
  }
  if (!attempt) {
    throw new BusinessRuleError('test_not_open', `This test opens on ${formatInstant(opensAt)}`);
  }
  const { questions } = await selectTest(scope, testId).executeTakeFirstOrThrow();
  return { ...attempt, questions: orderQuestions(questions, attempt) };
}
