import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { BatchStatus, DB } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { calculateDiscount } from '../users/member-discount.ts';
import { FINAL_BATCH_STATUSES, isOpenForBooking, selectBatches, type Batch } from './batches.ts';
import type { BatchView } from './schemas.ts';

export type LiveBatch = Batch & { lapsedSeatCount: number };

export function isExpiredHold(now: Date): RawBuilder<boolean> {
  return sql`enrolments.status = 'held' and hold_expires_at <= ${now}`;
}

export function isExpiredOffer(now: Date): RawBuilder<boolean> {
  return sql`waitlist_entries.status = 'offered' and offer_expires_at <= ${now}`;
}

/**
 * Also counts the seats of expired holds and offers that no sweep has released yet and that no one
 * is waiting for, so that they show as free.
 */
export function selectLiveBatches(
  scope: DatabaseScope,
): SelectQueryBuilder<DB, 'batches' | 'courses', LiveBatch> {
  const now = scope.clock.now();
  const lapsedSeatCount = sql<number>`case when seats_held = 0 then 0 else greatest(0,
    (select count(*) from enrolments
      where batch_id = batches.id and ${isExpiredHold(now)})
    + (select count(*) from waitlist_entries
      where batch_id = batches.id and ${isExpiredOffer(now)})
    - (select count(*) from waitlist_entries where batch_id = batches.id and status = 'waiting')
  ) end`;
  return selectBatches(scope).select(lapsedSeatCount.as('lapsedSeatCount'));
}

export function toBatchView(
  scope: DatabaseScope,
  batch: LiveBatch,
  discountPercent = 0,
): BatchView {
  const seatsHeld = batch.seatsHeld - batch.lapsedSeatCount;
  const seatsLeft = batch.capacity - batch.seatsTaken - seatsHeld;
  return {
    ...batch,
    seatsHeld,
    seatsLeft,
    status: deriveStatus(scope, batch, seatsLeft),
    memberFee:
      discountPercent > 0 ? batch.fee - calculateDiscount(batch.fee, discountPercent) : null,
  };
}

function deriveStatus(scope: DatabaseScope, batch: Batch, seatsLeft: number): BatchStatus {
  if (FINAL_BATCH_STATUSES.includes(batch.status)) {
    return batch.status;
  }
  if (!isOpenForBooking(scope, batch)) {
    return 'closed';
  }
  return seatsLeft > 0 ? 'open' : 'full';
}

export async function getBatchView(scope: DatabaseScope, batchId: string): Promise<BatchView> {
  const batch = await selectLiveBatches(scope)
    .where('batches.id', '=', batchId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Batch'));
  return toBatchView(scope, batch);
}
