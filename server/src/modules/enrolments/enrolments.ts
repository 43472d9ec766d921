import type { Selectable, Updateable } from 'kysely';
import type { Enrolments, EnrolmentStatus } from '../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';

export type Enrolment = Selectable<Enrolments>;

/** The statuses that count in `seatsTaken`. This is what "enrolled" means everywhere. */
export const SEAT_TAKEN_STATUSES: EnrolmentStatus[] = [
  'confirmed',
  'part_paid',
  'paid',
  'completed',
];

export function getEnrolment(scope: DatabaseScope, enrolmentId: string): Promise<Enrolment> {
  return scope.database
    .selectFrom('enrolments')
    .selectAll()
    .where('id', '=', enrolmentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Enrolment'));
}

export async function getOwnEnrolment(
  scope: DatabaseScope,
  userId: string,
  enrolmentId: string,
): Promise<Enrolment> {
  const enrolment = await getEnrolment(scope, enrolmentId);
  if (enrolment.userId !== userId) {
    throw new NotFoundError('Enrolment');
  }
  return enrolment;
}

export function findActiveEnrolment(
  scope: DatabaseScope,
  userId: string,
  batchId: string,
): Promise<Enrolment | undefined> {
  return scope.database
    .selectFrom('enrolments')
    .selectAll()
    .where('userId', '=', userId)
    .where('batchId', '=', batchId)
    .where('status', '<>', 'cancelled')
    .executeTakeFirst();
}

/** Needs the lock of the enrolment's user. */
export function updateEnrolment(
  transaction: TransactionScope,
  enrolmentId: string,
  changes: Omit<Updateable<Enrolments>, 'netFee' | 'balance'>,
): Promise<Enrolment> {
  return transaction.database
    .updateTable('enrolments')
    .set(changes)
    .where('id', '=', enrolmentId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
