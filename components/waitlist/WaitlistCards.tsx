import type { ReactNode } from 'react';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { Card } from '@/components/ui/Card';
import { useWaitlistEntries } from '@/hooks/booking/useWaitlist';
import { WaitlistStatus } from './WaitlistStatus';

export function WaitlistCards(): ReactNode {
  return useWaitlistEntries().map((entry) => (
    <Card key={entry.batchId} className="mx-4 mt-4 gap-3 p-4">
      <BatchSummaryRow batch={entry} className="border-0 p-0" />
      <WaitlistStatus entry={entry} />
    </Card>
  ));
}
