import type { DatabaseScope } from '../../database/transaction.ts';
import { addDaysToDate, getToday } from '../../formats/calendar.ts';
import type { Batch } from '../catalogue/batches.ts';
import type { Enrolment } from './enrolments.ts';

const MIN_CANCELLATION_NOTICE_DAYS = 1;
const MIN_TRANSFER_NOTICE_DAYS = 3;

/** What the student may do in the app. The office can do both at any time. */
export function getStudentChangeRights(
  scope: DatabaseScope,
  enrolment: Enrolment,
  batch: Batch,
): { canCancel: boolean; canTransfer: boolean } {
  function hasNotice(dayCount: number): boolean {
    return (
      batch.status === 'cancelled' ||
      batch.startDate >= addDaysToDate(getToday(scope.clock), dayCount)
    );
  }

  const isChangeable = ['confirmed', 'part_paid', 'paid'].includes(enrolment.status);
  return {
    canCancel: isChangeable && hasNotice(MIN_CANCELLATION_NOTICE_DAYS),
    canTransfer: isChangeable && hasNotice(MIN_TRANSFER_NOTICE_DAYS),
  };
}
