import { addMinutes } from 'date-fns/addMinutes';
import type { Insertable, Selectable } from 'kysely';
import type { Payments } from '../../database/generated/tables.ts';
import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { assertOwnerOrAdmin } from '../auth/ownership.ts';
import type { SessionUser } from '../auth/sessions.ts';

const FIRST_CHECK_DELAY_MINUTES = 1;

export type Payment = Selectable<Payments>;

export type NewPayment = Omit<Insertable<Payments>, 'createdAt' | 'nextCheckAt' | 'status'>;

export function createPayment(
  transaction: TransactionScope,
  newPayment: NewPayment,
): Promise<Payment> {
  const createdAt = transaction.clock.now();
  return transaction.database
    .insertInto('payments')
    .values({
      ...newPayment,
      createdAt,
      nextCheckAt: addMinutes(createdAt, FIRST_CHECK_DELAY_MINUTES),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getPayment(scope: DatabaseScope, paymentId: string): Promise<Payment> {
  return scope.database
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Payment'));
}

export async function getVisiblePayment(
  scope: DatabaseScope,
  viewer: SessionUser,
  paymentId: string,
): Promise<Payment> {
  const payment = await getPayment(scope, paymentId);
  assertOwnerOrAdmin(viewer, payment.userId, 'Payment');
  return payment;
}

/** Has no effect on a succeeded payment, which is final. */
export async function markPaymentFailed(scope: DatabaseScope, paymentId: string): Promise<void> {
  await scope.database
    .updateTable('payments')
    .set({ status: 'failed' })
    .where('id', '=', paymentId)
    .where('status', '=', 'created')
    .execute();
}

export async function markPaymentSucceeded(
  transaction: TransactionScope,
  paymentId: string,
  outcome: { paidAt: Date; appliedAmount: number },
): Promise<void> {
  await transaction.database
    .updateTable('payments')
    .set({ ...outcome, status: 'succeeded', nextCheckAt: null })
    .where('id', '=', paymentId)
    .execute();
}
