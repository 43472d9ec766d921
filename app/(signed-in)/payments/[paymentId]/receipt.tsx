import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PdfScreen } from '@/components/files/PdfScreen';

export default function ReceiptScreen(): ReactNode {
  const { paymentId, receiptNo = 'Receipt' } = useLocalSearchParams<{
    paymentId: string;
    receiptNo?: string;
  }>();
  return (
    <PdfScreen
      overline="Receipt"
      title={receiptNo}
      file={{
        path: `/payments/${encodeURIComponent(paymentId)}/receipt`,
        fileName: `${receiptNo}.pdf`,
      }}
    />
  );
}
