import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../database/generated/tables.ts';
import { fetchPage, type Page, type PageQuery } from '../../database/paging.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { isPastDueDate, selectEnrolmentsWithBalance } from '../enrolments/balances.ts';
import type { BalanceLine } from './schemas.ts';

// IS TRUE makes this one hashed lookup, where a join would probe each long-settled batch.
const IS_BATCH_OWED = sql<boolean>`(batches.id in (
  select batch_id from enrolments where status in ('confirmed', 'part_paid'))) is true`;

function selectBalances(
  scope: DatabaseScope,
): SelectQueryBuilder<DB, 'enrolments' | 'batches' | 'courses' | 'users', BalanceLine> {
  return selectEnrolmentsWithBalance(scope)
    .innerJoin('courses', 'courses.id', 'batches.courseId')
    .innerJoin('users', 'users.id', 'enrolments.userId')
    .select(['enrolments.id as enrolmentId', 'userId', 'fullName as studentName', 'mobile'])
    .select(['code as courseCode', 'startDate', 'balance'])
    .select(isPastDueDate(scope).as('isOverdue'));
}

export function listBalances(
  scope: DatabaseScope,
  pageQuery: PageQuery,
): Promise<Page<BalanceLine>> {
  return fetchPage(
    selectBalances(scope).where(IS_BATCH_OWED),
    { columns: ['startDate', 'batches.id', 'enrolments.id'], direction: 'asc' },
    pageQuery,
  );
}

export function listAllBalances(scope: DatabaseScope): Promise<BalanceLine[]> {
  return selectBalances(scope).orderBy('startDate').orderBy('code').orderBy('fullName').execute();
}
