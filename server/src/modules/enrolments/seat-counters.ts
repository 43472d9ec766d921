import { sql } from 'kysely';
import type { BatchStatus } from '../../database/generated/tables.ts';
import type { TransactionScope } from '../../database/transaction.ts';

interface SeatChange {
  held?: number;
  taken?: number;
  /** Makes the change only if the batch has one of these statuses. */
  requiredStatuses?: BatchStatus[];
}

/**
 * The only writer of the seat counters. One conditional UPDATE checks the capacity and moves the
 * batch between `open` and `full`. Returns whether the change was made.
 */
export async function changeSeatCounters(
  transaction: TransactionScope,
  batchId: string,
  { held = 0, taken = 0, requiredStatuses }: SeatChange,
): Promise<boolean> {
  const seatsLeft = sql<number>`capacity - seats_taken - seats_held - ${held + taken}`;
  let update = transaction.database
    .updateTable('batches')
    .set({
      seatsHeld: sql`seats_held + ${held}`,
      seatsTaken: sql`seats_taken + ${taken}`,
      status: sql`case
        when status not in ('open', 'full') then status
        when ${seatsLeft} = 0 then 'full'
        else 'open' end`,
    })
    .where('id', '=', batchId)
    .where(seatsLeft, '>=', 0);
  if (requiredStatuses) {
    update = update.where('status', 'in', requiredStatuses);
  }
  const { numUpdatedRows } = await update.executeTakeFirst();
  return numUpdatedRows > 0;
}
