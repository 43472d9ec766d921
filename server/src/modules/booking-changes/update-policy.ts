import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import type { CancellationPolicy } from '../institute/cancellation-policy.ts';

export function updateCancellationPolicy(
  scope: DatabaseScope,
  actorId: string,
  { tiers, transferCharge }: CancellationPolicy,
): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    // First, because this row's lock keeps two saves from mixing their tiers.
    await transaction.database.updateTable('institute').set({ transferCharge }).execute();
    await transaction.database.deleteFrom('cancellationTiers').execute();
    await transaction.database.insertInto('cancellationTiers').values(tiers).execute();
    const steps = tiers.map((tier) => `${tier.chargePercent}% from ${tier.minDaysNotice} days`);
    await recordAuditEvent(transaction, {
      actorId,
      action: 'cancellation_policy.updated',
      summary: `Set cancellation charges to ${steps.join(', ')}, and a transfer to ${formatRupees(transferCharge)}`,
    });
  });
}
