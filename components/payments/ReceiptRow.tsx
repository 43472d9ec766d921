import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Payment } from '@/services/api/generated';
import { formatInstantDate } from '@/utils/dates';
import { formatRupees } from '@/utils/money';
import { openReceipt } from './purchases';

export function ReceiptRow({ payment }: { payment: Payment }): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={ReceiptIndianRupee} />}
      overline={payment.receiptNo ?? undefined}
      title={`${formatRupees(payment.amount)} on ${formatInstantDate(payment.paidAt ?? payment.createdAt)}`}
      caption={payment.description}
      onPress={() => openReceipt(payment)}
    >
      {payment.isVoid && <Badge label="Void" tone="error" />}
      {payment.refunds.map(({ id, amount, status }) => (
        <Badge
          key={id}
          label={`${formatRupees(amount)} ${status === 'refunded' ? 'refunded' : 'being refunded'}`}
          tone={status === 'refunded' ? 'success' : 'info'}
        />
      ))}
    </ListRow>
  );
}
