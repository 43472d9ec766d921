import { sql, type SelectQueryBuilder } from 'kysely';
import type { BatchStatus, DB } from '../../database/generated/tables.ts';
import type { DatabaseScope } from '../../database/transaction.ts';
import { NotFoundError } from '../../errors.ts';
import { calculateDiscount } from '../users/member-discount.ts';
import { isOpenForBooking, selectBatches, type Batch } from './batches.ts';
import type { BatchView } from './schemas.ts';

export type LiveBatch = Batch & { lapsedHoldCount: number };

/** Also counts expired holds that no sweep has released yet, so their seats show as free. */
export function selectLiveBatches(
  scope: DatabaseScope,
): SelectQueryBuilder<DB, 'batches' | 'courses', LiveBatch> {
  const lapsedHoldCount = sql<number>`(
    select count(*) from enrolments
    where batch_id = batches.id and status = 'held' and hold_expires_at <= ${scope.clock.now()}
  )`;
  return selectBatches(scope).select(lapsedHoldCount.as('lapsedHoldCount'));
}

export function toBatchView(
  scope: DatabaseScope,
  batch: LiveBatch,
  discountPercent = 0,
): BatchView {
  const seatsHeld = batch.seatsHeld - batch.lapsedHoldCount;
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
  if (batch.status === 'completed' || batch.status === 'cancelled') {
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
