import Presentation from 'lucide-react-native/icons/presentation';
import type { ReactNode } from 'react';
import { BatchSummaryRow } from '@/components/catalogue/BatchSummaryRow';
import { QueryList } from '@/components/query/QueryList';
import { Badge } from '@/components/ui/Badge';
import { useFacultyBatches, type BatchPeriod } from '@/hooks/faculty/useFacultyBatches';
import type { FacultyBatch } from '@/services/api/generated';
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
        <BatchSummaryRow batch={batch} onPress={() => onSelect(batch)}>
          <Badge label={formatCount(batch.seatsTaken, 'student')} />
        </BatchSummaryRow>
      )}
      empty={{
        icon: Presentation,
        title: period === 'current' ? 'No upcoming batches' : 'No past batches',
        description: 'A batch appears here when the office assigns you to teach it.',
      }}
    />
  );
}
