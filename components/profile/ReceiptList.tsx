import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import type { ReactElement, ReactNode } from 'react';
import { ReceiptRow } from '@/components/payments/ReceiptRow';
import { QueryList } from '@/components/query/QueryList';
import { useReceipts } from '@/hooks/booking/usePayments';

export function ReceiptList({ header }: { header: ReactElement }): ReactNode {
  return (
    <QueryList
      query={useReceipts()}
      header={header}
      getKey={(payment) => payment.id}
      renderItem={(payment) => <ReceiptRow payment={payment} />}
      empty={{
        icon: ReceiptIndianRupee,
        title: 'No receipts yet',
        description: 'You get one for every payment.',
      }}
    />
  );
}
