import { z } from 'zod';
import type { DatabaseScope } from '../../database/transaction.ts';
import { getToday } from '../../formats/calendar.ts';
import { formatRupees } from '../../formats/money.ts';
import { formatBatchName, selectBatches } from '../catalogue/batches.ts';

export const blockerSchema = z
  .object({
    kind: z.enum(['booking', 'payment', 'refund']),
    id: z.string(),
    description: z.string(),
  })
  .meta({ id: 'DeletionBlocker' });

type Blocker = z.infer<typeof blockerSchema> & { userId: string };

async function listOpenBookings(scope: DatabaseScope, userIds: string[]): Promise<Blocker[]> {
  const bookings = await selectBatches(scope)
    .innerJoin('enrolments', 'enrolments.batchId', 'batches.id')
    .select(['enrolments.id as enrolmentId', 'enrolments.userId'])
    .where('enrolments.userId', 'in', userIds)
    .where('enrolments.status', 'not in', ['cancelled', 'completed'])
    // A paid course that has taken place is settled, even if its batch is not marked completed.
    .where((eb) =>
      eb.or([
        eb('enrolments.status', '<>', 'paid'),
        eb('batches.status', '=', 'cancelled'),
        eb('batches.endDate', '>=', getToday(scope.clock)),
      ]),
    )
    .orderBy('batches.startDate')
    .execute();
  return bookings.map((booking) => ({
    kind: 'booking',
    id: booking.enrolmentId,
    userId: booking.userId,
    description: `Open booking in the ${formatBatchName(booking)}`,
  }));
}

async function listOpenPayments(scope: DatabaseScope, userIds: string[]): Promise<Blocker[]> {
  const payments = await scope.database
    .selectFrom('payments')
    .select(['id', 'userId', 'amount'])
    .where('userId', 'in', userIds)
    .where('status', '=', 'created')
    .execute();
  return payments.map(({ amount, ...payment }) => ({
    ...payment,
    kind: 'payment',
    description: `Payment of ${formatRupees(amount)} in progress`,
  }));
}

async function listOpenRefunds(scope: DatabaseScope, userIds: string[]): Promise<Blocker[]> {
  const refunds = await scope.database
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .select(['refunds.id', 'payments.userId', 'refunds.amount'])
    .where('payments.userId', 'in', userIds)
    .where('refunds.status', '<>', 'refunded')
    .execute();
  return refunds.map(({ amount, ...refund }) => ({
    ...refund,
    kind: 'refund',
    description: `Refund of ${formatRupees(amount)} not yet paid`,
  }));
}

/** What must be settled before these users can be erased. */
export async function listBlockers(scope: DatabaseScope, userIds: string[]): Promise<Blocker[]> {
  if (userIds.length === 0) {
    return [];
  }
  return [
    ...(await listOpenBookings(scope, userIds)),
    ...(await listOpenPayments(scope, userIds)),
    ...(await listOpenRefunds(scope, userIds)),
  ];
}
