import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { StatusLabel } from '@/constants/theme';
import type { Batch, BatchStatus } from '@/services/api/generated';
import { formatCount } from '@/utils/text';

const FEW_SEATS_THRESHOLD = 3;

const UNAVAILABLE_LABELS: Record<Exclude<BatchStatus, 'open'>, StatusLabel> = {
  full: { label: 'Full · 0 seats left', tone: 'error' },
  closed: { label: 'Closed', tone: 'neutral' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function SeatsBadge({ batch }: { batch: Pick<Batch, 'status' | 'seatsLeft'> }): ReactNode {
  if (batch.status !== 'open') {
    return <Badge {...UNAVAILABLE_LABELS[batch.status]} />;
  }
  return (
    <Badge
      label={`${formatCount(batch.seatsLeft, 'seat')} left`}
      tone={batch.seatsLeft <= FEW_SEATS_THRESHOLD ? 'warning' : 'success'}
    />
  );
}
