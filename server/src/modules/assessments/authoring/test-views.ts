import { sql } from 'kysely';
import type { DatabaseScope } from '../../../database/transaction.ts';
import { listQuestionsWithKey, TEST_SUMMARY_COLUMNS, type Test } from '../tests.ts';
import type { ManagedTest, ManagedTestSummary } from './schemas.ts';

function getState(
  test: Pick<Test, 'isDraft' | 'opensAt' | 'closesAt'>,
  now: Date,
): ManagedTest['state'] {
  if (test.isDraft) {
    return 'draft';
  }
  if (now < test.opensAt) {
    return 'scheduled';
  }
  return now < test.closesAt ? 'open' : 'closed';
}

export function countAttempts(
  scope: DatabaseScope,
  testId: string,
): Promise<{ attemptCount: number; submittedCount: number }> {
  return scope.database
    .selectFrom('attempts')
    .select(({ fn }) => [
      fn.countAll<number>().as('attemptCount'),
      fn.count<number>('submittedAt').as('submittedCount'),
    ])
    .where('testId', '=', testId)
    .executeTakeFirstOrThrow();
}

export async function buildManagedTest(scope: DatabaseScope, test: Test): Promise<ManagedTest> {
  const { attemptCount } = await countAttempts(scope, test.id);
  return {
    ...test,
    attemptCount,
    state: getState(test, scope.clock.now()),
    questions: listQuestionsWithKey(test),
  };
}

export async function listBatchTests(
  scope: DatabaseScope,
  batchId: string,
): Promise<ManagedTestSummary[]> {
  const tests = await scope.database
    .selectFrom('tests')
    .select([...TEST_SUMMARY_COLUMNS, 'isDraft', 'resultsPublished'])
    .select(
      sql<number>`(select count(*) from attempts where test_id = tests.id)`.as('attemptCount'),
    )
    .where('batchId', '=', batchId)
    .orderBy('opensAt', 'desc')
    .execute();
  return tests.map((test) => ({ ...test, state: getState(test, scope.clock.now()) }));
}
