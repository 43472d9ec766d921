import type { Insertable } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Tests } from '../../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../../database/transaction.ts';
import {
  BusinessRuleError,
  FieldRuleError,
  ForbiddenError,
  NotFoundError,
} from '../../../errors.ts';
import { closeExpiredAttempts } from '../attempts/deadlines.ts';
import {
  getManagedTest,
  isRanked,
  listQuestionsWithKey,
  lockManagedTest,
  type StaffUser,
  type Test,
} from '../tests.ts';
import { getFacultyBatch } from './faculty-batches.ts';
import type { ManagedTest, TestInput } from './schemas.ts';
import { buildManagedTest, countAttempts } from './test-views.ts';

function toColumns(input: TestInput): Insertable<Tests> {
  const { batchId, olympiadId, title, durationMin, passPercent, opensAt, closesAt, questions } =
    input;
  return {
    batchId,
    olympiadId,
    title,
    durationMin,
    passPercent,
    opensAt,
    closesAt,
    showAnswers: input.showAnswers,
    isDraft: input.isDraft,
    shuffleQuestions: input.shuffleQuestions || olympiadId !== null,
    questions: JSON.stringify(questions.map(({ text, options }) => ({ text, options }))),
    optionCounts: questions.map((question) => question.options.length),
    answerKey: questions.map((question) => question.correctIndex),
  };
}

function toInput(test: Test): TestInput {
  return { ...test, questions: listQuestionsWithKey(test) };
}

export async function createTest(
  scope: DatabaseScope,
  user: StaffUser,
  input: TestInput,
): Promise<ManagedTest> {
  if (input.batchId) {
    await getFacultyBatch(scope, user, input.batchId);
  } else if (user.role === 'admin') {
    await scope.database
      .selectFrom('olympiads')
      .select('id')
      .where('id', '=', input.olympiadId)
      .executeTakeFirstOrThrow(() => new NotFoundError('Olympiad'));
  } else {
    throw new ForbiddenError('Only the office can set the Olympiad paper');
  }
  const { id } = await scope.database
    .insertInto('tests')
    .values(toColumns(input))
    .onConflict((conflict) => conflict.column('olympiadId').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new BusinessRuleError('paper_exists', 'This Olympiad already has a paper'),
    );
  return buildManagedTest(scope, await getManagedTest(scope, user, id));
}

/** The copy is a draft, because its dates are still those of the original. */
export async function copyTest(
  scope: DatabaseScope,
  user: StaffUser,
  testId: string,
  batchId: string,
): Promise<ManagedTest> {
  const original = toInput(await getManagedTest(scope, user, testId));
  return createTest(scope, user, { ...original, batchId, olympiadId: null, isDraft: true });
}

export async function updateTest(
  transaction: TransactionScope,
  user: StaffUser,
  testId: string,
  input: TestInput,
): Promise<ManagedTest> {
  const test = await lockManagedTest(transaction, user, testId);
  // A later closing time must not reopen an attempt whose score has been shown.
  await closeExpiredAttempts(transaction, { testId });
  const { attemptCount, submittedCount } = await countAttempts(transaction, testId);

  assertUnchanged(
    test,
    input,
    ['batchId', 'olympiadId'],
    'A test cannot be moved. Copy it instead.',
  );
  if (attemptCount > 0) {
    assertUnchanged(
      test,
      input,
      ['questions'],
      'The questions are locked because a student has started this test',
    );
    assertUnchanged(
      test,
      input,
      ['durationMin', 'opensAt', 'isDraft'],
      'This cannot change after a student has started the test',
    );
  }
  if (isRanked(test)) {
    assertUnchanged(
      test,
      input,
      ['closesAt', 'passPercent', 'isDraft'],
      'This cannot change after the ranks are published',
    );
  }
  if (submittedCount < attemptCount && input.closesAt < test.closesAt) {
    throw new FieldRuleError(
      'test_locked',
      'closesAt',
      'The test cannot close earlier while a student has yet to submit',
    );
  }

  await transaction.database
    .updateTable('tests')
    .set(toColumns(input))
    .where('id', '=', testId)
    .execute();
  return buildManagedTest(transaction, await getManagedTest(transaction, user, testId));
}

function assertUnchanged(
  test: Test,
  input: TestInput,
  fields: (keyof TestInput)[],
  message: string,
): void {
  const stored = toInput(test);
  const changedField = fields.find((field) => !isDeepStrictEqual(stored[field], input[field]));
  if (changedField) {
    throw new FieldRuleError('test_locked', changedField, message);
  }
}

export async function deleteTest(
  transaction: TransactionScope,
  user: StaffUser,
  testId: string,
): Promise<void> {
  const test = await lockManagedTest(transaction, user, testId);
  const { attemptCount } = await countAttempts(transaction, testId);
  if (attemptCount > 0 || isRanked(test)) {
    throw new BusinessRuleError(
      'test_locked',
      'A test that has attempts or ranks cannot be deleted',
    );
  }
  await transaction.database.deleteFrom('tests').where('id', '=', testId).execute();
}
