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
  const { numAffectedRows } = await sql`
    update batches set
      seats_held = seats_held + ${held},
      seats_taken = seats_taken + ${taken},
      status = case
        when status not in ('open', 'full') then status
        when seats_taken + seats_held + ${held + taken} = capacity then 'full'
        else 'open' end
    where id = ${batchId} and seats_taken + seats_held + ${held + taken} <= capacity
      and ${requiredStatuses ? sql`status = any(${requiredStatuses})` : sql`true`}
  `.execute(transaction.database);
  return numAffectedRows === 1n;
}
