import type { DatabaseScope } from '../../database/transaction.ts';
import { getToday } from '../../formats/calendar.ts';
import { selectLiveBatches, toBatchView } from '../catalogue/batch-views.ts';
import type { BatchView } from '../catalogue/schemas.ts';
import { getDiscountPercent, type MembershipHolder } from '../users/member-discount.ts';

const UPCOMING_BATCH_COUNT = 5;

export async function listUpcomingBatches(
  scope: DatabaseScope,
  viewer: MembershipHolder | undefined,
): Promise<BatchView[]> {
  const batches = await selectLiveBatches(scope)
    .where('status', '=', 'open')
    .where('active', '=', true)
    .where('startDate', '>', getToday(scope.clock))
    .orderBy('startDate')
    .orderBy('batches.id')
    .limit(UPCOMING_BATCH_COUNT)
    .execute();
  const discountPercent = await getDiscountPercent(scope, viewer);
  return batches.map((batch) => toBatchView(scope, batch, discountPercent));
}
