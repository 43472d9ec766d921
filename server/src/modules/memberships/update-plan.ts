import { runInTransaction, type DatabaseScope } from '../../database/transaction.ts';
import { formatRupees } from '../../formats/money.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import type { MembershipPlanInput } from './schemas.ts';

export function updateMembershipPlan(
  scope: DatabaseScope,
  actorId: string,
  plan: MembershipPlanInput,
): Promise<MembershipPlanInput> {
  return runInTransaction(scope, async (transaction) => {
    await transaction.database.updateTable('membershipPlan').set(plan).execute();
    const terms = `${formatRupees(plan.price)} for ${plan.validityMonths} months at ${plan.discountPercent}% off`;
    await recordAuditEvent(transaction, {
      actorId,
      action: 'membership_plan.updated',
      summary: `Set the membership to ${terms}, ${plan.isOnSale ? 'on sale' : 'not on sale'}`,
    });
    return plan;
  });
}
