import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FacultyBatchSections } from '@/components/faculty/FacultyBatchSections';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { useFacultyBatch } from '@/hooks/faculty/useFacultyBatches';
import { formatDateRange } from '@/utils/dates';

export default function FacultyBatchScreen(): ReactNode {
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const query = useFacultyBatch(batchId);
  const batch = query.data;
  return (
    <FlowScreen
      overline={batch ? formatDateRange(batch.startDate, batch.endDate) : 'Faculty'}
      title={batch?.courseName ?? 'Batch'}
    >
      <FacultyBatchSections query={query} />
    </FlowScreen>
  );
}
