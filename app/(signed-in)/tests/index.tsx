import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { TestRow } from '@/components/assessments/TestRow';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryList } from '@/components/query/QueryList';
import { useTests } from '@/hooks/assessments/useTests';
import { formatDate, splitInstant } from '@/utils/dates';

export default function TestsScreen(): ReactNode {
  return (
    <FlowScreen overline="Learn" title="Tests">
      <QueryList
        query={useTests()}
        getKey={(test) => test.id}
        getSectionTitle={(test) => formatDate(splitInstant(test.opensAt).date, 'yyyy')}
        renderItem={(test) => <TestRow test={test} />}
        empty={{
          icon: ClipboardList,
          title: 'No tests scheduled',
          description: 'Tests that faculty set for your batches appear here.',
        }}
      />
    </FlowScreen>
  );
}
