import type { ReactNode } from 'react';
import { z } from 'zod';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { FormBody } from '@/components/form/FormBody';
import { RupeeField } from '@/components/form/TextField';
import { ScrollBody } from '@/components/navigation/ScrollBody';
import { Card } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { usePayEnrolment } from '@/hooks/booking/usePayments';
import { useApiForm } from '@/hooks/useApiForm';
import { useCapabilities } from '@/hooks/useInstitute';
import type { Enrolment } from '@/services/api/generated';
import { rupeesSchema } from '@/utils/fieldSchemas';
import { formatRupees, toRupeeInput } from '@/utils/money';
import { BalanceNotice } from './BalanceNotice';
import { EnrolmentCard } from './EnrolmentCard';

const schema = z.object({ amount: rupeesSchema });

export function BalancePaymentForm({ enrolment }: { enrolment: Enrolment }): ReactNode {
  const payment = usePayEnrolment(enrolment.id);
  const form = useApiForm({
    schema,
    defaultValues: { amount: toRupeeInput(enrolment.balance) },
    onSubmit: ({ amount }) => payment.mutateAsync(amount),
  });
  const { onlinePayment } = useCapabilities();

  // A link can lead here when no new order should be made; the card then offers the right action.
  if (!onlinePayment || enrolment.balance === 0 || enrolment.latestPayment?.status === 'created') {
    return (
      <ScrollBody>
        <EnrolmentCard enrolment={enrolment} />
      </ScrollBody>
    );
  }
  return (
    <FormBody form={form} submitLabel="Pay" busyLabel="Opening" isBrief>
      <BatchSummaryRow batch={enrolment.batch} />
      <Card rule="top" className="gap-3">
        <ValueRow label="Paid so far" value={formatRupees(enrolment.paid)} />
        <BalanceNotice enrolment={enrolment} />
      </Card>
      <RupeeField
        control={form.control}
        name="amount"
        label="Amount to pay now"
        hint="Pay all of it, or a part."
      />
    </FormBody>
  );
}
