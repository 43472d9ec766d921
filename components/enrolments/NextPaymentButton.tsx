import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PayAtOffice } from '@/components/institute/PayAtOffice';
import { Button } from '@/components/ui/Button';
import { useCapabilities } from '@/hooks/useInstitute';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Enrolment } from '@/services/api/generated';

// An open order is resumed instead of starting another, which could charge twice.
function getNextPaymentLink({ id, status, latestPayment }: Enrolment): {
  label: string;
  href: string;
} {
  if (latestPayment && (status === 'held' || latestPayment.status === 'created')) {
    return { label: 'Continue payment', href: `/payments/${latestPayment.id}` };
  }
  return { label: 'Pay balance', href: `/enrolments/${id}/pay` };
}

export function NextPaymentButton({ enrolment }: { enrolment: Enrolment }): ReactNode {
  const isOnline = useIsOnline();
  const { onlinePayment } = useCapabilities();
  if (!onlinePayment) {
    return <PayAtOffice />;
  }
  const { label, href } = getNextPaymentLink(enrolment);
  return (
    <Button
      label={label}
      variant="primary"
      isCompact
      isDisabled={!isOnline}
      onPress={() => router.push(href)}
    />
  );
}
