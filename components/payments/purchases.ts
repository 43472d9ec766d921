import { router } from 'expo-router';
import type { RemoteFile } from '@/services/api/download';
import type { Payment } from '@/services/api/generated';

interface Purchase {
  successTitle: string;
  linkLabel: string;
  href: string;
}

export function describePurchase(payment: Payment): Purchase {
  const enrolmentLink = { linkLabel: 'View enrolment', href: `/enrolments/${payment.enrolmentId}` };
  switch (payment.purpose) {
    case 'course':
      return { ...enrolmentLink, successTitle: 'Your seat is confirmed' };
    case 'balance':
      return { ...enrolmentLink, successTitle: 'Payment received' };
    case 'membership':
      return {
        successTitle: 'You are a member',
        linkLabel: 'View membership',
        href: '/membership',
      };
    case 'olympiad':
      return { successTitle: 'You are registered', linkLabel: 'View Olympiad', href: '/olympiad' };
  }
}

type Receipt = Pick<Payment, 'id' | 'receiptNo'>;

export function getReceiptFile({ id, receiptNo }: Receipt): RemoteFile {
  return {
    path: `/payments/${encodeURIComponent(id)}/receipt`,
    fileName: `${receiptNo ?? 'Receipt'}.pdf`,
    mimeType: 'application/pdf',
  };
}

export function openReceipt({ id, receiptNo }: Receipt): void {
  router.push({ pathname: `/payments/${id}/receipt`, params: { receiptNo } });
}
