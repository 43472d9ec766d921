import { sql } from 'kysely';
import type { DatabaseScope } from '../../../database/transaction.ts';
import { BusinessRuleError, InvalidInputError, NotFoundError } from '../../../errors.ts';
import { ATTEMPT_COLUMNS, listAttempts, toAttempt, type AttemptRow } from './attempt-views.ts';
import { ACCEPTS_UNTIL } from './deadlines.ts';
import type { AnswersInput, AttemptView } from './schemas.ts';
import { createAlreadyAttemptedError } from './start-attempt.ts';

interface AnswerWrite extends AnswersInput {
  attemptId: string;
  userId: string;
  isSubmission: boolean;
}

/** Saves, and for a submission also grades, in one statement that locks only the attempt's row. */
export async function saveAnswers(scope: DatabaseScope, write: AnswerWrite): Promise<AttemptView> {
  const { attemptId, userId, revision, shouldMerge, isSubmission } = write;
  const now = scope.clock.now();
  const { rows } = await sql<AttemptRow>`
    update attempts set
      answers = case
        when ${revision} >= revision
          then merge_answers(sent_answers, case when ${shouldMerge} then answers end)
        else merge_answers(answers, case when ${shouldMerge} then sent_answers end)
      end,
      revision = greatest(revision, ${revision}),
      synced_at = ${now},
      submitted_at = ${isSubmission ? now : null}
    from tests, cast(${write.answers} as smallint[]) as sent_answers
    where attempts.id = ${attemptId} and user_id = ${userId} and tests.id = attempts.test_id
      and submitted_at is null and ${now} <= ${ACCEPTS_UNTIL}
      and cardinality(sent_answers) = question_count
      and not exists (
        select from unnest(sent_answers, option_counts) as pair (answer, option_count)
        where answer >= option_count)
    returning ${ATTEMPT_COLUMNS}`.execute(scope.database);

  const [row] = rows;
  return row ? toAttempt(row, now) : resolveRejectedWrite(scope, write);
}

/** Returns the attempt for a repeated submission, and otherwise throws the reason for the refusal. */
async function resolveRejectedWrite(
  scope: DatabaseScope,
  write: AnswerWrite,
): Promise<AttemptView> {
  const [attempt] = await listAttempts(scope, write.userId, 'attempts.id', [write.attemptId]);
  if (!attempt) {
    throw new NotFoundError('Attempt');
  }
  if (attempt.isClosedByServer) {
    throw new BusinessRuleError(
      'test_closed',
      'This test has closed. Only the answers that reached us in time are graded.',
    );
  }
  if (!attempt.submittedAt) {
    const message = `Send ${attempt.answers.length} answers, each null or an option of its question`;
    throw new InvalidInputError(message, { answers: message });
  }
  if (!write.isSubmission) {
    throw createAlreadyAttemptedError();
  }
  return attempt;
}
