import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generated/tables.ts';
import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { addDaysToDate, formatDate, getToday } from '../../formats/calendar.ts';
import { formatRupees } from '../../formats/money.ts';
import type { Sweep } from '../../jobs/task.ts';
import { formatBatchName } from '../catalogue/batches.ts';
import { notifyUser } from '../notifications/create-notification.ts';

const REMINDER_DAY_COUNTS = [7, 3, 1];

/** The enrolments that have a seat and still owe part of its fee. */
export function selectEnrolmentsWithBalance(
  scope: DatabaseScope,
): SelectQueryBuilder<DB, 'enrolments' | 'batches', object> {
  return scope.database
    .selectFrom('enrolments')
    .innerJoin('batches', 'batches.id', 'enrolments.batchId')
    .where('enrolments.status', 'in', ['confirmed', 'part_paid'])
    .where('batches.status', '<>', 'cancelled');
}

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
