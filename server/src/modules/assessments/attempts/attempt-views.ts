import { sql } from 'kysely';
import type { DatabaseScope } from '../../../database/transaction.ts';
import { calculateGrade, CORRECT_COUNT } from '../grading.ts';
import { ACCEPTS_UNTIL } from './deadlines.ts';
import type { AttemptView } from './schemas.ts';

export type Attempt = AttemptView & { questionOrder: number[] };

export interface AttemptRow extends Omit<Attempt, 'serverTime' | 'scorePercent' | 'passed'> {
  questionCount: number;
  passPercent: number;
  isScoreReleased: boolean;
}

/** Selects an `AttemptRow` from a join of `attempts` and `tests`. */
export const ATTEMPT_COLUMNS = sql`
  attempts.*, tests.question_count, tests.pass_percent,
  ${ACCEPTS_UNTIL} as accepts_until,
  ${CORRECT_COUNT} as correct_count,
  tests.olympiad_id is null or tests.results_published as is_score_released`;

export function toAttempt(row: AttemptRow, serverTime: Date): Attempt {
  // An expired attempt is final even before the sweep has recorded that.
  const isExpired = row.submittedAt === null && serverTime > row.acceptsUntil;
  const submittedAt = isExpired ? row.deadlineAt : row.submittedAt;
  return {
    ...row,
    ...calculateGrade(submittedAt && row.isScoreReleased ? row.correctCount : null, row),
    submittedAt,
    isClosedByServer: row.isClosedByServer || isExpired,
    serverTime,
  };
}

/** Lists the attempts of `userId` whose `column` is one of `ids`. */
export async function listAttempts(
  scope: DatabaseScope,
  userId: string,
  column: 'attempts.id' | 'tests.id',
  ids: string[],
): Promise<Attempt[]> {
  const { rows } = await sql<AttemptRow>`
    select ${ATTEMPT_COLUMNS} from attempts join tests on tests.id = attempts.test_id
    where user_id = ${userId} and ${sql.ref(column)} = any(${ids})`.execute(scope.database);
  return rows.map((row) => toAttempt(row, scope.clock.now()));
}

/** Puts `questions` in the order in which the attempt shows them. */
export function orderQuestions<Content>(
  questions: Content[],
  { id, questionOrder }: Attempt,
): (Content & { questionIndex: number })[] {
  return questionOrder.map((questionIndex) => {
    const question = questions[questionIndex];
    if (!question) {
      throw new Error(`questionOrder of attempt ${id} has the unknown index ${questionIndex}`);
    }
    return { questionIndex, ...question };
  });
}
