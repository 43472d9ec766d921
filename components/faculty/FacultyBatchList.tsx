import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { QueryList } from '@/components/query/QueryList';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import { useFacultyBatches, type BatchPeriod } from '@/hooks/faculty/useFacultyBatches';
import type { FacultyBatch } from '@/services/api/generated';
import { formatDateRange } from '@/utils/dates';
import { formatCount } from '@/utils/text';

interface FacultyBatchListProps {
  period: BatchPeriod;
  onSelect: (batch: FacultyBatch) => void;
}

export function FacultyBatchList({ period, onSelect }: FacultyBatchListProps): ReactNode {
  return (
    <QueryList
      query={useFacultyBatches(period)}
      getKey={(batch) => batch.id}
      renderItem={(batch) => (
        <ListRow
          leading={<DateTile date={batch.startDate} />}
          overline={`${batch.courseCode} · ${formatCount(batch.seatsTaken, 'student')}`}
          title={batch.courseName}
          caption={formatDateRange(batch.startDate, batch.endDate)}
          onPress={() => onSelect(batch)}
        />
      )}
      empty={{
        icon: Presentation,
        title: period === 'current' ? 'No upcoming batches' : 'No past batches',
        description: 'A batch appears here when the office assigns you to teach it.',
      }}
    />
  );
}
