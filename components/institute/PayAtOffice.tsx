import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { ContactButtons } from './ContactButtons';

/** Stands in for a Pay button when the server has no payment gateway. */
export function PayAtOffice(): ReactNode {
  return (
    <>
      <Notice tone="info" message="Contact the office to pay by cash, UPI or bank transfer." />
      <ContactButtons />
    </>
  );
}
