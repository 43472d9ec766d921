import { sql } from 'kysely';
import type { DatabaseScope } from '../../../database/transaction.ts';
import { closeExpiredAttempts } from '../attempts/deadlines.ts';
import { buildManagedTest } from '../authoring/test-views.ts';
import { calculateGrade, calculatePercent, CORRECT_COUNT } from '../grading.ts';
import type { Test } from '../tests.ts';
import { selectCandidateIds } from './candidates.ts';
import type { TestStatistics } from './schemas.ts';

const BIN_COUNT = 5;
const BIN_WIDTH_PERCENT = 100 / BIN_COUNT;

export async function getTestStatistics(scope: DatabaseScope, test: Test): Promise<TestStatistics> {
  await closeExpiredAttempts(scope, { testId: test.id });
  const scores = await listScores(scope, test);
  const scoreSum = scores.reduce((sum, score) => sum + score, 0);
  const { candidateCount } = await scope.database
    .selectFrom(selectCandidateIds(scope, test).as('candidates'))
    .select(({ fn }) => fn.countAll<number>().as('candidateCount'))
    .executeTakeFirstOrThrow();
  return {
    test: await buildManagedTest(scope, test),
    candidateCount,
    gradedCount: scores.length,
    passedCount: scores.filter((score) => calculateGrade(score, test).passed).length,
    averagePercent:
      scores.length > 0 ? calculatePercent(scoreSum, scores.length * test.questionCount) : null,
    histogram: buildHistogram(scores, test.questionCount),
    correctCounts: await countCorrectByQuestion(scope, test),
  };
}

/** The number of correct answers in each submitted attempt. */
async function listScores(scope: DatabaseScope, test: Test): Promise<number[]> {
  const attempts = await scope.database
    .selectFrom('attempts')
    .innerJoin('tests', 'tests.id', 'attempts.testId')
    .select(CORRECT_COUNT.as('correctCount'))
    .where('testId', '=', test.id)
    .where('submittedAt', 'is not', null)
    .execute();
  return attempts.map((attempt) => attempt.correctCount);
}

function buildHistogram(scores: number[], questionCount: number): TestStatistics['histogram'] {
  const lastBinIndex = BIN_COUNT - 1;
  const binIndexes = scores.map((score) =>
    Math.min(Math.floor((score * BIN_COUNT) / questionCount), lastBinIndex),
  );
  return Array.from({ length: BIN_COUNT }, (_, index) => ({
    fromPercent: index * BIN_WIDTH_PERCENT,
    toPercent: index === lastBinIndex ? 100 : (index + 1) * BIN_WIDTH_PERCENT - 1,
    count: binIndexes.filter((binIndex) => binIndex === index).length,
  }));
}

async function countCorrectByQuestion(scope: DatabaseScope, test: Test): Promise<number[]> {
  const { rows } = await sql<{ count: number }>`
    select count(*) filter (where answer = correct_index)
    from attempts, unnest(answers, ${test.answerKey}::smallint[])
      with ordinality as pair (answer, correct_index, question_number)
    where test_id = ${test.id} and submitted_at is not null
    group by question_number order by question_number`.execute(scope.database);
  return test.answerKey.map((_, questionIndex) => rows[questionIndex]?.count ?? 0);
}
