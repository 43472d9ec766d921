import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SpreadsheetButton } from '@/components/files/SpreadsheetButton';
import { RosterList } from '@/components/front-desk/RosterList';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { useRoster } from '@/hooks/front-desk/useRoster';

export default function RosterScreen(): ReactNode {
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const query = useRoster(batchId);
  const batch = query.data?.batch;
  return (
    <FlowScreen
      overline="Batch"
      title="Roster"
      action={
        batch && (
          <SpreadsheetButton
            label="Export"
            path={`/admin/batches/${batch.id}/roster/export`}
            baseName={`roster-${batch.courseCode}-${batch.startDate}`}
          />
        )
      }
    >
      <RosterList query={query} />
    </FlowScreen>
  );
}
