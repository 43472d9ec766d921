import type { Context } from '../../context.ts';
import { formatDate, formatInstant, getToday } from '../../formats/calendar.ts';
import { formatRupees } from '../../formats/money.ts';
import { formatBatchName } from '../catalogue/batches.ts';
import { getBalanceDueDate } from '../enrolments/balances.ts';
import type { ActionItem } from './schemas.ts';

interface UnpaidEnrolment {
  id: string;
  balance: number;
  holdExpiresAt: Date | null;
  startDate: string;
  courseCode: string;
}

/** Open holds first, and then balances by due date. */
export async function listPaymentActions(context: Context, userId: string): Promise<ActionItem[]> {
  const enrolments = await context.database
    .selectFrom('enrolments')
    .innerJoin('batches', 'batches.id', 'enrolments.batchId')
    .innerJoin('courses', 'courses.id', 'batches.courseId')
    .select(['enrolments.id', 'balance', 'holdExpiresAt', 'startDate', 'code as courseCode'])
    .where('userId', '=', userId)
    .where('balance', '>', 0)
    .where('batches.status', '<>', 'cancelled')
    .where((eb) => eb('holdExpiresAt', 'is', null).or('holdExpiresAt', '>', context.clock.now()))
    .orderBy('holdExpiresAt')
    .orderBy('startDate')
    .execute();
  return enrolments.map((enrolment) => toActionItem(context, enrolment));
}

function toActionItem(context: Context, enrolment: UnpaidEnrolment): ActionItem {
  const { id, balance, holdExpiresAt, startDate } = enrolment;
  const title = formatBatchName(enrolment);
  if (holdExpiresAt) {
    return {
      id,
      title,
      badge: { label: 'Seat held', tone: 'warning' },
      reason: `Pay by ${formatInstant(holdExpiresAt)} to keep it.`,
      buttonLabel: 'Finish booking',
      link: `/enrolments/${id}`,
    };
  }
  const dueDate = getBalanceDueDate(startDate);
  const isOverdue = getToday(context.clock) > dueDate;
  return {
    id,
    title,
    badge: isOverdue
      ? { label: 'Overdue', tone: 'error' }
      : { label: 'Balance due', tone: 'warning' },
    reason: `${formatRupees(balance)} ${isOverdue ? 'was' : 'is'} due by ${formatDate(dueDate)}.`,
    buttonLabel: context.paymentGateway ? 'Pay balance' : 'How to pay',
    link: `/enrolments/${id}/pay`,
  };
}
