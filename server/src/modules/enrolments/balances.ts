import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { addDaysToDate, getToday } from '../../formats/calendar.ts';

export function getBalanceDueDate(startDate: string): string {
  return addDaysToDate(startDate, -1);
}

/** Whether today is after the `getBalanceDueDate` of a row of `batches`. */
export function isPastDueDate(scope: DatabaseScope): RawBuilder<boolean> {
  return sql`batches.start_date <= ${getToday(scope.clock)}`;
}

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
