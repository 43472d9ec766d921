import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { QueryList } from '@/components/query/QueryList';
import type { QueryState } from '@/components/query/QueryView';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { DateTile } from '@/components/ui/DateTile';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { MANAGED_TEST_LABELS } from '@/constants/assessmentLabels';
import type { FacultyBatchDetail, ManagedTestSummary } from '@/services/api/generated';
import { splitInstant } from '@/utils/dates';
import { toOptions } from '@/utils/options';
import { formatCount } from '@/utils/text';

const SECTION_OPTIONS = toOptions({ tests: 'Tests', students: 'Students' });

export function FacultyBatchSections({
  query,
}: {
  query: QueryState<FacultyBatchDetail>;
}): ReactNode {
  const [section, setSection] = useState<'tests' | 'students'>('tests');
  const batch = query.data;
  return (
    <>
      <UnderlineTabs options={SECTION_OPTIONS} value={section} onChange={setSection} />
      {section === 'tests' && (
        <QueryList
          query={{ ...query, data: batch?.tests }}
          getKey={(test) => test.id}
          renderItem={(test) => <ManagedTestRow test={test} />}
          empty={{
            icon: ClipboardList,
            title: 'No tests scheduled',
            description: 'Write one, or copy a test from another batch.',
          }}
        />
      )}
      {section === 'students' && (
        <QueryList
          query={{ ...query, data: batch?.students }}
          getKey={(student) => student.id}
          renderItem={({ fullName, indosNo }) => (
            <ListRow title={fullName} caption={indosNo ? `INDoS ${indosNo}` : 'No INDoS number'} />
          )}
          empty={{
            icon: Users,
            title: 'No students yet',
            description: 'Students appear here when their seats are confirmed.',
          }}
        />
      )}
      {section === 'tests' && batch && (
        <Footer>
          <Button
            label="New test"
            icon={Plus}
            onPress={() => router.push(`/faculty/tests/new?batchId=${batch.id}`)}
          />
        </Footer>
      )}
    </>
  );
}

function ManagedTestRow({ test }: { test: ManagedTestSummary }): ReactNode {
  const hasOpened = test.state === 'open' || test.state === 'closed';
  return (
    <ListRow
      leading={<DateTile date={splitInstant(test.opensAt).date} />}
      title={test.title}
      caption={`${formatCount(test.questionCount, 'question')} · ${formatCount(test.attemptCount, 'attempt')}`}
      onPress={() =>
        router.push(
          hasOpened ? `/faculty/tests/${test.id}/results` : `/faculty/tests/${test.id}/edit`,
        )
      }
    >
      <Badge {...MANAGED_TEST_LABELS[test.state]} />
    </ListRow>
  );
}
