import type { ReactNode } from 'react';
import { z } from 'zod';
import { OnlineButton } from '@/components/form/OnlineButton';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useVoidPayment } from '@/hooks/front-desk/useOfficePayments';
import { useApiForm } from '@/hooks/useApiForm';
import type { Payment } from '@/services/api/generated';
import { showToast } from '@/store/toastStore';
import { createRequiredSchema } from '@/utils/fieldSchemas';
import { formatRupees } from '@/utils/money';

const schema = z.object({ reason: createRequiredSchema('Give a reason') });

export function VoidSheet({
  payment,
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}): ReactNode {
  const voiding = useVoidPayment(payment.id);
  const form = useApiForm({
    schema,
    defaultValues: { reason: '' },
    async onSubmit(values) {
      await voiding.mutateAsync(values);
      showToast('Payment voided');
      onClose();
    },
  });
  return (
    <Sheet title={`Void ${formatRupees(payment.amount)}?`} onClose={onClose}>
      <Text variant="bodySmall">
        Only for a payment entered by mistake. {payment.receiptNo} keeps its number and is stamped
        VOID, and the student is told. This cannot be undone.
      </Text>
      <TextField control={form.control} name="reason" label="Reason" />
      <OnlineButton
        label="Void payment"
        variant="destructive"
        isBusy={voiding.isPending}
        error={form.submitError}
        onPress={form.submit}
      />
    </Sheet>
  );
}
