import type { DatabaseScope } from '../../database/transaction.ts';
import { getToday } from '../../formats/calendar.ts';
import { PAISE_PER_RUPEE } from '../../formats/money.ts';
import { getMembershipPlan } from '../institute/membership-plan.ts';

export interface MembershipHolder {
  memberUntil: string | null;
}

export function isMember(scope: DatabaseScope, user: MembershipHolder): boolean {
  return user.memberUntil !== null && user.memberUntil >= getToday(scope.clock);
}

/** Zero for a visitor or a non-member. */
export async function getDiscountPercent(
  scope: DatabaseScope,
  user: MembershipHolder | undefined,
): Promise<number> {
  if (!user || !isMember(scope, user)) {
    return 0;
  }
  const plan = await getMembershipPlan(scope);
  return plan.discountPercent;
}

export function calculateDiscount(
  grossFee: number,
  discountPercent: number,
  concession = 0,
): number {
  const discount = Math.round((grossFee * discountPercent) / 100) + concession;
  // No gateway collects less than ₹1, so such a remainder is waived.
  return grossFee - discount < PAISE_PER_RUPEE ? grossFee : discount;
}
