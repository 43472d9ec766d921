import type { SelectQueryBuilder } from 'kysely';
import type { DB } from '../../../database/generated/tables.ts';
import type { DatabaseScope } from '../../../database/transaction.ts';
import { SEAT_TAKEN_STATUSES } from '../../enrolments/enrolments.ts';
import type { Test } from '../tests.ts';

/** Everyone who may sit `test`, and anyone who sat it before leaving the batch. */
export function selectCandidateIds(
  { database }: DatabaseScope,
  test: Test,
): SelectQueryBuilder<DB, 'attempts', { userId: string }> {
  const entrants = database
    .selectFrom('olympiadEntries')
    .select('userId')
    .where('olympiadId', '=', test.olympiadId);
  const students = database
    .selectFrom('enrolments')
    .select('userId')
    .where('batchId', '=', test.batchId)
    .where('status', 'in', SEAT_TAKEN_STATUSES);
  return database
    .selectFrom('attempts')
    .select('userId')
    .where('testId', '=', test.id)
    .union(test.olympiadId ? entrants : students);
}
