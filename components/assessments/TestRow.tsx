import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { DateTile } from '@/components/ui/DateTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { STUDENT_TEST_LABELS } from '@/constants/assessmentLabels';
import { useActiveAttempt } from '@/hooks/assessments/useLocalAttempts';
import type { StudentTest, StudentTestState } from '@/services/api/generated';
import { splitInstant } from '@/utils/dates';
import { formatCount } from '@/utils/text';
import { PassBadge } from './PassBadge';

const ACTION_LABELS: Partial<Record<StudentTestState, string>> = {
  open: 'Start',
  in_progress: 'Resume',
};

export function TestRow({ test }: { test: StudentTest }): ReactNode {
  // Offline, the cached list can be older than the attempt on the phone.
  const state = useActiveAttempt(test.id) ? 'in_progress' : test.state;
  const { scorePercent = null, passed = null } = test.attempt ?? {};
  const trailingText = scorePercent === null ? ACTION_LABELS[state] : `${scorePercent}%`;
  return (
    <ListRow
      leading={<DateTile date={splitInstant(test.opensAt).date} />}
      overline={test.courseCode ?? 'Olympiad'}
      title={test.title}
      caption={`${formatCount(test.questionCount, 'question')} · ${test.durationMin} min`}
      trailing={
        trailingText ? (
          <Text variant="rowTitle" color="primary">
            {trailingText}
          </Text>
        ) : null
      }
      onPress={() => router.push(`/tests/${test.id}`)}
    >
      {passed === null ? <Badge {...STUDENT_TEST_LABELS[state]} /> : <PassBadge passed={passed} />}
    </ListRow>
  );
}
