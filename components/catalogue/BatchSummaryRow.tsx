import type { PropsWithChildren, ReactNode } from 'react';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Batch } from '@/services/api/generated';
import { formatDateRange } from '@/utils/dates';

interface BatchSummaryRowProps extends PropsWithChildren {
  batch: Pick<Batch, 'courseCode' | 'courseName' | 'startDate' | 'endDate'>;
  onPress?: () => void;
  className?: string;
}

export function BatchSummaryRow({ batch, ...rowProps }: BatchSummaryRowProps): ReactNode {
  return (
    <ListRow
      leading={<DateTile date={batch.startDate} />}
      overline={batch.courseCode}
      title={batch.courseName}
      caption={formatDateRange(batch.startDate, batch.endDate)}
      {...rowProps}
    />
  );
}
