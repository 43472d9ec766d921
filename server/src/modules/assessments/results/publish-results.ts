import type { TransactionScope } from '../../../database/transaction.ts';
import { BusinessRuleError } from '../../../errors.ts';
import { recordAuditEvent } from '../../audit/record-audit-event.ts';
import { notifyUsers, type NotificationContent } from '../../notifications/create-notification.ts';
import { lockManagedTest, type StaffUser, type Test } from '../tests.ts';
import { selectCandidateIds } from './candidates.ts';

export async function publishCourseTestResults(
  transaction: TransactionScope,
  user: StaffUser,
  testId: string,
): Promise<void> {
  const test = await lockManagedTest(transaction, user, testId);
  if (test.olympiadId) {
    throw new BusinessRuleError('olympiad_test', 'Publish these results from the Olympiad');
  }
  if (test.isDraft || transaction.clock.now() < test.opensAt) {
    throw new BusinessRuleError('test_not_open', 'This test has not opened yet');
  }
  if (!test.resultsPublished) {
    await announceResults(transaction, user, test, {
      title: 'Test results published',
      body: `The results of ${test.title} are out.`,
      link: `/tests/${testId}`,
    });
  }
}

/** Marks the locked `test` as published and notifies its candidates. */
export async function announceResults(
  transaction: TransactionScope,
  user: StaffUser,
  test: Test,
  notification: Omit<NotificationContent, 'topic'>,
): Promise<void> {
  await transaction.database
    .updateTable('tests')
    .set({ resultsPublished: true })
    .where('id', '=', test.id)
    .execute();
  const recipients = await transaction.database
    .selectFrom('users')
    .select('id')
    .where('id', 'in', selectCandidateIds(transaction, test))
    .where('erasedAt', 'is', null)
    .execute();
  const recipientIds = recipients.map((recipient) => recipient.id);
  await notifyUsers(transaction, recipientIds, { ...notification, topic: 'result' });
  await recordAuditEvent(transaction, {
    actorId: user.id,
    action: 'test.results_published',
    entityId: test.id,
    summary: `Published the results of "${test.title}"`,
  });
}
