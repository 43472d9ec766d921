import type { Enrolment, OfficePaymentInput } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { useMembershipPlan } from '../membership/useMembership';
import { useManagedOlympiads } from '../olympiad/useOlympiads';

export interface Payable {
  key: string;
  label: string;
  amount: number;
  purchase: OfficePaymentInput['purchase'];
}

/** What a student with these enrolments could pay for at the counter. */
export function usePayables(enrolments: Enrolment[]): Payable[] {
  const { data: plan } = useMembershipPlan();
  const { data: olympiads = [] } = useManagedOlympiads();
  const payables = enrolments
    .filter((enrolment) => enrolment.balance > 0 && !enrolment.isBatchCancelled)
    .map(({ id, batch, balance }): Payable => ({
      key: id,
      label: `${batch.courseCode} of ${formatDate(batch.startDate)}`,
      amount: balance,
      purchase: { kind: 'enrolment', id },
    }));
  if (plan?.isOnSale) {
    payables.push({
      key: 'membership',
      label: 'Membership',
      amount: plan.price,
      purchase: { kind: 'membership' },
    });
  }
  for (const { id, edition, fee, isRegistrationOpen } of olympiads) {
    if (isRegistrationOpen && fee > 0) {
      payables.push({ key: id, label: edition, amount: fee, purchase: { kind: 'olympiad', id } });
    }
  }
  return payables;
}
