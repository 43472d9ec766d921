import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { getToday } from '../../formats/calendar.ts';
import type { Sweep } from '../../jobs/task.ts';
import { notifyAdmins } from '../notifications/create-notification.ts';
import { countDaysLeft, selectDeletionRequests } from './deletion-requests.ts';

const REMINDER_DAYS = 5;

async function sendDeadlineReminder(scope: DatabaseScope): Promise<void> {
  const oldestRequest = await selectDeletionRequests(scope)
    .orderBy('deletionRequestedAt')
    .limit(1)
    .executeTakeFirst();
  if (!oldestRequest) {
    return;
  }
  const daysLeft = countDaysLeft(scope, oldestRequest.requestedAt);
  if (daysLeft > REMINDER_DAYS) {
    return;
  }
  await runInTransaction(scope, (transaction) =>
    notifyAdmins(transaction, {
      title: `An account deletion is ${daysLeft < 0 ? 'overdue' : 'nearly due'}`,
      body: 'Settle what is still open, then complete it.',
      link: '/admin/deletions',
      deduplicationKey: `deletion-due:${getToday(scope.clock)}`,
    }),
  );
}

export const erasureSweeps: Sweep[] = [
  { name: 'send_deletion_deadline_reminder', schedule: 'daily', run: sendDeadlineReminder },
];
