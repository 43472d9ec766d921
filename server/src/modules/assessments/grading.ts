import { sql } from 'kysely';
import type { Grade, TestSummary } from './schemas.ts';

/** For a query that joins `attempts` and `tests`. */
export const CORRECT_COUNT = sql<number>`count_correct_answers(attempts.answers, tests.answer_key)`;

/** Rounded to two decimal places. */
export function calculatePercent(count: number, total: number): number {
  return Math.round((count * 10_000) / total) / 100;
}

/** `correctCount` is null for an attempt that has no score to show. */
export function calculateGrade(
  correctCount: number | null,
  { questionCount, passPercent }: Pick<TestSummary, 'questionCount' | 'passPercent'>,
): Grade {
  if (correctCount === null) {
    return { correctCount, scorePercent: null, passed: null };
  }
  return {
    correctCount,
    scorePercent: calculatePercent(correctCount, questionCount),
    passed: correctCount * 100 >= passPercent * questionCount,
  };
}
