import type { TransactionScope } from '../../../database/transaction.ts';
import { BusinessRuleError, FieldRuleError, NotFoundError } from '../../../errors.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { OPTION_LETTERS } from '../schemas.ts';
import { isRanked, lockManagedTest, type StaffUser } from '../tests.ts';

interface KeyCorrection {
  testId: string;
  questionIndex: number;
  correctIndex: number;
}

/** Scores are computed from the key when they are read, so this regrades every attempt. */
export async function correctKey(
  transaction: TransactionScope,
  user: StaffUser,
  { testId, questionIndex, correctIndex }: KeyCorrection,
): Promise<void> {
  const test = await lockManagedTest(transaction, user, testId);
  const question = test.questions[questionIndex];
  if (!question) {
    throw new NotFoundError('Question');
  }
  if (correctIndex >= question.options.length) {
    throw new FieldRuleError('unknown_option', 'correctIndex', 'Choose one of the options');
  }
  if (isRanked(test)) {
    throw new BusinessRuleError(
      'test_locked',
      'The key cannot change after ranks and certificates are published',
    );
  }
  await transaction.database
    .updateTable('tests')
    .set({ answerKey: test.answerKey.with(questionIndex, correctIndex) })
    .where('id', '=', testId)
    .execute();
  await recordAuditEvent(transaction, {
    actorId: user.id,
    action: 'test.key_corrected',
    entityId: testId,
    summary: `Changed the answer to question ${questionIndex + 1} of "${test.title}" to ${OPTION_LETTERS[correctIndex]}`,
  });
}
