import type { ReactNode } from 'react';
import { FlowScreen } from '@/components/navigation/FlowScreen';
import { QueryView } from '@/components/query/QueryView';
import { useTest } from '@/hooks/assessments/useTests';
import { TestInstructions } from './TestInstructions';
import { TestResult } from './TestResult';

interface TestOverviewProps {
  testId: string;
  isJustFinished: boolean;
}

/** A test before or after its attempt. */
export function TestOverview({ testId, isJustFinished }: TestOverviewProps): ReactNode {
  const query = useTest(testId);
  return (
    <FlowScreen
      overline={query.data?.state === 'submitted' ? 'Result' : 'Test'}
      title={query.data?.title ?? 'Your test'}
    >
      <QueryView query={query}>
        {(test) =>
          test.attempt?.submittedAt ? (
            <TestResult
              test={test}
              attempt={test.attempt}
              isJustFinished={isJustFinished}
              onRefresh={query.refetch}
            />
          ) : (
            <TestInstructions test={test} onRefresh={query.refetch} />
          )
        }
      </QueryView>
    </FlowScreen>
  );
}
