import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { SpreadsheetButton } from '@/components/files/SpreadsheetButton';
import { QueryList } from '@/components/query/QueryList';
import { Footer } from '@/components/ui/Footer';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import type { PagedQuery } from '@/hooks/useScreenQuery';
import type { ResultRow, TestStatistics } from '@/services/api/generated';
import { toOptions } from '@/utils/options';
import { CandidateRow } from './CandidateRow';
import { PublishResultsButton } from './PublishResultsButton';
import { QuestionAnalysis } from './QuestionAnalysis';
import { ScoreSummary } from './ScoreSummary';

const SECTION_OPTIONS = toOptions({ students: 'Students', questions: 'Questions' });

interface TestResultsProps {
  statistics: TestStatistics;
  rowsQuery: PagedQuery<ResultRow>;
  onRefresh: () => Promise<unknown>;
}

export function TestResults({ statistics, rowsQuery, onRefresh }: TestResultsProps): ReactNode {
  const [section, setSection] = useState<'students' | 'questions'>('students');
  const { test } = statistics;
  return (
    <>
      <UnderlineTabs options={SECTION_OPTIONS} value={section} onChange={setSection} />
      {section === 'students' ? (
        <QueryList
          query={{ ...rowsQuery, refetch: onRefresh }}
          header={<ScoreSummary statistics={statistics} />}
          getKey={(row) => row.userId}
          renderItem={(row) => <CandidateRow row={row} />}
          empty={{
            icon: Users,
            title: 'No students yet',
            description: 'Everyone who can take this test appears here.',
          }}
        />
      ) : (
        <QuestionAnalysis statistics={statistics} />
      )}
      <Footer>
        {!test.resultsPublished && <PublishResultsButton test={test} />}
        <SpreadsheetButton
          label="Export results"
          path={`/faculty/tests/${test.id}/results/export`}
          baseName={`${test.title} results`}
        />
      </Footer>
    </>
  );
}
