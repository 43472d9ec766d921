import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PdfScreen } from '@/components/files/PdfScreen';
import { getReceiptFile } from '@/components/payments/purchases';

export default function ReceiptScreen(): ReactNode {
  const { paymentId, receiptNo = null } = useLocalSearchParams<{
    paymentId: string;
    receiptNo?: string;
  }>();
  return (
    <PdfScreen
      overline="Receipt"
      title={receiptNo ?? 'Payment'}
      file={getReceiptFile({ id: paymentId, receiptNo })}
    />
  );
}
