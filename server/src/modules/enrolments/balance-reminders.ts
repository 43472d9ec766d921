import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { addDaysToDate, formatDate, getToday } from '../../formats/calendar.ts';
import { formatRupees } from '../../formats/money.ts';
import type { Sweep } from '../../jobs/task.ts';
import { formatBatchName } from '../catalogue/batches.ts';
import { notifyUser } from '../notifications/create-notification.ts';
import { selectEnrolmentsWithBalance } from './balances.ts';

const REMINDER_DAY_COUNTS = [7, 3, 1];

async function sendReminders(scope: DatabaseScope, daysUntilDue: number): Promise<void> {
  const dueDate = addDaysToDate(getToday(scope.clock), daysUntilDue);
  const enrolments = await selectEnrolmentsWithBalance(scope)
    .innerJoin('courses', 'courses.id', 'batches.courseId')
    .select(['enrolments.id', 'userId', 'balance', 'startDate', 'code as courseCode'])
    .where('startDate', '=', addDaysToDate(dueDate, 1))
    .execute();
  for (const enrolment of enrolments) {
    await runInTransaction(scope, (transaction) =>
      notifyUser(transaction, enrolment.userId, {
        topic: 'general',
        title: daysUntilDue === 1 ? 'Balance due tomorrow' : `Balance due in ${daysUntilDue} days`,
        body: `Pay ${formatRupees(enrolment.balance)} by ${formatDate(dueDate)} for the ${formatBatchName(enrolment)}.`,
        link: `/enrolments/${enrolment.id}`,
        deduplicationKey: `balance-reminder:${enrolment.id}:${dueDate}:${daysUntilDue}`,
      }),
    );
  }
}

export const balanceRemindersSweep: Sweep = {
  name: 'send_balance_reminders',
  schedule: 'daily',
  async run(context) {
    for (const dayCount of REMINDER_DAY_COUNTS) {
      await sendReminders(context, dayCount);
    }
  },
};
