import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { TestResults } from '@/components/faculty/results/TestResults';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryFallback } from '@/components/query/QueryView';
import { IconButton } from '@/components/ui/IconButton';
import { useResultRows, useTestStatistics } from '@/hooks/faculty/useTestResults';
import { hasErrorCode } from '@/services/errors';

export default function TestResultsScreen(): ReactNode {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  const statisticsQuery = useTestStatistics(testId);
  const rowsQuery = useResultRows(testId);
  const statistics = statisticsQuery.data;
  return (
    <FlowScreen
      overline="Results"
      title={statistics?.test.title ?? 'Test'}
      action={
        <IconButton
          icon={Pencil}
          label="Edit test"
          onPress={() => router.push(`/faculty/tests/${testId}/edit`)}
        />
      }
    >
      {statistics && !hasErrorCode(statisticsQuery.error, 'not_found') ? (
        <TestResults
          statistics={statistics}
          rowsQuery={rowsQuery}
          onRefresh={() => Promise.all([statisticsQuery.refetch(), rowsQuery.refetch()])}
        />
      ) : (
        <QueryFallback query={statisticsQuery} />
      )}
    </FlowScreen>
  );
}
