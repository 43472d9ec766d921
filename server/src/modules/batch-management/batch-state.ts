import type { BatchStatus } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { FINAL_BATCH_STATUSES } from '../catalogue/batches.ts';

import { getToday } from '../../formats/calendar.ts';
import type { Batch } from '../catalogue/batches.ts';
import type { BatchAction } from './schemas.ts';

/** The status of a batch that is taking bookings. */
export function deriveBookingStatus(
  batch: Pick<Batch, 'capacity' | 'seatsTaken' | 'seatsHeld'>,
): BatchStatus {
  return batch.seatsTaken + batch.seatsHeld < batch.capacity ? 'open' : 'full';
}

export function listAllowedActions(scope: DatabaseScope, batch: Batch): BatchAction[] {
  const today = getToday(scope.clock);
  if (FINAL_BATCH_STATUSES.includes(batch.status)) {
    return [];
  }
  if (batch.startDate > today) {
    return [batch.status === 'closed' ? 'reopen' : 'close'];
  }
  return batch.endDate <= today ? ['complete'] : [];
}
