import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { DB, Tests } from '../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import type { SessionUser } from '../auth/sessions.ts';
import { testSummarySchema, type Question, type QuestionContent } from './schemas.ts';

export type Test = Omit<Selectable<Tests>, 'questions'> & { questions: QuestionContent[] };
export type StaffUser = Pick<SessionUser, 'id' | 'role'>;

export const TEST_SUMMARY_COLUMNS = testSummarySchema.keyof().options;

/** Faculty manage the batches that they teach. Admins manage every batch, and the Olympiad. */
export function isManagedBy(
  user: StaffUser,
  batchIdColumn: 'tests.batchId' | 'batches.id',
): RawBuilder<boolean> {
  return user.role === 'admin'
    ? sql`true`
    : sql`${sql.ref(batchIdColumn)} in (select batch_id from batch_faculty where user_id = ${user.id})`;
}

export function selectTest(
  scope: DatabaseScope,
  testId: string,
): SelectQueryBuilder<DB, 'tests', Test> {
  return scope.database
    .selectFrom('tests')
    .selectAll()
    .where('id', '=', testId)
    .$narrowType<{ questions: QuestionContent[] }>();
}

export function getManagedTest(
  scope: DatabaseScope,
  user: StaffUser,
  testId: string,
): Promise<Test> {
  return selectTest(scope, testId)
    .where(isManagedBy(user, 'tests.batchId'))
    .executeTakeFirstOrThrow(() => new NotFoundError('Test'));
}

/** FOR UPDATE waits for attempts that are starting, and holds back new ones until the commit. */
export function lockManagedTest(
  transaction: TransactionScope,
  user: StaffUser,
  testId: string,
): Promise<Test> {
  return selectTest(transaction, testId)
    .where(isManagedBy(user, 'tests.batchId'))
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('Test'));
}

export function listQuestionsWithKey(test: Test): Question[] {
  return test.questions.map((question, questionIndex) => {
    const correctIndex = test.answerKey[questionIndex];
    if (correctIndex === undefined) {
      throw new Error(`answerKey of test ${test.id} has no entry at index ${questionIndex}`);
    }
    return { ...question, correctIndex };
  });
}

/** Ranks and certificates depend on such a test, so whatever affects its scores is fixed. */
export function isRanked(test: Test): boolean {
  return test.olympiadId !== null && test.resultsPublished;
}
